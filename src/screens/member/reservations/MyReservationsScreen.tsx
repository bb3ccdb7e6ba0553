import { useNavigation } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

import { notBlocked, upcomingCount } from '@domain/booking/checks';
import { phaseOf } from '@domain/booking/turn';
import type { Reservation } from '@domain/model/reservations';

import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { Loaded } from '@/components/Loaded';
import { Shortcut } from '@/components/Shortcut';
import { Txt } from '@/components/Txt';
import { useBuilding, useStanding } from '@/hooks/useBuilding';
import { useMyReservations } from '@/hooks/useReservations';
import { useWords } from '@/i18n/Words';
import { BlockNote, ZoneNote } from '@/screens/common/StandingNotes';
import { StrikeNote } from '@/screens/common/StrikeNote';
import { TabScreen } from '@/screens/common/TabScreen';
import { useNow } from '@/stores/clock';
import { space } from '@/theme';

import { CountdownCard } from './CountdownCard';
import { LaterCard } from './LaterCard';
import type { Placed } from './placed';

function NoReservations() {
  const navigation = useNavigation();
  const { t } = useWords();
  const isBlocked = notBlocked(useStanding()) !== null;
  const screen = isBlocked ? 'History' : 'Availability';
  return (
    <EmptyView
      drawing="calendar"
      title={t('reservations.none')}
      text={t(isBlocked ? 'reservations.noneBlocked' : 'reservations.noneHint')}
    >
      <Button
        label={t(isBlocked ? 'reservations.seeHistory' : 'reservations.findTime')}
        onPress={() => navigation.navigate('Home', { screen })}
      />
    </EmptyView>
  );
}

function Cards({ reservations }: { reservations: Reservation[] }) {
  const { t } = useWords();
  const { chargerById } = useBuilding();
  const now = useNow();
  const later = reservations.slice(1).filter((each) => phaseOf(each, now) === 'waiting');
  const drawnAs = (Card: ComponentType<Placed>, reservation: Reservation) => {
    const charger = chargerById.get(reservation.chargerId);
    return charger && <Card key={reservation.id} reservation={reservation} charger={charger} />;
  };
  return (
    <>
      {reservations.map((each) => !later.includes(each) && drawnAs(CountdownCard, each))}
      {later.length > 0 && (
        <Txt kind="overline" role="heading" aria-level={2} style={styles.later}>
          {t('reservations.later')}
        </Txt>
      )}
      {later.map((each) => drawnAs(LaterCard, each))}
    </>
  );
}

export function MyReservationsScreen() {
  const navigation = useNavigation();
  const { t } = useWords();
  const standing = useStanding();
  const mine = useMyReservations();
  const allowance = { held: upcomingCount(standing), count: standing.rules.maxActiveFuturePerUser };
  return (
    <TabScreen title={t('reservations.title')} syncedAt={mine.syncedAt}>
      <BlockNote />
      <Loaded resource={mine} panels={2}>
        {(all) => (all.length > 0 ? <Cards reservations={all} /> : <NoReservations />)}
      </Loaded>
      <StrikeNote />
      <Shortcut
        tone="neutral"
        icon="information-circle-outline"
        label={t('reservations.allowance', allowance)}
        hint={t('reservations.allowanceHint')}
        onPress={() => navigation.navigate('HouseRules')}
      />
      <ZoneNote />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ later: { marginTop: space[2] } });
