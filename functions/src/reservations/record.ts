// The only code that changes a reservation. Its occupancy and its member's counts change with it.
import { isDeepStrictEqual } from 'node:util';

import { inService } from '@domain/booking/chargers';
import {
  checkInDeadline,
  isLive,
  lapsesAt,
  nextDueAt,
  spanOf,
  withOverstay,
} from '@domain/booking/lifecycle';
import type { FreedInterval, Membership } from '@domain/model/people';
import type { Reservation } from '@domain/model/reservations';
import { byStart, clip, subtract } from '@domain/time/intervals';
import { DAY, floorToSlot, nextBoundary } from '@domain/time/units';
import { daysTouched } from '@domain/time/zone';

import type { Ledger } from './ledger';
import { leaveJob } from '../engine/work';
import { digest } from '../store/ids';

/** Bounds the membership's size, however often its member books and cancels. */
const MAX_FREED_INTERVALS = 50;

/** A new reservation at the ledger's placement. */
export function draft(ledger: Ledger, source: Reservation['source']): Reservation {
  const { placement, rules, attempt } = ledger;
  return {
    ...placement,
    source,
    status: 'booked',
    graceMin: rules.checkInGraceMin,
    checkInClosesAt: checkInDeadline(placement, rules.checkInGraceMin),
    provisional: false,
    offerExpiresAt: null,
    queueEntryId: null,
    checkInAt: null,
    checkOutAt: null,
    kWh: null,
    overstayMin: 0,
    overstay: false,
    excused: false,
    endedBy: null,
    cancelReason: null,
    remindedAt: attempt.now,
    dueAt: null,
    createdAt: attempt.now,
    updatedAt: attempt.now,
  };
}

function recordOccupancy(ledger: Ledger, next: Reservation | null): void {
  const { attempt, condo, placement, stored } = ledger;
  const ownDays = next ? daysTouched(withOverstay(next), condo.timeZone) : [];
  for (const day of ledger.days) {
    const spans = day.spans.filter((span) => span.reservationId !== placement.id);
    const stays = [...day.stays];
    if (next?.chargerId === day.chargerId && ownDays.includes(day.day)) {
      if (isLive(next)) spans.push(spanOf(next));
      if (stored?.status === 'active' && next.checkInAt !== null && next.checkOutAt !== null) {
        stays.push({ start: next.checkInAt, end: next.checkOutAt });
      }
    }
    const changed = { ...day, spans: spans.sort(byStart), stays };
    if (!isDeepStrictEqual(changed, day)) attempt.put('occupancy', changed);
  }
}

/** The time, from the running cell on, that `stored` holds and `next` does not. */
function getFreedIntervals(
  { attempt: { now }, stored }: Ledger,
  next: Reservation | null,
): FreedInterval[] {
  if (!stored || !isLive(stored)) return [];
  const kept = next && isLive(next) ? [next] : [];
  // An overstay holds the charger up to `now`.
  const isLateCheckOut = kept.length === 0 && stored.status === 'active' && now >= stored.end;
  const { chargerId, start } = stored;
  const held = { chargerId, start, end: isLateCheckOut ? nextBoundary(now) : stored.end };
  return clip(subtract([held], kept), { start: floorToSlot(now), end: Infinity });
}

function recordHolds(ledger: Ledger, next: Reservation | null, changes: Partial<Membership>): void {
  const { attempt, membership, placement } = ledger;
  if (!membership) return;
  const holds = membership.holds
    .filter((hold) => hold.reservationId !== placement.id)
    .concat(next ? spanOf(next) : [])
    .filter(
      (hold) => isLive(hold) || (hold.status === 'completed' && hold.start > attempt.now - 2 * DAY),
    )
    .sort(byStart);
  const freedIntervals = (membership.freedIntervals ?? [])
    .filter(({ end }) => end > attempt.now)
    .concat(getFreedIntervals(ledger, next))
    .slice(-MAX_FREED_INTERVALS);
  const changed = { ...membership, ...changes, holds, freedIntervals };
  if (!isDeepStrictEqual(changed, membership)) attempt.put('memberships', changed);
}

/** The job that offers a reservation's time once it has ended. */
export const releaseJobId = (reservationId: string): string => digest('offer_time', reservationId);

function markFreedTime(ledger: Ledger, next: Reservation | null): void {
  const { attempt, stored, charger } = ledger;
  // A charger that a reservation was moved off is broken or occupied, so it is not offered.
  if (!stored || charger.id !== stored.chargerId || !inService(charger)) return;
  const freedAt = Math.min(attempt.now, lapsesAt(stored));
  const jobId = next && isLive(next) ? undefined : releaseJobId(stored.id);
  for (const interval of getFreedIntervals(ledger, next)) {
    const freedTime = { ...interval, condoId: stored.condoId, freedAt, isNew: false };
    leaveJob(attempt, { kind: 'offer_time', ...freedTime }, jobId);
  }
}

/** Stores `next` in place of the ledger's reservation. Null deletes it. */
export function record(
  ledger: Ledger,
  next: Reservation | null,
  memberChanges: Partial<Membership> = {},
): void {
  const { attempt, placement } = ledger;
  if (next)
    attempt.put('reservations', { ...next, dueAt: nextDueAt(next), updatedAt: attempt.now });
  else attempt.remove('reservations', placement.id);
  recordOccupancy(ledger, next);
  recordHolds(ledger, next, memberChanges);
  markFreedTime(ledger, next);
}
