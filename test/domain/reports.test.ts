import { spanOf } from '@domain/booking/lifecycle';
import { judgeDemand, peakOf, profileDemand } from '@domain/reports/demand';
import { countNoShows } from '@domain/reports/noShows';
import { bookedShare, leadingSpan } from '@domain/reports/occupancy';
import { sumUsage } from '@domain/reports/usage';
import { DAY, MINUTE } from '@domain/time/units';

import { aSitedCharger } from './support/situations';
import { aCharger, aMembership, aReservation, someRules } from '../support/records';
import { ZONE, at } from '../support/time';

const setting = { now: at('14:20'), timeZone: ZONE, rules: someRules() };
const [MONDAY, TUESDAY, SUNDAY] = [0, 1, 6];

const aCharge = (start, minutes, changes = {}) =>
  aReservation(start, minutes, {
    status: 'completed',
    checkInAt: start,
    checkOutAt: start + minutes * MINUTE,
    ...changes,
  });
const aNoShow = (changes = {}) => aReservation(at('09:00'), 120, { status: 'no_show', ...changes });
const anOffer = (start) =>
  aReservation(start, 60, { provisional: true, offerExpiresAt: at('14:25') });

describe('usage', () => {
  const chargers = [aCharger({ powerKw: 11 })];

  test('estimates only what was not entered, from the real stay', () => {
    const { total } = sumUsage(
      [
        aCharge(at('08:00'), 60, { kWh: 6.5 }),
        aCharge(at('09:00'), 60, { kWh: 0 }),
        aCharge(at('10:00'), 60, { checkOutAt: at('11:30') }),
      ],
      chargers,
      [aMembership()],
    );
    expect(total).toEqual({
      charges: 3,
      minutes: 210,
      enteredKwh: 6.5,
      estimatedKwh: 16.5,
      noShows: 0,
    });
  });

  test('leaves out what is excused, cancelled, offered or not over', () => {
    const reservations = [
      aNoShow({ excused: true }),
      aReservation(at('12:00'), 60, { status: 'cancelled' }),
      aReservation(at('14:00'), 60, { status: 'active', checkInAt: at('14:00') }),
      anOffer(at('16:00')),
    ];
    expect(sumUsage(reservations, chargers, [aMembership()]).members).toEqual([]);
    expect(sumUsage([aNoShow()], chargers, []).total).toMatchObject({ noShows: 1, charges: 0 });
  });

  test('gathers a household however it spells its unit, with deleted accounts last', () => {
    const people = ['11-2', '4B', '1-12', '4 b', '4-B'].map((unit) =>
      aMembership({ userId: unit, unit }),
    );
    const charges = [...people, { userId: 'deleted' }].map(({ userId }) =>
      aCharge(at('08:00'), 60, { userId, kWh: 10 }),
    );
    const { units, members, total } = sumUsage(charges, chargers, people);
    expect(units).toMatchObject([
      { unit: '1-12', enteredKwh: 10 },
      { unit: expect.stringMatching(/^4/), enteredKwh: 30 },
      { unit: '11-2', enteredKwh: 10 },
      { unit: null, enteredKwh: 10 },
    ]);
    expect(members.at(-1)).toMatchObject({ userId: 'deleted', name: null });
    expect(total.enteredKwh).toBe(60);
  });
});

