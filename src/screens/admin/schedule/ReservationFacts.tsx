import { View } from 'react-native';

import type { Reservation } from '@domain/model/reservations';
import { minutesOf } from '@domain/time/intervals';

import { Row } from '@/components/Layout';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';
import { corner, space, themed } from '@/theme';

/** What is known of a reservation so far, a line each. */
export function ReservationFacts({ reservation }: { reservation: Reservation }) {
  const { status, checkInAt, checkOutAt, overstayMin, kWh, endedBy } = reservation;
  const { t, format } = useWords();
  const styles = useStyles();
  const awaitedCheckIn = status === 'booked' || status === 'no_show';
  const facts = [
    ['duration', format.duration(minutesOf(reservation))],
    [`made.${reservation.source}`, format.when(reservation.createdAt)],
    ['checkInBy', awaitedCheckIn && format.when(reservation.checkInClosesAt)],
    ['checkedIn', checkInAt !== null && format.when(checkInAt)],
    ['checkedOut', checkOutAt !== null && format.when(checkOutAt)],
    ['overstay', overstayMin > 0 && format.duration(overstayMin)],
    ['energy', kWh !== null && format.kWh(kWh)],
    [
      status === 'cancelled' ? 'cancelled' : 'ended',
      endedBy !== null && !awaitedCheckIn && t(`schedule.endedBy.${endedBy}`),
    ],
  ] as const;

  return (
    <View style={styles.box}>
      {facts
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <Row key={name} gap={0} wrap accessible style={styles.fact}>
            <Txt kind="small">{t(`schedule.fact.${name}`)}</Txt>
            <Txt kind="label">{value}</Txt>
          </Row>
        ))}
    </View>
  );
}

const useStyles = themed((palette) => ({
  box: {
    gap: space[2],
    padding: space[3],
    borderRadius: corner.control,
    backgroundColor: palette.inset,
  },
  fact: { justifyContent: 'space-between', columnGap: space[3] },
}));
