import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { phaseOf } from '@domain/booking/turn';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';
import { useNow } from '@/stores/clock';
import { SchemeContext, corner, space, themed } from '@/theme';

import { ChangeButtons } from './ChangeButtons';
import { OfflineScanButton } from './OfflineScanButton';
import { PhaseCountdown } from './PhaseCountdown';
import type { Placed } from './placed';
import { useTurnAction } from './useTurnAction';

/** The dark card of the reservation that is running, or comes next. */
export function CountdownCard({ reservation, charger }: Placed) {
  const navigation = useNavigation();
  const { t, format } = useWords();
  const styles = useStyles();
  const action = useTurnAction(reservation);
  const phase = phaseOf(reservation, useNow());
  const heading = t(`reservations.phase.${phase}`);
  const whereAndWhen = `${charger.station.location} · ${format.slot(reservation)}`;
  return (
    <View style={styles.card}>
      <SchemeContext value="dark">
        <Touchable
          label={`${heading}, ${charger.label}, ${whereAndWhen}`}
          onPress={() => navigation.navigate('Reservation', { reservationId: reservation.id })}
          style={styles.summary}
        >
          <Row wrap style={styles.top}>
            <Txt kind="overline" colour={phase === 'overstaying' ? 'warning' : 'nightLabel'}>
              {heading}
            </Txt>
            <Txt kind="caption" colour="nightHeading" style={styles.plug}>
              {format.plug(charger)}
            </Txt>
          </Row>
          <Row>
            <Column gap={0} fill>
              <Txt kind="title" colour="nightHeading">
                {charger.label}
              </Txt>
              <Txt kind="small" colour="nightBody">
                {whereAndWhen}
              </Txt>
            </Column>
            <Icon name="chevron-forward" size={18} colour="nightBody" />
          </Row>
        </Touchable>
        <View>
          <PhaseCountdown reservation={reservation} phase={phase} onNight />
        </View>
        {phase !== 'waiting' && (
          <View>
            <Button {...action} look="night" needsConnection />
            {phase === 'checkIn' && <OfflineScanButton onPress={action.onPress} />}
          </View>
        )}
      </SchemeContext>
      {phase === 'waiting' && <ChangeButtons reservation={reservation} ground="night" />}
    </View>
  );
}

const useStyles = themed((palette) => ({
  card: {
    gap: space[3],
    padding: space[4],
    borderRadius: corner.panel,
    backgroundColor: palette.night,
  },
  summary: { gap: space[2] },
  top: { justifyContent: 'space-between' },
  plug: {
    paddingHorizontal: 10,
    paddingVertical: space[1],
    borderRadius: corner.control,
    backgroundColor: palette.nightVeil,
    overflow: 'hidden',
  },
}));
