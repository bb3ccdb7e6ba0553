import { useEffect } from 'react';
import { AppState } from 'react-native';

import { watchNetwork } from '@/services/device';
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

function useServerClock(): void {
  const { call } = useServices();
  const isOffline = useOffline();
  useEffect(() => {
    if (isOffline) return;
    // Without an answer, the last known difference stands.
    const sync = () =>
      call('serverTime', {}).then(
        ({ now }) => setServerNow(now),
        () => undefined,
      );
    void sync();
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void sync();
    });
    return () => foreground.remove();
  }, [call, isOffline]);
}

/** Keeps the stores in step with Firebase Auth, the network and the server's clock. */
export function useAppUpkeep(): void {
  useSignInState();
  useServerClock();
  useEffect(() => watchNetwork((hasNetwork) => useConnection.setState({ hasNetwork })), []);
}
