import { EmptyView } from '@/components/EmptyView';
import { useActivity } from '@/hooks/useOversight';
import { useWords } from '@/i18n/Words';
import { DatedList } from '@/screens/common/DatedList';
import { LIST_PADDING, Screen } from '@/screens/common/Screen';

import { ActivityItem } from './ActivityItem';

export function ActivityScreen() {
  const { t } = useWords();
  return (
    <Screen title={t('activity.title')} holdsList>
      <DatedList
        pages={useActivity()}
        timeOf={({ createdAt }) => createdAt}
        renderRow={(entry) => <ActivityItem entry={entry} />}
        empty={
          <EmptyView drawing="clock" title={t('activity.none')} text={t('activity.noneHint')} />
        }
        padding={LIST_PADDING}
      />
    </Screen>
  );
}
