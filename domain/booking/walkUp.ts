// A member scans a charger without a reservation that is ready for check-in.
import { withinDailyLimit, type Standing } from './checks';
import { dueStatus } from './lifecycle';
import type { Membership } from '../model/people';
import type { Interval } from '../time/intervals';
import { HOUR, SLOT, floorToSlot, type Instant } from '../time/units';
import { dayOf } from '../time/zone';

const SOON = 2 * HOUR;

/** The nearest boundary, so that little of the booked time is already gone. */
export const walkUpStart = (now: Instant): Instant => floorToSlot(now + SLOT / 2);

/** Whether the scan is taken as coming early for that slot, not as a wish for another one. */
export function isEarlyFor(standing: Standing, slot: Interval): boolean {
  const { now, timeZone } = standing;
  const isToday = dayOf(slot.start, timeZone) === dayOf(now, timeZone);
  return slot.start - now <= SOON || (isToday && withinDailyLimit(standing, slot) !== null);
}

/** The deadline that the member missed within the last hour, recorded as a no-show yet or not. */
export function justMissedAt(
  { holds, strikes }: Pick<Membership, 'holds' | 'strikes'>,
  now: Instant,
): Instant | null {
  const unrecorded = holds.filter((hold) => dueStatus(hold, now) === 'no_show');
  const latest = Math.max(
    ...strikes.map((strike) => strike.missedAt),
    ...unrecorded.map((hold) => hold.checkInClosesAt),
  );
  return now - latest < HOUR ? latest : null;
}
