import { useState } from 'react';

import type { Reservation } from '@domain/model/reservations';

import { Column } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { Switcher } from '@/components/Switcher';
import { useBookAgain } from '@/hooks/useBookAgain';
import { useHistory, usePractices } from '@/hooks/useHistory';
import { useWords } from '@/i18n/Words';
import { DatedList } from '@/screens/common/DatedList';
import { StrikeNote } from '@/screens/common/StrikeNote';
import { TabScreen, useTabPadding } from '@/screens/common/TabScreen';
import { EnergySheet } from '@/screens/member/reservations/EnergySheet';

import { FILTERS, STATUSES, type Filter } from './filters';
import { NoHistory } from './NoHistory';
import { PastItem } from './PastItem';
import { PracticesCard } from './PracticesCard';

export function HistoryScreen() {
  const { t } = useWords();
  const padding = useTabPadding();
  const [filter, setFilter] = useState<Filter>('all');
  const [lackingKwh, setLackingKwh] = useState<Reservation | null>(null);
  const history = useHistory(STATUSES[filter]);
  const practices = usePractices();
  const bookAgain = useBookAgain();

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
      <DatedList
        pages={history}
        timeOf={({ start }) => start}
        by="month"
        renderRow={(reservation) => (
          <PastItem reservation={reservation} onAddKwh={setLackingKwh} onBookAgain={bookAgain} />
        )}
        header={history.data || practices.data ? header : undefined}
        empty={<NoHistory filter={filter} />}
        padding={padding}
      />
      {lackingKwh && <EnergySheet reservation={lackingKwh} onClose={() => setLackingKwh(null)} />}
    </TabScreen>
  );
}
