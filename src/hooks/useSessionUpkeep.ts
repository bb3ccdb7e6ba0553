import { useEffect, useRef } from 'react';

import { forgetCondominium } from '@/services/savedData';
import { useSession } from '@/stores/session';

import { useMemberships, useProfile } from './useAccount';
import { useReachability } from './useReachability';
import { useServices, useUserId } from './useServices';

/** The rules deny the profile once a session has been cut off. */
function useCutOff(): void {
  const { auth } = useServices();
  const isCutOff = useProfile().status === 'denied';
  useEffect(() => {
    if (isCutOff) void auth.signOut();
  }, [auth, isCutOff]);
}

/** A removed member's other listeners stay silent, so the memberships themselves are watched. */
function useDepartures(): void {
  const userId = useUserId();
  const { data: memberships, status } = useMemberships();
  const everOpen = useRef(new Set([useSession.getState().condoId]));

  useEffect(() => {
    const approved = memberships?.filter((each) => each.status === 'approved') ?? [];
    for (const { condoId } of approved) everOpen.current.add(condoId);
    if (status !== 'live') return;
    for (const condoId of everOpen.current) {
      if (condoId === null || approved.some((each) => each.condoId === condoId)) continue;
      everOpen.current.delete(condoId);
      if (useSession.getState().condoId === condoId) useSession.setState({ condoId: null });
      void forgetCondominium(userId, condoId);
    }
  }, [memberships, status, userId]);
}

/** What has to be looked after while someone is signed in. */
export function useSessionUpkeep(): void {
  useReachability();
  useCutOff();
  useDepartures();
}
