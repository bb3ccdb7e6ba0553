import { useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Button } from '@/components/Button';
import { PasswordInput } from '@/components/Input';
import { useForm } from '@/hooks/useForm';
import { credentials, useSignIn } from '@/hooks/useSignIn';
import { useWords } from '@/i18n/Words';
import type { ScreenProps } from '@/navigation/routes';
import { EmailInput } from '@/screens/common/AccountInputs';
import { FormScreen } from '@/screens/common/FormScreen';

import { OtherWays } from './OtherWays';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useWords();
  const password = useRef<TextInput>(null);
  const form = useForm({
    schema: credentials,
    initialValues: { email: '', password: '' },
    onSubmit: useSignIn().run,
  });
  const { email } = form.values;
  return (
    <FormScreen
      title={t('auth.signIn')}
      heading={t('auth.signInHeading')}
      intro={t('auth.signInIntro')}
      failure={form.failure}
      submit={{ label: t('auth.signIn'), pending: form.pending, onPress: form.submit }}
    >
      <EmailInput
        {...form.input('email')}
        enterKeyHint="next"
        onSubmitEditing={() => password.current?.focus()}
      />
      <View>
        <PasswordInput
          {...form.input('password')}
          ref={password}
          label={t('field.password')}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
        <Button
          look="link"
          compact
          label={t('auth.forgot')}
          onPress={() => navigation.navigate('EmailCode', { purpose: 'reset', email })}
          style={styles.forgot}
        />
        <OtherWays
          email={email}
          other={{ label: t('auth.toSignUp'), onPress: () => navigation.replace('SignUp') }}
        />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ forgot: { alignSelf: 'flex-end', paddingHorizontal: 0 } });
