import { isDeepStrictEqual } from 'node:util';

import type { UserRecord } from 'firebase-admin/auth';

import type { User } from '@domain/model/people';
import type { Instant } from '@domain/time/units';

import { isCurrentSession } from '../calls/access';
import type { Handler, Visit } from '../calls/handler';
import { codeOf } from '../engine/failures';
import { runTransaction, type Work } from '../engine/work';
import { refuse } from '../refuse';
import { digest } from '../store/ids';
import { having } from '../store/queries';

/** Gives null where Firebase Auth has no such user. */
export const unlessMissing = <T>(request: Promise<T>): Promise<T | null> =>
  request.catch((error: unknown) => {
    if (codeOf(error) === 'auth/user-not-found') return null;
    throw error;
  });

export const erasureJobId = (userId: string): string => digest('erase_account', userId);

export const blankProfile = (account: UserRecord, now: Instant): User => ({
  id: account.uid,
  authId: account.uid,
  name: '',
  email: account.email ?? '',
  emailConfirmed: account.emailVerified,
  plate: null,
  language: 'en',
  toggles: { reminders: true, queue: true, opportunities: true, building: true, email: true },
  sessionCutoff: 0,
  createdAt: now,
});

/** What administrators see of a person. */
export const sharedProfile = ({ name, email, emailConfirmed, plate }: User) => ({
  name,
  email,
  emailConfirmed,
  plate,
});

export const ensureProfile: Handler<'ensureProfile', Visit> = (visit, { name, language }) =>
  runTransaction(visit, async (attempt) => {
    const token = visit.token ?? refuse({ reason: 'signed_out' });
    const [erasure] = await attempt.lock(['jobs', erasureJobId(token.uid)]);
    // A deleted account's token stays valid for up to an hour.
    const account = await unlessMissing(visit.auth.getUser(token.uid));
    const [user] = await attempt.watch(['users', token.uid]);
    if (!account?.email || erasure || (user && !isCurrentSession(token, user))) {
      refuse({ reason: 'signed_out' });
    }
    if (user?.name) return;
    attempt.put('users', { ...(user ?? blankProfile(account, attempt.now)), name, language });
  });

/** Reads the profile afresh, because triggers can arrive late and out of order. */
export const copyProfileToMemberships = (work: Work, userId: string): Promise<void> =>
  runTransaction(work, async (attempt) => {
    const [user] = await attempt.lock(['users', userId]);
    if (!user) return;
    for (const membership of await attempt.watchAll(having('memberships', 'userId', userId))) {
      const current = { ...membership, ...sharedProfile(user) };
      if (!isDeepStrictEqual(current, membership)) attempt.put('memberships', current);
    }
  });
