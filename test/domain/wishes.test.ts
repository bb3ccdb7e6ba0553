import fc from 'fast-check';

import { findWishBreach } from '@domain/booking/proposals';
import { wishOf } from '@domain/booking/queue';
import {
  WISH_PRESETS,
  connectorChoices,
  fromNextBoundary,
  limitOnWait,
  presetWindow,
  queueWishFrom,
  renewedWish,
  usualNeed,
} from '@domain/booking/wishes';
import { nextBoundary } from '@domain/time/units';

import { aSitedCharger, aSituation, aSpan } from './support/situations';
import { aMembership, someRules } from '../support/records';
import { ZONE, at } from '../support/time';

const need = { durationMin: 60, connector: null };
const wish = (from, to) => ({ ...need, earliestStart: at(from), latestEnd: at(to) });

test.each([
  ['soon', '14:20', '14:30', 'Wed 14:30'],
  ['soon', '14:30', '14:45', 'Wed 14:45'],
  ['tonight', '05:00', '18:00', 'Wed 08:00'],
  ['tonight', '21:05', '21:15', 'Wed 08:00'],
  ['tonight', '23:50', 'Wed 00:00', 'Wed 08:00'],
  ['tonight', '01:10', '01:15', '08:00'],
  ['tomorrow', '23:50', 'Wed 08:00', 'Thu 08:00'],
])('"%s" at %s runs from %s to %s', (preset, now, from, to) => {
  expect({ ...need, ...presetWindow(preset, aSituation({ now: at(now) }), need) }).toEqual(
    wish(from, to),
  );
});

test('a preset is never refused, at any hour, length or horizon', () => {
  const cases = fc.record({
    preset: fc.constantFrom(...WISH_PRESETS),
    now: fc.integer({ min: at('2027-01-01 00:00'), max: at('2028-01-01 00:00') }),
    timeZone: fc.constantFrom(ZONE, 'Europe/Oslo', 'Asia/Kolkata'),
    durationMin: fc.constantFrom(15, 240, 720, 1440),
    advanceDays: fc.constantFrom(1, 7),
  });
  fc.assert(
    fc.property(cases, ({ preset, now, timeZone, durationMin, advanceDays }) => {
      const standing = aSituation({ now, timeZone, rules: { advanceDays, maxDurationMin: 1440 } });
      const window = presetWindow(preset, standing, { ...need, durationMin });
      expect(window.earliestStart).toBeGreaterThanOrEqual(nextBoundary(now));
      expect(findWishBreach(standing, { ...need, durationMin, ...window })).toBeNull();
    }),
    { numRuns: 500 },
  );
});

test('the running cell is left out, and a past window is still called past', () => {
  const now = at('14:20');
  expect(fromNextBoundary(wish('13:00', '18:00'), now)).toEqual(wish('14:30', '18:00'));
  expect(
    findWishBreach(aSituation({ now }), fromNextBoundary(wish('09:00', '11:00'), now)),
  ).toEqual({
    reason: 'window_passed',
  });
});

test('the queue asks for exactly what Smart reservation could not find', () => {
  const unmet = { ...wish('18:00', '20:00'), connector: 'ccs2' };
  expect(wishOf(queueWishFrom(unmet), at('14:20'))).toEqual(unmet);
});

test('only connectors in service are offered, and only when there is a choice', () => {
  const broken = aSitedCharger({ connector: 'gbt', active: false });
  const fast = aSitedCharger({ connector: 'ccs2' });
  expect(connectorChoices([aSitedCharger(), broken])).toEqual([]);
  expect(connectorChoices([fast, aSitedCharger(), broken])).toEqual(['type2', 'ccs2']);
});

test('the usual need follows the last charge, within what the building has today', () => {
  const membership = aMembership({ lastDurationMin: 480, lastConnector: 'ccs2' });
  const needAmong = (...chargers) => usualNeed({ membership, rules: someRules(), chargers });
  expect(needAmong(aSitedCharger())).toEqual({ durationMin: 240, connector: null });
  expect(needAmong(aSitedCharger(), aSitedCharger({ connector: 'ccs2' })).connector).toBe('ccs2');
});

test('rejoining keeps times that are still ahead, and renews those that are not', () => {
  const ended = { ...need, earliestStart: at('18:00'), latestStart: at('19:00') };
  expect(renewedWish({ ...ended, status: 'left' }, at('18:50'))).toEqual(ended);
  expect(renewedWish(ended, at('19:05'))).toEqual({
    ...need,
    earliestStart: null,
    latestStart: at('22:15'),
  });
});

test('the daily limit stops a wait only if it is reached on every day of it', () => {
  const standing = aSituation({ now: at('14:20'), holds: [aSpan(at('22:00'))] });
  const until = (time) => ({ ...need, earliestStart: null, latestStart: at(time) });
  expect(limitOnWait(standing, until('23:45'))).toEqual({ reason: 'daily_limit', limit: 1 });
  expect(limitOnWait(standing, until('Wed 00:00'))).toBeNull();
});
