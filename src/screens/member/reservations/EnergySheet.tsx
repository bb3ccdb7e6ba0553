import { useState } from 'react';
import * as v from 'valibot';

import { maxKwh } from '@domain/booking/chargers';
import { requests } from '@domain/contract/requests';
import type { Reservation } from '@domain/model/reservations';
import { parseDecimal } from '@domain/text/typing';
import { minutesOf } from '@domain/time/intervals';
import { MINUTE } from '@domain/time/units';

import { Callout } from '@/components/Callout';
import { Input } from '@/components/Input';
import { Txt } from '@/components/Txt';
import { useCallable } from '@/hooks/useAction';
import { useBuilding } from '@/hooks/useBuilding';
import { closing, useForm } from '@/hooks/useForm';
import { useWords } from '@/i18n/Words';
import { FormSheet } from '@/screens/common/FormSheet';
import { useNow } from '@/stores/clock';

const schema = v.pick(requests.checkOut, ['kWh']);

interface EnergySheetProps {
  reservation: Reservation;
  onClose(): void;
}

/** Checks out of an active reservation, or records the kWh of a completed one. */
export function EnergySheet({ reservation, onClose }: EnergySheetProps) {
  const { t, format } = useWords();
  const now = useNow();
  const hasTimeLeft = now < reservation.end;
  const { label: charger, powerKw = Infinity } =
    useBuilding().chargerById.get(reservation.chargerId) ?? {};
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

  const stay = {
    start: reservation.checkInAt ?? now,
    end: (reservation.checkOutAt ?? now) + MINUTE,
  };
  const mostKwh = maxKwh({ powerKw }, minutesOf(stay));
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
      {parseDecimal(form.values.kWh) > mostKwh && (
        <Callout
          tone="warning"
          text={t('energy.unlikely', { charger, kWh: format.kWh(mostKwh) })}
        />
      )}
    </FormSheet>
  );
}
