import { memo, useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import type { Setting } from '@domain/booking/availability';
import { inService } from '@domain/booking/chargers';
import { bookableRuns, chargerNow, runsOf, type Run } from '@domain/booking/grid';
import { stillLive } from '@domain/booking/lifecycle';
import type { SitedCharger } from '@domain/model/building';
import type { Occupancy } from '@domain/model/reservations';
import { clip, totalMinutes } from '@domain/time/intervals';
import { floorToSlot, type Day } from '@domain/time/units';
import { dayInterval } from '@domain/time/zone';

import { Panel } from '@/components/Panel';
import { Pill } from '@/components/Pill';
import { Strip } from '@/components/Strip';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';
import { CHARGER_TONES } from '@/screens/common/statusTones';
import { useOffline } from '@/stores/connection';
import { openReserve } from '@/stores/reserveSheet';
import { space } from '@/theme';
import { useSteadyCallback } from '@/utils/useSteadyCallback';

import { CellGrid } from './CellGrid';
import { ChargerHeading } from './ChargerHeading';
import { QUARTERS, firstBookableFrom, quarterInterval, quarterOf, type Quarter } from './quarters';
import { QuarterSwitcher } from './QuarterSwitcher';

interface ChargerCardProps {
  charger: SitedCharger;
  day: Day;
  /** Undefined when nothing is booked on that day. */
  occupancy: Occupancy | undefined;
  setting: Setting;
  isMine(reservationId: string): boolean;
  isOpen: boolean;
  setOpen(chargerId: string, isOpen: boolean): void;
}

export const ChargerCard = memo(function ChargerCard(props: ChargerCardProps) {
  const { charger, day, occupancy, setting, isMine, isOpen, setOpen } = props;
  const { now, timeZone } = setting;
  const { t, format, today } = useWords();
  const isOffline = useOffline();
  const [chosenQuarter, showQuarter] = useState<Quarter>();
  const strip = useRef<View>(null);

  const window = dayInterval(day, timeZone);
  const spans = stillLive(occupancy?.spans ?? [], now);
  const runs = runsOf(setting, window, { charger, spans, stays: occupancy?.stays, isMine });
  const free = bookableRuns(setting, runs);
  // Turning the day keeps the part of it that is shown, so that evenings are easy to compare.
  const quarter = chosenQuarter ?? quarterOf(firstBookableFrom(free, day, setting), timeZone);

  const speak = ({ state, start, end }: Run) =>
    t('common.spokenRun', {
      state: t(`common.cell.${state}`).toLowerCase(),
      from: format.time(start),
      to: end === window.end ? t('availability.midnight') : format.time(end),
    });

  function chipLabel(range: Run): string {
    if (range.end < window.end) return format.times(range);
    return range.start === window.start
      ? t('availability.allDay')
      : t('availability.from', { time: format.time(range.start) });
  }

  function status() {
    if (day === today || !inService(charger)) {
      const state = chargerNow(setting, charger, spans);
      return { status: t(`common.chargerNow.${state}`), tone: CHARGER_TONES[state] };
    }
    const duration = format.duration(totalMinutes(free));
    return free.length > 0
      ? { status: t('availability.freeTime', { duration }), tone: 'green' as const }
      : { status: t('availability.unavailable'), tone: 'neutral' as const };
  }

  function openAtTouch({ nativeEvent: { pageX } }: GestureResponderEvent): void {
    setOpen(charger.id, true);
    strip.current?.measureInWindow((left, _top, width) => {
      // A key press has no position, and leaves the quarter as it is.
      const touched = pageX > 0 && QUARTERS[Math.floor(((pageX - left) / width) * QUARTERS.length)];
      if (touched) showQuarter(touched);
    });
  }

  const toggle = useSteadyCallback(() => setOpen(charger.id, !isOpen));
  const ahead = clip(runs, { start: floorToSlot(now), end: window.end });

  return (
    <Panel role="group" aria-label={charger.label} style={styles.card}>
      <ChargerHeading charger={charger} {...status()} isOpen={isOpen} onToggle={toggle} />
      <View ref={strip} collapsable={false}>
        <Touchable
          label={t('availability.timeline', {
            charger: charger.label,
            runs: ahead.map(speak).join('; '),
          })}
          onPress={openAtTouch}
        >
          <Strip window={window} runs={runs} now={now} />
        </Touchable>
      </View>
      <View style={styles.chips}>
        {free.map((range, index) => (
          <Pill
            key={index}
            label={chipLabel(range)}
            spokenLabel={`${charger.label}, ${speak(range)}`}
            disabled={isOffline}
            onPress={() => openReserve({ chargerId: charger.id, start: range.start })}
          />
        ))}
        {free.length === 0 && <Txt kind="small">{t('availability.nothingFree')}</Txt>}
      </View>
      {isOpen && (
        <View style={styles.cells}>
          <QuarterSwitcher value={quarter} onChange={showQuarter} />
          <CellGrid
            charger={charger}
            setting={setting}
            runs={runs}
            window={quarterInterval(day, quarter, timeZone)}
          />
        </View>
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: 6,
    paddingHorizontal: 14,
    paddingTop: space[3],
    paddingBottom: 10,
    marginBottom: space[3],
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  cells: { gap: space[2], paddingBottom: space[1] },
});
