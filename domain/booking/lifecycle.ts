import type { Reservation, ReservationStatus, Span, Timing } from '../model/reservations';
import { holdsInstant, type Interval } from '../time/intervals';
import { MINUTE, type Instant } from '../time/units';

const CHECK_IN_LEAD = 10 * MINUTE;
const OVERSTAY_LIMIT = 60 * MINUTE;
/** Nobody is handed a reservation with less time than this to check in. */
export const MIN_CHECK_IN_TIME = 5 * MINUTE;
const REMINDER_LEAD = 30 * MINUTE;
const ENDING_LEAD = 10 * MINUTE;

export const checkInOpensAt = ({ start }: Interval): Instant => start - CHECK_IN_LEAD;

export const checkInDeadline = ({ start, end }: Interval, graceMin: number): Instant =>
  Math.min(start + graceMin * MINUTE, end);

/** The time during which a car may be on the charger. */
export const withOverstay = ({ start, end }: Interval): Interval => ({
  start,
  end: end + OVERSTAY_LIMIT,
});

export const isLive = ({ status }: Pick<Timing, 'status'>): boolean =>
  status === 'booked' || status === 'active';

/** When a live reservation ends by itself if nobody acts. */
export function lapsesAt(timing: Timing): Instant {
  if (timing.status === 'active') return timing.end + OVERSTAY_LIMIT;
  return timing.offerExpiresAt ?? timing.checkInClosesAt;
}

/** Stored as live, though its deadline has passed: scheduled work has not reached it yet. */
export const isOverdue = (timing: Timing, now: Instant): boolean =>
  isLive(timing) && now >= lapsesAt(timing);

/** The status that scheduled work would have stored by `now`. A lapsed offer reads as cancelled. */
export function dueStatus(timing: Timing, now: Instant): ReservationStatus {
  if (!isOverdue(timing, now)) return timing.status;
  if (timing.status === 'active') return 'completed';
  return timing.offerExpiresAt === null ? 'no_show' : 'cancelled';
}

export const stillLive = <T extends Timing>(timings: readonly T[], now: Instant): T[] =>
  timings.filter((timing) => isLive(timing) && now < lapsesAt(timing));

export const isOverstaying = (timing: Timing, now: Instant): boolean =>
  now >= timing.end && dueStatus(timing, now) === 'active';

export const canCheckIn = (timing: Timing, now: Instant): boolean =>
  timing.offerExpiresAt === null &&
  now >= checkInOpensAt(timing) &&
  dueStatus(timing, now) === 'booked';

export function checkedOut(
  reservation: Reservation,
  at: Instant,
  endedBy: Reservation['endedBy'],
): Reservation {
  const overstayMin = Math.max(0, Math.floor((at - reservation.end) / MINUTE));
  const overstay = endedBy === 'timeout';
  return { ...reservation, status: 'completed', checkOutAt: at, overstayMin, overstay, endedBy };
}

/** The reservation as it is due to be at `now`, however late scheduled work runs. */
export function asDue(reservation: Reservation, now: Instant): Reservation {
  if (!isOverdue(reservation, now)) return reservation;
  return reservation.status === 'active'
    ? checkedOut(reservation, lapsesAt(reservation), 'timeout')
    : { ...reservation, status: dueStatus(reservation, now), endedBy: 'timeout' };
}

/** Whether a car was checked in on the charger at that moment. */
export function wasOccupied(at: Instant, spans: readonly Span[], stays: readonly Interval[]) {
  const ongoing = spans.flatMap((span) =>
    span.checkInAt === null ? [] : [{ start: span.checkInAt, end: lapsesAt(span) }],
  );
  return [...stays, ...ongoing].some((stay) => holdsInstant(stay, at));
}

export interface Reminder {
  topic: 'reminder' | 'checkin_open' | 'ending_soon' | 'overstay';
  at: Instant;
}

/** The reminders of a reservation's present state, in order. */
export function remindersOf(timing: Timing): Reminder[] {
  if (timing.status === 'active') {
    return [
      { topic: 'ending_soon', at: timing.end - ENDING_LEAD },
      { topic: 'overstay', at: timing.end },
    ];
  }
  if (timing.status !== 'booked' || timing.offerExpiresAt !== null) return [];
  return [
    { topic: 'reminder', at: timing.start - REMINDER_LEAD },
    { topic: 'checkin_open', at: checkInOpensAt(timing) },
  ];
}

export const unsentReminders = (reservation: Reservation): Reminder[] =>
  remindersOf(reservation).filter(({ at }) => at > reservation.remindedAt);

export function nextDueAt(reservation: Reservation): Instant | null {
  if (!isLive(reservation)) return null;
  return unsentReminders(reservation)[0]?.at ?? lapsesAt(reservation);
}

export function spanOf(reservation: Reservation): Span {
  const { id, start, end, status, checkInAt, checkInClosesAt, offerExpiresAt } = reservation;
  return { reservationId: id, start, end, status, checkInAt, checkInClosesAt, offerExpiresAt };
}

/** What a removal, deactivation or closure would cancel. A charge in progress carries on. */
export const cancellable = <T extends Timing>(timings: readonly T[], now: Instant): T[] =>
  timings.filter((each) => each.offerExpiresAt === null && dueStatus(each, now) === 'booked');

/** From check-in to check-out, or null if the member did not charge. */
export const stayOf = ({ checkInAt, checkOutAt }: Reservation): Interval | null =>
  checkInAt === null || checkOutAt === null ? null : { start: checkInAt, end: checkOutAt };
