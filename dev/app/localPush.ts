import { SECOND } from '@domain/time/units';

import { newId } from '@/services/device';
import { deviceStorage } from '@/services/deviceStorage';
import type { PushChannel } from '@/services/types';
import { setServerNow } from '@/stores/clock';
import { useConnection } from '@/stores/connection';

import type { DevCaller } from '../protocol';

const TOKEN_KEY = 'dev/push-token';
const ASK_EVERY = SECOND;

type Listener = Parameters<PushChannel['onMessage']>[0];

async function deviceToken(): Promise<string> {
  const token = (await deviceStorage.getItem(TOKEN_KEY)) ?? `local-${newId()}`;
  await deviceStorage.setItem(TOKEN_KEY, token);
  return token;
}

/** Fetches what the logging sender got for this device, and with it the movable clock. */
export function localPushChannel(callDev: DevCaller): PushChannel {
  const token = deviceToken();
  const listeners = new Set<Listener>();

  async function ask(): Promise<void> {
    const { hasNetwork, reachesServer } = useConnection.getState();
    if (!hasNetwork || !reachesServer) return;
    const { now, messages } = await callDev('devPushes', { token: await token });
    setServerNow(now);
    for (const message of messages) for (const listener of listeners) listener(message);
  }
  const askLater = () => void setTimeout(() => ask().then(askLater, askLater), ASK_EVERY);
  askLater();

  return {
    register: () => token,
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
