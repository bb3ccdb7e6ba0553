import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';

import type { Reservation } from '@domain/model/reservations';

import { Column } from '@/components/Layout';
import { Loaded, NotLoaded } from '@/components/Loaded';
import { PanelSlice } from '@/components/Panel';
import { Switcher } from '@/components/Switcher';
import { Txt } from '@/components/Txt';
import { useBookAgain } from '@/hooks/useBookAgain';
import { useHistory, usePractices } from '@/hooks/useHistory';
import { useWords } from '@/i18n/Words';
import { TabScreen, useTabPadding } from '@/screens/shared/TabScreen';
import { space } from '@/theme';

import { FILTERS, STATUSES, type Filter } from './filters';
import { NoHistory } from './NoHistory';
import { PastItem } from './PastItem';
import { PracticesCard } from './PracticesCard';
import { EnergySheet } from '../reservations/EnergySheet';
import { StrikeNote } from '../reservations/StrikeNote';

export function HistoryScreen() {
  const { t, format } = useWords();
  const padding = useTabPadding();
  const [filter, setFilter] = useState<Filter>('all');
  const [lackingKwh, setLackingKwh] = useState<Reservation | null>(null);
  const history = useHistory(STATUSES[filter]);
  const practices = usePractices();
  const bookAgain = useBookAgain();
  const list = useRef<FlatList<Reservation>>(null);
  useScrollToTop(list);

  function monthAt(index: number): string | undefined {
    const reservation = history.data?.[index];
    return reservation && format.date(reservation.start, 'month');
  }

  function renderRow({ item, index }: ListRenderItemInfo<Reservation>) {
    const month = monthAt(index);
    const isFirst = month !== monthAt(index - 1);
    return (
      <>
        {isFirst && (
          <Txt kind="overline" role="heading" aria-level={2} style={styles.month}>
            {month}
          </Txt>
        )}
        <PanelSlice isFirst={isFirst} isLast={month !== monthAt(index + 1)}>
          <PastItem reservation={item} onAddKwh={setLackingKwh} onBookAgain={bookAgain} />
        </PanelSlice>
      </>
    );
  }

  const header = (
    <Column>
      <Loaded resource={practices} panels={1}>
        {(data) => <PracticesCard practices={data} />}
      </Loaded>
      <Switcher
        label={t('history.show')}
        options={FILTERS.map((value) => ({ value, label: t(`history.filter.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      {filter === 'missed' && <StrikeNote />}
    </Column>
  );

  return (
    <TabScreen holdsList title={t('common.tab.History')} syncedAt={practices.syncedAt}>
      <FlatList
        ref={list}
        data={history.data}
        renderItem={renderRow}
        ListHeaderComponent={history.data || practices.data ? header : null}
        ListEmptyComponent={
          history.data ? <NoHistory filter={filter} /> : <NotLoaded resource={history} />
        }
        onEndReached={history.showMore}
        windowSize={5}
        contentContainerStyle={padding}
      />
      {lackingKwh && <EnergySheet reservation={lackingKwh} onClose={() => setLackingKwh(null)} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({ month: { marginTop: space[4], marginBottom: space[2] } });
