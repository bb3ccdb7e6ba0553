import * as own from '@/services/queries/own';

import { useLiveDocument, useLiveList } from './useLive';
import { useUserId } from './useServices';

export const useProfile = () => useLiveDocument(own.profile(useUserId()));

/** In every status: approved, pending, rejected and ended. */
export const useMemberships = () => useLiveList(own.memberships(useUserId()));
