import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Instant } from '@domain/time/units';
import { dayOf } from '@domain/time/zone';

import { NotLoaded } from '@/components/Loaded';
import { PanelSlice } from '@/components/Panel';
import { Txt } from '@/components/Txt';
import type { Pages } from '@/hooks/usePages';
import { useWords } from '@/i18n/Words';
import { space } from '@/theme';

interface DatedListProps<T> {
  pages: Pages<T>;
  /** The time that the rows are ordered by. */
  timeOf(row: T): Instant;
  by?: 'day' | 'month';
  renderRow(row: T): ReactElement;
  header?: ReactElement;
  empty: ReactElement;
  padding: StyleProp<ViewStyle>;
}

/** A paged list with a panel for each day or month. */
export function DatedList<T extends { id: string }>(props: DatedListProps<T>) {
  const { pages, timeOf, by = 'day', renderRow } = props;
  const { format, timeZone } = useWords();
  const list = useRef<FlatList<T>>(null);
  useScrollToTop(list);
  const days = pages.data?.map((row) => dayOf(timeOf(row), timeZone)) ?? [];
  const periods = by === 'day' ? days : days.map((day) => day.slice(0, 7));

  function renderItem({ item, index }: { item: T; index: number }) {
    const isFirst = periods[index] !== periods[index - 1];
    return (
      <>
        {isFirst && (
          <Txt kind="overline" role="heading" aria-level={2} style={styles.period}>
            {by === 'day' ? format.nearDate(timeOf(item)) : format.date(timeOf(item), 'month')}
          </Txt>
        )}
        <PanelSlice isFirst={isFirst} isLast={periods[index] !== periods[index + 1]}>
          {renderRow(item)}
        </PanelSlice>
      </>
    );
  }

  return (
    <FlatList
      ref={list}
      data={pages.data}
      renderItem={renderItem}
      ListHeaderComponent={props.header}
      ListEmptyComponent={pages.data ? props.empty : <NotLoaded resource={pages} />}
      onEndReached={pages.showMore}
      windowSize={5}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      updateCellsBatchingPeriod={16}
      tabIndex={0}
      contentContainerStyle={props.padding}
    />
  );
}

const styles = StyleSheet.create({ period: { marginTop: space[4], marginBottom: space[2] } });
