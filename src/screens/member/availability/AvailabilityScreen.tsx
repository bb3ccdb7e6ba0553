import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';

import { horizon } from '@domain/booking/availability';
import type { Day } from '@domain/time/units';
import { dayOf, shiftDay } from '@domain/time/zone';

import { DayCards } from '@/components/DayCards';
import { NotLoaded } from '@/components/Loaded';
import { Txt } from '@/components/Txt';
import { useBuilding, useSetting } from '@/hooks/useBuilding';
import { useOccupancy } from '@/hooks/useOccupancy';
import { useRefresh } from '@/hooks/useRefresh';
import { useWords } from '@/i18n/Words';
import { TabScreen, useTabPadding } from '@/screens/common/TabScreen';
import { NowCard } from '@/screens/member/reservations/NowCard';
import { space, usePalette } from '@/theme';

import { ChargerCard } from './ChargerCard';
import { GridTools } from './GridTools';
import { NoChargers } from './NoChargers';
import { useChargerRows, type ChargerRow } from './useChargerRows';

/** Reserve needs the next day for slots past midnight, and it makes turning the page instant. */
function KeepLoaded({ day }: { day: string }) {
  useOccupancy(useDeferredValue(day));
  return null;
}

/** Opening one card never closes another, so nothing moves under the finger. */
function useOpenCards(rows: readonly ChargerRow[]) {
  const { lastChargerId } = useBuilding().membership;
  const [chosen, setChosen] = useState<Record<string, boolean>>({});
  const usual = rows.find(({ id }) => id === lastChargerId) ?? rows.find((row) => 'station' in row);
  const setOpen = useCallback(
    (id: string, isOpen: boolean) => setChosen((before) => ({ ...before, [id]: isOpen })),
    [],
  );
  return { isOpen: (id: string) => chosen[id] ?? id === usual?.id, setOpen };
}

export function AvailabilityScreen() {
  const { today } = useWords();
  const { chargers, membership } = useBuilding();
  const setting = useSetting();
  const { rows } = useChargerRows();
  const { isOpen, setOpen } = useOpenCards(rows);
  const refresh = useRefresh();
  const { action } = usePalette();
  const padding = useTabPadding();
  const list = useRef<FlatList<ChargerRow>>(null);
  useScrollToTop(list);

  const lastDay = dayOf(horizon(setting), setting.timeZone);
  const [selectedDay, setSelectedDay] = useState<Day>();
  const day = selectedDay && selectedDay >= today && selectedDay <= lastDay ? selectedDay : today;
  const occupancy = useOccupancy(day);
  const byCharger = useMemo(
    () => new Map(occupancy.data?.map((each) => [each.chargerId, each])),
    [occupancy.data],
  );
  const isMine = useCallback(
    (id: string) => membership.holds.some((hold) => hold.reservationId === id),
    [membership.holds],
  );

  const renderRow = ({ item }: { item: ChargerRow }) =>
    'station' in item ? (
      <ChargerCard
        charger={item}
        day={day}
        occupancy={byCharger.get(item.id)}
        setting={setting}
        isMine={isMine}
        isOpen={isOpen(item.id)}
        setOpen={setOpen}
      />
    ) : (
      <Txt kind="overline" role="heading" aria-level={2} style={styles.station}>
        {item.name}
      </Txt>
    );

  const header = (
    <>
      <NowCard />
      <DayCards value={day} first={today} last={lastDay} onChange={setSelectedDay} />
      <GridTools />
    </>
  );

  return (
    <TabScreen holdsList syncedAt={occupancy.syncedAt}>
      <FlatList
        ref={list}
        data={occupancy.data ? rows : []}
        keyExtractor={(row) => ('station' in row ? row.id : `station ${row.id}`)}
        renderItem={renderRow}
        ListHeaderComponent={chargers.length > 0 ? header : null}
        ListEmptyComponent={rows.length > 0 ? <NotLoaded resource={occupancy} /> : <NoChargers />}
        refreshControl={<RefreshControl {...refresh} tintColor={action} colors={[action]} />}
        initialNumToRender={3}
        maxToRenderPerBatch={3}
        windowSize={3}
        contentContainerStyle={padding}
      />
      <KeepLoaded day={shiftDay(day, 1)} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ station: { marginTop: space[1], marginBottom: space[2] } });
