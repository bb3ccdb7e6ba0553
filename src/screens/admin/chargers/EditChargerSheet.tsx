import * as v from 'valibot';

import { requests } from '@domain/contract/requests';
import type { Charger } from '@domain/model/building';

import { useCallable } from '@/hooks/useAction';
import { useBuilding } from '@/hooks/useBuilding';
import { closing, useForm } from '@/hooks/useForm';
import { useWords } from '@/i18n/Words';
import { FormSheet } from '@/screens/common/FormSheet';

import { LabelField, PlugFields, StationChoice, stationOptions } from './fields';

const schema = v.pick(requests.saveCharger, ['stationId', 'label', 'connector', 'powerKw']);

export function EditChargerSheet({ charger, onClose }: { charger: Charger; onClose(): void }) {
  const { id: chargerId, condoId, stationId, label, connector, active } = charger;
  const { t, format } = useWords();
  const save = useCallable('saveCharger');
  // A move to a deactivated station would cancel reservations without a question.
  const stations = useBuilding().stations.filter((each) => each.active || each.id === stationId);
  const form = useForm({
    schema,
    initialValues: { stationId, label, connector, powerKw: format.number(charger.powerKw, 2) },
    onSubmit: (values) =>
      save
        .run({ ...values, condoId, chargerId, active })
        .then(closing(onClose, t('charger.saved'))),
  });
  return (
    <FormSheet
      title={t('charger.edit')}
      submitLabel={t('common.save')}
      form={form}
      onClose={onClose}
    >
      <StationChoice
        options={stationOptions(stations)}
        value={form.values.stationId}
        onChange={(id) => form.set('stationId', id)}
      />
      <LabelField {...form.input('label')} />
      <PlugFields
        connector={form.values.connector}
        onConnector={(next) => form.set('connector', next)}
        power={form.input('powerKw')}
      />
    </FormSheet>
  );
}
