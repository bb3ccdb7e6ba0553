import fc from 'fast-check';

import { noticeText } from '@domain/notices/text';
import { cellsOf } from '@domain/time/intervals';
import { dayLabel, durationLabel, timeLabel } from '@domain/time/labels';
import { MINUTE } from '@domain/time/units';
import {
  clockOf,
  dayInterval,
  dayOf,
  daysTouched,
  getDaysTouchedInAnyZone,
  instantAt,
  isTimeZone,
  shiftMonth,
} from '@domain/time/zone';

import { wallClock } from './support/reference';
import { places } from './support/situations';
import { ZONE } from '../support/time';

const labelsOn = (day, zone) =>
  cellsOf(dayInterval(day, zone)).map(({ start }) => timeLabel(start, zone));

test('the day on which clocks go forward has 92 cells and no 02:xx', () => {
  const labels = labelsOn('2027-03-28', 'Europe/Oslo');
  expect(labels).toHaveLength(92);
  expect(labels.slice(7, 9)).toEqual(['01:45', '03:00']);
});

test('the day on which clocks go back has 100 cells, and its two 02:30s are told apart', () => {
  const labels = labelsOn('2027-10-31', 'Europe/Oslo');
  expect(labels).toHaveLength(100);
  expect(labels.filter((label) => label.startsWith('02:30'))).toEqual([
    '02:30 UTC+2',
    '02:30 UTC+1',
  ]);
});

test('a day whose midnight is skipped starts at 01:00', () => {
  expect(labelsOn('2027-09-05', 'America/Santiago')[0]).toBe('01:00');
});

test('a time in the hour that the phone’s own zone skips is shown as it is', () => {
  expect(timeLabel(Date.parse('2027-03-14T05:30Z'), ZONE)).toBe('02:30');
});

test('a notice gives the condominium’s date and time, in the reader’s language', () => {
  const start = Date.parse('2027-06-08T21:00Z');
  const content = {
    topic: 'reminder',
    params: { charger: 'Bay A1', start, end: start + 60 * MINUTE },
  };
  const place = { condoName: 'Jacaranda Court', timeZone: ZONE };
  expect(noticeText(content, place, 'en').body).toContain('Bay A1, 8 June, 18:00–19:00');
  expect(noticeText(content, place, 'pt').body).toContain('Bay A1, 8 de junho, 18:00–19:00');
});

test('08:00 in Kolkata is 02:30 UTC', () => {
  expect(instantAt('2027-06-08', '08:00', 'Asia/Kolkata')).toBe(Date.parse('2027-06-08T02:30Z'));
});

test('days and clock times agree with Intl at every minute', () => {
  fc.assert(
    fc.property(places, fc.nat(3 * 1440), ({ timeZone, origin }, minutes) => {
      const instant = origin + minutes * MINUTE;
      const { date, time } = wallClock(instant, timeZone);
      expect([dayOf(instant, timeZone), clockOf(instant, timeZone)]).toEqual([date, time]);
      const { start, end } = dayInterval(date, timeZone);
      const isOnDay = (at) => wallClock(at, timeZone).date === date;
      expect([start - MINUTE, start, end - MINUTE, end].map(isOnDay)).toEqual([
        false,
        true,
        true,
        false,
      ]);
    }),
  );
});

test('labels', () => {
  expect(dayLabel('2027-03-14', 'short', 'en')).toBe('Sun 14 Mar');
  expect(dayLabel('2027-03-13', 'short', 'pt')).toBe('sáb 13 mar');
  expect([15, 60, 135, 59.7].map(durationLabel)).toEqual(['15 min', '1 h', '2 h 15 min', '1 h']);
  expect([shiftMonth('2027-01', -1), shiftMonth('2027-02', 1)]).toEqual(['2026-12', '2027-03']);
});

test('only named zones are zones', () => {
  expect(['UTC', ZONE, 'Mars/Olympus', '+05:07', ''].map(isTimeZone)).toEqual([
    true,
    true,
    false,
    false,
    false,
  ]);
});

test.each(['Etc/GMT+12', ZONE, 'Pacific/Kiritimati'])(
  'the days touched in any zone include those touched in %s',
  (timeZone) => {
    for (const cell of cellsOf(dayInterval('2027-06-08', 'UTC'))) {
      expect(getDaysTouchedInAnyZone(cell)).toEqual(
        expect.arrayContaining(daysTouched(cell, timeZone)),
      );
    }
  },
);
