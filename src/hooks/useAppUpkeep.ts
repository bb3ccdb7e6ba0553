import { useEffect } from 'react';

import { onBackground, onForeground, watchNetwork } from '@/services/device';
import { forgetEverything, pruneSaved } from '@/services/savedData';
import { serverNow, setServerNow } from '@/stores/clock';
import { useConnection, useOffline } from '@/stores/connection';
import { SIGNED_OUT, useSession } from '@/stores/session';

import { useServices } from './useServices';

function useSignInState(): void {
  const { auth, crashes } = useServices();
  const userId = useSession((session) => session.userId);

  useEffect(
    () =>
      auth.onUser((id) => {
        if (id !== useSession.getState().userId) useSession.setState({ ...SIGNED_OUT, userId: id });
      }),
    [auth],
  );

  useEffect(() => {
    crashes?.setUser(userId);
    void (userId ? pruneSaved(serverNow()) : forgetEverything());
  }, [crashes, userId]);
}

function fallAsleep(): void {
  useConnection.setState(({ asleepSince }) => ({ asleepSince: asleepSince ?? serverNow() }));
}

function wakeAt({ now }: { now: number }): void {
  setServerNow(now);
  useConnection.setState({ asleepSince: null });
}

function useServerClock(): void {
  const { call } = useServices();
  const isOffline = useOffline();
  useEffect(() => {
    if (isOffline) return;
    // Without an answer, the last known difference stands.
    const sync = () => void call('serverTime', {}).then(wakeAt, () => undefined);
    sync();
    return onForeground(sync);
  }, [call, isOffline]);
  useEffect(() => onBackground(fallAsleep), []);
}

/** Keeps the stores in step with Firebase Auth, the network and the server's clock. */
export function useAppUpkeep(): void {
  useSignInState();
  useServerClock();
  useEffect(() => watchNetwork((hasNetwork) => useConnection.setState({ hasNetwork })), []);
}
