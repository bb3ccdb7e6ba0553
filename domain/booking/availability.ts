// Free time is open hours minus what is taken. The grid, proposals and the queue all start here.
import { inService } from './chargers';
import { MIN_CHECK_IN_TIME, checkInDeadline } from './lifecycle';
import type { RuleValues, SitedCharger } from '../model/building';
import type { Occupancy, Span } from '../model/reservations';
import { lasting, subtract, totalMinutes, type Interval } from '../time/intervals';
import { DAY, MINUTE, SLOT, ceilToSlot, floorToSlot, type Instant } from '../time/units';
import { dailyHours } from '../time/zone';

/** A condominium's rules and clock at one moment. */
export interface Setting {
  now: Instant;
  timeZone: string;
  rules: RuleValues;
}

export const openHours = ({ rules, timeZone }: Omit<Setting, 'now'>, window: Interval) =>
  dailyHours(window, rules.openFrom, rules.openTo, timeZone);

export const freeRanges = (
  open: readonly Interval[],
  charger: SitedCharger,
  taken: readonly Interval[],
): Interval[] => (inService(charger) ? subtract(open, [...charger.closures, ...taken]) : []);

/** The last start that `advanceDays` allows. */
export const horizon = ({ now, rules }: Setting): Instant =>
  floorToSlot(now + rules.advanceDays * DAY);

/** The running cell can still be booked while enough time remains to check in. */
export function startsInTime({ now, rules }: Setting, slot: Interval): boolean {
  const timeToCheckIn = checkInDeadline(slot, rules.checkInGraceMin) - now;
  return slot.start >= floorToSlot(now) && timeToCheckIn >= MIN_CHECK_IN_TIME;
}

export function withinDaytimeCap({ rules, timeZone }: Setting, slot: Interval): boolean {
  if (rules.maxDaytimeMin === null) return true;
  const daytime = dailyHours(slot, rules.daytimeFrom, rules.daytimeTo, timeZone);
  return totalMinutes(daytime) <= rules.maxDaytimeMin;
}

/** Every slot of that length inside one of `gaps`, earliest first. */
export function* slotsIn(gaps: readonly Interval[], durationMin: number): Generator<Interval> {
  for (const gap of gaps) {
    const lastStart = gap.end - durationMin * MINUTE;
    for (let start = ceilToSlot(gap.start); start <= lastStart; start += SLOT) {
      yield lasting(start, durationMin);
    }
  }
}

/** The spans of some days, each once: a reservation near midnight is listed on both. */
export function spansIn(days: readonly Pick<Occupancy, 'spans'>[]): Span[] {
  const spans = days.flatMap((day) => day.spans);
  return [...new Map(spans.map((span) => [span.reservationId, span])).values()];
}

export function spansByCharger(days: readonly Occupancy[]): Map<string, Span[]> {
  const grouped = new Map<string, Occupancy[]>();
  for (const day of days) grouped.set(day.chargerId, [...(grouped.get(day.chargerId) ?? []), day]);
  return new Map([...grouped].map(([chargerId, own]) => [chargerId, spansIn(own)]));
}
