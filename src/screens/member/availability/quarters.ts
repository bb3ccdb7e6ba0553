import type { Setting } from '@domain/booking/availability';
import { clip, type Interval } from '@domain/time/intervals';
import type { Day, Instant } from '@domain/time/units';
import { clockOf, dayInterval, instantAt } from '@domain/time/zone';

export const QUARTERS = ['night', 'morning', 'afternoon', 'evening'] as const;
export type Quarter = (typeof QUARTERS)[number];

const STARTS: Record<Quarter, string> = {
  night: '00:00',
  morning: '06:00',
  afternoon: '12:00',
  evening: '18:00',
};

export const quarterOf = (instant: Instant, timeZone: string): Quarter =>
  QUARTERS.findLast((quarter) => STARTS[quarter] <= clockOf(instant, timeZone)) ?? 'night';

/** The day's first free time from this time of day on, or else its last. */
export function firstBookableFrom(
  free: readonly Interval[],
  day: Day,
  { now, timeZone }: Setting,
): Instant {
  const sameTime = instantAt(day, clockOf(now, timeZone), timeZone);
  const [next] = clip(free, { start: sameTime, end: Infinity });
  return (next ?? free.at(-1))?.start ?? sameTime;
}

export function quarterInterval(day: Day, quarter: Quarter, timeZone: string): Interval {
  const next = QUARTERS[QUARTERS.indexOf(quarter) + 1];
  return {
    start: instantAt(day, STARTS[quarter], timeZone),
    end: next ? instantAt(day, STARTS[next], timeZone) : dayInterval(day, timeZone).end,
  };
}
