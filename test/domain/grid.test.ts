import fc from 'fast-check';

import { bookableRuns, chargerNow, isAnyFreeSoon, runsOf } from '@domain/booking/grid';
import { stillLive } from '@domain/booking/lifecycle';
import { cellsOf } from '@domain/time/intervals';
import { DAY } from '@domain/time/units';
import { clockOf, dayInterval, dayOf } from '@domain/time/zone';

import { isFreeMinute } from './support/reference';
import { aSitedCharger, aSituation, aSpan, situations } from './support/situations';
import { aStation } from '../support/records';
import { ZONE, at } from '../support/time';

const TUESDAY = dayInterval('2027-06-08', ZONE);
const outline = (runs) =>
  runs.map((run) => `${clockOf(run.start, ZONE)} ${run.cause ?? run.state}`);

test('a day’s runs cover each cell once, and are free exactly where the reference is', () => {
  fc.assert(
    fc.property(situations, (situation) => {
      const { origin, timeZone, charger, spans, now } = situation;
      const day = dayInterval(dayOf(origin + 1.3 * DAY, timeZone), timeZone);
      const runs = runsOf(situation, day, { charger, spans: stillLive(spans, now) });
      expect(
        runs.flatMap((run) => cellsOf(run).map(({ start }) => [start, run.state === 'free'])),
      ).toEqual(cellsOf(day).map(({ start }) => [start, isFreeMinute(situation, start)]));
    }),
  );
});

test('each run says whose it is, or why it is blocked', () => {
  const setting = aSituation({ rules: { openFrom: '06:00', openTo: '22:00' } });
  const mine = aSpan(at('18:00'));
  const runs = runsOf(setting, TUESDAY, {
    charger: aSitedCharger({
      closures: [{ start: at('12:00'), end: at('13:00'), reason: 'Service' }],
    }),
    spans: [aSpan(at('10:00')), mine],
    stays: [{ start: at('06:55'), end: at('08:05') }],
    isMine: (id) => id === mine.reservationId,
  });
  expect(outline(runs).join(', ')).toBe(
    '00:00 hours, 06:00 free, 07:00 booked, 08:00 free, 10:00 booked, 11:00 free, ' +
      '12:00 closure, 13:00 free, 18:00 mine, 19:00 free, 22:00 hours',
  );
});

test('an inactive station blocks its charger all day', () => {
  const charger = aSitedCharger({ station: aStation({ active: false }) });
  expect(outline(runsOf(aSituation(), TUESDAY, { charger, spans: [] }))).toEqual(['00:00 station']);
});

test('chips start at the next boundary, even on the stroke of one', () => {
  const setting = aSituation({ now: at('10:00') });
  expect(outline(bookableRuns(setting, runsOf(setting, TUESDAY, setting)))).toEqual(['10:15 free']);
});

test.each([
  ['09:49', 'booked', 'free'],
  ['09:50', 'booked', 'reserved'],
  ['10:05', 'booked', 'reserved'],
  ['10:15', 'booked', 'free'],
  ['10:30', 'active', 'inUse'],
  ['11:00', 'active', 'stillOccupied'],
  ['12:00', 'active', 'free'],
])('at %s, a 10:00 reservation stored as %s leaves its charger %s', (time, status, expected) => {
  const setting = aSituation({ now: at(time) });
  expect(chargerNow(setting, setting.charger, [aSpan(at('10:00'), 60, { status })])).toBe(expected);
});

test('the queue is offered only when nothing is free within 60 minutes', () => {
  const spans = new Map([['c1', [aSpan(at('10:00'), 120, { status: 'active' })]]]);
  const isFreeSoonAt = (time) =>
    isAnyFreeSoon(aSituation({ now: at(time) }), [aSitedCharger()], spans);
  expect(['11:00', '11:01'].map(isFreeSoonAt)).toEqual([false, true]);
});
