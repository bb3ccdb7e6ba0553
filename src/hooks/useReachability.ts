import { useEffect } from 'react';

import { SECOND } from '@domain/time/units';

import { onForeground, onNetworkSwitch } from '@/services/device';
import { useConnection } from '@/stores/connection';

import { useProfile } from './useAccount';
import { useServices } from './useServices';

/** How long the profile listener may have each status before the app counts as offline. */
const OFFLINE_TIMEOUTS = {
  // On a connection that carries no data, Firestore reports nothing for a minute.
  connecting: 10 * SECOND,
  // `reconnect` also causes this status, until its handshake completes.
  unreachable: 2 * SECOND,
};

const INITIAL_RETRY_DELAY = 10 * SECOND;
const MAX_RETRY_DELAY = 30 * SECOND;

const setReachesServer = (reachesServer: boolean) => useConnection.setState({ reachesServer });

/** Firestore's own backoff reaches 90 s on a phone, which is too long for a check-in. */
function useReconnectLoop(isEnabled: boolean): void {
  const { database } = useServices();
  useEffect(() => {
    if (!isEnabled) return;
    let timer: ReturnType<typeof setTimeout>;

    function reconnect(retryDelay = INITIAL_RETRY_DELAY): void {
      clearTimeout(timer);
      void database.reconnect();
      // An attempt cancels the previous one, so a slow handshake needs a longer `retryDelay`.
      timer = setTimeout(() => reconnect(Math.min(retryDelay * 2, MAX_RETRY_DELAY)), retryDelay);
    }

    reconnect();
    const unsubscribe = onForeground(reconnect);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [database, isEnabled]);
}

/** Derives `reachesServer` from the profile listener, which is open for the whole session. */
export function useReachability(): void {
  const { database } = useServices();
  const { status } = useProfile();
  const hasNetwork = useConnection((connection) => connection.hasNetwork);

  useEffect(() => {
    if (status !== 'unreachable' && status !== 'connecting') return setReachesServer(true);
    const timer = setTimeout(() => setReachesServer(false), OFFLINE_TIMEOUTS[status]);
    return () => clearTimeout(timer);
  }, [status]);
  // After sign-out there is no listener that could reset the flag.
  useEffect(() => () => setReachesServer(true), []);

  useReconnectLoop(status === 'unreachable' && hasNetwork);
  // On a phone, Firestore detects a stream left on the previous network only by a 45 s timeout.
  useEffect(() => onNetworkSwitch(() => void database.reconnect()), [database]);
}
