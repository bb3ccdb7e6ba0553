import { MINUTE, SLOT, ceilToSlot, type Instant } from './units';

/** Half-open: it holds `start` and stops just short of `end`. */
export interface Interval {
  start: Instant;
  end: Instant;
}

export const lasting = (start: Instant, minutes: number): Interval => ({
  start,
  end: start + minutes * MINUTE,
});

export const minutesOf = ({ start, end }: Interval): number => (end - start) / MINUTE;

export const totalMinutes = (intervals: readonly Interval[]): number =>
  intervals.reduce((sum, interval) => sum + minutesOf(interval), 0);

export const overlaps = (a: Interval, b: Interval): boolean => a.start < b.end && a.end > b.start;

export const holdsInstant = ({ start, end }: Interval, instant: Instant): boolean =>
  start <= instant && instant < end;

export const byStart = (a: Interval, b: Interval): number => a.start - b.start;

/** The parts of `intervals` inside `window`, each keeping its other fields. */
export function clip<T extends Interval>(intervals: readonly T[], window: Interval): T[] {
  return intervals
    .map((interval) => ({
      ...interval,
      start: Math.max(interval.start, window.start),
      end: Math.min(interval.end, window.end),
    }))
    .filter(({ start, end }) => start < end);
}

/** Sorted, with intervals that touch or overlap joined. */
export function merge(intervals: readonly Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const { start, end } of [...intervals].sort(byStart)) {
    const last = merged.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else merged.push({ start, end });
  }
  return merged;
}

/** What is left of `intervals` outside `cuts`, each piece keeping its other fields. */
export function subtract<T extends Interval>(
  intervals: readonly T[],
  cuts: readonly Interval[],
): T[] {
  const sortedCuts = merge(cuts);
  const pieces: T[] = [];
  for (const interval of intervals) {
    let start = interval.start;
    for (const cut of sortedCuts) {
      if (!overlaps(cut, interval)) continue;
      if (cut.start > start) pieces.push({ ...interval, start, end: cut.start });
      start = cut.end;
    }
    if (start < interval.end) pieces.push({ ...interval, start });
  }
  return pieces;
}

/** The 15-minute cells that start inside `window`. */
export function cellsOf(window: Interval): Interval[] {
  const cells: Interval[] = [];
  for (let start = ceilToSlot(window.start); start < window.end; start += SLOT) {
    cells.push({ start, end: start + SLOT });
  }
  return cells;
}
