import type { Connector } from './building';
import type { Interval } from '../time/intervals';
import type { Day, Instant } from '../time/units';

export const RESERVATION_STATUSES = [
  'booked',
  'active',
  'completed',
  'cancelled',
  'no_show',
] as const;
export type ReservationStatus = (typeof RESERVATION_STATUSES)[number];

/** Everything that decides which state a reservation is due to be in. */
export interface Timing extends Interval {
  status: ReservationStatus;
  checkInAt: Instant | null;
  checkInClosesAt: Instant;
  /** Set while the reservation is a queue offer that has not been accepted. */
  offerExpiresAt: Instant | null;
}

/** A reservation as neighbours may see it: nothing says whose it is. */
export interface Span extends Timing {
  reservationId: string;
}

export type EndCause = 'member' | 'admin' | 'timeout' | 'deactivation' | 'closure' | 'departure';

export interface Reservation extends Timing {
  id: string;
  condoId: string;
  chargerId: string;
  userId: string;
  source: 'manual' | 'smart' | 'queue';
  /** The grace in force when it was made. */
  graceMin: number;
  provisional: boolean;
  queueEntryId: string | null;
  checkOutAt: Instant | null;
  kWh: number | null;
  overstayMin: number;
  /** Nobody checked out, so it was closed automatically. */
  overstay: boolean;
  excused: boolean;
  endedBy: EndCause | null;
  cancelReason: string | null;
  /** Reminders up to this moment have been sent or are no longer wanted. */
  remindedAt: Instant;
  /** When scheduled work next has to look at it. */
  dueAt: Instant | null;
  createdAt: Instant;
  updatedAt: Instant;
}

/** One charger on one local day. */
export interface Occupancy {
  id: string;
  condoId: string;
  chargerId: string;
  day: Day;
  /** Booked and active reservations. */
  spans: Span[];
  /** Check-in to check-out of the charges that are over. */
  stays: Interval[];
  expiresAt: Instant;
}

export interface QueueEntry {
  id: string;
  condoId: string;
  userId: string;
  durationMin: number;
  earliestStart: Instant | null;
  latestStart: Instant;
  connector: Connector | null;
  status: 'waiting' | 'offered' | 'accepted' | 'declined' | 'expired' | 'left';
  /** Its place among the waiting entries, from 1. */
  position: number | null;
  offeredReservationId: string | null;
  offerExpiresAt: Instant | null;
  dueAt: Instant | null;
  createdAt: Instant;
  expiresAt: Instant;
}
