import { allOf, stored } from './support/documents';
import { expect, test } from './support/fixtures';
import { manage } from './support/steps';
import { Condo, book } from '../../dev/sandbox/Condo';
import { at } from '../support/time';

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
  await expect(secondPhone.button('Timeline of Bay A1: free, 14:15 to midnight')).toBeVisible();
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
