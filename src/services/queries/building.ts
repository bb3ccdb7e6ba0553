// What every approved member reads of a condominium.
import type { Day } from '@domain/time/units';

import type { Lookup, Query } from '../types';

export const condominium = (condoId: string): Lookup<'condominiums'> => ({
  collection: 'condominiums',
  id: condoId,
  saveAs: { condoId, name: 'condominium' },
});

export const rules = (condoId: string): Lookup<'rules'> => ({
  collection: 'rules',
  id: condoId,
  saveAs: { condoId, name: 'rules' },
});

export const stations = (condoId: string): Query<'stations'> => ({
  collection: 'stations',
  where: [['condoId', '==', condoId]],
  saveAs: { condoId, name: 'stations' },
});

export const chargers = (condoId: string): Query<'chargers'> => ({
  collection: 'chargers',
  where: [['condoId', '==', condoId]],
  saveAs: { condoId, name: 'chargers' },
});

export const occupancy = (condoId: string, day: Day): Query<'occupancy'> => ({
  collection: 'occupancy',
  where: [
    ['condoId', '==', condoId],
    ['day', '==', day],
  ],
  saveAs: { condoId, name: `grid/${day}` },
});
