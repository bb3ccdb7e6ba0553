import { useEffect, useState, useSyncExternalStore } from 'react';
import { createJSONStorage } from 'zustand/middleware';

import { deviceStorage } from '@/services/deviceStorage';
import { restoreSaved } from '@/services/savedData';

const pending = new Set<string>();
const listeners = new Set<() => void>();

/** Options for zustand's `persist`. A new `version` needs a `migrate` beside it. */
export function keptOnDevice<State>(name: string, version: number) {
  pending.add(name);
  return {
    name: `plugturn/${name}`,
    version,
    storage: createJSONStorage<State>(() => deviceStorage),
    // Also called when the stored value cannot be read, in which case the defaults stand.
    onRehydrateStorage: () => () => {
      pending.delete(name);
      for (const listener of listeners) listener();
    },
  };
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Whether all that the phone has kept is back in memory: the stores and the saved documents. */
export function useRestored(): boolean {
  const [hasCopies, setHasCopies] = useState(false);
  useEffect(() => {
    const finish = () => setHasCopies(true);
    restoreSaved().then(finish, finish);
  }, []);
  return useSyncExternalStore(subscribe, () => pending.size === 0) && hasCopies;
}
