import { useLocales } from 'expo-localization';
import * as v from 'valibot';

import { requests } from '@domain/contract/requests';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Input } from '@/components/Input';
import { useCallable } from '@/hooks/useAction';
import { useBuilding } from '@/hooks/useBuilding';
import { closing, useForm } from '@/hooks/useForm';
import { LOCALE_TAGS } from '@/i18n/formats';
import { useWords } from '@/i18n/Words';

const schema = v.pick(requests.setEnergyPrice, ['pricePerKwh', 'currency']);

export function PriceSheet({ onClose }: { onClose(): void }) {
  const { t, language } = useWords();
  const { id: condoId, pricePerKwh, currency } = useBuilding().condo;
  const [{ currencyCode }] = useLocales();
  const save = useCallable('setEnergyPrice');
  const form = useForm({
    schema,
    initialValues: {
      pricePerKwh:
        pricePerKwh?.toLocaleString(LOCALE_TAGS[language], { maximumFractionDigits: 10 }) ?? '',
      currency: currency ?? currencyCode ?? '',
    },
    onSubmit(price) {
      const success = t(price.pricePerKwh === null ? 'reports.priceRemoved' : 'reports.priceSaved');
      return save.run({ condoId, ...price }).then(closing(onClose, success));
    },
  });

  return (
    <ConfirmSheet
      look="primary"
      title={t('reports.price')}
      consequence={t('reports.pricePitch')}
      confirmLabel={t('common.save')}
      action={form}
      holdsTyping={form.dirty}
      onConfirm={form.submit}
      onClose={onClose}
    >
      <Input
        {...form.input('pricePerKwh')}
        label={t('field.pricePerKwh')}
        hint={t('reports.priceHint')}
        trail={t('reports.perKwh')}
        inputMode="decimal"
        onSubmitEditing={form.submit}
      />
      <Input
        {...form.input('currency')}
        label={t('field.currency')}
        hint={t('reports.currencyHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </ConfirmSheet>
  );
}
