import { useMemo } from 'react';

import {
  RESERVATION_STATUSES,
  type Reservation,
  type ReservationStatus,
} from '@domain/model/reservations';
import type { Day } from '@domain/time/units';
import { dayInterval } from '@domain/time/zone';

import { useWords } from '@/i18n/Words';
import * as oversight from '@/services/queries/oversight';

import { useBuilding } from './useBuilding';
import { useLiveList } from './useLive';
import { usePages, type Pages } from './usePages';

/** A null lets everything through. */
export interface ScheduleFilter {
  day: Day | null;
  chargerId: string | null;
  status: ReservationStatus | null;
}

/** Everyone who is checked in. */
export function useActiveReservations() {
  const { condo } = useBuilding();
  return useLiveList(oversight.reservations(condo.id, { statuses: ['active'] }));
}

/** Reservations by the day of their start. Today also has the cars still charging from last night. */
export function useSchedule({ day, chargerId, status }: ScheduleFilter): Pages<Reservation> {
  const { today } = useWords();
  const { condo } = useBuilding();
  const { start: since = 0, end: before } = day ? dayInterval(day, condo.timeZone) : {};
  const pages = usePages(
    oversight.reservations(condo.id, {
      statuses: status ? [status] : RESERVATION_STATUSES,
      chargerId,
      since,
      before,
      order: day || status === 'booked' ? 'asc' : 'desc',
    }),
  );

  const active = useActiveReservations().data;
  const showsLastNight = day === today && (status ?? 'active') === 'active';
  const data = useMemo(() => {
    if (!pages.data || !active || !showsLastNight) return pages.data;
    const fromLastNight = active.filter(
      (each) => each.start < since && each.chargerId === (chargerId ?? each.chargerId),
    );
    return [...fromLastNight, ...pages.data];
  }, [pages.data, active, showsLastNight, since, chargerId]);

  return { ...pages, data };
}
