import * as v from 'valibot';

import { requests } from '@domain/contract/requests';

import { useCallable } from '@/hooks/useAction';
import { useForm } from '@/hooks/useForm';
import { useAwaitedMembership } from '@/hooks/useMembership';
import { useRequestIds } from '@/hooks/useRequestIds';
import { usePhoneZone } from '@/i18n/locale';
import { useWords } from '@/i18n/Words';
import { FormScreen } from '@/screens/common/FormScreen';
import { openMembership } from '@/screens/common/openMembership';
import { useDiscardGuard } from '@/screens/common/useDiscardGuard';
import { showToast } from '@/stores/toast';

import { CondominiumFields, type CondominiumDetails } from './CondominiumFields';

const schema = v.omit(requests.registerCondominium, ['requestId']);

export function RegisterCondominiumScreen() {
  const { t } = useWords();
  const register = useCallable('registerCondominium');
  const requestIdFor = useRequestIds();
  const { waitFor, isAwaited } = useAwaitedMembership((membership) => {
    showToast(t('register.done', { name: membership.condoName }));
    openMembership(membership);
  });
  const form = useForm<CondominiumDetails, typeof schema>({
    schema,
    initialValues: { name: '', type: 'residential', city: '', timeZone: usePhoneZone() },
    async onSubmit(details) {
      const requestId = requestIdFor(JSON.stringify(details));
      const outcome = await register.run({ requestId, ...details });
      if (outcome.ok) waitFor(outcome.value.condoId);
      return outcome;
    },
  });
  const guard = useDiscardGuard(form.dirty && !isAwaited);
  return (
    <FormScreen
      title={t('register.screenTitle')}
      heading={t('register.heading')}
      intro={t('register.intro')}
      failure={form.failure}
      submit={{
        label: t('register.submit'),
        pending: form.pending || isAwaited,
        onPress: form.submit,
      }}
    >
      <CondominiumFields form={form} />
      {guard.question}
    </FormScreen>
  );
}
