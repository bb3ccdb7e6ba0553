import type { Condominium } from '@domain/model/building';
import { memberKey } from '@domain/model/collections';
import type { Membership, User } from '@domain/model/people';
import { INVITE_CODE_LENGTH } from '@domain/text/codes';
import type { Instant } from '@domain/time/units';

import { sharedProfile } from '../accounts/profile';
import { runThrottledLookup } from '../accounts/throttle';
import { runAdminTransaction } from '../calls/access';
import type { Handler } from '../calls/handler';
import { runTransaction } from '../engine/work';
import { notifyAdmins } from '../notices/write';
import { logActivity } from '../oversight/activity';
import { refuse } from '../refuse';
import type { Attempt } from '../store/attempt';
import { digest, randomCode } from '../store/ids';
import { having } from '../store/queries';

export const newMembership = (condo: Condominium, user: User, now: Instant): Membership => ({
  id: memberKey(condo.id, user.id),
  condoId: condo.id,
  userId: user.id,
  role: 'member',
  status: 'pending',
  ...sharedProfile(user),
  unit: null,
  condoName: condo.name,
  condoCity: condo.city,
  holds: [],
  strikes: [],
  lastChargerId: null,
  lastConnector: null,
  lastDurationMin: null,
  queueEntryId: null,
  lastOpportunityDay: null,
  nextOpportunityAt: 0,
  askAgainAt: null,
  requestedAt: now,
  createdAt: now,
});

export async function issueInviteCode(attempt: Attempt, condoId: string): Promise<string> {
  const id = randomCode(INVITE_CODE_LENGTH);
  const [taken] = await attempt.watch(['inviteCodes', id]);
  if (taken) return issueInviteCode(attempt, condoId);
  attempt.put('inviteCodes', { id, condoId });
  return id;
}

export const regenerateInviteCode: Handler<'regenerateInviteCode'> = (call, { condoId }) =>
  runAdminTransaction(call, { condoId }, async (attempt) => {
    for (const old of await attempt.watchAll(having('inviteCodes', 'condoId', condoId))) {
      attempt.remove('inviteCodes', old.id);
    }
    logActivity(call, attempt, { condoId, action: 'invite_code_replaced' });
    return { inviteCode: await issueInviteCode(attempt, condoId) };
  });

export const joinWithCode: Handler<'joinWithCode'> = async (call, { code, unit }) => {
  const userId = call.caller.id;
  const unknownCode = () => refuse({ reason: 'invite_code_unknown', field: 'code' });
  // Looked up by field, so that what was typed never becomes part of a path.
  const lookUp = async () => (await call.store.find(having('inviteCodes', 'id', code)))[0];
  const { condoId } =
    (await runThrottledLookup(call, 'wrongInviteCodes', userId, lookUp)) ?? unknownCode();

  await runTransaction(call, async (attempt) => {
    const { now } = attempt;
    const [condo, user] = await attempt.lock(['condominiums', condoId], ['users', userId]);
    if (!condo || !user) return unknownCode();
    const [earlier] = await attempt.watch(['memberships', memberKey(condoId, userId)]);
    if (earlier?.status === 'approved' || earlier?.status === 'pending') return;
    if (earlier?.askAgainAt && now < earlier.askAgainAt) {
      refuse({ reason: 'ask_again_later', at: earlier.askAgainAt });
    }
    // The earlier record carries on, so that leaving clears neither limits nor no-shows.
    const membership = earlier ?? newMembership(condo, user, now);
    const request = { unit: unit ?? membership.unit, requestedAt: now, askAgainAt: null };
    attempt.put('memberships', { ...membership, ...request, status: 'pending' });
    await notifyAdmins(attempt, condo, {
      topic: 'join_request',
      params: { name: user.name, unit: request.unit },
      aboutUserId: userId,
      occasion: digest(userId, now),
    });
  });
  return { condoId };
};
