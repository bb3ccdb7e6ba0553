import {
  freeRanges,
  horizon,
  openHours,
  slotsIn,
  startsInTime,
  withinDaytimeCap,
  type Setting,
} from './availability';
import type { Standing } from './checks';
import { MIN_CHECK_IN_TIME, checkInDeadline } from './lifecycle';
import { findWishBreach, searchWindow, type Wish } from './proposals';
import type { Refusal } from '../contract/refusals';
import type { SitedCharger } from '../model/building';
import type { QueueEntry, Timing } from '../model/reservations';
import { clip, overlaps, type Interval } from '../time/intervals';
import { MINUTE, floorToSlot, type Instant } from '../time/units';

/** An offer's countdown is cut short to fit a brief slot, but never below this. */
const MIN_ANSWER_TIME = 5 * MINUTE;

export type QueueWish = Pick<
  QueueEntry,
  'durationMin' | 'earliestStart' | 'latestStart' | 'connector'
>;

export const isQueued = ({ status }: Pick<QueueEntry, 'status'>): boolean =>
  status === 'waiting' || status === 'offered';

/** The status that scheduled work would have stored by `now`. */
export function dueEntryStatus(entry: QueueEntry, now: Instant): QueueEntry['status'] {
  const { status, latestStart, offerExpiresAt } = entry;
  if (status === 'waiting' && now > latestStart) return 'expired';
  if (status === 'offered' && offerExpiresAt !== null && now >= offerExpiresAt) return 'expired';
  return status;
}

export const wishOf = (entry: QueueWish, now: Instant): Wish => ({
  earliestStart: entry.earliestStart ?? floorToSlot(now),
  latestEnd: entry.latestStart + entry.durationMin * MINUTE,
  durationMin: entry.durationMin,
  connector: entry.connector,
});

export function findQueueBreach(standing: Standing, entry: QueueWish): Refusal | null {
  if (entry.latestStart < standing.now) return { reason: 'window_passed' };
  if (entry.latestStart < (entry.earliestStart ?? 0)) return { reason: 'window_reversed' };
  return findWishBreach(standing, wishOf(entry, standing.now));
}

/** All the time in which a reservation made now could lie. */
const bookableWindow = (setting: Setting): Interval => ({
  start: floorToSlot(setting.now),
  end: horizon(setting) + setting.rules.maxDurationMin * MINUTE,
});

/** The whole unbroken free gaps that hold some of the freed time. */
export const gapsAround = (
  setting: Setting,
  charger: SitedCharger,
  taken: readonly Interval[],
  freed: Interval,
): Interval[] =>
  freeRanges(openHours(setting, bookableWindow(setting)), charger, taken).filter((gap) =>
    overlaps(gap, freed),
  );

/** An offer always leaves time to check in after it expires. */
export function offerDeadlines({ now, rules }: Omit<Setting, 'timeZone'>, slot: Interval) {
  const offerExpiresAt = Math.min(now + rules.queueOfferMin * MINUTE, slot.end - MIN_CHECK_IN_TIME);
  const checkInClosesAt = Math.max(
    checkInDeadline(slot, rules.checkInGraceMin),
    offerExpiresAt + MIN_CHECK_IN_TIME,
  );
  return { offerExpiresAt, checkInClosesAt } satisfies Partial<Timing>;
}

/** The earliest bookable slot in `gaps` that suits the entry. */
export function slotToOffer(
  setting: Setting,
  gaps: readonly Interval[],
  entry: QueueWish,
): Interval | null {
  const window = searchWindow(setting, wishOf(entry, setting.now));
  const answerBy = setting.now + Math.min(MIN_ANSWER_TIME, setting.rules.queueOfferMin * MINUTE);
  for (const slot of slotsIn(clip(gaps, window), entry.durationMin)) {
    const canAnswer = offerDeadlines(setting, slot).offerExpiresAt >= answerBy;
    if (canAnswer && startsInTime(setting, slot) && withinDaytimeCap(setting, slot)) return slot;
  }
  return null;
}
