import { create } from 'zustand';

import type { Reservation } from '@domain/model/reservations';
import { minutesOf } from '@domain/time/intervals';
import type { Instant } from '@domain/time/units';

export interface ReserveRequest {
  chargerId: string;
  start: Instant;
  /** By default the member's usual one, trimmed to what is free. */
  durationMin?: number;
  editing?: Reservation;
}

/** The one Reserve sheet, which the grid, the lists and the detail all open. */
export const useReserveSheet = create<{ request: ReserveRequest | null }>(() => ({
  request: null,
}));

export const openReserve = (request: ReserveRequest): void => useReserveSheet.setState({ request });

export const openEdit = (editing: Reservation): void =>
  openReserve({
    chargerId: editing.chargerId,
    start: editing.start,
    durationMin: minutesOf(editing),
    editing,
  });

export const closeReserve = (): void => useReserveSheet.setState({ request: null });
