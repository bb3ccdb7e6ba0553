import { allOf } from './support/documents';
import { expect, test } from './support/fixtures';
import { book } from '../../dev/sandbox/Condo';
import { currentPorts } from '../../dev/stack/ports';
import { at } from '../support/time';

const FREE_RANGE = 'Bay A1, free, 14:30 to midnight';
const CONFIRM = 'Confirm reservation';

test('a free range is booked in two taps, and a neighbour’s grid shows it at once', async ({
  phone,
  secondPhone,
  building,
  sandbox,
}) => {
  const { ana, bruno, condoId } = building;
  await Promise.all([phone.launchAs(ana, condoId), secondPhone.launchAs(bruno, condoId)]);
  await expect(secondPhone.button('14:30, Free')).toBeVisible();
  await secondPhone.expectAccessible();

  await phone.button(FREE_RANGE).click();
  await phone.button(CONFIRM).click();
  await expect(phone.role('heading', 'Reservation')).toBeVisible();
  await expect(secondPhone.button('14:30, Booked')).toBeVisible();
  expect(await allOf(sandbox, 'reservations', building.condoId)).toMatchObject([
    { userId: ana.uid, start: at('14:30'), end: at('15:30') },
  ]);

  await phone.button('Back').click();
  await phone.button('15:15, Mine').click();
  await expect(phone.role('heading', 'Reservation')).toBeVisible();
  await phone.page.goBack();
  await expect(phone.button('15:15, Mine')).toBeVisible();
});

test('acceptance 4 and 5: an overlap and 300 minutes are named, and cannot be confirmed', async ({
  phone,
  building,
  sandbox,
}) => {
  await book(building.ana, building.c1, at('18:00'));
  await phone.launchAs(building.bruno, building.condoId);
  await phone.button('Bay A1, free, 19:00 to midnight').click();

  await phone.field('Start').fill('01:00');
  await expect(phone.text('Tomorrow 01:00 – 02:00')).toBeVisible();
  await phone.field('Start').fill('18:30');
  await expect(phone.text('That time overlaps another reservation.')).toBeVisible();
  await expect(phone.button(CONFIRM)).toBeDisabled();
  await phone.expectAccessible();
  await phone.button('Use Bay A2').click();
  await expect(phone.button(CONFIRM)).toBeEnabled();

  await phone.radio('4 h').click();
  await phone.button('Increase Duration').click({ clickCount: 4 });
  await expect(phone.text('Today 18:30 – 23:30')).toBeVisible();
  await expect(phone.text('Reservations here last up to 4 h.')).toBeVisible();
  await expect(phone.button(CONFIRM)).toBeDisabled();
  await phone.button('Use 4 h').click();
  await expect(phone.button(CONFIRM)).toBeEnabled();
  expect(await allOf(sandbox, 'reservations', building.condoId)).toHaveLength(1);
});

test('the loser of a race keeps their inputs and gets the nearest alternative', async ({
  phone,
  secondPhone,
  building,
  sandbox,
}) => {
  const { ana, bruno, condoId, c1, c2 } = building;
  await Promise.all([phone.launchAs(ana, condoId), secondPhone.launchAs(bruno, condoId)]);
  // Both requests are out at once, and the second is held until the first has its answer.
  const firstAnswer = phone.page.waitForResponse(/createReservation$/);
  await secondPhone.page.route(/createReservation$/, (route) =>
    firstAnswer.then(() => route.continue()),
  );
  for (const each of [secondPhone, phone]) {
    await each.button(FREE_RANGE).click();
    await each.radio('2 h').click();
    await each.button(CONFIRM).click();
  }

  await expect(secondPhone.text('That slot was just taken')).toBeVisible();
  await expect(secondPhone.text('Today 14:30 – 16:30')).toBeVisible();
  await secondPhone.button('Use Bay A2').click();
  await secondPhone.button(CONFIRM).click();
  await expect(secondPhone.role('heading', 'Reservation')).toBeVisible();
  const holders = (await allOf(sandbox, 'reservations', building.condoId)).map(
    ({ chargerId, userId }) => [chargerId, userId],
  );
  expect(Object.fromEntries(holders)).toEqual({
    [c1.chargerId]: ana.uid,
    [c2.chargerId]: bruno.uid,
  });
});

