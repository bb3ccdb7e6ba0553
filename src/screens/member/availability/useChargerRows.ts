import { useMemo } from 'react';

import { hasConnector } from '@domain/booking/chargers';
import { CONNECTORS, type SitedCharger, type Station } from '@domain/model/building';
import { compareLabels } from '@domain/text/labels';

import { useBuilding } from '@/hooks/useBuilding';
import { useChoices, type ChargerFilter } from '@/stores/choices';

/** Up to this many chargers make a plain list, with no groups or filters. */
const FEW_CHARGERS = 4;

export const NO_FILTER: ChargerFilter = { stationId: null, connector: null };

export type ChargerRow = SitedCharger | Station;

/** The list's rows: chargers, under their stations and filtered when there are many. */
export function useChargerRows() {
  const { condo, chargers } = useBuilding();
  const remembered = useChoices((choices) => choices.chargerFilters[condo.id]) ?? NO_FILTER;

  return useMemo(() => {
    const isMany = chargers.length > FEW_CHARGERS;
    const choiceOf = <T>(options: T[]) => (isMany && options.length > 1 ? options : []);
    const stations = choiceOf([...new Set(chargers.map(({ station }) => station))]).sort((a, b) =>
      compareLabels(a.name, b.name),
    );
    const connectors = choiceOf(
      CONNECTORS.filter((each) => chargers.some(({ connector }) => connector === each)),
    );
    // A remembered choice that is no longer offered must not hide anything.
    const filter: ChargerFilter = {
      stationId: stations.find(({ id }) => id === remembered.stationId)?.id ?? null,
      connector: connectors.find((each) => each === remembered.connector) ?? null,
    };

    const matching = chargers.filter((charger) => hasConnector(charger, filter.connector));
    const grouped = stations
      .filter(({ id }) => id === (filter.stationId ?? id))
      .flatMap((station): ChargerRow[] => {
        const own = matching.filter(({ stationId }) => stationId === station.id);
        return own.length > 0 ? [station, ...own] : [];
      });

    const setFilter = (next: ChargerFilter) =>
      void useChoices.setState(({ chargerFilters }) => ({
        chargerFilters: { ...chargerFilters, [condo.id]: next },
      }));
    const rows: ChargerRow[] = stations.length > 0 ? grouped : matching;
    return { rows, stations, connectors, filter, setFilter };
  }, [chargers, condo.id, remembered]);
}
