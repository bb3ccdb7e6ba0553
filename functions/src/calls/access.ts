import type { Condominium } from '@domain/model/building';
import { memberKey } from '@domain/model/collections';
import type { Membership, User } from '@domain/model/people';

import { refuse } from '../refuse';
import type { Call, Token } from './handler';
import type { Attempt } from '../store/attempt';
import { transact } from '../work/work';

/** The sign-in by code that set the cut-off may fall in the same second. firestore.rules agrees. */
export const isCurrentSession = (token: Token, { sessionCutoff }: User): boolean =>
  token.auth_time > sessionCutoff ||
  (token.auth_time === sessionCutoff && token.firebase.sign_in_provider === 'custom');

export const isAdmin = (membership: Membership | null): boolean =>
  membership?.status === 'approved' && membership.role === 'admin';

export async function requireMember(call: Call, condoId: string): Promise<Membership> {
  const [membership] = await call.store.get(['memberships', memberKey(condoId, call.caller.id)]);
  return membership?.status === 'approved' ? membership : refuse({ reason: 'not_member' });
}

export async function requireAdmin(call: Call, condoId: string): Promise<void> {
  if (!isAdmin(await requireMember(call, condoId))) refuse({ reason: 'not_admin' });
}

/** A transaction that only an administrator may run, and that cannot outlive the condominium. */
export async function administer<T>(
  call: Call,
  condoId: string,
  decide: (attempt: Attempt, condo: Condominium) => Promise<T>,
): Promise<T> {
  await requireAdmin(call, condoId);
  return transact(call, async (attempt) => {
    const [condo] = await attempt.lock(['condominiums', condoId]);
    return decide(attempt, condo ?? refuse({ reason: 'not_found' }));
  });
}
