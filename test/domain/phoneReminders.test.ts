import { phoneReminders } from '@domain/notices/phoneReminders';
import { HOUR } from '@domain/time/units';

import { aCharger, aCondominium, aReservation } from '../support/records';
import { at, justBefore } from '../support/time';

const condos = [aCondominium(), aCondominium({ id: 'tower', timeZone: 'Asia/Tokyo' })];
const remindersFor = (reservations, now = at('14:20'), language = 'en') =>
  phoneReminders({ reservations, condos, chargers: [aCharger()] }, language, now);

test('each reminder is worded in its own condominium’s zone and the reader’s language', () => {
  const inTokyo = aReservation(at('18:00'), 60, { condoId: 'tower' });
  expect(remindersFor([inTokyo])[0]).toMatchObject({
    at: at('17:30'),
    title: 'Your turn starts at 06:00',
  });
  expect(remindersFor([inTokyo], at('14:20'), 'pt')[0].body).toContain('9 de junho, 06:00');
});

test('a moment that has come brings no reminder', () => {
  const topicsAt = (now) =>
    remindersFor([aReservation(at('18:00'))], now).map(({ topic }) => topic);
  expect(topicsAt(justBefore('17:30'))).toEqual(['reminder', 'checkin_open']);
  expect(topicsAt(at('17:30'))).toEqual(['checkin_open']);
});

test('an offer brings none, nor does a condominium that can no longer be read', () => {
  const offer = aReservation(at('18:00'), 60, { provisional: true, offerExpiresAt: at('14:30') });
  expect(remindersFor([offer, aReservation(at('20:00'), 60, { condoId: 'left' })])).toEqual([]);
});

test('of more than iOS keeps, the soonest 64 are chosen', () => {
  const latestFirst = Array.from({ length: 40 }, (_, n) =>
    aReservation(at('Sun 10:00') - n * HOUR),
  );
  const kept = remindersFor(latestFirst);
  expect(kept).toHaveLength(64);
  expect([kept[0].refId, kept.at(-1).refId]).toEqual([latestFirst[39].id, latestFirst[8].id]);
});
