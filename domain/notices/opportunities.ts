import { freeRanges, openHours, type Setting } from '../booking/availability';
import { isOverstaying, withOverstay } from '../booking/lifecycle';
import type { SitedCharger } from '../model/building';
import type { FreedInterval, Membership } from '../model/people';
import type { Span } from '../model/reservations';
import { minutesOf, overlaps, type Interval } from '../time/intervals';
import { DAY, HOUR, ceilToSlot, type Instant } from '../time/units';
import { clockOf, dayInterval, dayOf } from '../time/zone';

const MIN_OPPORTUNITY_MIN = 30;

const ahead = ({ start, end }: Interval, now: Instant): Interval => ({
  start: Math.max(start, ceilToSlot(now)),
  end,
});

/** Rules out, without any reads, time that is too short or cannot be today in any zone. */
export const worthAnnouncing = (freed: Interval, now: Instant): boolean =>
  minutesOf(ahead(freed, now)) >= MIN_OPPORTUNITY_MIN && freed.start < now + DAY + HOUR;

/** The first part of the freed time that is still free, long enough and starts today. */
export function findOpportunity(
  setting: Setting,
  charger: SitedCharger,
  spans: readonly Span[],
  freed: Interval,
): Interval | undefined {
  const { now, timeZone } = setting;
  const taken = spans.map((span) => (isOverstaying(span, now) ? withOverstay(span) : span));
  return freeRanges(openHours(setting, ahead(freed, now)), charger, taken).find(
    (range) =>
      minutesOf(range) >= MIN_OPPORTUNITY_MIN &&
      dayOf(range.start, timeZone) === dayOf(now, timeZone),
  );
}

/** Whether the member freed any part of `interval`, however many offers it has been in since. */
export const hasFreedInterval = (
  { freedIntervals = [] }: Membership,
  interval: FreedInterval,
): boolean =>
  freedIntervals.some((own) => own.chargerId === interval.chargerId && overlaps(own, interval));

/** Counts one more notice: the second of a day is the last. */
export function afterOpportunity(membership: Membership, { now, timeZone }: Setting): Membership {
  const today = dayOf(now, timeZone);
  return membership.lastOpportunityDay === today
    ? { ...membership, nextOpportunityAt: dayInterval(today, timeZone).end }
    : { ...membership, lastOpportunityDay: today };
}

export function isQuietHour(instant: Instant, timeZone: string): boolean {
  const time = clockOf(instant, timeZone);
  return time >= '22:00' || time < '07:00';
}
