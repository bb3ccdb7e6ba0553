// The fields of an account, each with its keyboard and its autofill.
import { LIMITS } from '@domain/contract/fields';

import { Input, PasswordInput, type InputProps } from '@/components/Input';
import { useWords } from '@/i18n/Words';

export function NameInput(props: Partial<InputProps>) {
  const { t } = useWords();
  return (
    <Input
      label={t('field.name')}
      icon="person-outline"
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      {...props}
    />
  );
}

export function EmailInput(props: Partial<InputProps>) {
  const { t } = useWords();
  return (
    <Input
      label={t('field.email')}
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      // iOS pairs a saved password only with a field that it knows as the user name.
      textContentType="username"
      autoCorrect={false}
      {...props}
    />
  );
}

export function NewPasswordInput(props: InputProps) {
  const { t } = useWords();
  return (
    <PasswordInput
      hint={t('auth.passwordHint', { length: LIMITS.passwordMin })}
      autoComplete="new-password"
      enterKeyHint="go"
      {...props}
    />
  );
}
