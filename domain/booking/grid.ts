import type { SitedCharger } from '../model/building';
import { byStart, clip, subtract, type Interval } from '../time/intervals';
import { ceilToSlot, floorToSlot } from '../time/units';
import { freeRanges, openHours, type Setting } from './availability';
import { inService } from './chargers';

export type RunState =
  | { state: 'free' }
  | { state: 'booked' }
  | { state: 'mine'; reservationId: string }
  | { state: 'blocked'; cause: 'hours' | 'charger' | 'station' }
  | { state: 'blocked'; cause: 'closure'; reason: string };

/** Neighbouring cells in one state. */
export type Run = Interval & RunState;

export interface ChargerDay {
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
