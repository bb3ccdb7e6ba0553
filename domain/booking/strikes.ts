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

/**
 * Drops a strike. A running block that depended on it falls, and its other strikes count again.
 * `blockEndsAt` is the end of any block that still stands.
 */
export function removeStrike(
  earlier: readonly Strike[],
  reservationId: string,
  now: Instant,
): Omit<Verdict, 'count'> {
  const fallen = earlier.find((strike) => strike.reservationId === reservationId)?.blockEndsAt ?? 0;
  const strikes = earlier
    .filter((strike) => strike.reservationId !== reservationId)
    .map((each) =>
      fallen > now && each.blockEndsAt === fallen ? { ...each, blockEndsAt: null } : each,
    );
  const standing = Math.max(0, ...strikes.map((strike) => strike.blockEndsAt ?? 0));
  return { strikes, blockEndsAt: standing > now ? standing : null };
}

/** A lifted block ends now, and its strikes stay spent. */
export const endBlock = (strikes: readonly Strike[], now: Instant): Strike[] =>
  strikes.map((each) => ((each.blockEndsAt ?? 0) > now ? { ...each, blockEndsAt: now } : each));
