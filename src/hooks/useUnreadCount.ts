import * as own from '@/services/queries/own';

import { useLiveList } from './useLive';
import { useUserId } from './useServices';

/** The bell says "9+" past this, so that it never reads more than ten documents. */
export const MAX_UNREAD_SHOWN = 9;

export const useUnreadCount = (): number =>
  useLiveList(own.unreadNotices(useUserId(), MAX_UNREAD_SHOWN + 1)).data?.length ?? 0;
