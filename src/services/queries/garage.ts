// What administrators read about chargers.
import type { Lookup, Query } from '../types';

export const chargerCode = (chargerId: string): Lookup<'chargerCodes'> => ({
  collection: 'chargerCodes',
  id: chargerId,
});

export const chargerCodes = (condoId: string): Query<'chargerCodes'> => ({
  collection: 'chargerCodes',
  where: [['condoId', '==', condoId]],
});

export const anyReservation = (condoId: string): Query<'reservations'> => ({
  collection: 'reservations',
  where: [['condoId', '==', condoId]],
  limit: 1,
});
