import type { ChargerNow } from '@domain/booking/grid';
import type { ReservationStatus } from '@domain/model/reservations';

import type { Tone } from '@/theme';

export const RESERVATION_TONES: Record<ReservationStatus, Tone> = {
  booked: 'green',
  active: 'blue',
  completed: 'neutral',
  cancelled: 'neutral',
  no_show: 'danger',
};

export const CHARGER_TONES: Record<ChargerNow, Tone> = {
  free: 'green',
  reserved: 'neutral',
  inUse: 'blue',
  stillOccupied: 'warning',
  closed: 'neutral',
  inactive: 'danger',
};
