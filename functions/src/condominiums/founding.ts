import { LIMITS } from '@domain/contract/fields';
import type { Condominium } from '@domain/model/building';
import { DEFAULT_RULES } from '@domain/rules/presets';
import { SLOT_MINUTES } from '@domain/time/units';

import { requireAdmin, runAdminTransaction } from '../calls/access';
import type { Handler } from '../calls/handler';
import { leaveJob, runTransaction } from '../engine/work';
import { issueInviteCode, newMembership } from '../members/joining';
import { refuse } from '../refuse';
import { digest } from '../store/ids';
import { getJoinRequestsQuery, having, twoMembers } from '../store/queries';

export const registerCondominium: Handler<'registerCondominium'> = (call, request) =>
  runTransaction(call, async (attempt) => {
    const { requestId, ...details } = request;
    const condoId = digest('condominium', call.caller.id, requestId);
    const [founder, earlier] = await attempt.watch(
      ['users', call.caller.id],
      ['condominiums', condoId],
    );
    if (!founder) refuse({ reason: 'no_profile' });
    if (earlier) {
      await requireAdmin(call, attempt, { condoId });
      const [code] = await attempt.watchAll(having('inviteCodes', 'condoId', condoId));
      return { condoId, inviteCode: code?.id ?? refuse({ reason: 'not_found' }) };
    }

    const founded = await call.store.find(having('condominiums', 'createdBy', founder.id));
    if (founded.length >= LIMITS.condominiums) {
      refuse({ reason: 'too_many_condominiums', limit: LIMITS.condominiums });
    }
    // Written back so that the commit fails if the account has founded another or is being deleted.
    attempt.put('users', founder);

    const condo: Condominium = {
      id: condoId,
      ...details,
      pricePerKwh: null,
      currency: null,
      inactiveStationIds: [],
      createdBy: founder.id,
      createdAt: attempt.now,
    };
    attempt.put('condominiums', condo);
    attempt.put('rules', {
      id: condoId,
      condoId,
      slotMinutes: SLOT_MINUTES,
      reviewedAt: null,
      ...DEFAULT_RULES,
    });
    const membership = newMembership(condo, founder, attempt.now);
    attempt.put('memberships', { ...membership, role: 'admin', status: 'approved' });
    return { condoId, inviteCode: await issueInviteCode(attempt, condoId) };
  });

export const closeCondominium: Handler<'closeCondominium'> = (call, { condoId }) =>
  runAdminTransaction(call, { condoId }, async (attempt) => {
    // Removing the pending memberships makes the commit fail if one is approved concurrently.
    const pending = await attempt.watchAll(getJoinRequestsQuery(condoId));
    const approved = await attempt.watchAll(twoMembers(condoId));
    if (approved.length > 1) refuse({ reason: 'others_remain' });
    for (const { id } of [...pending, ...approved]) attempt.remove('memberships', id);
    attempt.remove('condominiums', condoId);
    leaveJob(attempt, { kind: 'erase_condominium', condoId });
  });
