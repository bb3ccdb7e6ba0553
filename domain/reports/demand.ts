import { openHours, type Setting } from '../booking/availability';
import type { QueueEntry, Reservation } from '../model/reservations';
import { cellsOf, clip, type Interval } from '../time/intervals';
import { DAY, HOUR } from '../time/units';
import { dayInterval, dayOf, offsetAt, shiftDay } from '../time/zone';

export const DEMAND_WEEKS = 4;
/** An hour booked to this share leaves a latecomer nothing usable. */
export const FULL_SHARE = 0.85;
const BUSY_SHARE = 0.6;
/** Full for an hour a day on average, or one member a week turned away by the queue. */
const SHORTAGE = { fullHours: 7, unmetWishes: DEMAND_WEEKS };

export interface DemandProfile {
  /** The booked share of charger time, by weekday from Monday and then by hour. Null when closed. */
  shares: (number | null)[][];
  reservations: number;
  /** Queue entries that ran out without an offer. */
  unmetWishes: number;
  /** Whether use goes back to the first week. If not, the empty weeks water the shares down. */
  isEstablished: boolean;
}

type DemandVerdict = 'tooEarly' | 'enough' | 'busy' | 'short';

const HOURS_A_WEEK = 7 * 24;
/** The epoch fell on a Thursday. */
const EPOCH_HOUR_OF_WEEK = 3 * 24;

/** The whole weeks that end with today. */
export function demandWindow({ now, timeZone }: Setting): Interval {
  const today = dayOf(now, timeZone);
  return {
    start: dayInterval(shiftDay(today, 1 - DEMAND_WEEKS * 7), timeZone).start,
    end: dayInterval(today, timeZone).end,
  };
}

function cellsByHourOfWeek(intervals: readonly Interval[], timeZone: string): number[] {
  const counts = new Array<number>(HOURS_A_WEEK).fill(0);
  for (const { start } of intervals.flatMap(cellsOf)) {
    const wallHour = Math.floor((start + offsetAt(start, timeZone)) / HOUR);
    const hour = (wallHour + EPOCH_HOUR_OF_WEEK) % HOURS_A_WEEK;
    counts[hour] = (counts[hour] ?? 0) + 1;
  }
  return counts;
}

/** The time that others could not have: a no-show or an early check-out frees the rest. */
function heldTime({ start, end, status, checkInClosesAt, checkOutAt }: Reservation): Interval {
  return { start, end: status === 'no_show' ? checkInClosesAt : Math.min(end, checkOutAt ?? end) };
}

export function profileDemand(
  setting: Setting,
  chargerCount: number,
  reservations: readonly Reservation[],
  entries: readonly QueueEntry[],
): DemandProfile {
  const window = demandWindow(setting);
  const wanted = reservations
    .filter(({ status, provisional }) => status !== 'cancelled' && !provisional)
    .map(heldTime);
  const inWindow = clip(wanted, window);
  const booked = cellsByHourOfWeek(inWindow, setting.timeZone);
  const shares = cellsByHourOfWeek(openHours(setting, window), setting.timeZone).map(
    (open, hour) =>
      open * chargerCount === 0 ? null : Math.min(1, (booked[hour] ?? 0) / (open * chargerCount)),
  );
  return {
    shares: Array.from({ length: 7 }, (_, day) => shares.slice(day * 24, (day + 1) * 24)),
    reservations: inWindow.length,
    unmetWishes: entries.filter(
      (entry) => entry.status === 'expired' && entry.offeredReservationId === null,
    ).length,
    isEstablished: inWindow.some(({ start }) => start < window.start + 7 * DAY),
  };
}

/** How many hours of the week are booked to at least that share. */
export const hoursAtLeast = ({ shares }: DemandProfile, least: number): number =>
  shares.flat().filter((share) => share !== null && share >= least).length;

/** Whether the building needs another charger. */
export function judgeDemand(profile: DemandProfile): DemandVerdict {
  const isOftenFull = hoursAtLeast(profile, FULL_SHARE) >= SHORTAGE.fullHours;
  if (isOftenFull || profile.unmetWishes >= SHORTAGE.unmetWishes) return 'short';
  if (hoursAtLeast(profile, BUSY_SHARE) > 0 || profile.unmetWishes > 0) return 'busy';
  return profile.isEstablished ? 'enough' : 'tooEarly';
}

/** The first of a weekday's fullest hours, or null if nothing was booked on it. */
export function peakOf(hours: readonly (number | null)[]): { hour: number; share: number } | null {
  const share = Math.max(...hours.map((each) => each ?? 0));
  return share > 0 ? { hour: hours.indexOf(share), share } : null;
}
