import { useState } from 'react';

import { findBreach } from '@domain/booking/checks';
import { longestFrom } from '@domain/booking/fixes';
import { lasting, minutesOf } from '@domain/time/intervals';
import { SLOT_MINUTES } from '@domain/time/units';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Txt } from '@/components/Txt';
import { useCallable } from '@/hooks/useAction';
import { useSituations } from '@/hooks/useTurn';
import { useWords } from '@/i18n/Words';
import { SlotStrip } from '@/screens/common/SlotStrip';
import { showToast } from '@/stores/toast';

import { DurationChoice } from './DurationChoice';
import type { Placed } from './placed';

const USUAL_EXTRA_MIN = 30;

export function ExtendSheet({ reservation, charger, onClose }: Placed & { onClose(): void }) {
  const { id: reservationId, start } = reservation;
  const { t, format } = useWords();
  const situation = useSituations(reservation)?.(charger);
  const extend = useCallable('extendReservation');
  // Fixed when the sheet opens, so that a retry after a lost reply does not extend it twice.
  const [bookedMin] = useState(minutesOf(reservation));
  const [chosenMin, setChosenMin] = useState<number>();

  const room = situation ? Math.max(0, longestFrom(situation, start, 'extend') - bookedMin) : 0;
  const extraMin = chosenMin ?? Math.min(USUAL_EXTRA_MIN, room || SLOT_MINUTES);
  const durationMin = bookedMin + extraMin;
  const slot = lasting(start, durationMin);
  const breach = situation ? findBreach(situation, slot, 'extend') : null;
  const time = format.time(slot.end);

  async function confirm(): Promise<void> {
    if (!(await extend.run({ reservationId, durationMin })).ok) return;
    onClose();
    showToast(t('extend.done', { time }));
  }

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
          onPress={confirm}
        />
      }
    >
      <Txt colour="quiet">{`${charger.label} · ${format.slot(slot)}`}</Txt>
      <SlotStrip charger={charger} slot={slot} reservationId={reservationId} />
      <DurationChoice
        label={t('extend.extra')}
        value={extraMin}
        longest={room}
        breach={breach}
        failure={extend.failure}
        onChange={setChosenMin}
      />
    </Sheet>
  );
}
