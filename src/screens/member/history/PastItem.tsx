import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { stayOf } from '@domain/booking/lifecycle';
import { endingOf } from '@domain/booking/turn';
import type { Reservation } from '@domain/model/reservations';
import { listed } from '@domain/text/labels';

import { Button } from '@/components/Button';
import { Emblem } from '@/components/Emblem';
import type { IconName } from '@/components/Icon';
import { Item } from '@/components/Item';
import { Row } from '@/components/Layout';
import { RoundButton } from '@/components/RoundButton';
import { Tag } from '@/components/Tag';
import { useBuilding } from '@/hooks/useBuilding';
import { useWords } from '@/i18n/Words';
import { useOffline } from '@/stores/connection';
import { space, type Tone } from '@/theme';

const FLAGS = {
  cancelled: { icon: 'remove-circle-outline', tone: 'neutral' },
  missed: { icon: 'close', tone: 'danger' },
  excused: { icon: 'close', tone: 'neutral' },
  timedOut: { icon: 'flash', tone: 'warning' },
  over: { icon: 'flash', tone: 'warning' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

function flagOf(reservation: Reservation) {
  const ending = endingOf(reservation);
  if (ending !== 'completed') return ending;
  return reservation.overstayMin > 0 ? 'over' : null;
}

interface PastItemProps {
  reservation: Reservation;
  onAddKwh(reservation: Reservation): void;
  onBookAgain(reservation: Reservation): void;
}

/** A charge shows its actual times, and anything else the times that were booked. */
export const PastItem = memo(function PastItem(props: PastItemProps) {
  const { reservation } = props;
  const { id, chargerId, status, kWh, overstayMin } = reservation;
  const navigation = useNavigation();
  const { t, format } = useWords();
  const isOffline = useOffline();
  const charger = useBuilding().chargerById.get(chargerId);

  const { start, end } = stayOf(reservation) ?? reservation;
  const when = `${format.date(start, 'weekdayAndDay')}, ${format.times({ start, end })}`;
  const flag = flagOf(reservation);
  const flagText = flag && t(`history.flag.${flag}`, { duration: format.duration(overstayMin) });

  return (
    <Item
      lead={<Emblem {...(flag ? FLAGS[flag] : { icon: 'flash' })} />}
      title={when}
      detail={listed(charger?.label, kWh !== null && format.kWh(kWh))}
      spokenTrail={flagText ?? t(`common.status.${status}`)}
      onPress={() => navigation.navigate('Reservation', { reservationId: id })}
      actions={
        status === 'completed' && kWh === null ? (
          <Button
            look="secondary"
            compact
            label={t('history.addKwh')}
            spokenLabel={t('history.addKwhTo', { when })}
            needsConnection
            onPress={() => props.onAddKwh(reservation)}
          />
        ) : (
          <RoundButton
            icon="repeat"
            label={t('history.bookAgain', { when })}
            disabled={isOffline}
            onPress={() => props.onBookAgain(reservation)}
          />
        )
      }
    >
      {flag && flagText && (
        <Row style={styles.flag}>
          <Tag label={flagText} tone={FLAGS[flag].tone} />
        </Row>
      )}
    </Item>
  );
});

const styles = StyleSheet.create({ flag: { marginTop: space[1] } });
