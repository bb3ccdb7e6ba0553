import { nextOccurrence, usualDuration } from '@domain/booking/again';
import { cancellable } from '@domain/booking/lifecycle';
import {
  cameOnTime,
  canChange,
  isHeldUp,
  moveTargets,
  nextInLine,
  phaseOf,
} from '@domain/booking/turn';
import { isEarlyFor, justMissedAt, walkUpStart } from '@domain/booking/walkUp';

import { aSitedCharger, aSituation, aSpan } from './support/situations';
import { aMembership, aReservation } from '../support/records';
import { at } from '../support/time';

const span = (start, minutes = 60, changes = {}) => aSpan(at(start), minutes, changes);
const charging = (start, minutes = 60) =>
  span(start, minutes, { status: 'active', checkInAt: at(start) });

const standing = (now, holds = [], rules = {}) => aSituation({ now: at(now), holds, rules });

test.each([
  ['17:49:59', span('18:00'), 'waiting', true],
  ['17:50', span('18:00'), 'checkIn', true],
  ['18:00', span('18:00'), 'checkIn', false],
  ['17:55', charging('18:00'), 'charging', false],
  ['18:59:59', charging('18:00'), 'charging', false],
  ['19:00', charging('18:00'), 'overstaying', false],
])('the phase of an 18:00 turn at %s', (now, timing, phase, isChangeable) => {
  expect([phaseOf(timing, at(now)), canChange(timing, at(now))]).toEqual([phase, isChangeable]);
});

test('on time means within five minutes of the start', () => {
  const arrivals = ['18:05', '18:05:01'].map((time) => span('18:00', 60, { checkInAt: at(time) }));
  expect(arrivals.map(cameOnTime)).toEqual([true, false]);
});

test('only the first neighbour close behind is mentioned', () => {
  const behind = (...starts) =>
    nextInLine(
      span('18:00'),
      starts.map((each) => span(each)),
      at('14:20'),
    );
  expect(behind('21:00', '17:00', '19:00').start).toBe(at('19:00'));
  expect(behind('22:15')).toBeUndefined();
});

test('an overstay holds up only the slots that it could reach', () => {
  const before = [charging('16:45')];
  expect(isHeldUp(span('18:00'), before, at('17:44'))).toBe(false);
  expect(isHeldUp(span('18:00'), before, at('17:45'))).toBe(true);
  expect(isHeldUp(span('18:45'), before, at('17:45'))).toBe(false);
});

test('a move offers empty chargers that are free throughout, the same connector first', () => {
  const on = (id, changes = {}, spans = []) => ({
    ...standing('18:05'),
    charger: aSitedCharger({ id, ...changes }),
    spans,
  });
  const situations = [
    on('own'),
    on('other plug', { connector: 'ccs2' }),
    on('taken later', {}, [span('18:45')]),
    on('overstayed', {}, [charging('17:00')]),
    on('inactive', { active: false }),
    on('free', {}, [span('19:00')]),
  ];
  const targets = moveTargets(span('18:00'), situations[0].charger, situations);
  expect(targets.map(({ id }) => id)).toEqual(['free', 'other plug']);
});

test.each([
  ['later today', '14:20', [], '18:00'],
  ['tomorrow once it has started', '18:00', [], 'Wed 18:00'],
  [
    'the first day with room in the allowance',
    '14:20',
    [span('20:00'), span('Wed 09:00')],
    'Thu 18:00',
  ],
])('booking 18:00 again means %s', (_, now, holds, start) => {
  expect(nextOccurrence(standing(now, holds), at('2027-05-20 18:00'))).toBe(at(start));
});

test('booking again keeps the time of day across a clock change', () => {
  const inOslo = { ...standing('2027-03-28 07:00'), timeZone: 'Europe/Oslo' };
  expect(nextOccurrence(inOslo, Date.parse('2027-03-20T18:00+01:00'))).toBe(
    Date.parse('2027-03-28T18:00+02:00'),
  );
});

test.each([
  [null, 240, 60],
  [120, 45, 45],
  [120, 0, 120],
])('a last duration of %s with room for %s starts at %s', (lastDurationMin, longest, minutes) => {
  expect(usualDuration({ lastDurationMin }, longest)).toBe(minutes);
});

test('a walk-up starts at the nearest boundary', () => {
  expect([at('14:22'), at('14:23')].map(walkUpStart)).toEqual([at('14:15'), at('14:30')]);
});

test.each([
  ['16:15', 2, true],
  ['20:00', 1, true],
  ['20:00', 2, false],
  ['Wed 09:00', 1, false],
])('at 14:20, early for %s with %s a day: %s', (start, maxPerDayPerUser, isEarly) => {
  const held = span(start);
  expect(isEarlyFor(standing('14:20', [held], { maxPerDayPerUser }), held)).toBe(isEarly);
});

test('a missed deadline is remembered for an hour, swept or not', () => {
  const unswept = aMembership({ holds: [span('14:00')] });
  const swept = aMembership({ strikes: [{ missedAt: at('14:15') }] });
  expect(justMissedAt(unswept, at('14:14'))).toBeNull();
  for (const membership of [unswept, swept]) {
    expect(justMissedAt(membership, at('15:14'))).toBe(at('14:15'));
    expect(justMissedAt(membership, at('15:15'))).toBeNull();
  }
});

test('only bookings that still stand count as cancellable', () => {
  const late = aReservation(at('14:15'));
  const ahead = aReservation(at('18:00'));
  const others = [
    aReservation(at('14:00')),
    aReservation(at('13:45'), 60, { status: 'active' }),
    aReservation(at('19:00'), 60, { provisional: true, offerExpiresAt: at('14:25') }),
  ];
  expect(cancellable([late, ahead, ...others], at('14:20'))).toEqual([late, ahead]);
});
