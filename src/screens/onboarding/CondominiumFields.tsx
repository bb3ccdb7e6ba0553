import { useRef } from 'react';
import type { TextInput } from 'react-native';
import type { GenericSchema } from 'valibot';

import { CONDOMINIUM_TYPES, type Condominium } from '@domain/model/building';

import { Input } from '@/components/Input';
import { Column } from '@/components/Layout';
import { Switcher } from '@/components/Switcher';
import { Txt } from '@/components/Txt';
import type { useForm } from '@/hooks/useForm';
import { useWords } from '@/i18n/Words';

import { ZoneField } from './ZoneField';

export type CondominiumDetails = Pick<Condominium, 'name' | 'type' | 'city' | 'timeZone'>;

interface CondominiumFieldsProps {
  form: ReturnType<typeof useForm<CondominiumDetails, GenericSchema>>;
  /** The zone is fixed once the condominium has a reservation. */
  zoneLocked?: boolean;
}

export function CondominiumFields({ form, zoneLocked }: CondominiumFieldsProps) {
  const { t } = useWords();
  const city = useRef<TextInput>(null);
  return (
    <Column gap={4}>
      <Input
        {...form.input('name')}
        label={t('field.name')}
        icon="business-outline"
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => city.current?.focus()}
      />
      <Column gap={1}>
        <Txt kind="label">{t('register.type')}</Txt>
        <Switcher
          label={t('register.type')}
          options={CONDOMINIUM_TYPES.map((value) => ({
            value,
            label: t(`register.types.${value}`),
          }))}
          value={form.values.type}
          onChange={(type) => form.set('type', type)}
        />
      </Column>
      <Input
        {...form.input('city')}
        ref={city}
        label={t('field.city')}
        icon="location-outline"
        autoCapitalize="words"
        textContentType="addressCity"
        enterKeyHint="done"
      />
      <ZoneField
        value={form.values.timeZone}
        error={form.errorOf('timeZone')}
        locked={zoneLocked}
        onChange={(timeZone) => form.set('timeZone', timeZone)}
      />
    </Column>
  );
}
