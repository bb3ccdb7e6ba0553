import { readFile } from 'node:fs/promises';

import { ownedBy, reservationOf } from './support/documents';
import { expect, test } from './support/fixtures';
import { typeCode } from './support/steps';
import { book } from '../../dev/sandbox/Condo';
import { at } from '../support/time';

test('acceptance 10: a typed check-in, an extension, and check-out in two taps', async ({
  phone,
  building,
  sandbox,
}) => {
  const { ana, bruno, c1, condoId } = building;
  const made = await book(ana, c1, at('14:30'));
  await book(bruno, c1, at('16:15'));
  await phone.launchAs(ana, condoId);

  await phone.button('Check in, Bay A1, by 14:45').click();
  await expect(phone.text('Plugturn has no access to the camera.')).toBeVisible();
  await typeCode(phone, `${c1.code.slice(0, 3)}-${c1.code.slice(3)}`.toLowerCase(), 'Check in');
  await expect(phone.text('A neighbour has this bay from 16:15')).toBeVisible();
  await expect(phone.text('Active')).toBeVisible();
  await phone.expectAccessible();

  await phone.button('Extend').click();
  await phone.radio('1 h').click();
  await expect(phone.text('That time overlaps another reservation.')).toBeVisible();
  await expect(phone.button('Extend until 16:30')).toBeDisabled();
  await phone.button('Use 45 min').click();
  await phone.button('Extend until 16:15').click();
  await phone.button('Back').click();

  await phone.button('Check out, charging on Bay A1 until 16:15').click();
  await phone.button('Confirm check-out').click();
  await phone.button('Add kWh').click();
  await phone.field('Energy charged').fill('301');
  await phone.button('Save').click();
  await expect(phone.text('Energy can be at most 300.')).toBeVisible();
  await phone.field('Energy charged').fill('7,4');
  await phone.button('Save').click();
  await expect(phone.text('7.4 kWh')).toBeVisible();
  expect(await reservationOf(sandbox, made)).toMatchObject({
    status: 'completed',
    end: at('16:15'),
    checkOutAt: expect.any(Number),
    kWh: 7.4,
  });

  await phone.button('Back').click();
  await phone.tab('History').click();
  await expect(phone.button(/Bay A1.*7\.4 kWh/)).toBeVisible();
});

test('reservations are edited, saved to the calendar and cancelled', async ({
  phone,
  building,
  sandbox,
}) => {
  const { ana, c1, c2, condoId } = building;
  const tonight = await book(ana, c1, at('20:00'));
  const thursday = await book(ana, c2, at('Thu 22:00'), 240);
  await phone.launchAs(ana, condoId);
  await phone.tab('Reservations').click();
  await expect(phone.button(/^You hold 2 of 2 upcoming/)).toBeVisible();
  await phone.expectAccessible();

  await phone.button(/^Cancel Thu 10 Jun/).click();
  await expect(phone.text('Cancel this reservation?')).toBeVisible();
  expect(await reservationOf(sandbox, thursday)).toMatchObject({ status: 'booked' });
  await phone.button('Cancel reservation').click();
  await expect(phone.button(/^You hold 1 of 2 upcoming/)).toBeVisible();
  expect(await reservationOf(sandbox, thursday)).toMatchObject({ status: 'cancelled' });

  await phone.button(/^Your turn is next, Bay A1/).click();
  await expect(phone.text('Check-in opens at 19:50')).toBeVisible();
  await expect(phone.button('Check in')).toBeDisabled();
  await phone.button(/^Edit/).click();
  await phone.radio('2 h').click();
  await phone.button('Save changes').click();
  await expect(phone.text('Check out by 22:00')).toBeVisible();
  expect(await reservationOf(sandbox, tonight)).toMatchObject({ end: at('22:00') });

  const saving = phone.page.waitForEvent('download');
  await phone.button('Add to calendar').click();
  const file = await saving;
  expect(file.suggestedFilename()).toBe('reservation-2027-06-08.ics');
  expect((await readFile(await file.path(), 'utf8')).split('\r\n')).toEqual(
    expect.arrayContaining([
      'SUMMARY:Charge on Bay A1',
      'DTSTART:20270608T230000Z',
      'DTEND:20270609T010000Z',
      'LOCATION:Jacaranda Court\\, Garage B2',
    ]),
  );
});

test('the code of a free charger books it and checks in, up to the next driver', async ({
  phone,
  building,
  sandbox,
}) => {
  const { ana, bruno, helena, c1, c2, condoId } = building;
  await bruno.call('checkIn', { ...(await book(bruno, c1, at('14:30'))), code: c1.code });
  await book(helena, c2, at('15:00'));
  await phone.launchAs(ana, condoId);
  await phone.button('Scan').click();

  await typeCode(phone, '000000', 'Continue');
  await expect(phone.text('No charger here has that code.')).toBeVisible();
  await typeCode(phone, c1.code, 'Continue');
  await expect(phone.text('A neighbour is charging here.')).toBeVisible();
  await phone.button('Close').click();
  await expect(phone.button('Continue')).toBeVisible();

  await typeCode(phone, c2.code, 'Continue');
  await expect(phone.text('From now until 15:00')).toBeVisible();
  await phone.button('Book and check in').click();
  await expect(phone.text('Check out by 15:00')).toBeVisible();
  expect(await ownedBy(sandbox, 'reservations', ana)).toMatchObject([
    { chargerId: c2.chargerId, status: 'active', start: at('14:15'), end: at('15:00') },
  ]);
});

test('an occupied bay is reported, and the chosen charger’s code confirms the move', async ({
  phone,
  building,
  sandbox,
  passTo,
}) => {
  const { condo, station, ana, bruno, c1, c2, condoId } = building;
  const fast = await condo.addCharger(station, 'Bay A0', 30, 'ccs2');
  await bruno.call('checkIn', { ...(await book(bruno, c1, at('14:30'), 30)), code: c1.code });
  const made = await book(ana, c1, at('15:00'));
  await passTo(at('15:02'));
  await phone.launchAs(ana, condoId);
  await phone.tab('Reservations').click();
  await phone.button(/^Check-in is open, Bay A1/).click();
  await expect(phone.text('The charger is still occupied')).toBeVisible();

  await phone.button('Report').click();
  await phone.button('Send report').click();
  await expect(phone.button(/^Bay A\d/)).toHaveText([/Bay A2/, /Bay A0.*Other connector/]);
  await phone.button(/^Bay A2/).click();
  await typeCode(phone, fast.code, 'Move here');
  await expect(phone.text('Look for the code on Bay A2.')).toBeVisible();
  await typeCode(phone, c2.code, 'Move here');

  await expect(phone.text('Your report is open')).toBeVisible();
  expect(await ownedBy(sandbox, 'problems', ana)).toMatchObject([
    { kind: 'occupied', chargerId: c1.chargerId },
  ]);
  expect(await reservationOf(sandbox, made)).toMatchObject({
    status: 'active',
    chargerId: c2.chargerId,
    start: at('15:00'),
    end: at('16:00'),
  });
});
