import { asDue, checkedOut } from '@domain/booking/lifecycle';
import { practicesSince, reviewPractices } from '@domain/reports/practices';
import { DAY, MINUTE } from '@domain/time/units';

import { aReservation } from '../support/records';
import { ZONE, at } from '../support/time';

const clock = { now: at('14:20'), timeZone: ZONE };
const review = (...reservations) => reviewPractices(reservations, clock);

/** `arrives` is in minutes after the start, and `leaves` in minutes after the end. */
function charge({ start = at('Mon 08:00'), minutes = 60, arrives = 0, leaves = 0, kWh = 10 } = {}) {
  const active = aReservation(start, minutes, { checkInAt: start + arrives * MINUTE, kWh });
  return checkedOut(active, active.end + leaves * MINUTE, 'member');
}
const times = (count, habits = {}) => Array.from({ length: count }, () => charge(habits));
const ended = (status, changes = {}) => aReservation(at('Mon 08:00'), 60, { status, ...changes });

describe('the figures', () => {
  test('on time means by five minutes after the start', () => {
    const arrivals = [-10, 0, 5, 5 + 1 / 60].map((arrives) => charge({ arrives }));
    expect(review(...arrivals).onTimeRate).toBe(3 / 4);
  });

  test('a no-show counts against the rate, but not an excused one or a cancellation', () => {
    const others = [ended('no_show'), ended('no_show', { excused: true }), ended('cancelled')];
    expect(review(...times(3), ...others)).toMatchObject({ turns: 4, onTimeRate: 3 / 4 });
  });

  test('too little history gives no rate and no tips', () => {
    expect(review()).toMatchObject({ onTimeRate: null, averageOverstayMin: null, enteredKwh: 0 });
    expect(review(charge(), ended('no_show'))).toMatchObject({ onTimeRate: null, tips: [] });
  });

  test('leaving early does not make up for an overstay', () => {
    const charges = [charge({ leaves: 12 }), charge({ leaves: -30, kWh: null }), charge()];
    expect(review(...charges)).toMatchObject({ averageOverstayMin: 4, enteredKwh: 20 });
  });

  test('the period is 90 local days, today included', () => {
    const since = practicesSince(clock);
    expect(since).toBe(at('2027-03-11 00:00'));
    expect(review(charge({ start: since }), charge({ start: since - 15 * MINUTE })).turns).toBe(1);
  });
});

describe('the weeks', () => {
  test('a charge through Sunday night is shared between two weeks', () => {
    const { weeks } = review(charge({ start: at('2027-06-06 22:00'), minutes: 300 }));
    expect(weeks).toHaveLength(12);
    expect(weeks.slice(-3)).toEqual([
      { start: at('2027-05-24 00:00'), minutes: 0 },
      { start: at('2027-05-31 00:00'), minutes: 120 },
      { start: at('Mon 00:00'), minutes: 180 },
    ]);
  });

  test.each(['Mon 00:00', 'Sun 23:59'])('at %s the week began on the local Monday', (now) => {
    const { weeks } = reviewPractices([], { ...clock, now: at(now) });
    expect(weeks.at(-1).start).toBe(at('Mon 00:00'));
  });
});

describe('the tips', () => {
  const forgotten = asDue(ended('active', { checkInAt: at('Mon 08:00'), kWh: 5 }), clock.now + DAY);

  test.each([
    ['a clean record', times(3), { topic: 'keepItUp', count: 3 }],
    ['one slip', [...times(2), charge({ arrives: 9, leaves: 9 })], { topic: 'keepItUp' }],
    ['rare slips', [...times(7), ...times(2, { leaves: 9 })], { topic: 'keepItUp' }],
    ['a no-show', [...times(2), ended('no_show')], { topic: 'missed', count: 1 }],
    ['only no-shows', Array(3).fill(ended('no_show')), { topic: 'missed', count: 3 }],
    ['no check-out', [charge(), forgotten, forgotten], { topic: 'noCheckOut', count: 2 }],
    ['missing kWh', [...times(2), charge({ kWh: null })], { topic: 'noKwh', count: 1 }],
    [
      'overstays',
      [charge(), charge({ leaves: 10 }), charge({ leaves: 20 })],
      { topic: 'overstays', count: 2, minutes: 15 },
    ],
    [
      'late arrivals',
      [...times(6), ...times(2, { arrives: 12 })],
      { topic: 'arrivesLate', count: 2, minutes: 12 },
    ],
    [
      'early leaving',
      [charge({ minutes: 180 }), ...times(2, { minutes: 180, leaves: -70 })],
      { topic: 'leavesEarly', minutes: 70, enoughMin: 120 },
    ],
  ])('follow from %s', (_, reservations, tip) => {
    expect(review(...reservations).tips).toMatchObject([tip]);
  });

  test('what costs neighbours most comes first', () => {
    const { tips } = review(...times(3, { leaves: 10, kWh: null }), ended('no_show'));
    expect(tips.map(({ topic }) => topic)).toEqual(['missed', 'overstays', 'noKwh']);
  });
});
