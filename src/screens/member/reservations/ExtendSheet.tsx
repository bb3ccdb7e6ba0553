import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { findBreach } from '@domain/booking/checks';
import { longestFrom } from '@domain/booking/fixes';
import { lasting, minutesOf } from '@domain/time/intervals';
import { SLOT_MINUTES } from '@domain/time/units';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Sheet } from '@/components/Sheet';
import { Txt } from '@/components/Txt';
import { useCallable, type Failure } from '@/hooks/useAction';
import { useSituations } from '@/hooks/useTurn';
import { useWords } from '@/i18n/Words';
import { SlotStrip } from '@/screens/common/SlotStrip';
import { showToast } from '@/stores/toast';

import { DurationChoice } from './DurationChoice';
import type { Placed } from './placed';

const USUAL_EXTRA_MIN = 30;

type ExtendSheetProps = Placed & { onClose(): void };

/** Replaces the form when even the shortest extension has a `breach`. */
function CannotExtendSheet({
  reservation,
  charger,
  breach,
  onClose,
}: ExtendSheetProps & { breach: Failure }) {
  const navigation = useNavigation();
  const { t, format } = useWords();
  const time = format.time(reservation.end);

  function openSmartReservation(): void {
    onClose();
    navigation.navigate('Smart');
  }

  return (
    <Sheet
      title={t('extend.title')}
      onClose={onClose}
      footer={
        <Button
          look="secondary"
          label={t('extend.findAnotherTime')}
          needsConnection
          onPress={openSmartReservation}
        />
      }
    >
      <SlotStrip charger={charger} slot={reservation} reservationId={reservation.id} />
      <Callout
        tone="warning"
        title={t('extend.endsAt', { time })}
        text={
          breach.reason === 'overlap'
            ? t('extend.bookedNext', { charger: charger.label })
            : format.failure(breach)
        }
      />
    </Sheet>
  );
}

export function ExtendSheet(props: ExtendSheetProps) {
  const { reservation, charger, onClose } = props;
  const { id: reservationId, start } = reservation;
  const { t, format } = useWords();
  const situation = useSituations(reservation)?.(charger);
  const extend = useCallable('extendReservation');
  // Fixed when the sheet opens, so that a retry after a lost reply does not extend it twice.
  const [bookedMin] = useState(minutesOf(reservation));
  const [chosenMin, setChosenMin] = useState<number>();

  const maxExtraMin = situation
    ? Math.max(0, longestFrom(situation, start, 'extend') - bookedMin)
    : 0;
  const extraMin = chosenMin ?? Math.min(USUAL_EXTRA_MIN, maxExtraMin || SLOT_MINUTES);
  const durationMin = bookedMin + extraMin;
  const slot = lasting(start, durationMin);
  const breach = situation ? findBreach(situation, slot, 'extend') : null;
  const time = format.time(slot.end);

  async function confirmExtension(): Promise<void> {
    if (!(await extend.run({ reservationId, durationMin })).ok) return;
    onClose();
    showToast(t('extend.done', { time }));
  }

  if (breach && maxExtraMin === 0) return <CannotExtendSheet {...props} breach={breach} />;
  return (
    <Sheet
      title={t('extend.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('extend.confirm', { time })}
          disabled={breach !== null}
          pending={extend.pending}
          needsConnection
          onPress={confirmExtension}
        />
      }
    >
      <Txt colour="quiet">{`${charger.label} · ${format.slot(slot)}`}</Txt>
      <SlotStrip charger={charger} slot={slot} reservationId={reservationId} />
      <DurationChoice
        label={t('extend.extra')}
        value={extraMin}
        longest={maxExtraMin}
        breach={breach}
        failure={extend.failure}
        onChange={setChosenMin}
      />
    </Sheet>
  );
}
