import { membershipOf, ownedBy, stored } from './support/documents';
import { expect, test } from './support/fixtures';
import { book } from '../../dev/sandbox/Condo';
import { at } from '../support/time';

test('a new name and plate reach the membership, and theme and language are remembered', async ({
  phone,
  building,
  sandbox,
}) => {
  const { ana, condoId } = building;
  await phone.launchAs(ana, condoId);
  await phone.tab('Profile').click();
  await expect(phone.text('E-mail confirmed')).toBeVisible();
  await phone.expectAccessible();

  await phone.button('Edit profile').click();
  await phone.field('Name').fill(' Ana Souza Lima ');
  await phone.field('Vehicle plate').fill('a plate that is far too long');
  await phone.button('Save').click();
  await expect(phone.text(/Plate.* 16 /)).toBeVisible();
  await phone.field('Vehicle plate').fill('ana3b45');
  await phone.button('Save').click();
  await expect(phone.text('ANA3B45')).toBeVisible();
  await expect
    .poll(() => membershipOf(sandbox, condoId, ana))
    .toMatchObject({
      name: 'Ana Souza Lima',
      plate: 'ANA3B45',
    });

  await phone.radio('Dark').click();
  await phone.radio('Português').click();
  await expect.poll(() => stored(sandbox, 'users', ana.uid)).toMatchObject({ language: 'pt' });
  await phone.page.reload();
  await phone.tab('Perfil').click();
  await expect(phone.radio('Escuro')).toBeChecked();
  await expect(phone.page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

test('signing out removes the device token and what the phone had saved', async ({
  phone,
  building,
  sandbox,
}) => {
  const { ana, condoId } = building;
  const devices = () => ownedBy(sandbox, 'deviceTokens', ana);
  const saved = () => phone.page.evaluate(() => JSON.stringify(localStorage));
  await phone.launchAs(ana, condoId);
  await phone.tab('Profile').click();
  await expect.poll(devices).toHaveLength(1);
  expect(await saved()).toContain('Jacaranda Court');

  await phone.button('Sign out').click();
  await expect(phone.text('Sign out?')).toBeVisible();
  await phone.button('Sign out').click();
  await expect.poll(saved).not.toMatch(new RegExp(`Jacaranda|Ana Souza|${ana.uid}`));
  expect(await devices()).toEqual([]);
});

test('the last administrator has to hand over before leaving, which cancels her reservation', async ({
  phone,
  building,
  sandbox,
}) => {
  const { helena, ana, condoId, c1 } = building;
  const { reservationId } = await book(helena, c1, at('18:00'));
  const leave = async () => {
    await phone.tab('Profile').click();
    await phone.button('Leave Jacaranda Court').click();
    await expect(phone.text('Your upcoming reservation there will be cancelled.')).toBeVisible();
    await phone.button('Leave condominium').click();
  };
  await phone.launchAs(helena, condoId);
  await leave();
  await phone.button('Appoint an administrator').click();
  await expect(phone.tab('Members')).toHaveAttribute('aria-selected', 'true');

  await helena.call('setRole', { condoId, userId: ana.uid, role: 'admin' });
  await phone.button('Book').click();
  await leave();
  await expect(phone.text('You need an invite code')).toBeVisible();
  await expect
    .poll(() => stored(sandbox, 'reservations', reservationId))
    .toMatchObject({ status: 'cancelled' });
});

test('deleting the account ends signed out, and leaves a nameless reservation', async ({
  phone,
  building,
  sandbox,
}) => {
  const { ana, condoId, c1 } = building;
  const { reservationId } = await book(ana, c1, at('18:00'));
  await phone.launchAs(ana, condoId);
  await phone.page.route(/deleteAccount$/, async (route) => {
    const response = await route.fetch();
    await expect(phone.text('Deleting your account')).toBeVisible();
    await route.fulfill({ response });
  });
  await phone.tab('Profile').click();
  await phone.button('Delete account').click();
  await phone.button('Delete my account').click();

  await expect(phone.text('Your account has been deleted')).toBeVisible();
  await expect(phone.button('Sign in')).toBeVisible();
  await expect.poll(() => stored(sandbox, 'users', ana.uid)).toBeNull();
  await expect
    .poll(() => stored(sandbox, 'reservations', reservationId))
    .toMatchObject({
      userId: 'deleted',
      status: 'cancelled',
    });
});
