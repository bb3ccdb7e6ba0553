import { useState } from 'react';
import * as v from 'valibot';

import { requests } from '@domain/contract/requests';
import type { Charger } from '@domain/model/building';
import type { Reservation } from '@domain/model/reservations';
import { lasting, overlaps, type Interval } from '@domain/time/intervals';
import { floorToSlot, type Instant } from '@domain/time/units';

import { Callout } from '@/components/Callout';
import { FailureNote } from '@/components/FailureNote';
import { Input } from '@/components/Input';
import { Item } from '@/components/Item';
import { Column, Row } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { Divided } from '@/components/Panel';
import { useCallable, type Failure } from '@/hooks/useAction';
import { closing, useForm } from '@/hooks/useForm';
import { useAtStake } from '@/hooks/useGarage';
import { usePerson } from '@/hooks/usePerson';
import { useRequestIds } from '@/hooks/useRequestIds';
import { useWords } from '@/i18n/Words';
import { PersonEmblem } from '@/screens/admin/PersonEmblem';
import { FormSheet } from '@/screens/common/FormSheet';
import { MomentInput } from '@/screens/common/MomentInput';
import { ZoneNote } from '@/screens/common/StandingNotes';
import { useNow } from '@/stores/clock';

const schema = v.pick(requests.closeCharger, ['start', 'end', 'reason']);
const USUAL_MINUTES = 240;

function faultOf({ start, end }: Interval, now: Instant): Failure | null {
  if (end <= start) return { reason: 'window_reversed' };
  return end <= now ? { reason: 'window_passed' } : null;
}

function Loss({ reservation }: { reservation: Reservation }) {
  const { format } = useWords();
  const person = usePerson(reservation.userId);
  return (
    <Item
      lead={<PersonEmblem person={person} />}
      title={person.name}
      detail={format.slot(reservation)}
    />
  );
}

function Losses({ reservations }: { reservations: Reservation[] }) {
  const { t } = useWords();
  const count = reservations.length;
  return (
    <Column gap={0}>
      <Callout tone={count > 0 ? 'warning' : 'neutral'} text={t('chargers.cancels', { count })} />
      <Divided>
        {reservations.map((each) => (
          <Loss key={each.id} reservation={each} />
        ))}
      </Divided>
    </Column>
  );
}

export function ClosureSheet({ charger, onClose }: { charger: Charger; onClose(): void }) {
  const { id: chargerId, condoId, label } = charger;
  const { t } = useWords();
  const now = useNow();
  const idFor = useRequestIds();
  const close = useCallable('closeCharger');
  const atStake = useAtStake([chargerId]);
  const [initialValues] = useState({ ...lasting(floorToSlot(now), USUAL_MINUTES), reason: '' });
  const form = useForm({
    schema,
    initialValues,
    onSubmit: (values) =>
      close
        .run({ ...values, condoId, chargerId, closureId: idFor('closure') })
        .then(closing(onClose, t('closures.saved'))),
  });
  const { start, end } = form.values;
  const fault = faultOf(form.values, now);
  const losses = atStake.data?.filter((each) => !fault && overlaps(each, form.values)) ?? [];

  function moveStart(next: Instant): void {
    if (next >= end && end > start) form.set('end', next + end - start);
    form.set('start', next);
  }

  return (
    <FormSheet
      title={t('closures.close', { label })}
      submitLabel={t('closures.confirm', { count: losses.length })}
      look={losses.length > 0 ? 'danger' : 'primary'}
      form={form}
      disabled={fault !== null || !atStake.data}
      onClose={onClose}
    >
      <Row gap={3} wrap>
        <MomentInput label={t('closures.from')} value={start} onChange={moveStart} />
        <MomentInput
          label={t('closures.until')}
          value={end}
          onChange={(next) => form.set('end', next)}
        />
      </Row>
      <ZoneNote />
      <Input
        {...form.input('reason')}
        label={t('field.reason')}
        placeholder={t('closures.reasonExample')}
        hint={t('closures.reasonHint')}
      />
      {fault ? (
        <FailureNote failure={fault} />
      ) : (
        <Loaded resource={atStake} panels={1}>
          {() => <Losses reservations={losses} />}
        </Loaded>
      )}
    </FormSheet>
  );
}