describe('demand', () => {
  const weekly = (start, minutes) =>
    [0, 1, 2, 3].map((week) => aCharge(start - week * 7 * DAY, minutes));
  const unmet = (count) => Array(count).fill({ status: 'expired', offeredReservationId: null });

  test('is a share of all chargers over four weeks, by local hour and across midnight', () => {
    const { shares } = profileDemand(setting, 2, weekly(at('Mon 23:00'), 90), []);
    expect(peakOf(shares[MONDAY])).toEqual({ hour: 23, share: 0.5 });
    expect(peakOf(shares[TUESDAY])).toEqual({ hour: 0, share: 0.25 });
    expect(peakOf(shares[SUNDAY])).toBeNull();
  });

  test('counts only the time that others could not have', () => {
    const { shares, reservations } = profileDemand(
      setting,
      1,
      [
        aNoShow(),
        aCharge(at('11:00'), 120, { checkOutAt: at('11:30') }),
        aReservation(at('13:00'), 60, { status: 'cancelled' }),
        anOffer(at('14:30')),
      ],
      [],
    );
    expect(shares[TUESDAY].slice(9, 15)).toEqual([1 / 16, 0, 2 / 16, 0, 0, 0]);
    expect(reservations).toBe(2);
  });

  test('has no share for closed hours, or without a charger', () => {
    const rules = someRules({ openFrom: '07:00', openTo: '20:00' });
    expect(profileDemand({ ...setting, rules }, 1, [], []).shares[MONDAY].slice(6, 8)).toEqual([
      null,
      0,
    ]);
    expect(new Set(profileDemand(setting, 0, [], []).shares.flat())).toEqual(new Set([null]));
  });

  test('counts a repeated hour twice on both sides of the share', () => {
    const oslo = { ...setting, timeZone: 'Europe/Oslo', now: Date.parse('2027-11-02T12:00Z') };
    const bothTwoOClocks = aCharge(Date.parse('2027-10-31T00:00Z'), 120);
    expect(peakOf(profileDemand(oslo, 1, [bothTwoOClocks], []).shares[SUNDAY])).toEqual({
      hour: 2,
      share: 2 / 5,
    });
  });

  test.each([
    ['tooEarly', 'one quiet week', 2, [aCharge(at('Mon 18:00'), 60)], []],
    ['enough', 'a charger always to spare', 2, weekly(at('Mon 12:00'), 600), []],
    ['busy', 'six full hours a week', 1, weekly(at('Mon 12:00'), 360), []],
    ['short', 'seven full hours a week', 1, weekly(at('Mon 12:00'), 420), []],
    ['busy', 'three members turned away', 2, [], unmet(3)],
    ['short', 'a member turned away each week', 2, [], unmet(4)],
  ])('is judged %s with %s', (verdict, _, chargerCount, reservations, entries) => {
    expect(judgeDemand(profileDemand(setting, chargerCount, reservations, entries))).toBe(verdict);
  });
});

describe('today', () => {
  test('the booked share has finished stays, but no offers, overdue bookings or closed time', () => {
    const closed = aSitedCharger({
      closures: [{ start: at('00:00'), end: at('04:00'), reason: 'Service' }],
    });
    const spans = [aReservation(at('14:00')), anOffer(at('16:00')), aReservation(at('21:00'), 240)];
    const day = {
      chargerId: 'c1',
      spans: spans.map(spanOf),
      stays: [{ start: at('08:00'), end: at('10:00') }],
    };
    expect(bookedShare(setting, [closed, aSitedCharger({ id: 'c2', active: false })], [day])).toBe(
      5 / 20,
    );
    expect(bookedShare(setting, [], [])).toBe(0);
  });

  test('a charger belongs to whoever is checked in, or else to the next one due', () => {
    const awaited = spanOf(aReservation(at('14:15'), 15));
    const early = spanOf(aReservation(at('14:30'), 60, { status: 'active' }));
    const later = spanOf(aReservation(at('20:00')));
    expect(leadingSpan([later, awaited, early], setting.now)).toBe(early);
    expect(leadingSpan([later, awaited], setting.now)).toBe(awaited);
    expect(leadingSpan([later, spanOf(anOffer(at('16:00')))], setting.now)).toBe(later);
  });
});

test('no-shows are counted by member, highest first, without the excused', () => {
  const bruno = aNoShow({ userId: 'bruno' });
  expect(countNoShows([aNoShow(), aNoShow({ excused: true }), bruno, bruno])).toEqual([
    { userId: 'bruno', count: 2 },
    { userId: 'ana', count: 1 },
  ]);
});
