import * as v from 'valibot';

import { requests } from '@domain/contract/requests';

import { Button } from '@/components/Button';
import { useForm } from '@/hooks/useForm';
import { useSignOut } from '@/hooks/useSignOut';
import { useNewProfile } from '@/hooks/useSignUp';
import { useWords } from '@/i18n/Words';
import { NameInput } from '@/screens/common/AccountInputs';
import { FormScreen } from '@/screens/common/FormScreen';
import { Launch } from '@/screens/common/Launch';

const schema = v.pick(requests.ensureProfile, ['name']);

/** Someone who gave their name when signing up sees the form only if saving it failed. */
export function AskNameScreen() {
  const { t } = useWords();
  const { typedName, mustAsk, create } = useNewProfile();
  const signOut = useSignOut();
  const form = useForm({
    schema,
    initialValues: { name: typedName ?? '' },
    onSubmit: ({ name }) => create.run(name),
  });
  if (!mustAsk) return <Launch />;
  return (
    <FormScreen
      title={t('auth.nameTitle')}
      heading={t('auth.nameHeading')}
      intro={t('auth.nameIntro')}
      failure={create.failure}
      submit={{ label: t('auth.continue'), pending: form.pending, onPress: form.submit }}
    >
      <NameInput
        {...form.input('name')}
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Button
        look="link"
        label={t('profile.signOut.action')}
        pending={signOut.pending}
        onPress={() => void signOut.run()}
      />
    </FormScreen>
  );
}
