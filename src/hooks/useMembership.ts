import { useEffect, useState } from 'react';

import type { Membership } from '@domain/model/people';

import { useSteadyCallback } from '@/utils/useSteadyCallback';

import { useMemberships } from './useAccount';
import type { Live } from './useLive';

/** The person's own, in any status. It is null where they have none. */
export function useMembership(condoId: string | null): Live<Membership | null> {
  const { data, ...memberships } = useMemberships();
  return { ...memberships, data: data && (data.find((each) => each.condoId === condoId) ?? null) };
}

/** A call's reply can outrun the listener, and the next screen must not find the old status. */
export function useAwaitedMembership(onArrived: (membership: Membership) => void) {
  const [condoId, waitFor] = useState<string | null>(null);
  const membership = useMembership(condoId).data;
  const hasArrived = membership?.status === 'pending' || membership?.status === 'approved';
  const arrive = useSteadyCallback(() => membership && onArrived(membership));
  useEffect(() => {
    if (hasArrived) arrive();
  }, [hasArrived, arrive]);
  return { waitFor, isAwaited: condoId !== null };
}
