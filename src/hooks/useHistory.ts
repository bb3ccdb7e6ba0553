import { useMemo } from 'react';

import { asDue } from '@domain/booking/lifecycle';
import type { Reservation, ReservationStatus } from '@domain/model/reservations';
import { practicesSince, reviewPractices, type Practices } from '@domain/reports/practices';
import { byStart } from '@domain/time/intervals';

import * as own from '@/services/queries/own';
import { useNow } from '@/stores/clock';

import { useBuilding, useSetting } from './useBuilding';
import { useLiveList, type Live } from './useLive';
import { usePages, type Pages } from './usePages';
import { useHeldReservations } from './useReservations';
import { useUserId } from './useServices';

/** The member's reservations that ended in one of those states, latest first. */
export function useHistory(statuses: readonly ReservationStatus[]): Pages<Reservation> {
  const { condo } = useBuilding();
  const pages = usePages(own.history(condo.id, useUserId(), statuses));
  const held = useHeldReservations().data;
  const now = useNow();
  const stored = pages.data;
  const data = useMemo(() => {
    if (!stored || !held) return stored;
    // What has lapsed belongs here at once, however late scheduled work runs.
    const lapsed = held
      .filter((each) => each.condoId === condo.id && !each.provisional)
      .map((each) => asDue(each, now))
      .filter((each) => statuses.includes(each.status) && !stored.some(({ id }) => id === each.id));
    return [...lapsed, ...stored].sort((a, b) => byStart(b, a));
  }, [stored, held, condo.id, statuses, now]);
  return { ...pages, data };
}

export function usePractices(): Live<Practices> {
  const { condo } = useBuilding();
  const setting = useSetting();
  const turns = useLiveList(
    own.history(condo.id, useUserId(), ['completed', 'no_show'], practicesSince(setting)),
  );
  return useMemo(
    () => ({ ...turns, data: turns.data && reviewPractices(turns.data, setting) }),
    [turns, setting],
  );
}
