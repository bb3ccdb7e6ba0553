import { useEffect } from 'react';

import { useProfile } from '@/hooks/useAccount';
import { useCallable } from '@/hooks/useAction';
import { useCodeSending } from '@/hooks/useEmailCode';
import { useWords } from '@/i18n/Words';
import type { ScreenProps } from '@/navigation/routes';
import { showToast } from '@/stores/toast';
import { useSteadyCallback } from '@/utils/useSteadyCallback';

import { CodeStep } from './CodeStep';

/** The code is given from inside the account, so its password and its sessions stay. */
export function ConfirmEmailScreen({ navigation }: ScreenProps<'ConfirmEmail'>) {
  const { t } = useWords();
  const email = useProfile().data?.email;
  const sending = useCodeSending();
  const verify = useCallable('verifyEmailCode');
  const sendTo = useSteadyCallback(sending.run);

  useEffect(() => {
    if (email) void sendTo(email);
  }, [email, sendTo]);

  if (!email) return null;
  const run = async (code: string) => {
    const outcome = await verify.run({ email, code });
    if (outcome.ok) showToast(t('emailCode.confirm.done'));
    if (outcome.ok && navigation.isFocused()) navigation.goBack();
    return outcome;
  };
  return <CodeStep purpose="confirm" email={email} sending={sending} verify={{ ...verify, run }} />;
}
