import { FirebaseError } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';

import type { Refusal } from '@domain/contract/refusals';
import type { ReplyOf } from '@domain/contract/replies';
import type { CallableName, RequestOf } from '@domain/contract/requests';
import { SECOND } from '@domain/time/units';

import { Failed, type Failure } from '../failure';
import type { Caller } from '../types';

const TIMEOUT = 25 * SECOND;
const SIGNED_OUT = ['functions/unauthenticated', 'auth/user-token-expired', 'auth/user-disabled'];

/** Left to itself, the SDK waits a minute for a token and then calls without one. */
function haveToken(auth: Auth): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Failed({ reason: 'no_reply' })), TIMEOUT);
    auth
      .authStateReady()
      .then(() => auth.currentUser?.getIdToken())
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

function failureFor(error: FirebaseError): Failure {
  if (error instanceof FunctionsError && error.details) return error.details as Refusal;
  // With no answer, the request may still have been carried out.
  return { reason: SIGNED_OUT.includes(error.code) ? 'signed_out' : 'no_reply' };
}

export const firebaseCaller =
  (functions: Functions, auth: Auth): Caller =>
  async <N extends CallableName>(name: N, request: RequestOf<N>) => {
    const call = httpsCallable<RequestOf<N>, ReplyOf<N>>(functions, name, { timeout: TIMEOUT });
    try {
      await haveToken(auth);
      return (await call(request)).data;
    } catch (error) {
      throw error instanceof FirebaseError ? new Failed(failureFor(error)) : error;
    }
  };
