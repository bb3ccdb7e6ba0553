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

interface DayListProps<T> {
  pages: Pages<T>;
  /** The time that the rows are ordered by. */
  timeOf(row: T): Instant;
  renderRow(row: T): ReactElement;
  header?: ReactElement;
  empty: ReactElement;
  padding: StyleProp<ViewStyle>;
}

/** A paged list with a panel for each day. */
export function DayList<T extends { id: string }>(props: DayListProps<T>) {
  const { pages, timeOf, renderRow } = props;
  const { format, timeZone } = useWords();
  const list = useRef<FlatList<T>>(null);
  useScrollToTop(list);
  const days = pages.data?.map((row) => dayOf(timeOf(row), timeZone)) ?? [];

  function renderItem({ item, index }: { item: T; index: number }) {
    const isFirst = days[index] !== days[index - 1];
    return (
      <>
        {isFirst && (
          <Txt kind="overline" role="heading" aria-level={2} style={styles.day}>
            {format.nearDate(timeOf(item))}
          </Txt>
        )}
        <PanelSlice isFirst={isFirst} isLast={days[index] !== days[index + 1]}>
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
      tabIndex={0}
      // A row's sheet is a child of this list, which would otherwise swallow its first tap.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={props.padding}
    />
  );
}

const styles = StyleSheet.create({ day: { marginTop: space[4], marginBottom: space[2] } });
