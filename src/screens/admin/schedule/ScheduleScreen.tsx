import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { useSchedule, type ScheduleFilter } from '@/hooks/useSchedule';
import { useWords } from '@/i18n/Words';
import type { AdminTabParams } from '@/navigation/routes';
import { DatedList } from '@/screens/common/DatedList';
import { TabScreen, useTabPadding } from '@/screens/common/TabScreen';

import { ReservationItem } from './ReservationItem';
import { ScheduleFilters } from './ScheduleFilters';

const EVERYTHING: ScheduleFilter = { day: null, chargerId: null, status: null };

/** The filter starts from the route's params, and starts over each time a link brings new ones. */
function useFilter() {
  const { params } = useRoute<RouteProp<AdminTabParams, 'Schedule'>>();
  const { today } = useWords();
  const [chosen, setChosen] = useState({ params, changes: {} });
  const changes = chosen.params === params ? chosen.changes : {};
  const { chargerId = null, status = null } = params ?? {};
  return {
    filter: { day: chargerId || status ? null : today, chargerId, status, ...changes },
    change: (more: Partial<ScheduleFilter>) =>
      setChosen({ params, changes: { ...changes, ...more } }),
  };
}

export function ScheduleScreen() {
  const { t } = useWords();
  const { filter, change } = useFilter();
  const reservations = useSchedule(filter);
  const padding = useTabPadding();

  const empty = Object.values(filter).some(Boolean) ? (
    <EmptyView drawing="calendar" title={t('schedule.noMatch')} text={t('schedule.noMatchHint')}>
      <Button look="secondary" label={t('schedule.showAll')} onPress={() => change(EVERYTHING)} />
    </EmptyView>
  ) : (
    <EmptyView drawing="calendar" title={t('schedule.empty')} text={t('schedule.emptyHint')} />
  );

  return (
    <TabScreen title={t('schedule.title')} holdsList>
      <DatedList
        pages={reservations}
        timeOf={({ start }) => start}
        renderRow={(reservation) => <ReservationItem reservation={reservation} showsMember />}
        header={<ScheduleFilters filter={filter} onChange={change} />}
        empty={empty}
        padding={padding}
      />
    </TabScreen>
  );
}
