import { markAllRead } from '@/services/inbox';
import * as own from '@/services/queries/own';

import { useAction } from './useAction';
import { usePages } from './usePages';
import { useServices, useUserId } from './useServices';

/** Latest first, from every condominium. */
export const useNotices = () =>
  usePages({ ...own.notices(useUserId()), saveAs: { condoId: null, name: 'inbox' } });

export function useMarkRead() {
  const { database } = useServices();
  return useAction((noticeId: string) => database.markRead([noticeId]));
}

export function useMarkAllRead() {
  const { database } = useServices();
  const userId = useUserId();
  return useAction(() => markAllRead(database, userId));
}
