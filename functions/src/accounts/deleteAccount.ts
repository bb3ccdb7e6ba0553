import { isCurrentSession } from '../calls/access';
import type { Handler, Visit } from '../calls/handler';
import { endMembership, requireAnotherAdmin } from '../members/roster';
import { refuse } from '../refuse';
import { erasureJobId } from './profile';
import { leaveJob, runTransaction } from '../engine/work';
import { keyedDigest } from '../store/ids';
import { having } from '../store/queries';

/** Needs no profile, so that an interrupted deletion can be asked for again. */
export const deleteAccount: Handler<'deleteAccount', Visit> = async (visit) => {
  const token = visit.token ?? refuse({ reason: 'signed_out' });
  const userId = token.uid;
  // One commit revokes all access, or none if a condominium would lose its last administrator.
  await runTransaction(visit, async (attempt) => {
    const [user] = await attempt.watch(['users', userId]);
    if (user && !isCurrentSession(token, user)) refuse({ reason: 'signed_out' });
    for (const membership of await attempt.watchAll(having('memberships', 'userId', userId))) {
      await requireAnotherAdmin(attempt, membership);
      endMembership(attempt, membership, null);
    }
    if (user) attempt.remove('emailCodes', keyedDigest(visit.hashKey, user.email));
    attempt.remove('users', userId);
    leaveJob(attempt, { kind: 'erase_account', userId }, erasureJobId(userId));
  });
};
