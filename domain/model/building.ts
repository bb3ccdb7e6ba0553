import type { Interval } from '../time/intervals';
import type { ClockTime, Instant } from '../time/units';

export const CONDOMINIUM_TYPES = ['residential', 'commercial'] as const;

export interface Condominium {
  id: string;
  name: string;
  type: (typeof CONDOMINIUM_TYPES)[number];
  city: string;
  timeZone: string;
  /** Splits the bill in the usage report. No money moves. */
  pricePerKwh: number | null;
  currency: string | null;
  /** Mirrors the stations' `active`, so that a booking takes all its locks in one read. */
  inactiveStationIds: string[];
  createdBy: string;
  createdAt: Instant;
}

export interface RuleValues {
  maxDurationMin: number;
  maxPerDayPerUser: number;
  maxActiveFuturePerUser: number;
  advanceDays: number;
  checkInGraceMin: number;
  noShowLimit: number;
  blockDays: number;
  openFrom: ClockTime;
  openTo: ClockTime;
  queueOfferMin: number;
  /** Caps the part of a reservation between `daytimeFrom` and `daytimeTo`. */
  maxDaytimeMin: number | null;
  daytimeFrom: ClockTime;
  daytimeTo: ClockTime;
}

export interface Rules extends RuleValues {
  id: string;
  condoId: string;
  slotMinutes: number;
  /** When an administrator last saved them. */
  reviewedAt: Instant | null;
}

export interface Station {
  id: string;
  condoId: string;
  name: string;
  location: string;
  active: boolean;
}

export const CONNECTORS = ['type2', 'ccs2', 'gbt', 'other'] as const;
export type Connector = (typeof CONNECTORS)[number];

export interface Closure extends Interval {
  id: string;
  reason: string;
}

export interface Charger {
  id: string;
  condoId: string;
  stationId: string;
  label: string;
  connector: Connector;
  powerKw: number;
  active: boolean;
  closures: Closure[];
}

export interface SitedCharger extends Charger {
  station: Station;
}

/** Its id is the code. */
export interface InviteCode {
  id: string;
  condoId: string;
}

/** Its id is the charger's. */
export interface ChargerCode {
  id: string;
  condoId: string;
  shortCode: string;
}

export const PROBLEM_KINDS = ['broken', 'occupied', 'no_signal', 'dispute'] as const;
export type ProblemKind = (typeof PROBLEM_KINDS)[number];

export interface Problem {
  id: string;
  condoId: string;
  chargerId: string;
  reservationId: string;
  userId: string;
  kind: ProblemKind;
  note: string | null;
  status: 'open' | 'resolved';
  createdAt: Instant;
}

export type AdminAction =
  | 'member_approved'
  | 'member_rejected'
  | 'member_removed'
  | 'admin_appointed'
  | 'admin_stepped_down'
  | 'unit_changed'
  | 'invite_code_replaced'
  | 'details_changed'
  | 'price_changed'
  | 'rules_changed'
  | 'station_added'
  | 'station_changed'
  | 'station_deactivated'
  | 'station_reactivated'
  | 'charger_added'
  | 'charger_changed'
  | 'charger_deactivated'
  | 'charger_reactivated'
  | 'charger_code_replaced'
  | 'charger_closed'
  | 'charger_reopened'
  | 'reservation_cancelled'
  | 'reservation_ended'
  | 'no_show_excused'
  | 'block_lifted'
  | 'problem_resolved';

/** One line of the activity log. People appear by id, so that names are never copied here. */
export interface Activity {
  id: string;
  condoId: string;
  actorId: string;
  action: AdminAction;
  aboutUserId: string | null;
  /** The charger's label or the station's name at the time. */
  label: string | null;
  reason: string | null;
  createdAt: Instant;
  expiresAt: Instant;
}
