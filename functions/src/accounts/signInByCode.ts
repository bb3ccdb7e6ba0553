import { randomUUID } from 'node:crypto';

import { SECOND } from '@domain/time/units';

import { redeemCode } from './emailCodes';
import { blankProfile, erasureJobId, unlessMissing } from './profile';
import { isCurrentSession } from '../calls/access';
import type { Handler, Visit } from '../calls/handler';
import { runTransaction } from '../engine/work';
import { having } from '../store/queries';

export const verifyEmailCode: Handler<'verifyEmailCode', Visit> = async (visit, request) => {
  const { auth, store, token } = visit;
  const { email, code, newPassword } = request;
  await redeemCode(visit, email, code);

  const account =
    (await unlessMissing(auth.getUserByEmail(email))) ??
    (await auth.createUser({ email, emailVerified: true }));
  const { uid } = account;
  // Signing can fail, so it comes before anything is taken away.
  const customToken = await auth.createCustomToken(uid);
  const [profile] = await store.get(['users', uid]);
  const isFromInside = token?.uid === uid && (!profile || isCurrentSession(token, profile));
  // Anyone could have registered this address with a password before its owner came.
  const isConfirmed = account.emailVerified && profile?.emailConfirmed !== false;
  const isReclaimed = !isConfirmed && !isFromInside;
  const endsSessions = isReclaimed || newPassword !== null;

  if (endsSessions) {
    // Unlinking the password would take the address with it, so it becomes one that nobody knows.
    await auth.updateUser(uid, { password: newPassword ?? randomUUID() });
    await auth.revokeRefreshTokens(uid);
  }
  await runTransaction(visit, async (attempt) => {
    const [erasure] = await attempt.lock(['jobs', erasureJobId(uid)]);
    if (erasure) return;
    const [stored] = await attempt.watch(['users', uid]);
    const user = stored ?? blankProfile(account, attempt.now);
    // Firebase stamps tokens with the real clock.
    const sessionCutoff = endsSessions ? Math.floor(Date.now() / SECOND) : user.sessionCutoff;
    attempt.put('users', { ...user, email, emailConfirmed: true, sessionCutoff });
  });
  if (endsSessions) await store.deleteAll(having('deviceTokens', 'userId', uid));
  // Last, so that a call that dies halfway leaves the account to be reclaimed again.
  if (!account.emailVerified) await auth.updateUser(uid, { emailVerified: true });

  return {
    token: customToken,
    passwordRemoved: isReclaimed && newPassword === null,
  };
};
