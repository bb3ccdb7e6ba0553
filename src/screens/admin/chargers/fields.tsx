import { CONNECTORS, type Connector, type Station } from '@domain/model/building';
import { compareLabels } from '@domain/text/labels';

import { Input, type InputProps } from '@/components/Input';
import { Column } from '@/components/Layout';
import { PillChoice, type ChoiceProps } from '@/components/PillChoice';
import { Switcher } from '@/components/Switcher';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';

type Field = Omit<InputProps, 'label'>;

export const byName = (a: Station, b: Station) => compareLabels(a.name, b.name);

export const stationOptions = (stations: readonly Station[]) =>
  [...stations].sort(byName).map(({ id, name }) => ({ value: id, label: name }));

export function StationChoice(choice: Omit<ChoiceProps<string>, 'label'>) {
  const { t } = useWords();
  if (choice.options.length < 2) return null;
  return (
    <Column gap={0}>
      <Txt kind="label">{t('field.stationId')}</Txt>
      <PillChoice label={t('field.stationId')} {...choice} />
    </Column>
  );
}

export function StationFields({ name, location }: { name: Field; location: Field }) {
  const { t } = useWords();
  return (
    <>
      <Input
        {...name}
        label={t('station.name')}
        placeholder={t('station.nameExample')}
        autoComplete="off"
      />
      <Input
        {...location}
        label={t('field.location')}
        placeholder={t('station.locationExample')}
        autoComplete="off"
      />
    </>
  );
}

export function LabelField(field: Field) {
  const { t } = useWords();
  return (
    <Input
      {...field}
      label={t('field.label')}
      placeholder={t('chargers.labelExample')}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}

interface PlugFieldsProps {
  connector: Connector;
  onConnector(connector: Connector): void;
  power: Field;
}

export function PlugFields({ connector, onConnector, power }: PlugFieldsProps) {
  const { t } = useWords();
  return (
    <>
      <Input
        {...power}
        label={t('field.powerKw')}
        placeholder={t('chargers.powerExample')}
        inputMode="decimal"
        trail="kW"
      />
      <Column gap={1}>
        <Txt kind="label">{t('availability.connector')}</Txt>
        <Switcher
          label={t('availability.connector')}
          options={CONNECTORS.map((value) => ({ value, label: t(`common.connector.${value}`) }))}
          value={connector}
          onChange={onConnector}
        />
      </Column>
    </>
  );
}
