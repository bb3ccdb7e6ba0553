import * as v from 'valibot';

import { requests } from '@domain/contract/requests';

import { Button } from '@/components/Button';
import { FailureNote } from '@/components/FailureNote';
import { Panel } from '@/components/Panel';
import { useCallable } from '@/hooks/useAction';
import { useBuilding } from '@/hooks/useBuilding';
import { useForm } from '@/hooks/useForm';
import { useHasReservations } from '@/hooks/useSetUp';
import { useWords } from '@/i18n/Words';
import type { ScreenProps } from '@/navigation/routes';
import { Screen } from '@/screens/common/Screen';
import { useDiscardGuard } from '@/screens/common/useDiscardGuard';
import { CondominiumFields } from '@/screens/onboarding/CondominiumFields';
import { showToast } from '@/stores/toast';

const schema = v.omit(requests.updateCondominium, ['condoId']);

export function CondominiumDetailsScreen({ navigation }: ScreenProps<'CondominiumDetails'>) {
  const { t } = useWords();
  const { id: condoId, name, type, city, timeZone } = useBuilding().condo;
  const hasReservations = useHasReservations().data;
  const update = useCallable('updateCondominium');
  const form = useForm({ schema, initialValues: { name, type, city, timeZone }, onSubmit: save });
  const guard = useDiscardGuard(form.dirty);

  async function save(details: v.InferOutput<typeof schema>) {
    const outcome = await update.run({ ...details, condoId });
    if (outcome.ok) {
      guard.release();
      showToast(t('settings.detailsSaved'));
      if (navigation.isFocused()) navigation.goBack();
    }
    return outcome;
  }

  const footer = (
    <>
      <FailureNote failure={form.failure} />
      <Button
        label={t('common.save')}
        disabled={!form.dirty}
        pending={form.pending}
        needsConnection
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen title={t('settings.details')} footer={footer}>
      <Panel>
        <CondominiumFields form={form} zoneLocked={hasReservations} />
      </Panel>
      {guard.question}
    </Screen>
  );
}
