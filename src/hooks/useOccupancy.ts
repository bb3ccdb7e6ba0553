import { useMemo } from 'react';

import { spansByCharger } from '@domain/booking/availability';
import type { Span } from '@domain/model/reservations';
import type { Day } from '@domain/time/units';
import { shiftDay } from '@domain/time/zone';

import * as building from '@/services/queries/building';

import { useBuilding } from './useBuilding';
import { useLiveList } from './useLive';

/** One document for each charger that has something on that day. A null day waits. */
export function useOccupancy(day: Day | null) {
  const { condo } = useBuilding();
  return useLiveList(day ? building.occupancy(condo.id, day) : null);
}

/** By charger, every reservation that a slot starting on `day` could meet. */
export function useSpansFrom(day: Day): ReadonlyMap<string, Span[]> | undefined {
  const first = useOccupancy(day).data;
  const second = useOccupancy(shiftDay(day, 1)).data;
  return useMemo(() => first && second && spansByCharger([...first, ...second]), [first, second]);
}
