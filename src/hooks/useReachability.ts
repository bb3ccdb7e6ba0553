import { useEffect } from 'react';

import { SECOND } from '@domain/time/units';

import { onForeground } from '@/services/device';
import { useConnection } from '@/stores/connection';

import { useProfile } from './useAccount';
import { useServices } from './useServices';

const PATIENCE = 10 * SECOND;

/** The profile is always listened to, so it tells whether the server can be reached. */
export function useReachability(): void {
  const { database } = useServices();
  const { status } = useProfile();
  const hasNetwork = useConnection((connection) => connection.hasNetwork);

  useEffect(() => {
    if (status !== 'unreachable' && status !== 'connecting') return;
    // On a signal too weak to carry anything, Firebase says nothing for a minute.
    const timer = setTimeout(
      () => useConnection.setState({ reachesServer: false }),
      status === 'connecting' ? PATIENCE : 0,
    );
    return () => {
      clearTimeout(timer);
      useConnection.setState({ reachesServer: true });
    };
  }, [status]);

  // On a phone, Firestore would wait up to 90 seconds between tries, while a check-in runs out.
  useEffect(() => {
    if (status !== 'unreachable' || !hasNetwork) return;
    const reconnect = () => void database.reconnect();
    reconnect();
    const timer = setInterval(reconnect, PATIENCE);
    const stop = onForeground(reconnect);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [database, status, hasNetwork]);
}
