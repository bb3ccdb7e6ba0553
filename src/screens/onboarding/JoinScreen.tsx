import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { requests } from '@domain/contract/requests';
import { INVITE_CODE_LENGTH, inviteCodeIn } from '@domain/text/codes';

import { Callout } from '@/components/Callout';
import { CodeBoxes } from '@/components/CodeBoxes';
import { Input } from '@/components/Input';
import { useCallable } from '@/hooks/useAction';
import { useForm } from '@/hooks/useForm';
import { useAwaitedMembership } from '@/hooks/useMembership';
import { useWords } from '@/i18n/Words';
import type { ScreenProps } from '@/navigation/routes';
import { FormScreen } from '@/screens/common/FormScreen';
import { openMembership } from '@/screens/common/openMembership';

function JoinForm({ navigation, route }: ScreenProps<'Join'>) {
  const { t } = useWords();
  const unit = useRef<TextInput>(null);
  const join = useCallable('joinWithCode');
  const { waitFor, isAwaited } = useAwaitedMembership((membership) =>
    membership.status === 'approved'
      ? openMembership(membership)
      : navigation.replace('Waiting', { condoId: membership.condoId }),
  );
  const form = useForm({
    schema: requests.joinWithCode,
    initialValues: { code: route.params?.code ?? '', unit: '' },
    async onSubmit(request) {
      const outcome = await join.run(request);
      if (outcome.ok) waitFor(outcome.value.condoId);
      return outcome;
    },
  });
  const codeError = form.errorOf('code');
  const way = route.params ? 'invited' : 'typed';
  return (
    <FormScreen
      title={t('join.title')}
      heading={t(`join.${way}.heading`)}
      intro={t(`join.${way}.intro`, { length: INVITE_CODE_LENGTH })}
      failure={form.failure}
      submit={{ label: t('join.submit'), pending: form.pending || isAwaited, onPress: form.submit }}
    >
      <CodeBoxes
        label={t('join.code')}
        kind="letters"
        length={INVITE_CODE_LENGTH}
        value={form.values.code}
        invalid={codeError !== undefined}
        autoFocus={way === 'typed'}
        extract={inviteCodeIn}
        onChange={(code) => form.set('code', code)}
        onSubmit={() => unit.current?.focus()}
      />
      {codeError !== undefined && <Callout tone="danger" text={codeError} />}
      <Input
        {...form.input('unit')}
        ref={unit}
        label={t('field.unit')}
        optional
        icon="home-outline"
        hint={t('join.unitHint')}
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <Callout icon="shield-checkmark-outline" tone="green" text={t('join.shared')} />
    </FormScreen>
  );
}

/** An invitation that arrives while the screen is open starts the form afresh. */
export const JoinScreen = (props: ScreenProps<'Join'>) => (
  <JoinForm key={props.route.params?.code} {...props} />
);
