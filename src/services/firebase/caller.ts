import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';

import type { Refusal } from '@domain/contract/refusals';
import type { ReplyOf } from '@domain/contract/replies';
import type { CallableName, RequestOf } from '@domain/contract/requests';
import { SECOND } from '@domain/time/units';

import { Failed } from '../failure';
import type { Caller } from '../types';

const TIMEOUT = 25 * SECOND;

export const firebaseCaller =
  (functions: Functions): Caller =>
  async <N extends CallableName>(name: N, request: RequestOf<N>) => {
    const call = httpsCallable<RequestOf<N>, ReplyOf<N>>(functions, name, { timeout: TIMEOUT });
    try {
      return (await call(request)).data;
    } catch (error) {
      if (!(error instanceof FunctionsError)) throw error;
      if (error.details) throw new Failed(error.details as Refusal);
      // With no answer, the request may still have been carried out.
      const isSignedOut = error.code === 'functions/unauthenticated';
      throw new Failed({ reason: isSignedOut ? 'signed_out' : 'no_reply' });
    }
  };
