import type { Notice } from '@domain/notices/topics';
import { SECOND } from '@domain/time/units';

import { Failed } from './failure';
import { unreadNotices } from './queries/own';
import type { Database, Stop } from './types';

const NOTICES_PER_WRITE = 100;
const PATIENCE = 15 * SECOND;

function nextUnread(database: Database, userId: string): Promise<Notice[]> {
  let stop: Stop;
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<Notice[]>((resolve, reject) => {
    timer = setTimeout(() => reject(new Failed({ reason: 'no_reply' })), PATIENCE);
    stop = database.watch(unreadNotices(userId, NOTICES_PER_WRITE), {
      onData: resolve,
      // A new listener reports what is cached first, even while online.
      onUnreachable() {},
      onError: () => reject(new Failed({ reason: 'unknown' })),
    });
  }).finally(() => {
    clearTimeout(timer);
    stop();
  });
}

/** Every unread notice, also those on pages that were never opened. */
export async function markAllRead(database: Database, userId: string): Promise<void> {
  const unread = await nextUnread(database, userId);
  if (unread.length > 0) await database.markRead(unread.map(({ id }) => id));
  if (unread.length === NOTICES_PER_WRITE) await markAllRead(database, userId);
}
