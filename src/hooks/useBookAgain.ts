import { nextOccurrence } from '@domain/booking/again';
import type { Reservation } from '@domain/model/reservations';
import { minutesOf } from '@domain/time/intervals';

import { openReserve } from '@/stores/reserveSheet';
import { useSteadyCallback } from '@/utils/useSteadyCallback';

import { useStanding } from './useBuilding';

/** Opens Reserve on a past reservation's charger, length and time of day. */
export function useBookAgain(): (reservation: Reservation) => void {
  const standing = useStanding();
  return useSteadyCallback((reservation: Reservation) =>
    openReserve({
      chargerId: reservation.chargerId,
      start: nextOccurrence(standing, reservation.start),
      durationMin: minutesOf(reservation),
    }),
  );
}
