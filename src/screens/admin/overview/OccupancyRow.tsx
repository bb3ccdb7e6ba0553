import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { Setting } from '@domain/booking/availability';
import { chargerNow, runsOf } from '@domain/booking/grid';
import { stillLive } from '@domain/booking/lifecycle';
import type { SitedCharger } from '@domain/model/building';
import type { Occupancy, Span } from '@domain/model/reservations';
import { bookedShare, leadingSpan } from '@domain/reports/occupancy';
import type { Instant } from '@domain/time/units';
import { dayInterval } from '@domain/time/zone';

import { Column, Row } from '@/components/Layout';
import { Strip } from '@/components/Strip';
import { Tag } from '@/components/Tag';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useDriver } from '@/hooks/usePerson';
import { useWords } from '@/i18n/Words';
import { CHARGER_TONES } from '@/screens/common/statusTones';
import { space } from '@/theme';

/** Who is on the charger or comes next, in a line. */
function useTurn(span: Span | undefined, now: Instant): string {
  const { t, format } = useWords();
  const { name } = useDriver(span?.reservationId);
  if (!span) return t('overview.turn.none');
  const times = { name, start: format.time(span.start), end: format.time(span.end) };
  if (span.status === 'active') return t(`overview.turn.${now < span.end ? 'on' : 'over'}`, times);
  return t(`overview.turn.${now < span.start ? 'next' : 'awaited'}`, times);
}

interface OccupancyRowProps {
  charger: SitedCharger;
  /** Undefined when nothing is booked today. */
  occupancy: Occupancy | undefined;
  setting: Setting;
}

export const OccupancyRow = memo(function OccupancyRow(props: OccupancyRowProps) {
  const { charger, occupancy, setting } = props;
  const { now, timeZone } = setting;
  const navigation = useNavigation();
  const { t, format, today } = useWords();

  const window = dayInterval(today, timeZone);
  const spans = stillLive(occupancy?.spans ?? [], now);
  const runs = runsOf(setting, window, { charger, spans, stays: occupancy?.stays });
  const state = chargerNow(setting, charger, spans);
  const closure = runs.find((run) => 'reason' in run && run.start > now);
  const status =
    closure && state === 'free'
      ? {
          label: t('overview.closesAt', { time: format.time(closure.start) }),
          tone: 'warning' as const,
        }
      : { label: t(`common.chargerNow.${state}`), tone: CHARGER_TONES[state] };
  const share = format.percent(bookedShare(setting, [charger], occupancy ? [occupancy] : []));
  const booked = t('overview.booked', { share });
  const turn = useTurn(leadingSpan(spans, now), now);

  return (
    <Touchable
      label={[charger.label, status.label, booked, turn].join(', ')}
      onPress={() =>
        navigation.navigate('Home', { screen: 'Schedule', params: { chargerId: charger.id } })
      }
      style={styles.row}
    >
      <Column gap={0}>
        <Row>
          <Row gap={0} wrap fill style={styles.name}>
            <Txt kind="strong" style={styles.label}>
              {charger.label}
            </Txt>
            <Txt kind="small">{booked}</Txt>
          </Row>
          <Tag {...status} />
        </Row>
        <Txt kind="small" colour={state === 'stillOccupied' ? 'warning' : 'body'}>
          {turn}
        </Txt>
      </Column>
      <Strip window={window} runs={runs} now={now} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { gap: space[1], paddingTop: space[3], paddingBottom: space[2] },
  name: { alignItems: 'baseline', columnGap: space[2] },
  label: { flexShrink: 1 },
});
