import { DAY, HOUR, MINUTE, SECOND, type Instant } from '@domain/time/units';

import { runTransaction, type Work } from '../engine/work';
import { refuse } from '../refuse';
import type { Attempt } from '../store/attempt';
import { keyedDigest } from '../store/ids';

const ALLOWANCES = {
  codesPerAddress: { count: 10, per: DAY },
  failuresPerAddress: { count: 10, per: DAY },
  /** A building of 2,000 can sign up in one day from behind one router. */
  codesPerIp: { count: 300, per: HOUR },
  failuresPerIp: { count: 300, per: HOUR },
  wrongInviteCodes: { count: 10, per: HOUR },
  wrongChargerCodes: { count: 8, per: 3 * MINUTE },
};
type Allowance = keyof typeof ALLOWANCES;

export const throttled = (until: Instant, now: Instant): never =>
  refuse({ reason: 'throttled', waitSeconds: Math.ceil((until - now) / SECOND) });

/** Refuses if the allowance is used up. Otherwise gives a function that uses it once. */
export async function allow(work: Work, attempt: Attempt, allowance: Allowance, subject: string) {
  const { count, per } = ALLOWANCES[allowance];
  const id = keyedDigest(work.hashKey, allowance, subject);
  const [stored] = await attempt.watch(['rateLimits', id]);
  const isRunning = stored !== null && stored.expiresAt > attempt.now;
  const tally = isRunning ? stored : { id, count: 0, expiresAt: attempt.now + per };
  if (tally.count >= count) throttled(tally.expiresAt, attempt.now);
  return (uses = 1) => attempt.put('rateLimits', { ...tally, count: tally.count + uses });
}

export async function refund(work: Work, attempt: Attempt, allowance: Allowance, subject: string) {
  const [tally] = await attempt.watch([
    'rateLimits',
    keyedDigest(work.hashKey, allowance, subject),
  ]);
  if (tally) attempt.put('rateLimits', { ...tally, count: tally.count - 1 });
}

/** Runs a look-up by a secret code, counting the tries that find nothing. */
export const runThrottledLookup = <T>(
  work: Work,
  allowance: Allowance,
  subject: string,
  lookUp: () => Promise<T | null | undefined>,
): Promise<T | null> =>
  runTransaction(work, async (attempt) => {
    const [countUses, found = null] = await Promise.all([
      allow(work, attempt, allowance, subject),
      lookUp(),
    ]);
    // A match writes the counter too, so that concurrent tries cannot exceed the limit.
    countUses(found === null ? 1 : 0);
    return found;
  });
