import type { Connector } from './building';
import type { Span } from './reservations';
import type { Interval } from '../time/intervals';
import { DAY, type Day, type Instant } from '../time/units';

export const LANGUAGES = ['en', 'pt'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Stands in for the uid in records that outlive an account. */
export const DELETED_USER = 'deleted';

/** What may reach a person outside the app. The inbox gets everything. */
export interface NoticeToggles {
  reminders: boolean;
  queue: boolean;
  opportunities: boolean;
  building: boolean;
  email: boolean;
}

export interface User {
  id: string;
  authId: string;
  /** Empty between a first sign-in by code and the question that follows it. */
  name: string;
  email: string;
  emailConfirmed: boolean;
  plate: string | null;
  language: Language;
  toggles: NoticeToggles;
  /** Sessions that began by this second, on the real clock, are refused. */
  sessionCutoff: number;
  createdAt: Instant;
}

/** The fields that a person writes directly. */
export type ProfileChanges = Partial<Pick<User, 'name' | 'plate' | 'language' | 'toggles'>>;

export const ROLES = ['admin', 'member'] as const;
type Role = (typeof ROLES)[number];

/** How long someone who was rejected or removed waits before asking again. */
export const ASK_AGAIN_AFTER = DAY;

/** A no-show that was not excused. */
export interface Strike {
  reservationId: string;
  missedAt: Instant;
  /** The end of the block that it led to. Each strike counts toward one block only. */
  blockEndsAt: Instant | null;
}

export interface FreedInterval extends Interval {
  chargerId: string;
}

export interface Membership extends Pick<User, 'name' | 'email' | 'emailConfirmed' | 'plate'> {
  id: string;
  condoId: string;
  userId: string;
  role: Role;
  /** Leaving and withdrawing also end in `removed`, but with no `askAgainAt`. */
  status: 'pending' | 'approved' | 'rejected' | 'removed';
  unit: string | null;
  condoName: string;
  condoCity: string;
  /** What the booking limits count: live reservations, and those completed since yesterday. */
  holds: Span[];
  strikes: Strike[];
  /** The charger of the latest check-in, and its connector. */
  lastChargerId: string | null;
  lastConnector: Connector | null;
  lastDurationMin: number | null;
  queueEntryId: string | null;
  /** Time that the member freed, which is never announced to them. Absent until they book. */
  freedIntervals?: FreedInterval[];
  lastOpportunityDay: Day | null;
  /** Moves to the next midnight once the day's opportunity notices are used up. */
  nextOpportunityAt: Instant;
  askAgainAt: Instant | null;
  requestedAt: Instant;
  createdAt: Instant;
}

export interface Block {
  id: string;
  condoId: string;
  userId: string;
  until: Instant;
}

export const PLATFORMS = ['ios', 'android'] as const;

export interface DeviceToken {
  id: string;
  userId: string;
  token: string;
  platform: (typeof PLATFORMS)[number];
}
