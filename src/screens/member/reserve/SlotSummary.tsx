import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { horizon } from '@domain/booking/availability';
import { maxKwh } from '@domain/booking/chargers';
import { checkInDeadline, checkInOpensAt } from '@domain/booking/lifecycle';
import type { Interval } from '@domain/time/intervals';
import type { Instant } from '@domain/time/units';
import { clockOf, dayOf, instantAt } from '@domain/time/zone';

import { Callout } from '@/components/Callout';
import { DaySheet } from '@/components/DaySheet';
import { Column, Divider, Row } from '@/components/Layout';
import { RoundButton } from '@/components/RoundButton';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';
import { useNow } from '@/stores/clock';
import { space } from '@/theme';

import type { ReserveDraft } from './useReserveDraft';

export function RunningSlotNote({ slot, graceMin }: { slot: Interval; graceMin: number }) {
  const { t, format } = useWords();
  const time = format.time(checkInDeadline(slot, graceMin));
  return useNow() >= slot.start && <Callout tone="warning" text={t('reserve.running', { time })} />;
}

interface SlotSummaryProps {
  draft: ReserveDraft;
  graceMin: number;
  onMove(start: Instant): void;
}

/** The selection in words, with a button that moves it to another day. */
export function SlotSummary({ draft, graceMin, onMove }: SlotSummaryProps) {
  const { slot, selection, situation } = draft;
  const { t, format, timeZone, today } = useWords();
  const [isChoosingDay, setChoosingDay] = useState(false);
  const chooseDay = useCallback(() => setChoosingDay(true), []);

  const deadline = checkInDeadline(slot, graceMin);
  const window = format.times({ start: checkInOpensAt(slot), end: deadline });
  const kWh = format.kWh(maxKwh(situation.charger, selection.durationMin));

  return (
    <>
      <Divider />
      <Row style={styles.summary}>
        <Column gap={0} fill>
          <Txt kind="heading">{format.slot(slot)}</Txt>
          <Txt kind="small">
            {`${t('reserve.checkInWindow', { window })} · ${t('reserve.upToKwh', { kWh })}`}
          </Txt>
        </Column>
        <RoundButton icon="calendar-outline" label={t('common.chooseDay')} onPress={chooseDay} />
      </Row>
      {isChoosingDay && (
        <DaySheet
          value={dayOf(slot.start, timeZone)}
          first={today}
          last={dayOf(horizon(situation), timeZone)}
          onChange={(day) => onMove(instantAt(day, clockOf(slot.start, timeZone), timeZone))}
          onClose={() => setChoosingDay(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ summary: { paddingVertical: space[1] } });
