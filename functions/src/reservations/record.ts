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
import type { Membership } from '@domain/model/people';
import type { Reservation } from '@domain/model/reservations';
import { byStart, clip, subtract, type Interval } from '@domain/time/intervals';
import { DAY, floorToSlot, nextBoundary, type Instant } from '@domain/time/units';
import { daysTouched } from '@domain/time/zone';

import type { Ledger } from './ledger';
import { leaveJob } from '../engine/work';
import { digest } from '../store/ids';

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
  const changed = { ...membership, ...changes, holds };
  if (!isDeepStrictEqual(changed, membership)) attempt.put('memberships', changed);
}

function freedTime(stored: Reservation, kept: Interval[], now: Instant): Interval[] {
  // A driver who overstays holds the charger up to this moment.
  const leavesLate = kept.length === 0 && stored.status === 'active' && now >= stored.end;
  const held = { start: stored.start, end: leavesLate ? nextBoundary(now) : stored.end };
  return clip(subtract([held], kept), { start: floorToSlot(now), end: Infinity });
}

/** The job that offers a reservation's time once it has ended. */
export const releaseJobId = (reservationId: string): string => digest('offer_time', reservationId);

function markFreedTime({ attempt, stored, charger }: Ledger, next: Reservation | null): void {
  // A charger that someone had to move off is broken or occupied, so it is offered to nobody.
  if (!stored || !isLive(stored) || charger.id !== stored.chargerId || !inService(charger)) return;
  const kept = next && isLive(next) ? [next] : [];
  const freed = {
    condoId: stored.condoId,
    chargerId: stored.chargerId,
    freedAt: Math.min(attempt.now, lapsesAt(stored)),
    freedBy: digest(stored.userId),
  };
  for (const time of freedTime(stored, kept, attempt.now)) {
    const id = kept.length === 0 ? releaseJobId(stored.id) : undefined;
    leaveJob(attempt, { kind: 'offer_time', ...freed, ...time }, id);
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
