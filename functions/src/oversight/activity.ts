import { randomUUID } from 'node:crypto';

import type { Activity, AdminAction } from '@domain/model/building';
import { DAY } from '@domain/time/units';

import type { Call } from '../calls/handler';
import type { Ledger } from '../reservations/ledger';
import type { Attempt } from '../store/attempt';

const ACTIVITY_LIFETIME = 365 * DAY;

type Deed = Pick<Activity, 'condoId' | 'action'> &
  Partial<Pick<Activity, 'aboutUserId' | 'label' | 'reason'>>;

export function logActivity({ caller }: Call, attempt: Attempt, deed: Deed): void {
  attempt.put('activity', {
    id: randomUUID(),
    actorId: caller.id,
    aboutUserId: null,
    label: null,
    reason: null,
    ...deed,
    createdAt: attempt.now,
    expiresAt: attempt.now + ACTIVITY_LIFETIME,
  });
}

/** Logs what an administrator did to the ledger's reservation. */
export function logRemedy(
  call: Call,
  { attempt, placement, charger }: Ledger,
  action: AdminAction,
  reason: string | null = null,
): void {
  const { condoId, userId } = placement;
  logActivity(call, attempt, {
    condoId,
    action,
    aboutUserId: userId,
    label: charger.label,
    reason,
  });
}
