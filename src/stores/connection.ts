import { create } from 'zustand';

import type { Instant } from '@domain/time/units';

interface Connection {
  hasNetwork: boolean;
  reachesServer: boolean;
  /** From going to the background until the server answers again, listeners may be deaf. */
  asleepSince: Instant | null;
}

export const useConnection = create<Connection>(() => ({
  hasNetwork: true,
  reachesServer: true,
  asleepSince: null,
}));

export const useOffline = (): boolean =>
  useConnection(({ hasNetwork, reachesServer }) => !hasNetwork || !reachesServer);
