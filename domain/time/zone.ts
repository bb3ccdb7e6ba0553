// All zone arithmetic lives here, on Intl: date-fns-tz is an hour off near clock changes.
import { cellsOf, merge, type Interval } from './intervals';
import { DAY, HOUR, MINUTE, SECOND, type ClockTime, type Day, type Instant } from './units';

const MIN_UTC_OFFSET = -12 * HOUR;
const MAX_UTC_OFFSET = 14 * HOUR;

const formatters = new Map<string, Intl.DateTimeFormat>();
const midnightOffsets = new Map<string, Map<number, number>>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

function measureOffset(instant: Instant, timeZone: string): number {
  const parts = formatterFor(timeZone).formatToParts(instant);
  const part = (type: string) => Number(parts.find((each) => each.type === type)?.value);
  const date = Date.UTC(part('year'), part('month') - 1, part('day'));
  // Some engines call midnight hour 24.
  const seconds = ((part('hour') % 24) * 60 + part('minute')) * 60 + part('second');
  return date + (seconds - Math.floor(instant / SECOND)) * SECOND;
}

function offsetAtUtcMidnight(dayNumber: number, timeZone: string): number {
  const known = midnightOffsets.get(timeZone) ?? new Map<number, number>();
  const offset = known.get(dayNumber) ?? measureOffset(dayNumber * DAY, timeZone);
  midnightOffsets.set(timeZone, known.set(dayNumber, offset));
  return offset;
}

/** How far the zone's clocks are ahead of UTC, in milliseconds. */
export function offsetAt(instant: Instant, timeZone: string): number {
  // Intl is slow, so it is asked about single instants only on the day of a clock change.
  const dayNumber = Math.floor(instant / DAY);
  const offset = offsetAtUtcMidnight(dayNumber, timeZone);
  const isSteady = offset === offsetAtUtcMidnight(dayNumber + 1, timeZone);
  return isSteady ? offset : measureOffset(instant, timeZone);
}

export function isTimeZone(name: string): boolean {
  // Newer engines also take bare offsets such as +05:07, which would fall off the grid.
  if (!/^[A-Za-z]/.test(name)) return false;
  try {
    formatterFor(name);
    return true;
  } catch {
    return false;
  }
}

const wallClock = (instant: Instant, timeZone: string): string =>
  new Date(instant + offsetAt(instant, timeZone)).toISOString();

export const dayOf = (instant: Instant, timeZone: string): Day =>
  wallClock(instant, timeZone).slice(0, 10);

export const clockOf = (instant: Instant, timeZone: string): ClockTime =>
  wallClock(instant, timeZone).slice(11, 16);

export const shiftDay = (day: Day, days: number): Day =>
  new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);

export const minuteOfDay = (time: ClockTime): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** When the clocks show `time`: twice if it is repeated. A skipped time moves on with the clocks. */
export function instantsAt(day: Day, time: ClockTime, timeZone: string): [Instant, ...Instant[]] {
  const wall = Date.parse(day) + minuteOfDay(time) * MINUTE;
  const isShown = (instant: Instant) => instant + offsetAt(instant, timeZone) === wall;
  const byOldOffset = wall - offsetAt(wall - DAY, timeZone);
  const byNewOffset = wall - offsetAt(wall + DAY, timeZone);
  if (byOldOffset === byNewOffset || !isShown(byNewOffset)) return [byOldOffset];
  return isShown(byOldOffset) ? [byOldOffset, byNewOffset] : [byNewOffset];
}

export const instantAt = (day: Day, time: ClockTime, timeZone: string): Instant =>
  instantsAt(day, time, timeZone)[0];

export const dayInterval = (day: Day, timeZone: string): Interval => ({
  start: instantAt(day, '00:00', timeZone),
  end: instantAt(shiftDay(day, 1), '00:00', timeZone),
});

/** `month` is `YYYY-MM`. */
export const shiftMonth = (month: string, step: 1 | -1): string =>
  shiftDay(`${month}-15`, step * 30).slice(0, 7);

export const monthInterval = (month: string, timeZone: string): Interval => ({
  start: instantAt(`${month}-01`, '00:00', timeZone),
  end: instantAt(`${shiftMonth(month, 1)}-01`, '00:00', timeZone),
});

export function daysTouched({ start, end }: Interval, timeZone: string): Day[] {
  const last = dayOf(end - 1, timeZone);
  const days: Day[] = [];
  for (let day = dayOf(start, timeZone); day <= last; day = shiftDay(day, 1)) days.push(day);
  return days;
}

/** A superset of `daysTouched`, for when the zone is not known yet. */
export const getDaysTouchedInAnyZone = ({ start, end }: Interval): Day[] =>
  daysTouched({ start: start + MIN_UTC_OFFSET, end: end + MAX_UTC_OFFSET }, 'UTC');

/**
 * The parts of `window` during which the clocks show `from` to `to`. Equal times mean all day, and
 * a later `from` wraps past midnight.
 */
export function dailyHours(
  window: Interval,
  from: ClockTime,
  to: ClockTime,
  timeZone: string,
): Interval[] {
  if (from === to) return window.start < window.end ? [window] : [];
  const opens = minuteOfDay(from) * MINUTE;
  const length = (minuteOfDay(to) * MINUTE - opens + DAY) % DAY;
  const isInside = ({ start }: Interval) =>
    (start + offsetAt(start, timeZone) - opens) % DAY < length;
  return merge(cellsOf(window).filter(isInside));
}
