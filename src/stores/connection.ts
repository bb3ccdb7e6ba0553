import { create } from 'zustand';

export const useConnection = create(() => ({ hasNetwork: true, reachesServer: true }));

export const useOffline = (): boolean =>
  useConnection(({ hasNetwork, reachesServer }) => !hasNetwork || !reachesServer);
