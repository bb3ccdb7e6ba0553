import type { SitedCharger } from '@domain/model/building';
import type { Reservation } from '@domain/model/reservations';

/** A reservation with the charger that it is on. */
export interface Placed {
  reservation: Reservation;
  charger: SitedCharger;
}

export type DetailSheet =
  'checkOut' | 'energy' | 'extend' | 'report' | 'reportOccupied' | 'dispute' | 'move';

/** What the parts of the detail screen are given. */
export interface DetailProps extends Placed {
  onOpen(sheet: DetailSheet): void;
}
