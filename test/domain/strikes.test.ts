import fc from 'fast-check';

import { addStrike, countingStrikes, removeStrike } from '@domain/booking/strikes';
import { DEFAULT_RULES } from '@domain/rules/presets';
import { DAY } from '@domain/time/units';

/** The stored strikes after one no-show on each of `days`. A strike's id is its day. */
const buildStrikes = (days, rules) =>
  days.reduce(
    (strikes, day) =>
      addStrike(strikes, { reservationId: String(day), missedAt: day * DAY }, rules).strikes,
    [],
  );

test('while its block runs, removing a strike equals never having added it', () => {
  const noShowDays = fc.subarray([1, 2, 3, 5, 8, 13, 21], { minLength: 1 });
  fc.assert(
    fc.property(noShowDays, fc.nat(), fc.integer({ min: 1, max: 4 }), (days, index, limit) => {
      const rules = { ...DEFAULT_RULES, noShowLimit: limit, blockDays: 90 };
      const excusedDay = days[index % days.length];
      const otherDays = days.filter((day) => day !== excusedDay);
      const result = removeStrike(buildStrikes(days, rules), String(excusedDay), rules, 22 * DAY);
      expect(result.strikes).toEqual(buildStrikes(otherDays, rules));
    }),
    { seed: 1 },
  );
});

test('the strikes of a block that has ended do not count again', () => {
  const now = 20 * DAY;
  const { strikes } = removeStrike(buildStrikes([1, 2, 3], DEFAULT_RULES), '1', DEFAULT_RULES, now);
  expect(countingStrikes(strikes, now)).toEqual([]);
});

test('removing a strike starts no block under a limit that was lowered since', () => {
  const strikes = buildStrikes([1, 2], DEFAULT_RULES);
  const loweredRules = { ...DEFAULT_RULES, noShowLimit: 1 };
  expect(removeStrike(strikes, '1', loweredRules, 3 * DAY).blockEndsAt).toBeNull();
});
