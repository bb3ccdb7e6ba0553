import { View } from 'react-native';

import { PillChoice } from '@/components/PillChoice';
import { useWords } from '@/i18n/Words';

import { useChargerRows } from './useChargerRows';

export function ChargerFilters() {
  const { t } = useWords();
  const { stations, connectors, filter, setFilter } = useChargerRows();
  if (stations.length + connectors.length === 0) return null;
  return (
    <View>
      {stations.length > 0 && (
        <PillChoice
          layout="scroll"
          label={t('availability.station')}
          options={[
            { value: null, label: t('availability.allStations') },
            ...stations.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={filter.stationId}
          onChange={(stationId) => setFilter({ ...filter, stationId })}
        />
      )}
      {connectors.length > 0 && (
        <PillChoice
          layout="scroll"
          label={t('availability.connector')}
          options={[
            { value: null, label: t('availability.anyConnector') },
            ...connectors.map((value) => ({ value, label: t(`common.connector.${value}`) })),
          ]}
          value={filter.connector}
          onChange={(connector) => setFilter({ ...filter, connector })}
        />
      )}
    </View>
  );
}
