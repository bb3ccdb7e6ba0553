import { useMemo } from 'react';

import { splitIntoBatches } from '@domain/batches';
import { LIMITS } from '@domain/contract/fields';
import { RESERVATION_STATUSES } from '@domain/model/reservations';
import type { Instant } from '@domain/time/units';

import * as own from '@/services/queries/own';
import * as roster from '@/services/queries/roster';
import { useNow } from '@/stores/clock';

import { useAction } from './useAction';
import { useBuilding } from './useBuilding';
import { useLiveDocument, useLiveList } from './useLive';
import { usePages } from './usePages';
import { useServices } from './useServices';

export const useJoinRequests = () =>
  useLiveList(roster.membersWith(useBuilding().condo.id, 'pending'));

/** The whole roster, so that it can be searched. */
export const useMembers = () => useLiveList(roster.membersWith(useBuilding().condo.id, 'approved'));

/** In any status. It is null for a deleted account. */
export const useMember = (userId: string) =>
  useLiveDocument(roster.member(useBuilding().condo.id, userId));

export const useMemberRecord = (userId: string) =>
  usePages(own.history(useBuilding().condo.id, userId, RESERVATION_STATUSES));

/** By user, the end of each block that is still running. */
export function useBlocks(): ReadonlyMap<string, Instant> {
  const blocks = useLiveList(roster.blocks(useBuilding().condo.id)).data;
  const now = useNow();
  return useMemo(() => {
    const running = blocks?.filter(({ until }) => until > now);
    return new Map(running?.map(({ userId, until }) => [userId, until]));
  }, [blocks, now]);
}

/** Approves `allUserIds`, in calls of at most `LIMITS.approvalsAtOnce`. */
export function useApproveMembers() {
  const { call } = useServices();
  const condoId = useBuilding().condo.id;
  return useAction(async (allUserIds: readonly string[]) => {
    for (const userIds of splitIntoBatches(allUserIds, LIMITS.approvalsAtOnce)) {
      await call('approveMembers', { condoId, userIds });
    }
  });
}
