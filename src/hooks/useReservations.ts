import { useMemo } from 'react';

import { asDue, stillLive } from '@domain/booking/lifecycle';
import type { Reservation } from '@domain/model/reservations';
import { byStart } from '@domain/time/intervals';

import * as own from '@/services/queries/own';
import { useNow } from '@/stores/clock';

import { useBuilding } from './useBuilding';
import { useLiveDocument, useLiveList, type Live } from './useLive';
import { useUserId } from './useServices';

/** The person's booked and active reservations in every condominium, queue offers included. */
export const useHeldReservations = () => useLiveList(own.liveReservations(useUserId()));

/** The member's upcoming and active reservations here, earliest first. */
export function useMyReservations(): Live<Reservation[]> {
  const { condo } = useBuilding();
  const held = useHeldReservations();
  const now = useNow();
  return useMemo(() => {
    const here = held.data?.filter((each) => each.condoId === condo.id && !each.provisional);
    return { ...held, data: here && stillLive(here, now).sort(byStart) };
  }, [held, condo.id, now]);
}

/** One reservation, in the state that it is due to be in. */
export function useReservation(id: string): Live<Reservation | null> {
  const stored = useLiveDocument(own.reservation(id));
  // The list is already loaded, and saved for use offline.
  const listed = useHeldReservations().data?.find((each) => each.id === id);
  const now = useNow();
  return useMemo(() => {
    const reservation = listed ?? stored.data;
    return { ...stored, data: reservation && asDue(reservation, now) };
  }, [stored, listed, now]);
}
