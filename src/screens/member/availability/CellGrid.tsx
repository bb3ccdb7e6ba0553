import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { startsInTime, type Setting } from '@domain/booking/availability';
import { withinHorizon } from '@domain/booking/checks';
import type { Run } from '@domain/booking/grid';
import type { SitedCharger } from '@domain/model/building';
import { cellsOf, clip, holdsInstant, type Interval } from '@domain/time/intervals';
import { HOUR } from '@domain/time/units';
import { offsetAt } from '@domain/time/zone';

import { useWords } from '@/i18n/Words';
import { useOffline } from '@/stores/connection';
import { openReserve } from '@/stores/reserveSheet';
import { showToast } from '@/stores/toast';
import { useSteadyCallback } from '@/utils/useSteadyCallback';

import { CellTile, type TileLook } from './CellTile';

interface CellGridProps {
  charger: SitedCharger;
  setting: Setting;
  runs: readonly Run[];
  window: Interval;
}

/** A quarter of a charger's day as tiles. Each one books, opens, or says why it cannot. */
export function CellGrid({ charger, setting, runs, window }: CellGridProps) {
  const navigation = useNavigation();
  const { t, format } = useWords();
  const { fontScale } = useWindowDimensions();
  const isOffline = useOffline();

  // In the running quarter, hours that are over would only push the rest out of view.
  const { now, timeZone } = setting;
  const thisHour = now - ((now + offsetAt(now, timeZone)) % HOUR);
  const shown = holdsInstant(window, now) ? { ...window, start: thisHour } : window;

  const tiles = runs.flatMap((run) =>
    clip([run], shown)
      .flatMap(cellsOf)
      .map((cell) => {
        const isInReach = startsInTime(setting, cell) && !withinHorizon(setting, cell);
        const look: TileLook = run.state === 'free' && !isInReach ? 'dimmed' : run.state;
        return { cell, run, look };
      }),
  );

  function whyNot(cell: Interval, run: Run): string {
    if (run.state === 'blocked') {
      const { openFrom: from, openTo: to } = setting.rules;
      if (run.cause === 'closure') {
        const at = charger.closures.find(({ end }) => end >= run.end)?.end;
        return format.failure({ reason: 'charger_closed', label: run.reason, at });
      }
      if (run.cause === 'hours') return format.failure({ reason: 'outside_hours', from, to });
      const label = run.cause === 'station' ? charger.station.name : charger.label;
      return format.failure({ reason: 'charger_inactive', label });
    }
    if (run.state === 'booked' && run.end > setting.now) {
      return t('availability.why.booked', { time: format.time(run.end) });
    }
    const tooFar = withinHorizon(setting, cell);
    return tooFar ? format.failure(tooFar) : t('availability.why.past');
  }

  const press = useSteadyCallback((index: number) => {
    const tile = tiles[index];
    if (!tile) return;
    const { cell, run, look } = tile;
    if (run.state === 'mine')
      navigation.navigate('Reservation', { reservationId: run.reservationId });
    else if (look !== 'free') showToast(whyNot(cell, run), { kind: 'notice' });
    else if (isOffline) showToast(t('common.offline'), { kind: 'failed' });
    else openReserve({ chargerId: charger.id, start: cell.start });
  });

  return (
    <View style={styles.grid}>
      {tiles.map(({ cell, look }, index) => (
        <CellTile
          key={index}
          index={index}
          time={format.time(cell.start)}
          look={look}
          isWide={fontScale > 1.3}
          onPress={press}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 } });
