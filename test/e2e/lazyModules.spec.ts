import { expect, test } from './support/fixtures';

const DRAG_CHUNK = /DragToDismiss-\w+\.js$/;
const SCREENS_CHUNK = /lazyScreens-\w+\.js$/;

test('a sheet stays usable when its gesture module cannot be fetched', async ({
  phone,
  building,
}) => {
  await phone.page.route(DRAG_CHUNK, (route) => route.abort());
  await phone.launchAs(building.ana, building.condoId);
  await Promise.all([
    phone.page.waitForEvent('requestfailed', (request) => DRAG_CHUNK.test(request.url())),
    phone.button('15:00, Free').click(),
  ]);

  await phone.button('Confirm reservation').click();
  await expect(phone.role('heading', 'Reservation')).toBeVisible();
});

test.describe('a screen whose module could not be fetched', () => {
  test.beforeEach(async ({ phone, building }) => {
    await phone.page.route(SCREENS_CHUNK, (route) => route.abort());
    // The preload has to fail first, or it could be the request that loads the screen.
    await Promise.all([
      phone.page.waitForEvent('requestfailed', (request) => SCREENS_CHUNK.test(request.url())),
      phone.launchAs(building.ana, building.condoId),
    ]);
    await Promise.all([
      phone.page.waitForEvent('requestfailed', (request) => SCREENS_CHUNK.test(request.url())),
      phone.tab('Profile').click(),
    ]);
    await expect(phone.text('This could not be loaded')).toBeVisible();
  });

  test('loads on retry', async ({ phone }) => {
    await phone.page.unroute(SCREENS_CHUNK);
    await phone.button('Try again').click();
    await expect(phone.button('Edit profile')).toBeVisible();
  });

  test('loads on reconnection', async ({ phone }) => {
    await phone.page.context().setOffline(true);
    await expect(phone.text('It will load as soon as you are back online.')).toBeVisible();
    await phone.page.unroute(SCREENS_CHUNK);
    await phone.goOnline();
    await expect(phone.button('Edit profile')).toBeVisible({ timeout: 45_000 });
  });
});
