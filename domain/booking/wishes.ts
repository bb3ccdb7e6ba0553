// The wishes that Smart reservation and the queue start from, and how one leads to the next.
import { usualDuration } from './again';
import { horizon, type Setting } from './availability';
import { inService } from './chargers';
import { withinDailyLimit, withinUpcomingLimit, type Standing } from './checks';
import type { Wish } from './proposals';
import type { QueueWish } from './queue';
import type { Refusal } from '../contract/refusals';
import { CONNECTORS, type Connector, type RuleValues, type SitedCharger } from '../model/building';
import type { Membership } from '../model/people';
import type { Interval } from '../time/intervals';
import { DAY, HOUR, MINUTE, nextBoundary, type Day, type Instant } from '../time/units';
import { clockOf, dayInterval, dayOf, daysTouched, instantAt, shiftDay } from '../time/zone';

export const WISH_PRESETS = ['soon', 'tonight', 'tomorrow'] as const;
export type WishPreset = (typeof WISH_PRESETS)[number];

export type WishWindow = Pick<Wish, 'earliestStart' | 'latestEnd'>;
export type Need = Pick<Wish, 'durationMin' | 'connector'>;

const EVENING = '18:00';
const MORNING = '08:00';
/** Until then, "tonight" is the night that is still going on. */
const DAWN = '05:00';
const USUAL_WAIT = 3 * HOUR;

/** Empty when every charger in service has the same one. */
export function connectorChoices(chargers: readonly SitedCharger[]): Connector[] {
  const present = new Set(chargers.filter(inService).map(({ connector }) => connector));
  return present.size > 1 ? CONNECTORS.filter((connector) => present.has(connector)) : [];
}

interface MemberInBuilding {
  membership: Pick<Membership, 'lastDurationMin' | 'lastConnector'>;
  rules: RuleValues;
  chargers: readonly SitedCharger[];
}

export const usualNeed = ({ membership, rules, chargers }: MemberInBuilding): Need => ({
  durationMin: usualDuration(membership, rules.maxDurationMin),
  connector: connectorChoices(chargers).find((each) => each === membership.lastConnector) ?? null,
});

/** One day past the horizon, where the last reservation that can be made may end. */
export const lastWishDay = (setting: Setting): Day =>
  dayOf(horizon(setting) + DAY, setting.timeZone);

function hoursOf(preset: WishPreset, setting: Setting): Interval {
  const { now, timeZone } = setting;
  const today = dayOf(now, timeZone);
  const tomorrow = shiftDay(today, 1);
  const nextMorning = instantAt(tomorrow, MORNING, timeZone);
  switch (preset) {
    case 'soon':
      return { start: now, end: nextBoundary(now) + DAY };
    case 'tonight':
      return clockOf(now, timeZone) < DAWN
        ? { start: now, end: instantAt(today, MORNING, timeZone) }
        : { start: instantAt(today, EVENING, timeZone), end: nextMorning };
    case 'tomorrow':
      return {
        start: Math.min(nextMorning, horizon(setting)),
        end: instantAt(shiftDay(tomorrow, 1), MORNING, timeZone),
      };
  }
}

/** It starts no sooner than the next boundary, and always has room for the duration. */
export function presetWindow(preset: WishPreset, setting: Setting, need: Need): WishWindow {
  const { start, end } = hoursOf(preset, setting);
  const earliestStart = Math.max(start, nextBoundary(setting.now));
  return { earliestStart, latestEnd: Math.max(end, earliestStart + need.durationMin * MINUTE) };
}

/** Leaves out the running cell, which cannot be cancelled. A past window does not turn reversed. */
export const fromNextBoundary = (wish: Wish, now: Instant): Wish => ({
  ...wish,
  earliestStart: Math.max(wish.earliestStart, Math.min(nextBoundary(now), wish.latestEnd - 1)),
});

export const queueWishFrom = ({ latestEnd, ...wish }: Wish): QueueWish => ({
  ...wish,
  latestStart: latestEnd - wish.durationMin * MINUTE,
});

export const waitFromNow = ({ durationMin, connector }: Need, now: Instant): QueueWish => ({
  durationMin,
  connector,
  earliestStart: null,
  latestStart: nextBoundary(now) + USUAL_WAIT,
});

export const isWorthRenewing = ({ latestStart }: QueueWish, now: Instant): boolean =>
  now < latestStart + USUAL_WAIT;

/** The same times while they are still ahead, or else the same need from now on. */
export function renewedWish(ended: QueueWish, now: Instant): QueueWish {
  const { earliestStart, latestStart } = ended;
  const isAhead = latestStart >= nextBoundary(now);
  return { ...waitFromNow(ended, now), ...(isAhead && { earliestStart, latestStart }) };
}

/** The limit that keeps the member from taking any slot that the wish could bring. */
export function limitOnWait(standing: Standing, wish: QueueWish): Refusal | null {
  const { now, timeZone } = standing;
  const starts = { start: Math.max(wish.earliestStart ?? now, now), end: wish.latestStart + 1 };
  const [first = null, ...later] = daysTouched(starts, timeZone).map((day) =>
    withinDailyLimit(standing, dayInterval(day, timeZone)),
  );
  return withinUpcomingLimit(standing) ?? (later.includes(null) ? null : first);
}
