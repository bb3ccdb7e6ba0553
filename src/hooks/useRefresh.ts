import { setServerNow } from '@/stores/clock';

import { useAction, useAnnounce } from './useAction';
import { useFeeds, useServices } from './useServices';

/** Synchronises the clock, reopens the Firestore stream and restarts the active listeners. */
export function useRefresh() {
  const { call, database } = useServices();
  const feeds = useFeeds();
  const announce = useAnnounce();
  const refresh = useAction(async () => {
    setServerNow((await call('serverTime', {})).now);
    feeds.restartAll();
  });

  function onRefresh(): void {
    // Outside the action, which does not run while the app counts as offline.
    void database.reconnect();
    void refresh.run().then(announce);
  }

  return { refreshing: refresh.pending, onRefresh };
}
