import { useState } from 'react';
import * as v from 'valibot';

import { requests } from '@domain/contract/requests';
import type { Reservation } from '@domain/model/reservations';

import { Input } from '@/components/Input';
import { Txt } from '@/components/Txt';
import { useCallable } from '@/hooks/useAction';
import { useBuilding } from '@/hooks/useBuilding';
import { closing, useForm } from '@/hooks/useForm';
import { useWords } from '@/i18n/Words';
import { FormSheet } from '@/screens/shared/FormSheet';
import { useNow } from '@/stores/clock';

const schema = v.pick(requests.checkOut, ['kWh']);

interface EnergySheetProps {
  reservation: Reservation;
  onClose(): void;
}

/** Checks out of an active reservation, or records the kWh of a completed one. */
export function EnergySheet({ reservation, onClose }: EnergySheetProps) {
  const { t, format } = useWords();
  const hasTimeLeft = useNow() < reservation.end;
  const charger = useBuilding().chargerById.get(reservation.chargerId)?.label;
  // The reservation turns completed a moment before the sheet closes.
  const [isLeaving] = useState(reservation.status === 'active');
  const checkOut = useCallable('checkOut');
  const form = useForm({
    schema,
    initialValues: { kWh: reservation.kWh === null ? '' : format.number(reservation.kWh, 2) },
    onSubmit: ({ kWh }) =>
      checkOut
        .run({ reservationId: reservation.id, kWh })
        .then(closing(onClose, t(isLeaving ? 'energy.checkedOut' : 'energy.saved'))),
  });

  const editTitle = reservation.kWh === null ? 'energy.add' : 'energy.change';
  const time = format.time(reservation.end);
  return (
    <FormSheet
      title={t(isLeaving ? 'reservations.checkOut' : editTitle)}
      submitLabel={t(isLeaving ? 'energy.confirmCheckOut' : 'common.save')}
      form={form}
      disabled={!isLeaving && form.values.kWh.trim() === ''}
      onClose={onClose}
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
    </FormSheet>
  );
}
