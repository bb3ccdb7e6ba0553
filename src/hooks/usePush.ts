import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { PushMessage } from '@domain/notices/topics';

import { useOffline } from '@/stores/connection';

import { usePermission } from './usePermission';
import { useServices } from './useServices';

/** Registers this device with the server, and hands over what is pushed to the open app. */
export function usePush(onMessage: (message: PushMessage) => void): void {
  const { call, push } = useServices();
  const isOffline = useOffline();
  // A channel may have no token to give until notifications are allowed.
  const isAllowed = usePermission() === 'granted';

  useEffect(() => {
    if (!push || isOffline) return;
    let isWanted = true;
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    push
      .register()
      .then((token) => (token && isWanted ? call('registerDevice', { token, platform }) : null))
      // The inbox works without it, and the next connection tries again.
      .catch(() => undefined);
    return () => {
      isWanted = false;
    };
  }, [call, push, isOffline, isAllowed]);

  const hear = useEffectEvent(onMessage);
  useEffect(() => push?.onMessage((message) => hear(message)), [push]);
}
