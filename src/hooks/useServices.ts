import { createContext, use, useMemo } from 'react';

import { Feeds } from '@/services/feeds';
import type { Services } from '@/services/types';
import { serverNow } from '@/stores/clock';
import { useConnection } from '@/stores/connection';

export const ServicesContext = createContext<Services | null>(null);
export const FeedsContext = createContext<Feeds | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('The entry point has handed in no services');
  return services;
}

const lastAwakeAt = () => useConnection.getState().asleepSince ?? serverNow();

/** A new set for each person, so that nothing of one is ever shown to the next. */
export function useFeedsOf(userId: string | null): Feeds | null {
  const { database } = useServices();
  return useMemo(
    () => (userId ? new Feeds({ database, userId, now: serverNow, lastAwakeAt }) : null),
    [database, userId],
  );
}

export function useFeeds(): Feeds {
  const feeds = use(FeedsContext);
  if (!feeds) throw new Error('Live data needs someone to be signed in');
  return feeds;
}

export const useUserId = (): string => useFeeds().owner.userId;
