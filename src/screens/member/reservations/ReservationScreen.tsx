import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { isLive, lapsesAt } from '@domain/booking/lifecycle';
import type { Reservation } from '@domain/model/reservations';
import { isCountedNoShow } from '@domain/reports/noShows';

import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { NotLoaded } from '@/components/Loaded';
import { useBuilding } from '@/hooks/useBuilding';
import type { Live } from '@/hooks/useLive';
import { useReservation } from '@/hooks/useReservations';
import { useWords } from '@/i18n/Words';
import type { RouteParams, ScreenProps } from '@/navigation/routes';
import { Screen } from '@/screens/common/Screen';
import { SeeMineButton } from '@/screens/common/SeeMineButton';
import { BlockNote, ZoneNote } from '@/screens/common/StandingNotes';
import { StrikeNote } from '@/screens/common/StrikeNote';

import { DetailFooter } from './DetailFooter';
import { DetailLinks } from './DetailLinks';
import { DetailSheets } from './DetailSheets';
import { LiveDetails } from './LiveDetails';
import { OpenReports } from './OpenReports';
import type { DetailSheet } from './placed';
import { Summary } from './Summary';
import { Timeline } from './Timeline';

/** Stands in for a reservation that is still loading, is only an offer so far, or is gone. */
function NoDetail({ resource }: { resource: Live<Reservation | null> }) {
  const { data, status } = resource;
  const navigation = useNavigation();
  const { t, format } = useWords();
  // The rules refuse a read of a document that does not exist.
  if (data === undefined && status !== 'denied')
    return <NotLoaded resource={resource} panels={2} />;
  if (data?.provisional && isLive(data)) {
    const text = t('reservation.offeredHint', { time: format.time(lapsesAt(data)) });
    return (
      <EmptyView drawing="clock" title={t('reservation.offered')} text={text}>
        <Button
          label={t('reservation.seeOffer')}
          onPress={() => navigation.dispatch(StackActions.popTo('Queue'))}
        />
      </EmptyView>
    );
  }
  return (
    <EmptyView drawing="search" title={t('reservation.gone')} text={t('reservation.goneHint')}>
      <SeeMineButton />
    </EmptyView>
  );
}

function Detail(params: RouteParams['Reservation']) {
  const { t } = useWords();
  const { chargerById } = useBuilding();
  const resource = useReservation(params.reservationId);
  const [sheet, setSheet] = useState<DetailSheet | undefined>(params.sheet);
  const reservation = resource.data;
  const charger = reservation && chargerById.get(reservation.chargerId);

  if (!charger || reservation.provisional) {
    return (
      <Screen title={t('reservation.title')}>
        <NoDetail resource={resource} />
      </Screen>
    );
  }

  const parts = { reservation, charger, onOpen: setSheet };
  const countsAgainst = isCountedNoShow(reservation);
  return (
    <Screen
      title={t('reservation.title')}
      syncedAt={resource.syncedAt}
      footer={<DetailFooter {...parts} />}
    >
      <Summary {...parts} />
      <OpenReports {...parts} />
      {countsAgainst && <BlockNote />}
      {countsAgainst && <StrikeNote />}
      {isLive(reservation) ? <LiveDetails {...parts} /> : <Timeline reservation={reservation} />}
      <DetailLinks {...parts} />
      <ZoneNote />
      {sheet && <DetailSheets {...parts} sheet={sheet} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}

export function ReservationScreen({ route: { params } }: ScreenProps<'Reservation'>) {
  return <Detail key={params.reservationId} {...params} />;
}
