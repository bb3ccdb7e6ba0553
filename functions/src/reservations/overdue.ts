import { isOverdue, lapsesAt } from '@domain/booking/lifecycle';
import type { Span } from '@domain/model/reservations';
import type { Instant } from '@domain/time/units';

/** Caught by `runAction`, which settles these reservations and runs the action again. */
export class Overdue extends Error {
  constructor(readonly reservationIds: string[]) {
    super('Overdue reservations have to be settled first');
  }
}

/** Scheduled work may be late, so no decision rests on a reservation whose deadline has passed. */
export function settleFirst(spans: readonly Span[], now: Instant): void {
  const overdue = spans.filter((span) => isOverdue(span, now));
  if (overdue.length === 0) return;
  overdue.sort((a, b) => lapsesAt(a) - lapsesAt(b));
  throw new Overdue([...new Set(overdue.map((span) => span.reservationId))]);
}
