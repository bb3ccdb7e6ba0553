import { useState } from 'react';
import * as v from 'valibot';

import { requests } from '@domain/contract/requests';
import type { Reservation } from '@domain/model/reservations';

import { Button } from '@/components/Button';
import { FailureNote } from '@/components/FailureNote';
import { Input } from '@/components/Input';
import { Sheet } from '@/components/Sheet';
import { Txt } from '@/components/Txt';
import { useCallable } from '@/hooks/useAction';
import { useBuilding } from '@/hooks/useBuilding';
import { useForm } from '@/hooks/useForm';
import { useWords } from '@/i18n/Words';
import { useNow } from '@/stores/clock';
import { useOffline } from '@/stores/connection';
import { showToast } from '@/stores/toast';

const SCHEMA = v.pick(requests.checkOut, ['kWh']);

interface EnergySheetProps {
  reservation: Reservation;
  onClose(): void;
}

/** Checks out of an active reservation, or records the kWh of a completed one. */
export function EnergySheet({ reservation, onClose }: EnergySheetProps) {
  const { t, format } = useWords();
  const isOffline = useOffline();
  const hasTimeLeft = useNow() < reservation.end;
  const charger = useBuilding().chargerById.get(reservation.chargerId)?.label;
  // The reservation turns completed a moment before the sheet closes.
  const [isLeaving] = useState(reservation.status === 'active');
  const checkOut = useCallable('checkOut');
  const form = useForm({
    schema: SCHEMA,
    initialValues: { kWh: reservation.kWh === null ? '' : format.number(reservation.kWh, 2) },
    async onSubmit({ kWh }) {
      const outcome = await checkOut.run({ reservationId: reservation.id, kWh });
      if (!outcome.ok) return outcome;
      onClose();
      showToast(t(isLeaving ? 'energy.checkedOut' : 'energy.saved'));
    },
  });

  const editTitle = reservation.kWh === null ? 'energy.add' : 'energy.change';
  const time = format.time(reservation.end);
  return (
    <Sheet
      title={t(isLeaving ? 'reservations.checkOut' : editTitle)}
      holdsTyping={form.dirty}
      onClose={onClose}
      footer={
        <>
          <FailureNote failure={isOffline ? { reason: 'offline' } : form.failure} />
          <Button
            label={t(isLeaving ? 'energy.confirmCheckOut' : 'common.save')}
            disabled={!isLeaving && form.values.kWh.trim() === ''}
            pending={form.pending}
            needsConnection
            onPress={form.submit}
          />
        </>
      }
    >
      <Txt>
        {isLeaving
          ? t(hasTimeLeft ? 'energy.freesTime' : 'energy.freesBay', { charger, time })
          : `${charger} · ${format.slot(reservation)}`}
      </Txt>
      <Input
        {...form.input('kWh')}
        label={t('energy.label')}
        hint={t(isLeaving ? 'energy.hintLater' : 'energy.hint')}
        optional={isLeaving}
        autoFocus={!isLeaving}
        icon="flash-outline"
        trail="kWh"
        inputMode="decimal"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
