import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import * as v from 'valibot';

import { requests } from '@domain/contract/requests';

import { useCodeSending, useCodeSignIn } from '@/hooks/useEmailCode';
import { useForm } from '@/hooks/useForm';
import { useWords } from '@/i18n/Words';
import type { ScreenProps } from '@/navigation/routes';
import { EmailInput, NewPasswordInput } from '@/screens/common/AccountInputs';
import { FormScreen } from '@/screens/common/FormScreen';
import { showToast } from '@/stores/toast';

import { CodeStep } from './CodeStep';
import { PasswordRemoved } from './PasswordRemoved';

const SCHEMAS = {
  signIn: v.pick(requests.verifyEmailCode, ['email']),
  reset: v.pick(requests.verifyEmailCode, ['email', 'newPassword']),
};

/** Signs in by code. A password reset is the same, with the new password sent beside the code. */
export function EmailCodeScreen({ route }: ScreenProps<'EmailCode'>) {
  const { purpose, email = '' } = route.params;
  const isReset = purpose === 'reset';
  const { t } = useWords();
  const password = useRef<TextInput>(null);
  const sending = useCodeSending();
  const { verify, heldToken } = useCodeSignIn();
  const [asked, setAsked] = useState<{ email: string; newPassword?: string | null } | null>(null);
  const form = useForm({
    schema: SCHEMAS[purpose],
    initialValues: { email, newPassword: '' },
    async onSubmit(values) {
      verify.clearFailure();
      const outcome = await sending.run(values.email);
      if (outcome.ok) setAsked(values);
      return outcome;
    },
  });

  // The system's Back steps back to the form too.
  usePreventRemove(asked !== null && !heldToken, () => setAsked(null));

  if (heldToken) return <PasswordRemoved token={heldToken} />;

  if (asked) {
    const run = async (code: string) => {
      const outcome = await verify.run({ ...asked, code });
      if (outcome.ok && isReset) showToast(t('emailCode.reset.done'));
      return outcome;
    };
    return (
      <CodeStep
        purpose={purpose}
        email={asked.email}
        sending={sending}
        verify={{ ...verify, run }}
        onChangeAddress={() => setAsked(null)}
      />
    );
  }

  return (
    <FormScreen
      title={t(`emailCode.${purpose}.title`)}
      heading={t(`emailCode.${purpose}.heading`)}
      intro={t(`emailCode.${purpose}.intro`)}
      failure={form.failure}
      submit={{ label: t('emailCode.send'), pending: form.pending, onPress: form.submit }}
    >
      <EmailInput
        {...form.input('email')}
        autoFocus={!email}
        enterKeyHint={isReset ? 'next' : 'send'}
        onSubmitEditing={() => (isReset ? password.current?.focus() : form.submit())}
      />
      {isReset && (
        <NewPasswordInput
          {...form.input('newPassword')}
          ref={password}
          label={t('emailCode.reset.newPassword')}
          onSubmitEditing={form.submit}
        />
      )}
    </FormScreen>
  );
}
