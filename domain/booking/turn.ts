// A member's turn at a charger: where it stands, and what they can do about it.
import { findBreach, type Situation } from './checks';
import { chargerNow } from './grid';
import {
  canCheckIn,
  checkInOpensAt,
  isLive,
  isOverstaying,
  stillLive,
  withOverstay,
} from './lifecycle';
import type { SitedCharger } from '../model/building';
import type { Reservation, Span, Timing } from '../model/reservations';
import { byStart, overlaps, type Interval } from '../time/intervals';
import { HOUR, MINUTE, type Instant } from '../time/units';

const ON_TIME_MARGIN = 5 * MINUTE;
/** A neighbour who comes later than this is no reason to hurry. */
const CLOSE_BEHIND = 3 * HOUR;

export type Phase = 'waiting' | 'checkIn' | 'charging' | 'overstaying';

/** Of a reservation that is still live. */
export function phaseOf(timing: Timing, now: Instant): Phase {
  if (timing.status === 'active') return isOverstaying(timing, now) ? 'overstaying' : 'charging';
  return canCheckIn(timing, now) ? 'checkIn' : 'waiting';
}

/** The moment that a phase counts down to, or that an overstay counts up from. */
export function milestoneOf(timing: Timing, phase: Phase): Instant {
  if (phase === 'waiting') return checkInOpensAt(timing);
  return phase === 'checkIn' ? timing.checkInClosesAt : timing.end;
}

export const canChange = ({ status, start }: Timing, now: Instant): boolean =>
  status === 'booked' && now < start;

export const canMove = (timing: Timing, now: Instant): boolean =>
  isLive(timing) && now < timing.end;

export const cameOnTime = ({ checkInAt, start }: Timing): boolean =>
  checkInAt !== null && checkInAt <= start + ON_TIME_MARGIN;

export const nextInLine = (slot: Interval, others: readonly Span[], now: Instant) =>
  stillLive(others, now)
    .sort(byStart)
    .find(({ start }) => start >= slot.end && start <= slot.end + CLOSE_BEHIND);

/** Whether a driver who is overstaying now could still be there when the slot starts. */
export const isHeldUp = (slot: Interval, others: readonly Span[], now: Instant): boolean =>
  others.some((span) => isOverstaying(span, now) && overlaps(withOverstay(span), slot));

/** The chargers that a reservation can move to from `from`, those with its connector first. */
export function moveTargets(
  timing: Timing,
  from: SitedCharger,
  situations: readonly Situation[],
): SitedCharger[] {
  const isOpen = (situation: Situation) => {
    const { charger, spans, now } = situation;
    const hasCar = ['inUse', 'stillOccupied'].includes(chargerNow(situation, charger, spans));
    if (charger.id === from.id || (hasCar && phaseOf(timing, now) !== 'waiting')) return false;
    return !findBreach(situation, timing, 'move');
  };
  const open = situations.filter(isOpen).map(({ charger }) => charger);
  const fits = ({ connector }: SitedCharger) => connector === from.connector;
  return [...open.filter(fits), ...open.filter((charger) => !fits(charger))];
}

/** Of a reservation that is over. */
export function endingOf({ status, overstay, excused }: Reservation) {
  if (status === 'cancelled') return 'cancelled';
  if (status === 'no_show') return excused ? 'excused' : 'missed';
  return overstay ? 'timedOut' : 'completed';
}