test('a booking by keyboard whose reply is lost still opens the reservation', async ({
  phone,
  building,
  sandbox,
}) => {
  await phone.launchAs(building.ana, building.condoId);
  await phone.page.route(/createReservation$/, (route) => route.fetch().then(() => route.abort()));
  await phone.button(FREE_RANGE).press('Enter');
  await expect(async () => {
    await phone.page.keyboard.press('Tab');
    await expect(phone.button(CONFIRM)).toBeFocused({ timeout: 1 });
  }).toPass({ intervals: [0] });
  await phone.page.keyboard.press('Enter');
  await expect(phone.role('heading', 'Reservation')).toBeVisible();
  // The listener can deliver the reservation while `route.fetch` is still in flight.
  await phone.page.unrouteAll({ behavior: 'wait' });
  expect(await allOf(sandbox, 'reservations', building.condoId)).toHaveLength(1);
});

test('acceptance 11: offline, even from a cold start, the saved grid is read-only', async ({
  phone,
  building,
  sandbox,
}) => {
  const { page } = phone;
  await book(building.ana, building.c1, at('16:00'));
  await phone.launchAs(building.ana, building.condoId);
  await phone.radio('Wednesday 9 June').click();
  await phone.button('15:00, Free').click();
  await phone.goOffline();
  await expect(phone.button(CONFIRM)).toBeDisabled();
  await phone.button('Close').click();
  await expect(phone.text("You're offline")).toHaveCount(1);
  await phone.goOnline();
  await expect(phone.text("You're offline")).toHaveCount(0);

  // A phone has its bundle, so only the backend is out of reach.
  const isBackend = ({ port }) => Number(port) !== currentPorts().app;
  await page.route(isBackend, (route) => route.abort());
  await page.reload();
  await expect(phone.text('Last updated just now.')).toBeVisible();
  await expect(phone.button('16:00, Mine')).toBeVisible();
  await expect(phone.button('Bay A1, free, 14:30 to 16:00')).toBeDisabled();
  await phone.tab('Reservations').click();
  await expect(phone.text(/Today 16:00 – 17:00/)).toBeVisible();

  await page.unroute(isBackend);
  await expect(phone.text("You're offline")).toHaveCount(0, { timeout: 45_000 });
  expect(await allOf(sandbox, 'reservations', building.condoId)).toHaveLength(1);
});

test.describe('on a phone in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('times are the condominium’s, and a night’s reservation shows on both days', async ({
    phone,
    building,
  }) => {
    const { ana, bruno, c1, condoId } = building;
    await book(bruno, c1, at('22:00'), 240);
    await book(ana, c1, at('18:00'));
    await phone.launchAs(ana, condoId);
    await expect(phone.text('Times are in São Paulo time (UTC−3).')).toBeVisible();

    await phone.radio('Wednesday 9 June').click();
    await phone.radio('Night').click();
    await expect(phone.button(/^\d\d:\d\d, Booked$/)).toHaveCount(8);
    await phone.radio('Evening').click();
    await phone.button('21:00, Free').click();
    await expect(phone.text('Tomorrow 21:00 – 22:00')).toBeVisible();
    await phone.button('Close').click();

    await phone.radio(/^Today, Tuesday 8 June/).click();
    await phone.button('19:30, Free').click();
    await expect(phone.text('Today 19:30 – 20:30')).toBeVisible();
    await phone.button('Close').click();
    await phone.button('18:00, Mine').click();
    await expect(phone.text(/Today 18:00 – 19:00/).first()).toBeVisible();
  });
});
