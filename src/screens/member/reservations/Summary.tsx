import { StyleSheet } from 'react-native';

import { isLive } from '@domain/booking/lifecycle';
import { phaseOf } from '@domain/booking/turn';

import { Emblem } from '@/components/Emblem';
import { Column, Divider, Row } from '@/components/Layout';
import { Panel } from '@/components/Panel';
import { Tag } from '@/components/Tag';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';
import { SlotStrip } from '@/screens/common/SlotStrip';
import { RESERVATION_TONES } from '@/screens/common/statusTones';
import { useNow } from '@/stores/clock';
import { space } from '@/theme';

import { Outcome } from './Outcome';
import { PhaseCountdown } from './PhaseCountdown';
import type { Placed } from './placed';
import { TurnRing } from './TurnRing';

function Headline({ reservation, charger }: Placed) {
  const { format } = useWords();
  const phase = phaseOf(reservation, useNow());
  if (!isLive(reservation)) return <Outcome reservation={reservation} />;
  if (phase !== 'waiting') return <TurnRing reservation={reservation} phase={phase} />;
  return (
    <>
      <Column gap={0} style={styles.waiting}>
        <Txt kind="overline" colour="action" centred>
          {`${format.date(reservation.start, 'short')} · ${format.times(reservation)}`}
        </Txt>
        <PhaseCountdown reservation={reservation} phase={phase} />
      </Column>
      <SlotStrip charger={charger} slot={reservation} reservationId={reservation.id} />
    </>
  );
}

/** The top card of the detail: where the reservation stands, and on which charger. */
export function Summary({ reservation, charger }: Placed) {
  const { status } = reservation;
  const { t, format } = useWords();
  return (
    <Panel>
      <Headline reservation={reservation} charger={charger} />
      <Divider />
      <Row gap={3}>
        <Emblem icon="flash" />
        <Column gap={0} fill>
          <Row wrap gap={1}>
            <Txt kind="strong" style={styles.label}>
              {charger.label}
            </Txt>
            <Tag label={t(`common.status.${status}`)} tone={RESERVATION_TONES[status]} />
          </Row>
          <Txt kind="small">{format.charger(charger)}</Txt>
        </Column>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexShrink: 1 },
  waiting: { alignItems: 'center', paddingTop: space[1] },
});
