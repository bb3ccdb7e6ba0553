import { freeRanges, horizon, openHours, type Setting } from './availability';
import { inService } from './chargers';
import { checkInOpensAt, isOverstaying, stillLive } from './lifecycle';
import type { SitedCharger } from '../model/building';
import type { Span } from '../model/reservations';
import { byStart, clip, subtract, type Interval } from '../time/intervals';
import { HOUR, SLOT, ceilToSlot, floorToSlot, nextBoundary } from '../time/units';

type RunState =
  | { state: 'free' }
  | { state: 'booked' }
  | { state: 'mine'; reservationId: string }
  | { state: 'blocked'; cause: 'hours' | 'charger' | 'station' }
  | { state: 'blocked'; cause: 'closure'; reason: string };

/** Neighbouring cells in one state. */
export type Run = Interval & RunState;

interface ChargerDay {
  charger: SitedCharger;
  /** Reservations that still hold their time. */
  spans: readonly (Interval & { reservationId: string })[];
  stays?: readonly Interval[];
  isMine?: (reservationId: string) => boolean;
}

/** Divides `window` into runs, in order and with no holes. */
export function runsOf(
  setting: Omit<Setting, 'now'>,
  window: Interval,
  { charger, spans, stays = [], isMine }: ChargerDay,
): Run[] {
  const open = openHours(setting, window);
  const offCause = charger.station.active ? 'charger' : 'station';
  // Earlier layers cover later ones.
  const layers: Run[] = [
    ...spans.map(({ start, end, reservationId }): Run =>
      isMine?.(reservationId)
        ? { start, end, state: 'mine', reservationId }
        : { start, end, state: 'booked' },
    ),
    // Only whole cells: the one in which a driver left can be booked again.
    ...stays.map(({ start, end }): Run => ({
      start: ceilToSlot(start),
      end: floorToSlot(end),
      state: 'booked',
    })),
    ...freeRanges(open, charger, []).map(({ start, end }): Run => ({ start, end, state: 'free' })),
    ...charger.closures.map(({ start, end, reason }): Run => ({
      start,
      end,
      state: 'blocked',
      cause: 'closure',
      reason,
    })),
    { ...window, state: 'blocked', cause: inService(charger) ? 'hours' : offCause },
  ];
  return clip(layers, window)
    .reduce<Run[]>((runs, layer) => [...runs, ...subtract([layer], runs)], [])
    .sort(byStart);
}

/** The free runs that a tap may book: from the next boundary, and starting within the horizon. */
export const bookableRuns = (setting: Setting, runs: readonly Run[]): Run[] =>
  clip(runs, { start: nextBoundary(setting.now), end: Infinity }).filter(
    (run) => run.state === 'free' && run.start <= horizon(setting),
  );

export type ChargerNow = 'free' | 'reserved' | 'inUse' | 'stillOccupied' | 'closed' | 'inactive';

export function chargerNow(
  setting: Setting,
  charger: SitedCharger,
  spans: readonly Span[],
): ChargerNow {
  const { now } = setting;
  const live = stillLive(spans, now);
  if (live.some((span) => isOverstaying(span, now))) return 'stillOccupied';
  if (live.some((span) => span.status === 'active')) return 'inUse';
  if (!inService(charger)) return 'inactive';
  if (live.some((span) => now >= checkInOpensAt(span))) return 'reserved';
  const runningCell = { start: floorToSlot(now), end: floorToSlot(now) + SLOT };
  return freeRanges(openHours(setting, runningCell), charger, []).length > 0 ? 'free' : 'closed';
}

/** When no charger is free within this time, the queue is offered. */
export const comingHour = ({ now }: Setting): Interval => ({
  start: nextBoundary(now),
  end: now + HOUR,
});

export function isAnyFreeSoon(
  setting: Setting,
  chargers: readonly SitedCharger[],
  spans: ReadonlyMap<string, readonly Span[]>,
): boolean {
  const open = openHours(setting, comingHour(setting));
  return chargers.some(
    (charger) =>
      freeRanges(open, charger, stillLive(spans.get(charger.id) ?? [], setting.now)).length > 0,
  );
}
