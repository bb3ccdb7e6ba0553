import { useEffect, useEffectEvent, useRef } from 'react';

import type { Selection } from '@domain/booking/fixes';
import { minutesOf } from '@domain/time/intervals';

import { confirmByTouch } from '@/services/device';

import { useAction } from './useAction';
import { useRequestIds } from './useRequestIds';
import { useMyReservations } from './useReservations';

const getSelectionKey = ({ chargerId, start, durationMin }: Selection) =>
  `${chargerId} ${start} ${durationMin}`;

/**
 * An action that reserves a selection through `sendRequest`. `onBooked` is called once, on the
 * reply or on the listener's update, whichever is first: a reply can be lost after the commit.
 */
export function useBookingRequest(
  sendRequest: (selection: Selection, requestId: string) => Promise<{ reservationId: string }>,
  onBooked: (reservationId: string) => void,
) {
  const reservations = useMyReservations().data;
  const getRequestId = useRequestIds();
  const sentKeys = useRef(new Set<string>());

  function completeBooking(reservationId: string): void {
    if (sentKeys.current.size === 0) return;
    sentKeys.current.clear();
    confirmByTouch();
    onBooked(reservationId);
  }

  const onReservationListed = useEffectEvent(completeBooking);
  useEffect(() => {
    const reservation = reservations?.find((each) =>
      sentKeys.current.has(getSelectionKey({ ...each, durationMin: minutesOf(each) })),
    );
    if (reservation) onReservationListed(reservation.id);
  }, [reservations]);

  return useAction(async (selection: Selection) => {
    const selectionKey = getSelectionKey(selection);
    sentKeys.current.add(selectionKey);
    const { reservationId } = await sendRequest(selection, getRequestId(selectionKey));
    completeBooking(reservationId);
  });
}
