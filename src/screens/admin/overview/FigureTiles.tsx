import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { bookedShare } from '@domain/reports/occupancy';

import { Panel } from '@/components/Panel';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useBuilding, useSetting } from '@/hooks/useBuilding';
import { useOccupancy } from '@/hooks/useOccupancy';
import { useRecentNoShows, useWholeQueue } from '@/hooks/useOversight';
import { useWords } from '@/i18n/Words';
import { space } from '@/theme';

import { atLeast } from './atLeast';
import { QueueSheet } from './QueuePanel';

const TILE_WIDTH = 88;

interface TileProps {
  /** Undefined until it has loaded. */
  value: string | undefined;
  label: string;
  onPress(): void;
}

function Tile({ value = '–', label, onPress }: TileProps) {
  const flexBasis = TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable label={`${label}: ${value}`} onPress={onPress} style={[styles.tile, { flexBasis }]}>
      <Panel style={styles.face}>
        <Txt kind="title">{value}</Txt>
        <Txt kind="small">{label}</Txt>
      </Panel>
    </Touchable>
  );
}

export function FigureTiles() {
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
      <View style={styles.line}>
        <Tile
          value={occupancy && format.percent(bookedShare(setting, chargers, occupancy))}
          label={t('overview.bookedToday')}
          onPress={() => openSchedule()}
        />
        <Tile
          value={queue.data && atLeast(queue.data.length, queue.hasMore)}
          label={t('overview.inQueue')}
          onPress={() => setQueueOpen(true)}
        />
        <Tile
          value={noShows && atLeast(noShows.total, noShows.hasMore)}
          label={t('overview.noShows')}
          onPress={() => openSchedule('no_show')}
        />
      </View>
      {isQueueOpen && <QueueSheet onClose={() => setQueueOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: space[2] },
  tile: { flexGrow: 1 },
  face: { flexGrow: 1, gap: 0, padding: space[3], paddingRight: space[1] },
});
