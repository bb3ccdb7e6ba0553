// What a member did before is the first guess at what they want next.
import { horizon } from './availability';
import { withinDailyLimit, type Standing } from './checks';
import type { Membership } from '../model/people';
import { DAY, nextBoundary, type Instant } from '../time/units';
import { daysTouched, clockOf, instantAt } from '../time/zone';

/** The next start at the same time of day, on a day with room in the member's allowance if any has. */
export function nextOccurrence(standing: Standing, earlier: Instant): Instant {
  const { now, timeZone } = standing;
  const time = clockOf(earlier, timeZone);
  const starts = daysTouched({ start: now, end: horizon(standing) + DAY }, timeZone)
    .map((day) => instantAt(day, time, timeZone))
    .filter((start) => start > now);
  const isAllowed = (start: Instant) =>
    start <= horizon(standing) && !withinDailyLimit(standing, { start, end: start });
  return starts.find(isAllowed) ?? starts[0] ?? nextBoundary(now);
}

const DEFAULT_DURATION_MIN = 60;

/** The member's last duration, trimmed to `longest` unless nothing can be had at all. */
export function usualDuration(
  { lastDurationMin }: Pick<Membership, 'lastDurationMin'>,
  longest: number,
): number {
  const usual = lastDurationMin ?? DEFAULT_DURATION_MIN;
  return Math.min(usual, longest || usual);
}
