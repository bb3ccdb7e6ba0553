import type {
  Activity,
  Charger,
  ChargerCode,
  Condominium,
  InviteCode,
  Problem,
  Rules,
  Station,
} from './building';
import type { Block, Membership, User } from './people';
import type { Occupancy, QueueEntry, Reservation } from './reservations';
import type { Notice } from '../notices/topics';
import type { Day } from '../time/units';

/** The collections that the app can read, and what each holds. */
export interface Documents {
  users: User;
  condominiums: Condominium;
  rules: Rules;
  stations: Station;
  chargers: Charger;
  inviteCodes: InviteCode;
  chargerCodes: ChargerCode;
  memberships: Membership;
  reservations: Reservation;
  occupancy: Occupancy;
  queueEntries: QueueEntry;
  blocks: Block;
  notifications: Notice;
  problems: Problem;
  activity: Activity;
}

/** The id of a person's membership, and of their block. */
export const memberKey = (condoId: string, userId: string): string => `${condoId}_${userId}`;

export const occupancyKey = (chargerId: string, day: Day): string => `${chargerId}_${day}`;
