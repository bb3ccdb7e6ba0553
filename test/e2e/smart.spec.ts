import { ownedBy } from './support/documents';
import { expect, test } from './support/fixtures';
import { book } from '../../dev/sandbox/Condo';
import { at } from '../support/time';

const SHORTCUT = 'Smart reservation, find me a time';

async function choose(phone, field, day, time) {
  await phone.button(new RegExp(`^${field}, day`)).click();
  await phone.radio(day).click();
  await phone.field(field).fill(time);
}

test('acceptance 6: the one gap in a window is proposed and booked, and a bad window is named', async ({
  phone,
  sandbox,
  building: { condoId, c1, c2, helena, ana, bruno },
}) => {
  await book(bruno, c1, at('18:00'), 60);
  await book(helena, c2, at('18:00'), 120);
  await phone.launchAs(ana, condoId);
  await phone.button(SHORTCUT).click();

  await choose(phone, 'Earliest start', 'Wednesday 16 June', '09:00');
  await expect(phone.text('The end of that period comes before its start.')).toBeVisible();
  await choose(phone, 'Latest end', 'Wednesday 16 June', '12:00');
  await expect(phone.text(/too far ahead. The latest start is 15 June, 14:15/)).toBeVisible();
  await phone.button('Reset').click();
  await phone.field('Earliest start').fill('09:00');
  await choose(phone, 'Latest end', 'Tuesday 8 June', '12:00');
  await expect(phone.text('That period is already over.')).toBeVisible();
  await phone.field('Earliest start').fill('18:00');
  await phone.field('Latest end').fill('18:45');
  await expect(phone.text('The time left in that period is shorter than 1 h.')).toBeVisible();

  await phone.field('Latest end').fill('20:00');
  await expect(phone.button(/^Book Bay/)).toHaveCount(1);
  await phone.expectAccessible();
  await phone.button('Book Bay A1, Today 19:00 – 20:00').click();
  await expect(phone.role('heading', 'Reservation')).toBeVisible();
  expect(await ownedBy(sandbox, 'reservations', ana)).toMatchObject([
    { chargerId: c1.chargerId, start: at('19:00'), end: at('20:00'), source: 'smart' },
  ]);

  await phone.button('Back').click();
  await expect(phone.button(SHORTCUT)).toBeVisible();
});

test('a proposal that was just taken gives way to fresh ones, and a limit is named', async ({
  phone,
  sandbox,
  building: { condo, condoId, c1, c2, ana, bruno },
}) => {
  await condo.setRules({ maxActiveFuturePerUser: 1 });
  await phone.launchAs(ana, condoId);
  await phone.button(SHORTCUT).click();
  const first = phone.button('Book Bay A1, Today 14:30 – 15:30');
  await expect(first).toBeVisible();

  await book(bruno, c1, at('14:30'), 60);
  await first.click();
  await expect(phone.text('That slot was just taken')).toBeVisible();
  await phone.button('Book Bay A2, Today 15:00 – 16:00').click();
  await expect(phone.role('heading', 'Reservation')).toBeVisible();
  expect(await ownedBy(sandbox, 'reservations', ana)).toMatchObject([{ chargerId: c2.chargerId }]);

  await phone.button('Back').click();
  await phone.button(SHORTCUT).click();
  await expect(phone.text(/limit of upcoming reservations \(1\)/)).toBeVisible();
  await expect(phone.button('Join queue')).toBeHidden();
});
