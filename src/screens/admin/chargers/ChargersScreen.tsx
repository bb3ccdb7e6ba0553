import { useMemo, useState } from 'react';
import { SectionList } from 'react-native';

import type { Station } from '@domain/model/building';

import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { NotLoaded } from '@/components/Loaded';
import { PanelSlice } from '@/components/Panel';
import { useBuilding } from '@/hooks/useBuilding';
import { useWords } from '@/i18n/Words';
import { TabScreen, useTabPadding } from '@/screens/common/TabScreen';

import { AddChargersSheet } from './AddChargersSheet';
import { ChargerRow } from './ChargerRow';
import { byName } from './fields';
import { GarageSummary } from './GarageSummary';
import { StationEnd, StationTop } from './StationRows';
import { StationSheet } from './StationSheet';
import { useChargerStates } from './useChargerStates';

type Task = { kind: 'chargers'; stationId?: string } | { kind: 'station'; station?: Station };

export function ChargersScreen() {
  const { t } = useWords();
  const { stations } = useBuilding();
  const padding = useTabPadding();
  const today = useChargerStates();
  const [task, setTask] = useState<Task | null>(null);
  const addChargers = (stationId?: string) => setTask({ kind: 'chargers', stationId });
  const editStation = (station?: Station) => setTask({ kind: 'station', station });
  const close = () => setTask(null);

  const sections = useMemo(
    () =>
      [...stations].sort(byName).map((station) => ({
        key: station.id,
        station,
        data: today.data?.filter(({ charger }) => charger.stationId === station.id) ?? [],
      })),
    [stations, today.data],
  );

  const list = stations.length > 0 && today.data && (
    <SectionList
      sections={sections}
      keyExtractor={({ charger }) => charger.id}
      renderSectionHeader={({ section: { station } }) => (
        <StationTop station={station} onEdit={() => editStation(station)} />
      )}
      renderItem={({ item: { charger, state, share } }) => (
        <PanelSlice isFirst={false} isLast={false}>
          <ChargerRow charger={charger} state={state} share={share} />
        </PanelSlice>
      )}
      renderSectionFooter={({ section: { station } }) => (
        <StationEnd station={station} onAdd={() => addChargers(station.id)} />
      )}
      ListHeaderComponent={
        <GarageSummary states={today.data.map(({ state }) => state)} onAdd={addChargers} />
      }
      ListFooterComponent={
        <Button
          look="secondary"
          icon="add"
          label={t('station.new')}
          needsConnection
          onPress={editStation}
        />
      }
      stickySectionHeadersEnabled={false}
      initialNumToRender={8}
      windowSize={5}
      contentContainerStyle={padding}
    />
  );

  return (
    <>
      <TabScreen title={t('chargers.title')} holdsList={Boolean(list)} syncedAt={today.syncedAt}>
        {stations.length === 0 ? (
          <EmptyView drawing="charger" title={t('chargers.none')} text={t('chargers.noneHint')}>
            <Button
              icon="add"
              label={t('chargers.addFirst')}
              needsConnection
              onPress={addChargers}
            />
          </EmptyView>
        ) : (
          list || <NotLoaded resource={today} />
        )}
      </TabScreen>
      {task?.kind === 'chargers' && <AddChargersSheet stationId={task.stationId} onClose={close} />}
      {task?.kind === 'station' && <StationSheet station={task.station} onClose={close} />}
    </>
  );
}
