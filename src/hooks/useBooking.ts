import type { Reservation } from '@domain/model/reservations';

import { useBookingRequest } from './useBookingRequest';
import { useBuilding } from './useBuilding';
import { useServices } from './useServices';

interface BookingOptions {
  source?: 'manual' | 'smart';
  editing?: Reservation;
  onBooked(reservationId: string): void;
}

/** Books a selection, or moves the `editing` reservation to it. */
export function useBooking({ source = 'manual', editing, onBooked }: BookingOptions) {
  const { call } = useServices();
  const condoId = useBuilding().condo.id;
  return useBookingRequest(async (selection, requestId) => {
    if (!editing) return call('createReservation', { ...selection, requestId, condoId, source });
    await call('editReservation', { ...selection, reservationId: editing.id });
    return { reservationId: editing.id };
  }, onBooked);
}

/** Books the charger that `code` identifies, and checks in. */
export function useWalkUp(code: string, onBooked: BookingOptions['onBooked']) {
  const { call } = useServices();
  const condoId = useBuilding().condo.id;
  return useBookingRequest(
    ({ start, durationMin }, requestId) =>
      call('bookAndCheckIn', { requestId, condoId, code, start, durationMin }),
    onBooked,
  );
}
