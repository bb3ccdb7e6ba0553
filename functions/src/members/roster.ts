import { memberKey } from '@domain/model/collections';
import { ASK_AGAIN_AFTER, type Membership } from '@domain/model/people';
import type { Instant } from '@domain/time/units';

import { isAdmin, runAdminTransaction } from '../calls/access';
import type { Handler } from '../calls/handler';
import { leaveJob, runTransaction } from '../engine/work';
import { notify } from '../notices/write';
import { logActivity } from '../oversight/activity';
import { refuse } from '../refuse';
import type { Attempt } from '../store/attempt';
import { admins } from '../store/queries';

export async function membershipOf(attempt: Attempt, condoId: string, userId: string) {
  const [membership] = await attempt.watch(['memberships', memberKey(condoId, userId)]);
  return membership ?? refuse({ reason: 'not_found' });
}

/** For a caller who gives up their own role. One who acts on another member keeps theirs. */
export async function requireAnotherAdmin(attempt: Attempt, leaving: Membership): Promise<void> {
  if (!isAdmin(leaving)) return;
  const adminMemberships = await attempt.watchAll(admins(leaving.condoId));
  const successor = adminMemberships.find(({ id }) => id !== leaving.id);
  if (!successor) refuse({ reason: 'last_admin', label: leaving.condoName });
  // Written back so that the commit fails if the successor is leaving at the same moment.
  attempt.put('memberships', successor);
}

export function endMembership(
  attempt: Attempt,
  membership: Membership,
  askAgainAt: Instant | null,
): void {
  attempt.put('memberships', { ...membership, status: 'removed', role: 'member', askAgainAt });
}

export const removeMember: Handler<'removeMember'> = (call, { condoId, userId }) =>
  runAdminTransaction(call, { condoId, userId }, async (attempt, condo) => {
    const membership = await membershipOf(attempt, condoId, userId);
    if (membership.status === 'removed') return;
    if (membership.status !== 'approved') refuse({ reason: 'not_approved' });
    if (userId === call.caller.id) await requireAnotherAdmin(attempt, membership);
    endMembership(attempt, membership, attempt.now + ASK_AGAIN_AFTER);
    leaveJob(attempt, { kind: 'clear_member', condoId, userId });
    notify(attempt, condo, { userId, topic: 'removed', params: {}, occasion: attempt.now });
    logActivity(call, attempt, { condoId, action: 'member_removed', aboutUserId: userId });
  });

/** Also withdraws a pending request. */
export const leaveCondominium: Handler<'leaveCondominium'> = (call, { condoId }) =>
  runTransaction(call, async (attempt) => {
    const userId = call.caller.id;
    const [membership] = await attempt.watch(['memberships', memberKey(condoId, userId)]);
    if (!membership) refuse({ reason: 'not_member' });
    if (membership.status === 'removed' || membership.status === 'rejected') return;
    await requireAnotherAdmin(attempt, membership);
    endMembership(attempt, membership, null);
    leaveJob(attempt, { kind: 'clear_member', condoId, userId });
  });

export const setRole: Handler<'setRole'> = (call, { condoId, userId, role }) =>
  runAdminTransaction(call, { condoId, userId }, async (attempt, condo) => {
    const membership = await membershipOf(attempt, condoId, userId);
    if (membership.status !== 'approved') refuse({ reason: 'not_approved' });
    if (membership.role === role) return;
    attempt.put('memberships', { ...membership, role });
    if (userId === call.caller.id) {
      await requireAnotherAdmin(attempt, membership);
    } else {
      notify(attempt, condo, { userId, topic: `made_${role}`, params: {}, occasion: attempt.now });
    }
    const action = role === 'admin' ? 'admin_appointed' : 'admin_stepped_down';
    logActivity(call, attempt, { condoId, action, aboutUserId: userId });
  });

/** Not the member's own to change, since the usage report splits the bill by unit. */
export const setUnit: Handler<'setUnit'> = (call, { condoId, userId, unit }) =>
  runAdminTransaction(call, { condoId, userId }, async (attempt) => {
    attempt.put('memberships', { ...(await membershipOf(attempt, condoId, userId)), unit });
    logActivity(call, attempt, { condoId, action: 'unit_changed', aboutUserId: userId });
  });
