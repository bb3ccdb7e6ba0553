import { StyleSheet, View } from 'react-native';

import { milestoneOf, phaseOf } from '@domain/booking/turn';
import type { Reservation } from '@domain/model/reservations';

import { Shortcut } from '@/components/Shortcut';
import { useBuilding } from '@/hooks/useBuilding';
import { useMyReservations } from '@/hooks/useReservations';
import { useWords } from '@/i18n/Words';
import { useNow } from '@/stores/clock';
import { space } from '@/theme';

import { useTurnAction } from './useTurnAction';

function TurnShortcut({ reservation }: { reservation: Reservation }) {
  const { t, format } = useWords();
  const charger = useBuilding().chargerById.get(reservation.chargerId)?.label;
  const action = useTurnAction(reservation);
  const phase = phaseOf(reservation, useNow());
  if (phase === 'waiting') return null;
  const time = format.time(milestoneOf(reservation, phase));
  return (
    <View style={styles.card}>
      <Shortcut
        {...action}
        tone={phase === 'overstaying' ? 'warning' : 'blue'}
        hint={t(`reservations.now.${phase}`, { charger, time })}
      />
    </View>
  );
}

/** Leads to each reservation that needs the member now. */
export function NowCard() {
  const { data = [] } = useMyReservations();
  return data.map((each) => <TurnShortcut key={each.id} reservation={each} />);
}

const styles = StyleSheet.create({ card: { marginBottom: space[3] } });
