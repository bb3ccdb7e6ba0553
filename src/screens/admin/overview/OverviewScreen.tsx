import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';

import type { SitedCharger } from '@domain/model/building';

import { Button } from '@/components/Button';
import { NotLoaded, Skeleton } from '@/components/Loaded';
import { PanelSlice } from '@/components/Panel';
import { Txt } from '@/components/Txt';
import { useBuilding, useSetting } from '@/hooks/useBuilding';
import { useOccupancy } from '@/hooks/useOccupancy';
import { useRefresh } from '@/hooks/useRefresh';
import { useSetUp } from '@/hooks/useSetUp';
import { useWords } from '@/i18n/Words';
import { TabScreen, useTabPadding } from '@/screens/common/TabScreen';
import { space, usePalette } from '@/theme';

import { DemandPanel } from './DemandPanel';
import { KeyFigures } from './KeyFigures';
import { NeedsYou } from './NeedsYou';
import { NoShowPanel } from './NoShowPanel';
import { OccupancyRow } from './OccupancyRow';
import { QueuePanel } from './QueuePanel';
import { SetUpChecklist } from './SetUpChecklist';

/** The rest wait behind a button, so that a large garage does not bury what follows it. */
const CHARGERS_AT_FIRST = 6;

export function OverviewScreen() {
  const { t, today } = useWords();
  const { chargers } = useBuilding();
  const setting = useSetting();
  const setUp = useSetUp();
  const occupancy = useOccupancy(today);
  const refresh = useRefresh();
  const { action } = usePalette();
  const padding = useTabPadding();
  const list = useRef<FlatList<SitedCharger>>(null);
  useScrollToTop(list);

  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? chargers : chargers.slice(0, CHARGERS_AT_FIRST);

  function renderCharger({ item, index }: { item: SitedCharger; index: number }) {
    const isLast = index === shown.length - 1;
    return (
      <PanelSlice isFirst={index === 0} isLast={isLast}>
        {index === 0 && (
          <Txt kind="heading" role="heading" aria-level={2} style={styles.title}>
            {t('overview.occupancy')}
          </Txt>
        )}
        <OccupancyRow
          charger={item}
          occupancy={occupancy.data?.find(({ chargerId }) => chargerId === item.id)}
          setting={setting}
        />
        {isLast && chargers.length > CHARGERS_AT_FIRST && (
          <Button
            look="link"
            label={t(showsAll ? 'overview.fewerChargers' : 'overview.allChargers', {
              total: chargers.length,
            })}
            onPress={() => setShowsAll(!showsAll)}
          />
        )}
      </PanelSlice>
    );
  }

  if (setUp.isLoading) {
    return (
      <TabScreen>
        <Skeleton />
      </TabScreen>
    );
  }

  const header = (
    <>
      {!setUp.isNew && <KeyFigures />}
      <NeedsYou reassures={!setUp.isNew} />
      {setUp.isNew && <SetUpChecklist done={setUp.done} />}
    </>
  );
  const footer = (
    <>
      <QueuePanel />
      <NoShowPanel />
      <DemandPanel />
    </>
  );

  return (
    <TabScreen holdsList syncedAt={occupancy.syncedAt}>
      <FlatList
        ref={list}
        data={occupancy.data ? shown : []}
        renderItem={renderCharger}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          chargers.length > 0 ? <NotLoaded resource={occupancy} panels={1} /> : null
        }
        ListFooterComponent={setUp.isNew ? null : footer}
        ListFooterComponentStyle={styles.footer}
        refreshControl={<RefreshControl {...refresh} tintColor={action} colors={[action]} />}
        initialNumToRender={CHARGERS_AT_FIRST}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={padding}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space[3], marginBottom: space[3] },
  title: { marginTop: space[3] },
  footer: { gap: space[3], marginTop: space[3] },
});
