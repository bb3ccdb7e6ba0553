import { useEffect, useMemo, useSyncExternalStore } from 'react';

import type { Documents } from '@domain/model/collections';
import type { Instant } from '@domain/time/units';

import type { FeedState } from '@/services/feed';
import type { Collection, Source } from '@/services/types';

import { useFeeds } from './useServices';

/** Something that a screen waits for. `Loaded` draws its waiting, failed and offline states. */
export interface Resource<T> {
  data: T | undefined;
  failed: boolean;
  retry(): void;
}

export interface Live<T> extends Resource<T> {
  status: FeedState<T>['status'];
  syncedAt: Instant | null;
}

const WAITING: FeedState<never> = { documents: undefined, status: 'connecting', syncedAt: null };
const NO_FEED = { subscribe: () => () => undefined, getState: () => WAITING, restart() {} };

/** The documents of a query, kept current. A null source waits. */
export function useLiveList<C extends Collection>(source: Source<C> | null): Live<Documents[C][]> {
  const feeds = useFeeds();
  const feed = source ? feeds.of(source) : NO_FEED;
  const state = useSyncExternalStore<FeedState<Documents[C]>>(feed.subscribe, feed.getState);
  useEffect(() => () => queueMicrotask(() => feeds.dropOldest()), [feeds, feed]);
  return useMemo(() => {
    const { documents, status, syncedAt } = state;
    const failed = status === 'denied' || status === 'unknown';
    return { data: documents, status, syncedAt, failed, retry: feed.restart };
  }, [state, feed]);
}

/** One document, kept current. It is null if it does not exist. */
export function useLiveDocument<C extends Collection>(
  source: Source<C> | null,
): Live<Documents[C] | null> {
  const list = useLiveList(source);
  return useMemo(() => ({ ...list, data: list.data && (list.data[0] ?? null) }), [list]);
}

/** A resource made of several, which fails if any of them does. */
export const combine = <T>(parts: Resource<unknown>[], data: T | undefined): Resource<T> => ({
  data,
  failed: parts.some((part) => part.failed),
  retry: () => parts.forEach((part) => part.retry()),
});
