import { allOf, stored } from './support/documents';
import { expect, test } from './support/fixtures';
import { manage } from './support/steps';
import { Condo } from '../../dev/sandbox/Condo';
import { at } from '../support/time';

test('the Overnight preset allows 10 hours at night, but not 5 by day', async ({
  sandbox,
  building,
  phone,
  secondPhone,
}) => {
  const { condo, condoId, ana } = building;
  await Promise.all([manage(phone, condo, 'Settings'), secondPhone.launchAs(ana, condoId)]);
  await phone.button(/^Rules/).click();
  await phone.radio('Overnight').click();
  await phone.field('Booking ahead').fill('61');
  await expect(phone.button('Save rules')).toBeDisabled();
  await phone.field('Booking ahead').fill('30');
  await expect(
    phone.text(
      'Members can charge for up to 12 h (4 h by day), once a day, at any hour, and book 30 days ahead.',
    ),
  ).toBeVisible();
  await phone.expectAccessible();
  await phone.button('Save rules').click();
  await expect(phone.button('Rules, Custom · up to 12 h')).toBeVisible();
  expect(await stored(sandbox, 'rules', condoId)).toMatchObject({
    maxDurationMin: 720,
    maxDaytimeMin: 240,
    advanceDays: 30,
  });

  await secondPhone.button('Bay A1, free, 14:30 to midnight').click();
  await secondPhone.radio('4 h').click();
  await secondPhone.button('Increase Duration').click({ clickCount: 4 });
  await expect(secondPhone.text('Today 14:30 – 19:30')).toBeVisible();
  await expect(
    secondPhone.text('Up to 4 h of a reservation can fall between 08:00 and 20:00.'),
  ).toBeVisible();
  await expect(secondPhone.button('Confirm reservation')).toBeDisabled();
  await secondPhone.field('Start').fill('21:00');
  await secondPhone.radio('Longest').click();
  await secondPhone.button('Decrease Duration').click({ clickCount: 8 });
  await secondPhone.button('Confirm reservation').click();
  await expect(secondPhone.text('Reservation confirmed')).toBeVisible();
  expect(await allOf(sandbox, 'reservations', condoId)).toMatchObject([
    { start: at('21:00'), end: at('Wed 07:00') },
  ]);
});

test('its only member edits a condominium’s details, then closes it', async ({
  sandbox,
  phone,
}) => {
  const condo = await Condo.register(await sandbox.signUp('Helena Prado'));
  await condo.addStation('Residents', 'Garage B2');
  await manage(phone, condo, 'Settings');
  await phone.button(/^Condominium details/).click();
  await phone.field('Name').fill('Ipê Tower');
  await phone.radio('Commercial').click();
  await phone.button('Back').click();
  await phone.button('Keep editing').click();
  await phone.button('Save').click();
  await expect(phone.button('Condominium details, Commercial · São Paulo')).toBeVisible();
  expect(await stored(sandbox, 'condominiums', condo.condoId)).toMatchObject({ name: 'Ipê Tower' });
  await phone.expectAccessible();

  await phone.button(/^Close condominium/).click();
  await expect(phone.text(/^All its data will be deleted/)).toBeVisible();
  await phone.button('Close and delete everything').click();
  await expect(phone.text('Ipê Tower was closed')).toBeVisible();
  await expect(phone.button(/^Join with code/)).toBeVisible();
  expect(await allOf(sandbox, 'stations', condo.condoId)).toEqual([]);
});
