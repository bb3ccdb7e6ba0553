import { SECOND } from '@domain/time/units';

import { useOffline } from '@/stores/connection';

import { useAction } from './useAction';
import { useServices } from './useServices';

/** A weak signal must not keep anyone signed in. */
const PATIENCE = 5 * SECOND;

export function useSignOut() {
  const { auth, call, push } = useServices();
  const isOffline = useOffline();

  async function unregisterDevice(): Promise<void> {
    const token = await push?.register();
    if (token) await call('unregisterDevice', { token });
  }

  async function signOut(): Promise<void> {
    if (!isOffline) {
      await Promise.race([
        unregisterDevice().catch(() => undefined),
        new Promise((giveUp) => setTimeout(giveUp, PATIENCE)),
      ]);
    }
    await auth.signOut();
  }

  return useAction(signOut, { worksOffline: true });
}
