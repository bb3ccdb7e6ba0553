import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { minutesOf } from '@domain/time/intervals';
import { daysTouched } from '@domain/time/zone';

import { Emblem } from '@/components/Emblem';
import { Item } from '@/components/Item';
import { Row } from '@/components/Layout';
import { ItemPanel } from '@/components/Panel';
import { Tag } from '@/components/Tag';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';
import { RESERVATION_TONES } from '@/screens/common/statusTones';
import { useIsRoomy } from '@/screens/common/useIsRoomy';
import { space } from '@/theme';

import { ChangeButtons } from './ChangeButtons';
import type { Placed } from './placed';

export function LaterCard({ reservation, charger }: Placed) {
  const navigation = useNavigation();
  const { t, format, timeZone } = useWords();
  const isRoomy = useIsRoomy();
  const duration = format.duration(minutesOf(reservation));
  const day = format.date(reservation.end, 'weekday');
  const isOvernight = daysTouched(reservation, timeZone).length > 1;
  return (
    <ItemPanel>
      <Item
        lead={<Emblem icon="flash" />}
        title={`${format.when(reservation.start)} – ${format.time(reservation.end)}`}
        detail={`${charger.label} · ${charger.station.location}`}
        trail={isRoomy && <Tag label={t('common.status.booked')} tone={RESERVATION_TONES.booked} />}
        onPress={() => navigation.navigate('Reservation', { reservationId: reservation.id })}
      />
      <Row wrap style={styles.foot}>
        <Txt kind="small" style={styles.length}>
          {isOvernight ? t('reservations.endsOn', { duration, day }) : duration}
        </Txt>
        <ChangeButtons reservation={reservation} ground="card" />
      </Row>
    </ItemPanel>
  );
}

const styles = StyleSheet.create({
  foot: { justifyContent: 'flex-end', paddingVertical: space[3] },
  length: { flexGrow: 1, flexShrink: 1, flexBasis: 60 },
});
