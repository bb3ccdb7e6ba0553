import { useEffect, useRef } from 'react';

import { forgetCondominium } from '@/services/savedData';
import { useConnection } from '@/stores/connection';
import { useSession } from '@/stores/session';

import { useMemberships, useProfile } from './useAccount';
import { useServices, useUserId } from './useServices';

/** The profile is always listened to, so it tells whether the server is there and still wants us. */
function useProfileSignals(): void {
  const { auth } = useServices();
  const { status } = useProfile();

  useEffect(() => {
    if (status === 'denied') void auth.signOut();
    if (status !== 'unreachable') return;
    useConnection.setState({ reachesServer: false });
    return () => useConnection.setState({ reachesServer: true });
  }, [auth, status]);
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
  useProfileSignals();
  useDepartures();
}
