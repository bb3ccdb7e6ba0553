/** Milliseconds since the epoch. */
export type Instant = number;
/** A calendar date in a condominium's zone, as `YYYY-MM-DD`. */
export type Day = string;
/** A time on a condominium's wall clock, as `HH:MM`. */
export type ClockTime = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const SLOT_MINUTES = 15;
export const SLOT = SLOT_MINUTES * MINUTE;

// Every zone's offset is a multiple of 15 minutes, so one grid serves them all.
export const floorToSlot = (instant: Instant): Instant => Math.floor(instant / SLOT) * SLOT;
export const ceilToSlot = (instant: Instant): Instant => Math.ceil(instant / SLOT) * SLOT;

/** The first boundary after `now`: the earliest start that can still be cancelled. */
export const nextBoundary = (now: Instant): Instant => floorToSlot(now) + SLOT;
