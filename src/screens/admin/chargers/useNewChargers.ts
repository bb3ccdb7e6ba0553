import { useState } from 'react';
import * as v from 'valibot';

import { requests } from '@domain/contract/requests';
import { labelAfter, numberedLabels } from '@domain/text/labels';

import { useBuilding } from '@/hooks/useBuilding';
import { closing, useForm } from '@/hooks/useForm';
import { useAddChargers } from '@/hooks/useGarage';
import { useWords } from '@/i18n/Words';

import { stationOptions } from './fields';

/** No station has this id, since ids hold no spaces. */
export const NEW_STATION = 'new station';

const { stationId, label, connector, powerKw } = requests.saveCharger.entries;
const { name, location } = requests.saveStation.entries;
const alike = { label, connector, powerKw, count: v.number() };
const schema = v.variant('stationId', [
  v.object({ ...alike, stationId: v.literal(NEW_STATION), name, location }),
  v.object({ ...alike, stationId }),
]);

/** The form starts as one more of whatever the station already has. */
export function useNewChargers(firstChoice: string | undefined, onAdded: () => void) {
  const { t, format } = useWords();
  // As they were on opening, so that the form stays still while its own additions arrive.
  const [{ stations, chargers }] = useState(useBuilding());
  const adding = useAddChargers();

  const inUse = stationOptions(stations.filter(({ id, active }) => active || id === firstChoice));
  const firstStationId = firstChoice ?? inUse[0]?.value ?? NEW_STATION;
  const last = chargers.filter((each) => each.stationId === firstStationId).at(-1);

  const form = useForm({
    schema,
    initialValues: {
      stationId: firstStationId,
      name: '',
      location: '',
      label: last ? labelAfter(last.label, 1) : '',
      count: 1,
      connector: last?.connector ?? 'type2',
      powerKw: last ? format.number(last.powerKw, 2) : '',
    },
    onSubmit: (values) =>
      adding
        .run({
          ...values,
          station:
            'name' in values ? { name: values.name, location: values.location } : values.stationId,
          labels: numberedLabels(values.label, values.count),
        })
        .then(closing(onAdded, t('chargers.added', { count: values.count }))),
  });

  const typed = form.values.label.trim();
  const labels = typed ? numberedLabels(typed, form.values.count) : [];
  return {
    form,
    labels,
    takenLabel: labels.find((each) => chargers.some((charger) => charger.label === each)),
    stations: [...inUse, { value: NEW_STATION, label: t('station.new') }],
  };
}
