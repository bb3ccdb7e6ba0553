import * as v from 'valibot';

import { requests } from '@domain/contract/requests';
import type { Station } from '@domain/model/building';

import { Txt } from '@/components/Txt';
import { useCallable } from '@/hooks/useAction';
import { useBuilding } from '@/hooks/useBuilding';
import { closing, useForm } from '@/hooks/useForm';
import { useRequestIds } from '@/hooks/useRequestIds';
import { useWords } from '@/i18n/Words';
import { FormSheet } from '@/screens/common/FormSheet';

import { StationFields } from './fields';
import { StationServiceButton } from './ServiceButton';

const schema = v.pick(requests.saveStation, ['name', 'location']);

/** Edits a station, or without one adds it. */
export function StationSheet({ station, onClose }: { station?: Station; onClose(): void }) {
  const { t } = useWords();
  const condoId = useBuilding().condo.id;
  const idFor = useRequestIds();
  const save = useCallable('saveStation');
  const form = useForm({
    schema,
    initialValues: { name: station?.name ?? '', location: station?.location ?? '' },
    onSubmit(values) {
      const { id: stationId, active } = station ?? { id: idFor('station'), active: true };
      return save
        .run({ ...values, condoId, stationId, active })
        .then(closing(onClose, t('station.saved')));
    },
  });
  return (
    <FormSheet
      title={t(station ? 'station.edit' : 'station.new')}
      submitLabel={t(station ? 'common.save' : 'station.add')}
      form={form}
      onClose={onClose}
    >
      {!station && <Txt kind="small">{t('station.about')}</Txt>}
      <StationFields name={form.input('name')} location={form.input('location')} />
      {station && <StationServiceButton station={station} onDone={onClose} />}
    </FormSheet>
  );
}
