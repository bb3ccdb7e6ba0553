import { useEffect, useEffectEvent, useRef } from 'react';

import type { Selection } from '@domain/booking/fixes';
import type { Reservation } from '@domain/model/reservations';
import { minutesOf } from '@domain/time/intervals';

import { confirmByTouch } from '@/services/device';

import { useAction } from './useAction';
import { useBuilding } from './useBuilding';
import { useRequestIds } from './useRequestIds';
import { useMyReservations } from './useReservations';
import { useServices } from './useServices';

interface BookingOptions {
  source?: 'manual' | 'smart';
  editing?: Reservation;
  /** Called once, as soon as the reservation is known to exist. */
  onBooked(reservationId: string): void;
}

const keyOf = ({ chargerId, start, durationMin }: Selection) =>
  `${chargerId} ${start} ${durationMin}`;

/** Books a selection, or moves the reservation being edited to it. */
export function useBooking({ source = 'manual', editing, onBooked }: BookingOptions) {
  const { call } = useServices();
  const { condo } = useBuilding();
  const mine = useMyReservations().data;
  const requestIdFor = useRequestIds();
  const awaited = useRef<string | null>(null);

  function finish(reservationId: string): void {
    if (awaited.current === null) return;
    awaited.current = null;
    confirmByTouch();
    onBooked(reservationId);
  }

  // A reply can be lost after the commit. The member's own list then brings the news.
  const onListed = useEffectEvent(finish);
  useEffect(() => {
    const made = mine?.find(
      (each) => keyOf({ ...each, durationMin: minutesOf(each) }) === awaited.current,
    );
    if (made) onListed(made.id);
  }, [mine]);

  return useAction(async (selection: Selection) => {
    awaited.current = keyOf(selection);
    if (editing) {
      await call('editReservation', { ...selection, reservationId: editing.id });
      return finish(editing.id);
    }
    const request = { ...selection, source, condoId: condo.id };
    const reply = await call('createReservation', {
      ...request,
      requestId: requestIdFor(keyOf(selection)),
    });
    finish(reply.reservationId);
  });
}
