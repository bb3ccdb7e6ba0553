import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Selection } from '@domain/booking/fixes';
import type { SitedCharger } from '@domain/model/building';

import { Button } from '@/components/Button';
import { FailureNote } from '@/components/FailureNote';
import { Row } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { SheetHost } from '@/components/sheet/SheetHost';
import { Txt } from '@/components/Txt';
import { useBooking } from '@/hooks/useBooking';
import { useBuilding } from '@/hooks/useBuilding';
import { useWords } from '@/i18n/Words';
import { DurationInput, TimeInput } from '@/screens/common/SlotInputs';
import { SlotStrip } from '@/screens/common/SlotStrip';
import { ZoneNote } from '@/screens/common/StandingNotes';
import { useOffline } from '@/stores/connection';
import { closeReserve, useReserveSheet, type ReserveRequest } from '@/stores/reserveSheet';
import { showToast } from '@/stores/toast';
import { useSteadyCallback } from '@/utils/useSteadyCallback';

import { BreachNote } from './BreachNote';
import { ChargerChoice } from './ChargerChoice';
import { DurationPresets, NIGHT_MIN } from './DurationPresets';
import { RunningSlotNote, SlotSummary } from './SlotSummary';
import { useReserveDraft } from './useReserveDraft';

function ReserveSheet({ request, first }: { request: ReserveRequest; first: SitedCharger }) {
  const { editing } = request;
  const navigation = useNavigation();
  const { t, format } = useWords();
  const isOffline = useOffline();
  const draft = useReserveDraft(request, first);
  const { selection, situation } = draft;
  const graceMin = editing?.graceMin ?? situation.rules.checkInGraceMin;

  const booking = useBooking({
    editing,
    onBooked(reservationId) {
      closeReserve();
      showToast(t(editing ? 'reserve.saved' : 'reserve.booked'));
      if (!editing) navigation.navigate('Reservation', { reservationId });
    },
  });

  const change = useSteadyCallback((changes: Partial<Selection>) => {
    if (booking.pending) return;
    booking.clearFailure();
    draft.change(changes);
  });
  const confirm = useSteadyCallback(() => booking.run(selection));
  const setStart = useSteadyCallback((start: number) => change({ start }));
  const setDuration = useSteadyCallback((durationMin: number) => change({ durationMin }));

  // While the request is out, the member's own new reservation would look like a breach.
  const showsBreach = draft.breach !== null && !booking.pending;

  return (
    <Sheet
      title={t(editing ? 'reserve.editTitle' : 'reserve.title')}
      onClose={closeReserve}
      footer={
        <>
          <SlotSummary draft={draft} graceMin={graceMin} onMove={setStart} />
          <Button
            label={t(editing ? 'reserve.saveEdit' : 'reserve.confirm')}
            disabled={showsBreach}
            needsConnection
            pending={booking.pending}
            onPress={confirm}
          />
        </>
      }
    >
      {editing ? (
        <Txt colour="quiet">{`${first.label} · ${format.charger(first)}`}</Txt>
      ) : (
        <ChargerChoice selected={situation.charger} onChange={change} />
      )}
      <SlotStrip charger={situation.charger} slot={draft.slot} reservationId={editing?.id} />
      {/* The sheet grows upwards, so a note here leaves the steppers under the finger. */}
      {showsBreach && !isOffline ? (
        <BreachNote draft={draft} offersQueue={!editing} onFix={change} />
      ) : (
        <FailureNote failure={isOffline ? { reason: 'offline' } : booking.failure} />
      )}
      {!draft.breach && <RunningSlotNote slot={draft.slot} graceMin={graceMin} />}
      <Row gap={3} wrap>
        <TimeInput
          label={t('reserve.start')}
          value={selection.start}
          skipsPast
          onChange={setStart}
        />
        <DurationInput
          label={t('reserve.duration')}
          value={selection.durationMin}
          onChange={setDuration}
        />
      </Row>
      <DurationPresets
        value={selection.durationMin}
        longest={draft.longest}
        offersNight={situation.rules.maxDurationMin >= NIGHT_MIN}
        onChange={setDuration}
      />
      <ZoneNote />
    </Sheet>
  );
}

/** Shows the sheet whenever a screen has asked for it. */
export function ReserveSheetHost() {
  const { request } = useReserveSheet();
  const { chargerById } = useBuilding();
  const navigation = useNavigation();
  // A tapped reminder or a link can change the screen beneath it.
  useEffect(() => navigation.addListener('state', closeReserve), [navigation]);
  useEffect(() => closeReserve, []);
  const first = request && chargerById.get(request.chargerId);
  return <SheetHost>{first && <ReserveSheet request={request} first={first} />}</SheetHost>;
}
