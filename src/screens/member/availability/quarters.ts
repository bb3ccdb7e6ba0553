import type { Interval } from '@domain/time/intervals';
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

export function quarterInterval(day: Day, quarter: Quarter, timeZone: string): Interval {
  const next = QUARTERS[QUARTERS.indexOf(quarter) + 1];
  return {
    start: instantAt(day, STARTS[quarter], timeZone),
    end: next ? instantAt(day, STARTS[next], timeZone) : dayInterval(day, timeZone).end,
  };
}
