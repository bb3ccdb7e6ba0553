import type { Condominium } from '@domain/model/building';
import { memberKey } from '@domain/model/collections';
import type { Membership, User } from '@domain/model/people';

import { refuse } from '../refuse';
import type { Call, Token } from './handler';
import { transact } from '../engine/work';
import type { Attempt } from '../store/attempt';

/** The sign-in by code that set the cut-off may fall in the same second. firestore.rules agrees. */
export const isCurrentSession = (token: Token, { sessionCutoff }: User): boolean =>
  token.auth_time > sessionCutoff ||
  (token.auth_time === sessionCutoff && token.firebase.sign_in_provider === 'custom');

export const isAdmin = (membership: Membership | null): boolean =>
  membership?.status === 'approved' && membership.role === 'admin';

const ownMembership = (call: Call, condoId: string) =>
  ['memberships', memberKey(condoId, call.caller.id)] as const;

const asMember = (membership: Membership | null): Membership =>
  membership?.status === 'approved' ? membership : refuse({ reason: 'not_member' });

function refuseUnlessAdmin(membership: Membership | null): void {
  if (!isAdmin(asMember(membership))) refuse({ reason: 'not_admin' });
}

export async function requireMember(call: Call, condoId: string): Promise<Membership> {
  const [membership] = await call.store.get(ownMembership(call, condoId));
  return asMember(membership);
}

export async function requireAdmin(call: Call, condoId: string): Promise<void> {
  refuseUnlessAdmin(await requireMember(call, condoId));
}

/** A transaction that commits only while the condominium exists and the caller administers it. */
export function administer<T>(
  call: Call,
  condoId: string,
  decide: (attempt: Attempt, condo: Condominium) => Promise<T>,
): Promise<T> {
  return transact(call, async (attempt) => {
    const [condo, own] = await attempt.lock(
      ['condominiums', condoId],
      ownMembership(call, condoId),
    );
    refuseUnlessAdmin(own);
    return decide(attempt, condo ?? refuse({ reason: 'not_found' }));
  });
}
