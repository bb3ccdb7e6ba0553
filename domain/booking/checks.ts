// The booking rules, one named check each. The server's transaction and the app's sheets run these.
import { horizon, openHours, startsInTime, withinDaytimeCap, type Setting } from './availability';
import { inService, type ChargerState } from './chargers';
import { checkInOpensAt, dueStatus, stillLive } from './lifecycle';
import type { Refusal } from '../contract/refusals';
import type { SitedCharger } from '../model/building';
import type { Membership } from '../model/people';
import type { Span } from '../model/reservations';
import { minutesOf, overlaps, totalMinutes, type Interval } from '../time/intervals';
import { floorToSlot, type Day, type Instant } from '../time/units';
import { dayOf } from '../time/zone';

/** A member's position in a condominium. */
export interface Standing extends Setting {
  membership: Pick<Membership, 'status' | 'holds'>;
  blockedUntil: Instant | null;
}

/** Everything that the checks read. */
export interface CheckContext extends Standing {
  charger: ChargerState;
  /** The charger's reservations on every day that the slot touches. */
  spans: readonly Span[];
}

export interface Situation extends CheckContext {
  charger: SitedCharger;
}

type Check<Facts> = (facts: Facts, slot: Interval) => Refusal | null;

export const upcomingCount = ({ membership, now }: Standing): number =>
  stillLive(membership.holds, now).length;

export const countOnDay = ({ membership, now, timeZone }: Standing, day: Day): number =>
  membership.holds.filter(
    (hold) =>
      ['booked', 'active', 'completed'].includes(dueStatus(hold, now)) &&
      dayOf(hold.start, timeZone) === day,
  ).length;

const isMember = ({ membership }: Standing): Refusal | null =>
  membership.status === 'approved' ? null : { reason: 'not_member' };

export const notBlocked = ({ blockedUntil, now }: Standing): Refusal | null =>
  blockedUntil !== null && now < blockedUntil ? { reason: 'blocked', at: blockedUntil } : null;

const chargerInService: Check<CheckContext> = ({ charger }) =>
  inService(charger) ? null : { reason: 'charger_inactive', label: charger.label };

export const withinMaxDuration: Check<Setting> = ({ rules }, slot) =>
  minutesOf(slot) <= rules.maxDurationMin
    ? null
    : { reason: 'too_long', limitMin: rules.maxDurationMin };

export const withinMaxDaytime: Check<Setting> = (setting, slot) => {
  const { maxDaytimeMin, daytimeFrom, daytimeTo } = setting.rules;
  return maxDaytimeMin === null || withinDaytimeCap(setting, slot)
    ? null
    : { reason: 'too_long_by_day', limitMin: maxDaytimeMin, from: daytimeFrom, to: daytimeTo };
};

const notPast: Check<Setting> = (setting, slot) =>
  startsInTime(setting, slot) ? null : { reason: 'start_passed' };

/** Someone standing at the charger needs no time to get there, but cannot check in far ahead. */
const startsNow: Check<Setting> = ({ now }, slot) => {
  if (slot.start < floorToSlot(now)) return { reason: 'start_passed' };
  return now < checkInOpensAt(slot) ? { reason: 'check_in_early', at: checkInOpensAt(slot) } : null;
};

export const withinHorizon: Check<Setting> = (setting, slot) =>
  slot.start <= horizon(setting)
    ? null
    : { reason: 'beyond_horizon', limit: setting.rules.advanceDays, at: horizon(setting) };

export const withinOpenHours: Check<Setting> = (setting, slot) =>
  totalMinutes(openHours(setting, slot)) === minutesOf(slot)
    ? null
    : { reason: 'outside_hours', from: setting.rules.openFrom, to: setting.rules.openTo };

const notClosed: Check<CheckContext> = ({ charger, now }, slot) => {
  const closure = charger.closures.find((each) => each.end > now && overlaps(each, slot));
  return closure ? { reason: 'charger_closed', label: closure.reason, at: closure.end } : null;
};

export const withinDailyLimit: Check<Standing> = (standing, slot) =>
  countOnDay(standing, dayOf(slot.start, standing.timeZone)) < standing.rules.maxPerDayPerUser
    ? null
    : { reason: 'daily_limit', limit: standing.rules.maxPerDayPerUser };

export const withinUpcomingLimit = (standing: Standing): Refusal | null =>
  upcomingCount(standing) < standing.rules.maxActiveFuturePerUser
    ? null
    : { reason: 'upcoming_limit', limit: standing.rules.maxActiveFuturePerUser };

const noOverlap: Check<CheckContext> = ({ spans, now }, slot) =>
  stillLive(spans, now).some((span) => overlaps(span, slot)) ? { reason: 'overlap' } : null;

const ACCESS = [isMember, notBlocked, chargerInService];
const LENGTH = [withinMaxDuration, withinMaxDaytime];
const ALLOWANCE = [withinDailyLimit, withinUpcomingLimit];

/** Overlap comes last, so that "just taken" is said only when nothing else is wrong. */
const CHECKS = {
  book: [
    ...ACCESS,
    notPast,
    ...LENGTH,
    withinHorizon,
    withinOpenHours,
    notClosed,
    ...ALLOWANCE,
    noOverlap,
  ],
  walkUp: [...ACCESS, ...LENGTH, startsNow, withinOpenHours, notClosed, ...ALLOWANCE, noOverlap],
  extend: [...ACCESS, ...LENGTH, withinOpenHours, notClosed, noOverlap],
  move: [...ACCESS, notClosed, noOverlap],
  accept: [...ACCESS, notClosed],
  checkIn: [isMember, chargerInService],
  shorten: [isMember],
  amend: [isMember],
} satisfies Record<string, Check<CheckContext>[]>;

export type Purpose = keyof typeof CHECKS;

/** The first rule that the slot breaks, or null if it passes every check. */
export function findBreach(
  context: CheckContext,
  slot: Interval,
  purpose: Purpose = 'book',
): Refusal | null {
  for (const check of CHECKS[purpose]) {
    const breach = check(context, slot);
    if (breach) return breach;
  }
  return null;
}

/** Giving time back is always allowed. Any other edit is judged like a new booking. */
export const purposeOfEdit = (before: Interval, after: Interval): Purpose =>
  after.start === before.start && after.end <= before.end ? 'shorten' : 'book';

/** A reservation that is being changed does not count against itself. */
export function leavingOut<C extends CheckContext>(context: C, reservationId: string): C {
  const isOther = (span: Span) => span.reservationId !== reservationId;
  const { membership, spans } = context;
  return {
    ...context,
    spans: spans.filter(isOther),
    membership: { ...membership, holds: membership.holds.filter(isOther) },
  };
}
