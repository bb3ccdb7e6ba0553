import { useRef, useState } from 'react';

import type { ReplyOf } from '@domain/contract/replies';
import type { RequestOf } from '@domain/contract/requests';
import { EMAIL_CODE_PAUSE } from '@domain/text/codes';
import { SECOND, type Instant } from '@domain/time/units';

import { useWords } from '@/i18n/Words';
import { Failed } from '@/services/failure';
import { serverNow } from '@/stores/clock';

import { useAction } from './useAction';
import { useServices } from './useServices';

/** A refusal within the pause means that a code went out a moment ago, and that one still works. */
function restOfPause(error: unknown): number {
  const seconds = error instanceof Failed ? error.failure.waitSeconds : undefined;
  if (seconds === undefined || seconds * SECOND > EMAIL_CODE_PAUSE) throw error;
  return seconds * SECOND;
}

export function useCodeSending() {
  const { call } = useServices();
  const { language } = useWords();
  const [resendAt, setResendAt] = useState<Instant | null>(null);
  const send = useAction(async (email: string) => {
    const request = call('requestEmailCode', { email, language });
    const pause = await request.then(() => EMAIL_CODE_PAUSE, restOfPause);
    setResendAt(serverNow() + pause);
  });
  return { ...send, resendAt };
}

export type CodeSending = ReturnType<typeof useCodeSending>;

/** If verifying removed the account's password, sign-in waits for the user, with `heldToken`. */
export function useCodeSignIn() {
  const { auth, call } = useServices();
  const [heldToken, setHeldToken] = useState<string | null>(null);
  // A code is single-use, so a retry after a failed `signInWithToken` has to reuse its reply.
  const repliesByRequest = useRef<Record<string, ReplyOf<'verifyEmailCode'>>>({});
  const verify = useAction(async (request: RequestOf<'verifyEmailCode'>) => {
    const requestKey = JSON.stringify(request);
    const reply = repliesByRequest.current[requestKey] ?? (await call('verifyEmailCode', request));
    repliesByRequest.current[requestKey] = reply;
    if (reply.passwordRemoved) setHeldToken(reply.token);
    else await auth.signInWithToken(reply.token);
  });
  return { verify, heldToken };
}

export function useTokenSignIn(token: string) {
  const { auth } = useServices();
  return useAction(() => auth.signInWithToken(token));
}
