import { memberKey } from '@domain/model/collections';

import { expect, test } from './support/fixtures';
import { Condo, book } from '../../dev/sandbox/Condo';
import { having } from '../../functions/src/store/queries';
import { at } from '../support/time';

const stored = async (sandbox, collection, id) =>
  (await sandbox.server.store.get([collection, id]))[0];
const allOf = (sandbox, collection, condoId) =>
  sandbox.server.store.find(having(collection, 'condoId', condoId));

async function manage(phone, { admin, condoId }: Condo, tab: string) {
  await phone.launchAs(admin, condoId, 'manage');
  await phone.tab(new RegExp(`^${tab}`)).click();
}

test('acceptance 3: a first 7.4 kW charger appears all free on a member’s open grid', async ({
  sandbox,
  phone,
  secondPhone,
}) => {
  const condo = await Condo.register(await sandbox.signUp('Helena Prado'));
  const ana = await condo.admit(await sandbox.signUp('Ana Souza'));
  await Promise.all([manage(phone, condo, 'Chargers'), secondPhone.launchAs(ana, condo.condoId)]);
  await expect(secondPhone.text('No chargers yet')).toBeVisible();

  await phone.button('Add the first charger').click();
  await phone.field('Label').fill('Bay A1');
  await phone.field('Power').fill('401');
  await phone.button('Add charger').click();
  await expect(phone.text('Location is required.')).toBeVisible();
  await expect(phone.text('Power can be at most 400.')).toBeVisible();
  await phone.field('Station name').fill('Residents');
  await phone.field('Location').fill('Garage B2');
  await phone.field('Power').fill('7,4');
  await phone.button('Add charger').click();

  await expect(phone.button('Bay A1, Type 2 · 7.4 kW, Free now, 0% today')).toBeVisible();
  await expect(secondPhone.text('Garage B2 · Type 2 · 7.4 kW')).toBeVisible();
  await expect(secondPhone.button('Timeline of Bay A1: free, 14:15 to 00:00')).toBeVisible();
  expect(await allOf(sandbox, 'chargers', condo.condoId)).toMatchObject([
    { label: 'Bay A1', powerKw: 7.4, active: true },
  ]);
  await phone.expectAccessible();
});

