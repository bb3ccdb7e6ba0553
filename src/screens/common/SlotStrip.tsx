import { runsOf } from '@domain/booking/grid';
import { stillLive } from '@domain/booking/lifecycle';
import type { SitedCharger } from '@domain/model/building';
import type { Interval } from '@domain/time/intervals';
import { dayInterval, dayOf, instantAt, shiftDay } from '@domain/time/zone';

import { Strip } from '@/components/Strip';
import { useSetting } from '@/hooks/useBuilding';
import { useSpansFrom } from '@/hooks/useOccupancy';

/** The slot's day, or noon to noon for a slot that runs through the night. */
function windowAround(slot: Interval, timeZone: string): Interval {
  const day = dayOf(slot.start, timeZone);
  const whole = dayInterval(day, timeZone);
  const noon = instantAt(day, '12:00', timeZone);
  return slot.end > whole.end && slot.start >= noon
    ? { start: noon, end: instantAt(shiftDay(day, 1), '12:00', timeZone) }
    : whole;
}

interface SlotStripProps {
  charger: SitedCharger;
  slot: Interval;
  /** The reservation that the slot stands for, so that it is not also drawn as a neighbour's. */
  reservationId?: string;
}

/** A slot among the other reservations of its charger. */
export function SlotStrip({ charger, slot, reservationId }: SlotStripProps) {
  const setting = useSetting();
  const all = useSpansFrom(dayOf(slot.start, setting.timeZone))?.get(charger.id) ?? [];
  const spans = stillLive(all, setting.now).filter((span) => span.reservationId !== reservationId);
  const window = windowAround(slot, setting.timeZone);
  const runs = runsOf(setting, window, { charger, spans });
  return <Strip window={window} runs={runs} now={setting.now} selection={slot} />;
}
