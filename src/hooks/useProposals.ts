import { useEffect, useState } from 'react';

import { findWishBreach, type Proposal, type Wish } from '@domain/booking/proposals';
import { fromNextBoundary } from '@domain/booking/wishes';
import { CODE_BY_REASON } from '@domain/contract/refusals';

import type { Failure } from './useAction';
import { useAnswer } from './useAnswer';
import { useBuilding, useStanding } from './useBuilding';
import type { Resource } from './useLive';

const PAUSE_MS = 350;

export interface Proposals extends Resource<Proposal[]> {
  /** The rule or limit that leaves none. Asking again would not help. */
  refusal: Failure | null;
}

const CODES: Partial<Record<Failure['reason'], string>> = CODE_BY_REASON;

/** False while `value` keeps changing, as it does under a stepper. */
function useHasSettled(value: string): boolean {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled === value;
}

/** The server's best slots for a wish. One that cannot be met is named without asking. */
export function useProposals(wanted: Wish): Proposals {
  const { condo } = useBuilding();
  const standing = useStanding();
  const wish = fromNextBoundary(wanted, standing.now);
  const breach = findWishBreach(standing, wish);
  const hasSettled = useHasSettled(JSON.stringify(wish));
  const request = hasSettled && !breach ? { condoId: condo.id, ...wish } : null;
  const { data, failure, ...answer } = useAnswer('smartProposals', request);
  const isRefused = failure && CODES[failure.reason] === 'failed-precondition';
  return { ...answer, data: data?.proposals, refusal: breach ?? (isRefused ? failure : null) };
}
