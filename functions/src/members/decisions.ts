import type { Condominium } from '@domain/model/building';
import { memberKey } from '@domain/model/collections';
import { ASK_AGAIN_AFTER, type Membership } from '@domain/model/people';

import { membershipOf } from './roster';
import { runAdminTransaction } from '../calls/access';
import type { Call, Handler } from '../calls/handler';
import { notify } from '../notices/write';
import { logActivity } from '../oversight/activity';
import { refuse } from '../refuse';
import type { Attempt } from '../store/attempt';

function decide(
  call: Call,
  attempt: Attempt,
  condo: Condominium,
  request: Membership,
  status: 'approved' | 'rejected',
): void {
  const { condoId, userId, requestedAt } = request;
  const askAgainAt = status === 'rejected' ? attempt.now + ASK_AGAIN_AFTER : null;
  attempt.put('memberships', { ...request, status, askAgainAt });
  notify(attempt, condo, { userId, topic: status, params: {}, occasion: requestedAt });
  logActivity(call, attempt, { condoId, action: `member_${status}`, aboutUserId: userId });
}

export const decideMembership: Handler<'decideMembership'> = (call, request) =>
  runAdminTransaction(call, request, async (attempt, condo) => {
    const status = request.decision === 'approve' ? 'approved' : 'rejected';
    const membership = await membershipOf(attempt, condo.id, request.userId);
    if (membership.status === status) return;
    if (membership.status !== 'pending') refuse({ reason: 'request_gone' });
    decide(call, attempt, condo, membership, status);
  });

/** Passes over requests that were withdrawn or decided meanwhile. */
export const approveMembers: Handler<'approveMembers'> = (call, { condoId, userIds }) =>
  runAdminTransaction(call, { condoId }, async (attempt, condo) => {
    const keys = [...new Set(userIds)].map(
      (id) => ['memberships', memberKey(condoId, id)] as const,
    );
    for (const membership of await attempt.watch(...keys)) {
      if (membership?.status === 'pending') decide(call, attempt, condo, membership, 'approved');
    }
  });
