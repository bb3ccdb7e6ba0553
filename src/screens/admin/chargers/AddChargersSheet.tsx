import { StyleSheet } from 'react-native';

import { LIMITS } from '@domain/contract/fields';

import { Callout } from '@/components/Callout';
import { Column, Row } from '@/components/Layout';
import { PillChoice } from '@/components/PillChoice';
import { Stepper } from '@/components/Stepper';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';
import { FormSheet } from '@/screens/common/FormSheet';

import { LabelField, PlugFields, StationChoice, StationFields } from './fields';
import { NEW_STATION, useNewChargers } from './useNewChargers';

const USUAL_COUNTS = [5, 10, 25].map((value) => ({ value, label: String(value) }));

const preview = (labels: readonly string[]) =>
  labels.length > 4 ? `${labels.slice(0, 2).join(', ')} … ${labels.at(-1)}` : labels.join(', ');

/** Adds one charger or several alike, and their station too if that is new. */
export function AddChargersSheet({ stationId, onClose }: { stationId?: string; onClose(): void }) {
  const { t } = useWords();
  const { form, labels, takenLabel, stations } = useNewChargers(stationId, onClose);
  const { count, connector } = form.values;
  const howMany = {
    label: t('chargers.howMany'),
    value: count,
    onChange: (next: number) => form.set('count', next),
  };
  return (
    <FormSheet
      title={t('chargers.addTitle')}
      submitLabel={t('chargers.addCount', { count })}
      form={form}
      onClose={onClose}
    >
      <StationChoice
        options={stations}
        value={form.values.stationId}
        onChange={(id) => form.set('stationId', id)}
      />
      {stations.length === 1 && <Txt kind="small">{t('station.about')}</Txt>}
      {form.values.stationId === NEW_STATION && (
        <StationFields name={form.input('name')} location={form.input('location')} />
      )}
      <LabelField {...form.input('label')} hint={t('chargers.labelHint')} />
      {takenLabel !== undefined && (
        <Callout tone="warning" text={t('chargers.labelTaken', { label: takenLabel })} />
      )}
      <PlugFields
        connector={connector}
        onConnector={(next) => form.set('connector', next)}
        power={form.input('powerKw')}
      />
      <Column gap={1}>
        <Txt kind="label">{howMany.label}</Txt>
        {labels.length > 1 && <Txt kind="small">{preview(labels)}</Txt>}
        <Row wrap>
          <Column style={styles.stepper}>
            <Stepper
              {...howMany}
              step={1}
              min={1}
              max={LIMITS.chargers}
              valueText={String(count)}
            />
          </Column>
          <PillChoice {...howMany} options={USUAL_COUNTS} />
        </Row>
      </Column>
    </FormSheet>
  );
}

const styles = StyleSheet.create({ stepper: { flexGrow: 1, flexBasis: 132 } });
