import { setServerNow } from '@/stores/clock';

import { useAction, useAnnounce } from './useAction';
import { useFeeds, useServices } from './useServices';

/** Listens afresh to everything on screen, and sets the clock again. */
export function useRefresh() {
  const { call } = useServices();
  const feeds = useFeeds();
  const announce = useAnnounce();
  const refresh = useAction(async () => {
    setServerNow((await call('serverTime', {})).now);
    feeds.restartAll();
  });
  return { refreshing: refresh.pending, onRefresh: () => void refresh.run().then(announce) };
}
