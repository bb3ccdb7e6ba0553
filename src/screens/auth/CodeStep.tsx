import { useState } from 'react';

import { EMAIL_CODE_LENGTH, EMAIL_CODE_MINUTES } from '@domain/text/codes';
import { SECOND } from '@domain/time/units';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { CodeBoxes } from '@/components/CodeBoxes';
import { FailureNote } from '@/components/FailureNote';
import { Column } from '@/components/Layout';
import type { Action } from '@/hooks/useAction';
import type { CodeSending } from '@/hooks/useEmailCode';
import { useWords } from '@/i18n/Words';
import { FormScreen } from '@/screens/common/FormScreen';
import { useClock } from '@/stores/clock';
import { showToast } from '@/stores/toast';

function ResendButton({ sending, onPress }: { sending: CodeSending; onPress(): void }) {
  const { t } = useWords();
  const { resendAt, pending } = sending;
  const seconds = useClock((now) => Math.max(0, Math.ceil(((resendAt ?? now) - now) / SECOND)));
  const offer = t(resendAt === null ? 'emailCode.send' : 'emailCode.resend');
  return (
    <Button
      look="link"
      label={seconds > 0 ? t('emailCode.resendIn', { seconds }) : offer}
      disabled={seconds > 0}
      pending={pending}
      needsConnection
      onPress={onPress}
    />
  );
}

interface CodeStepProps {
  purpose: 'signIn' | 'reset' | 'confirm';
  email: string;
  sending: CodeSending;
  verify: Action<[code: string], unknown>;
  onChangeAddress?: () => void;
}

/** Takes the e-mailed code, and sends it off with its last digit. */
export function CodeStep({ purpose, email, sending, verify, onChangeAddress }: CodeStepProps) {
  const { t } = useWords();
  const [code, setCode] = useState('');

  async function submit(typed: string) {
    if (typed.length < EMAIL_CODE_LENGTH) return;
    const outcome = await verify.run(typed);
    if (!outcome.ok && outcome.failure?.reason === 'email_code_wrong') setCode('');
  }

  function type(typed: string) {
    // A digit past the last one changes nothing, and must not use up a try.
    if (typed === code) return;
    setCode(typed);
    verify.clearFailure();
    void submit(typed);
  }

  async function resend() {
    if (!(await sending.run(email)).ok) return;
    setCode('');
    verify.clearFailure();
    showToast(t('emailCode.resent'));
  }

  return (
    <FormScreen
      title={t(`emailCode.${purpose}.title`)}
      heading={t('emailCode.heading')}
      intro={t('emailCode.intro', { email, length: EMAIL_CODE_LENGTH })}
      onBack={onChangeAddress}
      failure={sending.failure}
      submit={{
        label: t(`emailCode.${purpose}.submit`),
        disabled: code.length < EMAIL_CODE_LENGTH,
        pending: verify.pending,
        onPress: () => void submit(code),
      }}
    >
      <CodeBoxes
        label={t('field.code')}
        kind="digits"
        length={EMAIL_CODE_LENGTH}
        value={code}
        invalid={verify.failure !== null}
        autoFocus
        onChange={type}
        onSubmit={() => void submit(code)}
      />
      {verify.failure ? (
        <FailureNote failure={verify.failure} />
      ) : (
        <Callout tone="green" text={t('emailCode.tip', { minutes: EMAIL_CODE_MINUTES })} />
      )}
      <Column gap={0}>
        <ResendButton sending={sending} onPress={() => void resend()} />
        {onChangeAddress && (
          <Button look="link" label={t('emailCode.changeAddress')} onPress={onChangeAddress} />
        )}
      </Column>
    </FormScreen>
  );
}
