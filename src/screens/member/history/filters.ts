import type { ReservationStatus } from '@domain/model/reservations';

export const FILTERS = ['all', 'completed', 'missed', 'cancelled'] as const;
export type Filter = (typeof FILTERS)[number];

export const STATUSES: Record<Filter, ReservationStatus[]> = {
  all: ['completed', 'no_show', 'cancelled'],
  completed: ['completed'],
  missed: ['no_show'],
  cancelled: ['cancelled'],
};
