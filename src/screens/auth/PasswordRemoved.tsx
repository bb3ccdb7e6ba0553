import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { EmptyView } from '@/components/EmptyView';
import { FailureNote } from '@/components/FailureNote';
import { useTokenSignIn } from '@/hooks/useEmailCode';
import { useWords } from '@/i18n/Words';
import { Screen } from '@/screens/common/Screen';

/** A step of its own, because someone who missed a toast would be puzzled at their next sign-in. */
export function PasswordRemoved({ token }: { token: string }) {
  const { t } = useWords();
  const { run, pending, failure } = useTokenSignIn(token);
  return (
    <Screen
      title={t('emailCode.signIn.title')}
      footer={
        <Button
          label={t('auth.continue')}
          pending={pending}
          needsConnection
          onPress={() => void run()}
        />
      }
    >
      <EmptyView
        drawing="tick"
        title={t('emailCode.passwordRemoved.heading')}
        text={t('emailCode.passwordRemoved.intro')}
      />
      <Callout tone="green" text={t('emailCode.passwordRemoved.tip')} />
      <FailureNote failure={failure} />
    </Screen>
  );
}
