import { useRef, useState } from 'react';

import type { CallableName, RequestOf } from '@domain/contract/requests';

import { useWords } from '@/i18n/Words';
import { Failed, type Failure } from '@/services/failure';
import type { CrashReporter } from '@/services/types';
import { useOffline } from '@/stores/connection';
import { showToast } from '@/stores/toast';

import { useServices } from './useServices';

export type { Failure };

/** A null failure means that the action was already running, and this press did nothing. */
export type Outcome<T> = { ok: true; value: T } | { ok: false; failure: Failure | null };

export interface Action<Args extends unknown[], T> {
  run(...args: Args): Promise<Outcome<T>>;
  pending: boolean;
  failure: Failure | null;
  clearFailure(): void;
}

export function failureOf(error: unknown, crashes: CrashReporter | undefined): Failure {
  if (error instanceof Failed) return error.failure;
  crashes?.report(error);
  return { reason: 'unknown' };
}

/** Something the person does: it shows progress, cannot fire twice and never waits for a network. */
export function useAction<Args extends unknown[], T>(
  perform: (...args: Args) => Promise<T>,
  { worksOffline = false } = {},
): Action<Args, T> {
  const { crashes } = useServices();
  const isOffline = useOffline();
  const isRunning = useRef(false);
  const [pending, setPending] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  async function run(...args: Args): Promise<Outcome<T>> {
    if (isRunning.current) return { ok: false, failure: null };
    isRunning.current = true;
    setPending(true);
    setFailure(null);
    try {
      if (isOffline && !worksOffline) throw new Failed({ reason: 'offline' });
      return { ok: true, value: await perform(...args) };
    } catch (error) {
      const cause = failureOf(error, crashes);
      setFailure(cause);
      return { ok: false, failure: cause };
    } finally {
      isRunning.current = false;
      setPending(false);
    }
  }

  return { run, pending, failure, clearFailure: () => setFailure(null) };
}

export function useCallable<N extends CallableName>(name: N) {
  const { call } = useServices();
  return useAction((request: RequestOf<N>) => call(name, request));
}

/** Gives a function that says in a toast how an action ended, and whether it worked. */
export function useAnnounce() {
  const { format } = useWords();
  return (outcome: Outcome<unknown>, success?: string): boolean => {
    if (outcome.ok && success) showToast(success);
    if (!outcome.ok && outcome.failure) {
      showToast(format.failure(outcome.failure), { kind: 'failed' });
    }
    return outcome.ok;
  };
}
