import { useMemo } from 'react';

import { spansIn } from '@domain/booking/availability';
import { chargerNow } from '@domain/booking/grid';
import { bookedShare } from '@domain/reports/occupancy';

import { useBuilding, useSetting } from '@/hooks/useBuilding';
import { useOccupancy } from '@/hooks/useOccupancy';
import { useWords } from '@/i18n/Words';

/** Each charger with what it is doing now, and how much of its day is booked. */
export function useChargerStates() {
  const { chargers } = useBuilding();
  const setting = useSetting();
  const occupancy = useOccupancy(useWords().today);
  const days = occupancy.data;
  const data = useMemo(() => {
    if (!days) return undefined;
    return chargers.map((charger) => {
      const own = days.filter(({ chargerId }) => chargerId === charger.id);
      const state = chargerNow(setting, charger, spansIn(own));
      return { charger, state, share: bookedShare(setting, [charger], own) };
    });
  }, [days, chargers, setting]);
  return { ...occupancy, data };
}
