import type { RuleValues } from '../model/building';
import type { Strike } from '../model/people';
import { DAY, type Instant } from '../time/units';

export const STRIKE_WINDOW_DAYS = 30;

const isRecent = ({ missedAt }: Strike, now: Instant) => now - missedAt < STRIKE_WINDOW_DAYS * DAY;

/** The no-shows that count toward the member's next block. */
export const countingStrikes = (strikes: readonly Strike[], now: Instant): Strike[] =>
  strikes.filter((strike) => strike.blockEndsAt === null && isRecent(strike, now));

interface Verdict {
  strikes: Strike[];
  count: number;
  blockEndsAt: Instant | null;
}

/** Judged at the missed deadline, so that a late sweep gives the same block as a punctual one. */
export function addStrike(
  earlier: readonly Strike[],
  { reservationId, missedAt }: Omit<Strike, 'blockEndsAt'>,
  rules: RuleValues,
): Verdict {
  const strikes = [
    ...earlier.filter(
      (strike) => isRecent(strike, missedAt) || (strike.blockEndsAt ?? 0) > missedAt,
    ),
    { reservationId, missedAt, blockEndsAt: null },
  ];
  const count = countingStrikes(strikes, missedAt).length;
  if (count < rules.noShowLimit) return { strikes, count, blockEndsAt: null };
  const blockEndsAt = missedAt + rules.blockDays * DAY;
  const spent = strikes.map((each) => ({ ...each, blockEndsAt: each.blockEndsAt ?? blockEndsAt }));
  return { strikes: spent, count, blockEndsAt };
}

/** Adds again, in order, the strikes that are unspent or whose block ends at `from` or later. */
function recountStrikes(strikes: readonly Strike[], from: Instant, rules: RuleValues): Strike[] {
  const isUnaffected = ({ blockEndsAt }: Strike) => blockEndsAt !== null && blockEndsAt < from;
  let recounted = strikes.filter(isUnaffected);
  for (const strike of strikes.filter((each) => !isUnaffected(each))) {
    recounted = addStrike(recounted, strike, rules).strikes;
  }
  return recounted;
}

/**
 * Removes a strike. If a running block depended on it, the remaining strikes are recounted as if
 * it had never been added. The result's `blockEndsAt` is null unless a block is running at `now`.
 */
export function removeStrike(
  stored: readonly Strike[],
  reservationId: string,
  rules: RuleValues,
  now: Instant,
): Omit<Verdict, 'count'> {
  const removed = stored.find((strike) => strike.reservationId === reservationId);
  const remaining = stored.filter((strike) => strike !== removed);
  const dependentBlockEnd = removed?.blockEndsAt ?? 0;
  const strikes =
    dependentBlockEnd > now ? recountStrikes(remaining, dependentBlockEnd, rules) : remaining;
  const latestBlockEnd = Math.max(0, ...strikes.map((strike) => strike.blockEndsAt ?? 0));
  return { strikes, blockEndsAt: latestBlockEnd > now ? latestBlockEnd : null };
}

/** A lifted block ends now, and its strikes stay spent. */
export const endBlock = (strikes: readonly Strike[], now: Instant): Strike[] =>
  strikes.map((each) => ((each.blockEndsAt ?? 0) > now ? { ...each, blockEndsAt: now } : each));
