import { useEffect, useState } from 'react';

import type { ReplyOf } from '@domain/contract/replies';
import type { CallableName, RequestOf } from '@domain/contract/requests';

import { useOffline } from '@/stores/connection';

import { failureOf, type Failure } from './useAction';
import type { Resource } from './useLive';
import { useServices } from './useServices';

interface Answer<T> extends Resource<T> {
  failure: Failure | null;
}

/** What a callable that only reads says to `request`. A null request waits. */
export function useAnswer<N extends CallableName>(
  name: N,
  request: RequestOf<N> | null,
): Answer<ReplyOf<N>> {
  const { call, crashes } = useServices();
  const isOffline = useOffline();
  const [round, setRound] = useState(0);
  const [answer, setAnswer] = useState<{ to: string; data?: ReplyOf<N>; failure?: Failure }>();
  const question = request && JSON.stringify({ request, round });

  useEffect(() => {
    if (!question || isOffline) return;
    let isWanted = true;
    const asked = JSON.parse(question) as { request: RequestOf<N> };
    call(name, asked.request).then(
      (data) => isWanted && setAnswer({ to: question, data }),
      (error: unknown) =>
        isWanted && setAnswer({ to: question, failure: failureOf(error, crashes) }),
    );
    return () => {
      isWanted = false;
    };
  }, [call, crashes, name, question, isOffline]);

  const { data, failure = null } = answer?.to === question ? answer : {};
  return { data, failure, failed: failure !== null, retry: () => setRound((last) => last + 1) };
}
