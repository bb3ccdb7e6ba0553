import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { useForm } from '@/hooks/useForm';
import { newAccount, useSignUp } from '@/hooks/useSignUp';
import { useWords } from '@/i18n/Words';
import type { ScreenProps } from '@/navigation/routes';
import { EmailInput, NameInput, NewPasswordInput } from '@/screens/common/AccountInputs';
import { FormScreen } from '@/screens/common/FormScreen';

import { OtherWays } from './OtherWays';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const { t } = useWords();
  const email = useRef<TextInput>(null);
  const password = useRef<TextInput>(null);
  const form = useForm({
    schema: newAccount,
    initialValues: { name: '', email: '', password: '' },
    onSubmit: useSignUp().run,
  });
  return (
    <FormScreen
      title={t('auth.signUp')}
      heading={t('auth.signUpHeading')}
      intro={t('auth.signUpIntro')}
      failure={form.failure}
      submit={{ label: t('auth.createAccount'), pending: form.pending, onPress: form.submit }}
    >
      <NameInput
        {...form.input('name')}
        enterKeyHint="next"
        onSubmitEditing={() => email.current?.focus()}
      />
      <EmailInput
        {...form.input('email')}
        ref={email}
        enterKeyHint="next"
        onSubmitEditing={() => password.current?.focus()}
      />
      <NewPasswordInput
        {...form.input('password')}
        ref={password}
        label={t('field.password')}
        onSubmitEditing={form.submit}
      />
      <OtherWays
        email={form.values.email}
        other={{ label: t('auth.toSignIn'), onPress: () => navigation.replace('SignIn') }}
      />
    </FormScreen>
  );
}
