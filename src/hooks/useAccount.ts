import * as own from '@/services/queries/own';

import { useLiveDocument, useLiveList } from './useLive';
import { useUserId } from './useServices';

export const useProfile = () => useLiveDocument(own.profile(useUserId()));

/** In every status: approved, pending, rejected and ended. */
export function useMemberships() {
  const userId = useUserId();
  // The rules deny everything until the profile exists, and a denied listener never recovers.
  return useLiveList(useProfile().data ? own.memberships(userId) : null);
}
