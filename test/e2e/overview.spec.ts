import { readFile } from 'node:fs/promises';

import { RULE_PRESETS } from '@domain/rules/presets';
import { HOUR } from '@domain/time/units';

import { membershipOf, stored } from './support/documents';
import { expect, test } from './support/fixtures';
import { Condo, book } from '../../dev/sandbox/Condo';
import { at } from '../support/time';

async function charge(sandbox, person, bay, start, hours, kWh?) {
  await sandbox.passTo(start);
  const reservation = await book(person, bay, start, hours * 60);
  await person.call('checkIn', { ...reservation, code: bay.code });
  await sandbox.passTo(start + hours * HOUR);
  await person.call('checkOut', { ...reservation, kWh });
}

test('Admin home approves in one tap, follows a charge live and ends a forgotten one', async ({
  phone,
  sandbox,
  building: { condo, condoId, c1, helena, ana, bruno },
  passTo,
}) => {
  const marta = await condo.askToJoin(await sandbox.signUp('Marta Reis'), '4B');
  const { reservationId } = await book(ana, c1, at('14:30'), 180);
  await phone.launchAs(helena, condoId, 'manage');
  await expect(
    phone.button('Bay A1, Reserved, 13% booked, Next: Ana Souza, at 14:30'),
  ).toBeVisible();
  await expect(phone.button('Booked today: 6%')).toBeVisible();
  await phone.expectAccessible();

  await phone.button('Approve Marta Reis').click();
  await expect(phone.text('Nothing needs you right now.')).toBeVisible();
  expect(await membershipOf(sandbox, condoId, marta)).toMatchObject({
    status: 'approved',
  });

  await ana.call('checkIn', { reservationId, code: c1.code });
  await bruno.call('joinQueue', { condoId, durationMin: 90, latestStart: at('16:00') });
  await expect(phone.button(/^Bay A1, In use, .* Ana Souza, until 17:30$/)).toBeVisible();
  await phone.button('In the queue: 1').click();
  await expect(phone.button(/^Bruno Lima, 1 h 30 min/)).toBeVisible();
  await phone.button('Close').click();

  await passTo(at('17:45'));
  await phone.button(/^Ana Souza, .* Overstay$/).click();
  await phone.button('End reservation').click();
  await phone.button('End it now').click();
  await expect(phone.text('Reservation ended')).toBeVisible();
  await expect(phone.button(/^Bay A1, Free now/)).toBeVisible();
  expect(await stored(sandbox, 'reservations', reservationId)).toMatchObject({
    status: 'completed',
    endedBy: 'admin',
    overstayMin: 15,
  });
});

test('a new building gets a checklist, and takes its rules from a preset', async ({
  phone,
  sandbox,
}) => {
  const condo = await Condo.register(await sandbox.signUp('Helena Prado'));
  await phone.launchAs(condo.admin, condo.condoId, 'manage');
  await expect(phone.text('0 of 4 done')).toBeVisible();
  await expect(phone.button(/^Booked today/)).toHaveCount(0);

  await phone.button(/^Choose the rules/).click();
  await phone.radio('Overnight').click();
  await phone.button('Use these rules').click();
  await expect(phone.button('Choose the rules, Done')).toBeVisible();
  expect(await stored(sandbox, 'rules', condo.condoId)).toMatchObject(RULE_PRESETS.overnight);

  await condo.addCharger(await condo.addStation('Garage', 'B2'), 'Bay A1');
  await expect(phone.text('2 of 4 done')).toBeVisible();
  await phone.button(/^Print the QR posters/).click();
  await expect(phone.text('3 of 4 done')).toBeVisible();
  await condo.admit(await sandbox.signUp('Ana Souza'));
  await expect(phone.button('Booked today: 0%')).toBeVisible();
  await expect(phone.text('Get your garage ready')).toHaveCount(0);
});

test('charges add up to a verdict on demand, and to a bill that is exported and printed', async ({
  phone,
  sandbox,
  building: { condo, condoId, c1, helena, ana },
  passTo,
}) => {
  const { page } = phone;
  const odd = await condo.admit(await sandbox.signUp('<img src=x>'), '007');
  await charge(sandbox, ana, c1, at('15:00'), 2, 12.5);
  await charge(sandbox, odd, c1, at('18:00'), 1);
  await passTo(at('20:00'));
  await phone.launchAs(helena, condoId, 'manage');

  await phone.button('Show demand').click();
  await expect(phone.text('Too early to tell')).toBeVisible();
  await expect(phone.role('img', 'Tuesday is busiest at 15:00, with 13% booked.')).toBeVisible();

  await phone.tab('Settings').click();
  await phone.button(/^Usage report/).click();
  await phone.button(/^Price per kWh/).click();
  await phone.field('Price').fill('0,8');
  await phone.field('Currency').fill('brl');
  await phone.button('Save').click();
  await expect(phone.text('R$10.00')).toHaveCount(2);
  await expect(phone.text('Plus up to 7.4 kWh (R$5.92), estimated')).toHaveCount(2);
  expect(await stored(sandbox, 'condominiums', condoId)).toMatchObject({
    pricePerKwh: 0.8,
    currency: 'BRL',
  });

  await phone.radio('By member').click();
  await phone.expectAccessible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    phone.button('Export CSV').click(),
  ]);
  expect(download.suggestedFilename()).toBe('usage-by-member-2027-06.csv');
  expect((await readFile(await download.path(), 'utf8')).split('\r\n').slice(1)).toEqual([
    '"=""007""","<img src=x>",1,1,0,0,0,7.4,5.92',
    '"7A","Ana Souza",1,2,0,12.5,10,0,0',
    '',
  ]);

  const printed = page.evaluate(
    () =>
      new Promise((found) =>
        document.addEventListener('load', ({ target }) => found(target.srcdoc), true),
      ),
  );
  await phone.button('Print').click();
  const paper = await page.context().newPage();
  await paper.setContent(await printed);
  await expect(
    paper.getByRole('row', { name: '007 <img src=x> 1 1.0 0 0.0 0.00 7.4 5.92' }),
  ).toBeVisible();
});
