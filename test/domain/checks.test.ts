import fc from 'fast-check';

import { findBreach } from '@domain/booking/checks';
import { longestFrom, suggestFix } from '@domain/booking/fixes';
import { RULE_PRESETS } from '@domain/rules/presets';
import { lasting } from '@domain/time/intervals';
import { DAY } from '@domain/time/units';
import { instantAt } from '@domain/time/zone';

import { canBeBooked } from './support/reference';
import { aSitedCharger, aSituation, aSpan, situations, slotsFrom } from './support/situations';
import { aStation } from '../support/records';
import { at } from '../support/time';

const reasonFor = (facts, start, minutes = 60) =>
  findBreach(aSituation(facts), lasting(at(start), minutes))?.reason ?? 'accepted';

const nights = { rules: { openFrom: '18:00', openTo: '08:00' } };
const overnight = { rules: RULE_PRESETS.overnight };
const closure = { ...lasting(at('12:00'), 60), reason: 'Service' };
const held = (status) => ({ holds: [aSpan(at('07:00'), 60, { status })] });

test.each([
  ['the longest duration', {}, '10:00', 240, 'accepted'],
  ['one cell more', {}, '10:00', 255, 'too_long'],
  ['the horizon itself', { now: at('10:00') }, '2027-06-15 10:00', 60, 'accepted'],
  ['one cell past it', { now: at('10:00') }, '2027-06-15 10:15', 60, 'beyond_horizon'],
  ['past midnight in hours that wrap', nights, '23:00', 240, 'accepted'],
  ['past their end', nights, 'Wed 07:00', 120, 'outside_hours'],
  ['the running cell with 5 minutes to check in', { now: at('10:10') }, '10:00', 60, 'accepted'],
  ['with a second less', { now: at('10:10:01') }, '10:00', 60, 'start_passed'],
  [
    'an ended cell, whatever the grace',
    { now: at('10:15'), rules: { checkInGraceMin: 60 } },
    '10:00',
    120,
    'start_passed',
  ],
  ['touching a neighbour', { spans: [aSpan(at('10:00'))] }, '11:00', 60, 'accepted'],
  ['overlapping one', { spans: [aSpan(at('10:00'))] }, '10:45', 60, 'overlap'],
  [
    'a no-show that nobody has swept',
    { now: at('10:15'), spans: [aSpan(at('10:00'))] },
    '10:15',
    60,
    'accepted',
  ],
  ['a second on one local day', { holds: [aSpan(at('10:00'))] }, '22:00', 60, 'daily_limit'],
  ['after a completed one that day', held('completed'), '22:00', 60, 'daily_limit'],
  ['after a missed one that day', held('booked'), '22:00', 60, 'accepted'],
  [
    'a third upcoming one',
    { holds: [aSpan(at('Wed 10:00')), aSpan(at('Thu 10:00'))] },
    '10:00',
    60,
    'upcoming_limit',
  ],
  ['while blocked', { blockedUntil: at('09:00:01') }, '10:00', 60, 'blocked'],
  ['as the block ends', { blockedUntil: at('09:00') }, '10:00', 60, 'accepted'],
  ['while pending', { membership: { status: 'pending', holds: [] } }, '10:00', 60, 'not_member'],
  [
    'at an inactive station',
    { charger: aSitedCharger({ station: aStation({ active: false }) }) },
    '10:00',
    60,
    'charger_inactive',
  ],
  [
    'into a closure',
    { charger: aSitedCharger({ closures: [closure] }) },
    '11:15',
    60,
    'charger_closed',
  ],
  ['twelve hours, four of them by day', overnight, '16:00', 720, 'accepted'],
  ['a quarter hour more by day', overnight, '15:45', 720, 'too_long_by_day'],
])('%s', (_, facts, start, minutes, expected) => {
  expect(reasonFor(facts, start, minutes)).toBe(expected);
});

test('durations are elapsed minutes across a clock change', () => {
  const timeZone = 'Europe/Oslo';
  const fromMidnight = (day, to) => {
    const slot = { start: instantAt(day, '00:00', timeZone), end: instantAt(day, to, timeZone) };
    return findBreach(aSituation({ timeZone, now: slot.start - DAY }), slot);
  };
  expect(fromMidnight('2027-03-28', '05:00')).toBeNull();
  expect(fromMidnight('2027-10-31', '04:00')).toEqual({ reason: 'too_long', limitMin: 240 });
});

const attempts = situations.chain((situation) =>
  fc.tuple(fc.constant(situation), slotsFrom(situation.origin)),
);

test('the checks agree with a minute-by-minute reference', () => {
  const verdicts = new Set();
  fc.assert(
    fc.property(attempts, ([situation, slot]) => {
      const breach = findBreach(situation, slot);
      verdicts.add(breach?.reason ?? 'accepted');
      expect(breach === null).toBe(canBeBooked(situation, slot));
    }),
    { numRuns: 800 },
  );
  expect(verdicts.size).toBe(10);
});

describe('a one-tap fix', () => {
  const window = { start: at('00:00'), end: at('Thu 00:00') };
  const fixFor = (situations, start, minutes) => {
    const slot = lasting(at(start), minutes);
    return suggestFix(situations, slot, findBreach(situations[0], slot), window);
  };
  const taken = aSituation({ spans: [aSpan(at('18:00'))] });
  const other = (changes) => aSituation({ charger: aSitedCharger({ id: 'c2', ...changes }) });

  test.each([
    ['shortens to the limit', [aSituation()], '10:00', 300, ['c1', '10:00', 240]],
    ['shortens to the gap', [taken], '17:00', 120, ['c1', '17:00', 60]],
    ['prefers the same time on a like charger', [taken, other()], '18:00', 60, ['c2', '18:00', 60]],
    [
      'never changes the connector',
      [taken, other({ connector: 'ccs2' })],
      '18:30',
      60,
      ['c1', '19:00', 60],
    ],
    [
      'moves past the daily limit',
      [aSituation({ holds: [aSpan(at('10:00'))] })],
      '22:00',
      60,
      ['c1', 'Wed 22:00', 60],
    ],
    [
      'avoids the running cell',
      [aSituation({ now: at('10:16') })],
      '09:00',
      60,
      ['c1', '10:30', 60],
    ],
  ])('%s', (_, situations, start, minutes, [chargerId, fixedStart, durationMin]) => {
    expect(fixFor(situations, start, minutes)).toEqual({
      chargerId,
      start: at(fixedStart),
      durationMin,
    });
  });

  test('the longest duration passes, and one cell more does not', () => {
    fc.assert(
      fc.property(attempts, ([situation, { start }]) => {
        const longest = longestFrom(situation, start);
        expect(longest === 0 || canBeBooked(situation, lasting(start, longest))).toBe(true);
        expect(canBeBooked(situation, lasting(start, longest + 15))).toBe(false);
      }),
    );
  });

  test('a running cell too nearly over for a short slot still takes a long one', () => {
    const late = aSituation({ now: at('10:12'), rules: { checkInGraceMin: 30 } });
    expect(longestFrom(late, at('10:00'))).toBe(240);
  });
});
