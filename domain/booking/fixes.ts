// What to offer instead of a slot that breaks a rule.
import { freeRanges, openHours, slotsIn, withinDaytimeCap } from './availability';
import { findBreach, withinMaxDuration, type Purpose, type Situation } from './checks';
import { stillLive } from './lifecycle';
import type { Refusal } from '../contract/refusals';
import { DURATION_BOUNDS } from '../rules/bounds';
import { lasting, minutesOf, type Interval } from '../time/intervals';
import { DAY, SLOT_MINUTES, nextBoundary, type Instant } from '../time/units';

export interface Selection {
  chargerId: string;
  start: Instant;
  durationMin: number;
}

/** Halves the range: past half an hour, a slot that fails does not get better by growing. */
function longestWhere(start: Instant, isFine: (slot: Interval) => boolean): number {
  let [fine, tooLong] = [0, DURATION_BOUNDS.max / SLOT_MINUTES + 1];
  while (tooLong - fine > 1) {
    const cells = Math.ceil((fine + tooLong) / 2);
    if (isFine(lasting(start, cells * SLOT_MINUTES))) fine = cells;
    else tooLong = cells;
  }
  return fine * SLOT_MINUTES;
}

/** The longest duration that can be had from `start`, or 0. */
export const longestFrom = (situation: Situation, start: Instant, purpose?: Purpose): number =>
  longestWhere(start, (slot) => !findBreach(situation, slot, purpose));

/**
 * The bookable slot of the same length that starts nearest to `wanted`, inside `window`. A tie
 * goes to the earlier of `situations`, one for each charger.
 */
function nearestAlternative(
  situations: readonly Situation[],
  wanted: Interval,
  window: Interval,
): Selection | null {
  const durationMin = minutesOf(wanted);
  const distance = ({ start }: { start: Instant }) => Math.abs(start - wanted.start);
  let best: Selection | null = null;
  for (const situation of situations) {
    const { charger, spans, now } = situation;
    const open = openHours(situation, {
      ...window,
      start: Math.max(window.start, nextBoundary(now)),
    });
    const toBeat: number = best ? distance(best) : Infinity;
    const slot: Interval | undefined = [
      ...slotsIn(freeRanges(open, charger, stillLive(spans, now)), durationMin),
    ]
      .filter((each) => distance(each) < toBeat)
      .sort((a, b) => distance(a) - distance(b) || b.start - a.start)
      .find((each) => !findBreach(situation, each));
    if (slot) best = { chargerId: charger.id, start: slot.start, durationMin };
  }
  return best;
}

/** The smallest change that mends the breach. The chosen charger's situation comes first. */
export function suggestFix(
  [chosen, ...others]: readonly [Situation, ...Situation[]],
  slot: Interval,
  { reason }: Refusal,
  window: Interval,
): Selection | null {
  if (reason === 'blocked' || reason === 'upcoming_limit' || reason === 'not_member') return null;
  const isTooLong = reason === 'too_long' || reason === 'too_long_by_day';
  const isAllowedLength = (each: Interval) =>
    !withinMaxDuration(chosen, each) && withinDaytimeCap(chosen, each);
  const durationMin =
    longestFrom(chosen, slot.start) || (isTooLong ? longestWhere(slot.start, isAllowedLength) : 0);
  const shortened =
    durationMin > 0 ? { chargerId: chosen.charger.id, start: slot.start, durationMin } : null;
  if (isTooLong) return shortened;

  // Another charger helps only if the same cable fits it.
  const alike = others.filter(({ charger }) => charger.connector === chosen.charger.connector);
  const wanted = reason === 'daily_limit' ? lasting(slot.start + DAY, minutesOf(slot)) : slot;
  const moved = nearestAlternative([chosen, ...alike], wanted, window);
  return moved?.start === slot.start ? moved : (shortened ?? moved);
}