test('several chargers are added once, even after a lost reply, and get their posters', async ({
  sandbox,
  building,
  phone,
}) => {
  const { condo, condoId, c1 } = building;
  const printed = phone.page.locator('iframe[srcdoc]').last().contentFrame();
  await phone.page.addInitScript(() => (window.print = () => {}));
  await manage(phone, condo, 'Chargers');
  await phone.button('Add chargers').click();
  await phone.radio('5').click();
  await expect(phone.text('Bay A3, Bay A4 … Bay A7')).toBeVisible();
  await phone.page.route('**/addChargers', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await phone.button('Add 5 chargers').click();
  await expect(phone.text('The server did not answer. It is safe to try again.')).toBeVisible();
  await phone.button('Add 5 chargers').click();
  await expect(phone.text('5 chargers added')).toBeVisible();
  expect(await allOf(sandbox, 'chargers', condoId)).toHaveLength(7);
  await phone.button('Print all posters').click();
  const paper = await phone.page.context().newPage();
  await paper.setContent(await printed.owner().getAttribute('srcdoc'));
  const pdf = await paper.pdf({ preferCSSPageSize: true });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(7);
  await paper.close();

  await phone.button(/^Bay A1, Type 2/).click();
  await phone.button('Edit charger').click();
  await phone.field('Label').fill('<img src=x>');
  await phone.button('Save').click();
  await expect(phone.text(c1.code)).toBeVisible();
  await phone.button('Replace the code').click();
  await expect(phone.text(/^Its poster stops working at once/)).toBeVisible();
  await phone.button('Replace the code').click();
  await expect(phone.text(c1.code)).toHaveCount(0);
  const { shortCode } = await stored(sandbox, 'chargerCodes', c1.chargerId);
  await expect(phone.text(shortCode)).toBeVisible();
  await phone.button('Print poster').click();
  await expect(printed.locator('h1')).toHaveText(['<img src=x>']);
  await expect(printed.locator('section')).toContainText(
    new RegExp(`Jacaranda Court.*${shortCode}`, 's'),
  );
  await expect(printed.locator('li')).toHaveCount(3);
  await phone.expectAccessible();
});

test('a closure and a deactivation first say what they cancel', async ({
  sandbox,
  building,
  phone,
}) => {
  const { condo, c1, c2, ana, bruno } = building;
  const statusOf = async ({ reservationId }) =>
    (await stored(sandbox, 'reservations', reservationId)).status;
  const inClosure = await book(ana, c1, at('16:00'));
  const later = await book(bruno, c1, at('20:00'));
  const elsewhere = await book(ana, c2, at('Wed 09:00'));
  await book(bruno, c2, at('Wed 10:00'));
  await manage(phone, condo, 'Chargers');

  await phone.button(/^Bay A1, Type 2/).click();
  await phone.button('Close for a period').click();
  await expect(phone.page.getByRole('dialog')).toContainText('Ana SouzaToday 16:00 – 17:00');
  await phone.field('Reason').fill('New cable');
  await phone.button('Close and cancel 1 reservation').click();
  await expect(phone.button('Reopen, Today 14:15 – 18:15')).toBeVisible();
  expect([await statusOf(inClosure), await statusOf(later)]).toEqual(['cancelled', 'booked']);
  await phone.button('Back').click();
  await phone.button('Book').click();
  await expect(phone.button('18:00, Blocked')).toBeVisible();

  await phone.button('Manage').click();
  await phone.tab('Chargers').click();
  await phone.button(/^Bay A1, Type 2/).click();
  await phone.button(/^Reopen/).click();
  await expect(phone.text(/^None planned/)).toBeVisible();
  await phone.button('Deactivate charger').click();
  await expect(phone.text(/^1 reservation will be cancelled/)).toBeVisible();
  await phone.button('Deactivate').click();
  await expect(phone.button('Reactivate charger')).toBeVisible();
  expect([await statusOf(later), await statusOf(elsewhere)]).toEqual(['cancelled', 'booked']);

  await phone.button('Back').click();
  await phone.button('Edit Residents’ garage').click();
  await phone.button('Deactivate station').click();
  await expect(phone.text(/^2 reservations will be cancelled/)).toBeVisible();
  await phone.button('Deactivate').click();
  await expect(phone.button(/^Bay A2, .*Out of service/)).toBeVisible();
  expect(await statusOf(elsewhere)).toBe('cancelled');
});

test('several requests are approved at once, and the invite code is regenerated', async ({
  sandbox,
  building,
  phone,
}) => {
  const { condo, condoId } = building;
  const askers = await Promise.all(
    ['Marta Reis', 'Fábio Araújo', 'Jon Okafor'].map(async (name) =>
      condo.askToJoin(await sandbox.signUp(name)),
    ),
  );
  await phone.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await manage(phone, condo, 'Members');
  await phone.button('Approve several').click();
  await phone.role('checkbox', /^Jon Okafor/).click();
  await phone.button('Approve 2 requests').click();
  await phone.button('Reject Jon Okafor').click();
  await phone.button('Reject request').click();
  await expect(phone.text('The request from Jon Okafor was rejected')).toBeVisible();
  const decided = await Promise.all(
    askers.map(({ uid }) => stored(sandbox, 'memberships', memberKey(condoId, uid))),
  );
  expect(decided.map(({ status }) => status)).toEqual(['approved', 'approved', 'rejected']);
  await phone.expectAccessible();

  await phone.button('Regenerate').click();
  await phone.button('Regenerate code').click();
  await expect(phone.text(condo.inviteCode)).toHaveCount(0);
  const [{ id: code }] = await allOf(sandbox, 'inviteCodes', condoId);
  await phone.button('Share invitation').click();
  await expect
    .poll(() => phone.page.evaluate(() => navigator.clipboard.readText()))
    .toContain(`/join/${code}`);

  await phone.field('Search by name, unit or plate').fill('ARAUJO');
  await expect(phone.button(/^Ana Souza/)).toHaveCount(0);
  await expect(phone.button('Fábio Araújo')).toBeVisible();
});

test('a member’s page lifts a block, removes, appoints and steps down', async ({
  sandbox,
  building,
  phone,
  passTo,
}) => {
  const { condo, condoId, c1, ana, bruno, helena } = building;
  const membershipOf = ({ uid }) => stored(sandbox, 'memberships', memberKey(condoId, uid));
  await condo.setRules({ noShowLimit: 1 });
  await book(bruno, c1, at('14:30'));
  const { reservationId } = await book(bruno, c1, at('Wed 18:00'));
  await passTo(at('15:00'));
  await manage(phone, condo, 'Members');

  await phone.button('Bruno Lima, Unit 5C, Blocked').click();
  await expect(phone.button(/^Today 14:30 – 15:30.*No-show/)).toBeVisible();
  await phone.expectAccessible();
  await phone.button('Lift block').click();
  await expect(phone.text('Blocked after no-shows')).toHaveCount(0);
  expect(await allOf(sandbox, 'blocks', condoId)).toEqual([]);
  await phone.button('Remove member').click();
  await expect(phone.text(/^1 reservation will be cancelled/)).toBeVisible();
  await phone.button('Remove member').click();
  await expect(phone.text('Bruno Lima was removed')).toBeVisible();
  await expect(phone.text('Not a member now')).toBeVisible();
  expect(await stored(sandbox, 'reservations', reservationId)).toMatchObject({
    status: 'cancelled',
  });

  async function changeRole(name: RegExp, action: string) {
    await phone.button('Back').click();
    await phone.button(name).click();
    await phone.button(action).click();
    await phone.page.getByRole('dialog').getByRole('button', { name: action }).click();
  }
  await changeRole(/^Helena Prado/, 'Step down');
  await expect(phone.text(/^Appoint another administrator/)).toBeVisible();
  await phone.button('Cancel').click();
  await changeRole(/^Ana Souza/, 'Make administrator');
  await changeRole(/^Helena Prado/, 'Step down');
  await expect(phone.tab('Availability')).toBeVisible();
  expect([await membershipOf(ana), await membershipOf(helena)]).toMatchObject([
    { role: 'admin' },
    { role: 'member' },
  ]);
});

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

  await secondPhone.button('Bay A1, free, 14:30 to 00:00').click();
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
