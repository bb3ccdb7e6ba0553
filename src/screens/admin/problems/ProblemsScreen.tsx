import { FlatList, StyleSheet } from 'react-native';

import type { Problem } from '@domain/model/building';

import { EmptyView } from '@/components/EmptyView';
import { Loaded } from '@/components/Loaded';
import { PanelSlice } from '@/components/Panel';
import { Txt } from '@/components/Txt';
import { combine } from '@/hooks/useLive';
import { useReportedProblems } from '@/hooks/useOversight';
import { useWords } from '@/i18n/Words';
import { LIST_PADDING, Screen } from '@/screens/common/Screen';
import { space } from '@/theme';

import { ProblemCard } from './ProblemCard';
import { ProblemHeading } from './ProblemHeading';

export function ProblemsScreen() {
  const { t } = useWords();
  const open = useReportedProblems('open');
  const resolved = useReportedProblems('resolved');
  const past = open.hasMore ? [] : (resolved.data ?? []);
  const problems = combine([open, resolved], open.data && [...open.data, ...past]);

  function renderProblem({ item }: { item: Problem }) {
    if (item.status === 'open') return <ProblemCard problem={item} />;
    return (
      <>
        {item === past[0] && (
          <Txt kind="overline" role="heading" aria-level={2} style={styles.heading}>
            {t('problems.resolved')}
          </Txt>
        )}
        <PanelSlice isFirst={item === past[0]} isLast={item === past.at(-1)}>
          <ProblemHeading problem={item} />
        </PanelSlice>
      </>
    );
  }

  const allClear = (
    <EmptyView drawing="tick" title={t('problems.none')} text={t('problems.noneHint')} />
  );

  return (
    <Screen title={t('problems.title')} holdsList={problems.data !== undefined}>
      <Loaded resource={problems}>
        {(rows) => (
          <FlatList
            data={rows}
            // For a moment, one that has just been resolved is in both lists.
            keyExtractor={({ id, status }) => `${status} ${id}`}
            renderItem={renderProblem}
            ListHeaderComponent={open.data?.length === 0 ? allClear : null}
            onEndReached={(open.hasMore ? open : resolved).showMore}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={LIST_PADDING}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { marginVertical: space[2] } });
