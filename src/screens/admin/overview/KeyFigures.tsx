import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { bookedShare } from '@domain/reports/occupancy';

import { Figures } from '@/components/Figure';
import { FigureTile } from '@/components/FigureTile';
import { useBuilding, useSetting } from '@/hooks/useBuilding';
import { useOccupancy } from '@/hooks/useOccupancy';
import { useRecentNoShows, useWholeQueue } from '@/hooks/useOversight';
import { useWords } from '@/i18n/Words';

import { atLeast } from './atLeast';
import { QueueSheet } from './QueuePanel';

export function KeyFigures() {
  const navigation = useNavigation();
  const { t, format, today } = useWords();
  const { chargers } = useBuilding();
  const setting = useSetting();
  const occupancy = useOccupancy(today).data;
  const queue = useWholeQueue();
  const noShows = useRecentNoShows();
  const [isQueueOpen, setQueueOpen] = useState(false);
  const openSchedule = (status?: 'no_show') =>
    navigation.navigate('Home', { screen: 'Schedule', params: { status } });

  return (
    <>
      <Figures>
        <FigureTile
          value={occupancy && format.percent(bookedShare(setting, chargers, occupancy))}
          label={t('overview.bookedToday')}
          onPress={() => openSchedule()}
        />
        <FigureTile
          value={queue.data && atLeast(queue.data.length, queue.hasMore)}
          label={t('overview.inQueue')}
          onPress={() => setQueueOpen(true)}
        />
        <FigureTile
          value={noShows && atLeast(noShows.total, noShows.hasMore)}
          label={t('overview.noShows')}
          onPress={() => openSchedule('no_show')}
        />
      </Figures>
      {isQueueOpen && <QueueSheet onClose={() => setQueueOpen(false)} />}
    </>
  );
}
