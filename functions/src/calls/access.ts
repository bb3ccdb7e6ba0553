import type { Condominium } from '@domain/model/building';
import { memberKey } from '@domain/model/collections';
import type { Membership, User } from '@domain/model/people';

import { refuse } from '../refuse';
import type { Call, Token, Visit } from './handler';
import { runTransaction } from '../engine/work';
import type { Attempt } from '../store/attempt';
import type { Key } from '../store/documents';

/** The sign-in by code that set the cut-off may fall in the same second. firestore.rules agrees. */
export const isCurrentSession = (token: Token, { sessionCutoff }: User): boolean =>
  token.auth_time > sessionCutoff ||
  (token.auth_time === sessionCutoff && token.firebase.sign_in_provider === 'custom');

/** Restricts `handler` to callers with a profile and a current session. */
export function requireProfile<Request, Reply>(
  handler: (call: Call, request: Request) => Promise<Reply>,
) {
  return async (visit: Visit, request: Request): Promise<Reply> => {
    const token = visit.token ?? refuse({ reason: 'signed_out' });
    const [caller] = await visit.store.get(['users', token.uid]);
    if (caller && !isCurrentSession(token, caller)) refuse({ reason: 'signed_out' });
    if (!caller?.name) refuse({ reason: 'no_profile' });
    return handler({ ...visit, caller }, request);
  };
}

export const isAdmin = (membership: Membership | null): boolean =>
  membership?.status === 'approved' && membership.role === 'admin';

const ownMembership = (call: Call, condoId: string) =>
  ['memberships', memberKey(condoId, call.caller.id)] as const;

const asMember = (membership: Membership | null): Membership =>
  membership?.status === 'approved' ? membership : refuse({ reason: 'not_member' });

const requireAdminRole = (membership: Membership): Membership =>
  isAdmin(membership) ? membership : refuse({ reason: 'not_admin' });

export async function requireMember(call: Call, condoId: string): Promise<Membership> {
  const [membership] = await call.store.get(ownMembership(call, condoId));
  return asMember(membership);
}

/** The condominium that an administrator acts on, and the member if the action concerns one. */
interface AdminTarget {
  condoId: string;
  userId?: string;
}

/**
 * Refuses unless the caller is an administrator, and makes the commit depend on that role.
 *
 * An action on another member locks the caller's membership, so that many can run concurrently. It
 * passes any other locks that it needs as `lockKeys`, since a second locking read could deadlock.
 * Other actions may write documents that bookings lock, so they write the membership back instead.
 */
export async function requireAdmin(
  call: Call,
  attempt: Attempt,
  { condoId, userId = call.caller.id }: AdminTarget,
  lockKeys: readonly Key[] = [],
): Promise<void> {
  const key = ownMembership(call, condoId);
  const targetsOtherMember = userId !== call.caller.id;
  const [stored] = await (targetsOtherMember ? attempt.lock(key, ...lockKeys) : attempt.watch(key));
  const membership = requireAdminRole(asMember(stored));
  if (!targetsOtherMember) attempt.put('memberships', membership);
}

/** For callables that only read. Whatever writes uses `requireAdmin`. */
export async function requireAdminReader(call: Call, condoId: string): Promise<void> {
  requireAdminRole(await requireMember(call, condoId));
}

/** Runs a transaction that commits only while the caller administers the target's condominium. */
export function runAdminTransaction<T>(
  call: Call,
  target: AdminTarget,
  decide: (attempt: Attempt, condo: Condominium) => Promise<T>,
): Promise<T> {
  return runTransaction(call, async (attempt) => {
    const [[condo]] = await Promise.all([
      attempt.watch(['condominiums', target.condoId]),
      requireAdmin(call, attempt, target),
    ]);
    return decide(attempt, condo ?? refuse({ reason: 'not_found' }));
  });
}
