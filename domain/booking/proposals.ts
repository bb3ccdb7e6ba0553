import {
  freeRanges,
  horizon,
  openHours,
  slotsIn,
  startsInTime,
  withinDaytimeCap,
  type Setting,
} from './availability';
import { hasConnector } from './chargers';
import {
  notBlocked,
  withinDailyLimit,
  withinHorizon,
  withinMaxDaytime,
  withinMaxDuration,
  withinOpenHours,
  withinUpcomingLimit,
  type Standing,
} from './checks';
import { stillLive } from './lifecycle';
import type { Refusal } from '../contract/refusals';
import type { Connector, SitedCharger } from '../model/building';
import type { Span } from '../model/reservations';
import { compareLabels } from '../text/labels';
import { lasting, minutesOf, type Interval } from '../time/intervals';
import { MINUTE, ceilToSlot, floorToSlot, type Instant } from '../time/units';

const PROPOSAL_COUNT = 3;
const SWITCH_PENALTY = 30 * MINUTE;

export interface Wish {
  earliestStart: Instant;
  latestEnd: Instant;
  durationMin: number;
  connector: Connector | null;
}

export interface Proposal extends Interval {
  chargerId: string;
}

export interface Garage {
  chargers: readonly SitedCharger[];
  spans: ReadonlyMap<string, readonly Span[]>;
  lastChargerId: string | null;
}

/** The part of the wished window in which a reservation could lie. */
export const searchWindow = (setting: Setting, wish: Wish): Interval => ({
  start: Math.max(ceilToSlot(wish.earliestStart), floorToSlot(setting.now)),
  end: Math.min(floorToSlot(wish.latestEnd), horizon(setting) + wish.durationMin * MINUTE),
});

function findHoursBreach(setting: Setting, wish: Wish, first: Interval): Refusal | null {
  let breach = withinOpenHours(setting, first);
  for (const slot of slotsIn(openHours(setting, searchWindow(setting, wish)), wish.durationMin)) {
    breach = withinMaxDaytime(setting, slot);
    if (!breach) break;
  }
  return breach;
}

/** What makes a wish impossible however empty the garage is. */
export function findWishBreach(standing: Standing, wish: Wish): Refusal | null {
  const { earliestStart, latestEnd, durationMin } = wish;
  if (latestEnd <= earliestStart) return { reason: 'window_reversed' };
  if (latestEnd <= standing.now) return { reason: 'window_passed' };
  const { start } = searchWindow(standing, wish);
  if (minutesOf({ start, end: latestEnd }) < durationMin) {
    return { reason: 'window_too_short', limitMin: durationMin };
  }
  const first = lasting(start, durationMin);
  return (
    notBlocked(standing) ??
    withinMaxDuration(standing, first) ??
    withinHorizon(standing, first) ??
    findHoursBreach(standing, wish, first)
  );
}

function bestSlots(
  setting: Setting,
  { chargers, spans, lastChargerId }: Garage,
  wish: Wish,
  isAllowed: (slot: Interval) => boolean,
): Proposal[] {
  const open = openHours(setting, searchWindow(setting, wish));
  // What the rules say of a start is the same on every charger, so each is judged once.
  const verdicts = new Map<Instant, boolean>();
  const isBookable = (slot: Interval) => {
    const verdict =
      verdicts.get(slot.start) ??
      (startsInTime(setting, slot) && withinDaytimeCap(setting, slot) && isAllowed(slot));
    verdicts.set(slot.start, verdict);
    return verdict;
  };

  const candidates = chargers
    .filter((charger) => hasConnector(charger, wish.connector))
    .flatMap((charger) => {
      const gaps = freeRanges(open, charger, stillLive(spans.get(charger.id) ?? [], setting.now));
      const penalty = lastChargerId === null || lastChargerId === charger.id ? 0 : SWITCH_PENALTY;
      // A charger's scores only rise with the start, so its first few slots are its best.
      const best = [];
      for (const slot of slotsIn(gaps, wish.durationMin)) {
        if (!isBookable(slot)) continue;
        best.push({ slot, charger, score: slot.start - wish.earliestStart + penalty });
        if (best.length === PROPOSAL_COUNT) break;
      }
      return best;
    });

  return candidates
    .sort(
      (a, b) =>
        a.score - b.score ||
        a.slot.start - b.slot.start ||
        compareLabels(a.charger.label, b.charger.label),
    )
    .slice(0, PROPOSAL_COUNT)
    .map(({ slot, charger }) => ({ chargerId: charger.id, ...slot }));
}

/** The lowest-scoring bookable slots, or the rule or limit that leaves the member none. */
export function propose(standing: Standing, garage: Garage, wish: Wish): Proposal[] | Refusal {
  const breach = findWishBreach(standing, wish) ?? withinUpcomingLimit(standing);
  if (breach) return breach;
  const proposals = bestSlots(standing, garage, wish, (slot) => !withinDailyLimit(standing, slot));
  if (proposals.length > 0) return proposals;
  const [overLimit] = bestSlots(standing, garage, wish, () => true);
  return (overLimit && withinDailyLimit(standing, overLimit)) ?? [];
}
