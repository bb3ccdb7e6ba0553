import { MINUTE } from '@domain/time/units';

import { ownedBy, stored } from './support/documents';
import { callAs, expect, test } from './support/fixtures';
import { Condo, book } from '../../dev/sandbox/Condo';
import { mailTo } from '../support/mailbox';
import { at } from '../support/time';

const unreadOf = async (sandbox, person) =>
  (await ownedBy(sandbox, 'notifications', person)).filter(({ readAt }) => readAt === null);

test('the inbox counts what is unread, and a notice opens its subject in another condominium', async ({
  phone,
  building,
  sandbox,
}) => {
  const { ana, bruno, condoId } = building;
  const tower = await Condo.register(ana, { name: 'Paulista Tower' });
  await tower.askToJoin(bruno, 'Suite 12');
  await phone.page.addInitScript(() =>
    Object.defineProperty(Notification, 'permission', { value: 'denied' }),
  );
  await phone.launchAs(ana, condoId);
  await phone.button('Notifications, 2 unread').click();
  await expect(phone.text(/To allow notifications, open the site settings/)).toBeVisible();

  await phone.button('Mark as read: Welcome to Jacaranda Court').click();
  await expect(phone.button(/^Mark as read/)).toHaveCount(1);
  await phone.expectAccessible();
  await phone.button(/^New request to join, unread, Bruno Lima \(Suite 12\)/).click();
  await expect(phone.tab('Members')).toHaveAttribute('aria-selected', 'true');
  await expect(phone.button(/Paulista Tower, switch condominium/)).toBeVisible();
  await expect(phone.button('Notifications')).toBeVisible();
  expect(await unreadOf(sandbox, ana)).toEqual([]);
});

test('marking all as read covers the pages that were never opened', async ({
  phone,
  building,
  sandbox,
}) => {
  const { ana, condoId } = building;
  const { store } = sandbox.server;
  const [welcome] = await ownedBy(sandbox, 'notifications', ana);
  const copies = store.db.batch();
  for (let age = 1; age <= 120; age++) {
    const copy = {
      id: `old-${age}`,
      condoName: `Block ${age}`,
      createdAt: new Date(sandbox.now - age * MINUTE),
    };
    copies.set(store.ref(['notifications', copy.id]), { ...welcome, ...copy });
  }
  await copies.commit();

  await phone.launchAs(ana, condoId);
  await phone.button('Notifications, 9+ unread').click();
  await phone.button('Mark all as read').click();
  await expect(phone.text('You are all caught up')).toBeVisible();
  expect(await unreadOf(sandbox, ana)).toEqual([]);

  await phone.text('Welcome to Block 19').scrollIntoViewIfNeeded();
  await expect(phone.text('Welcome to Block 25')).toBeVisible();
});

test('a cancellation arrives by push and e-mail, as the toggles allow', async ({
  phone,
  building,
  sandbox,
}) => {
  const { ana, helena, condoId, c1 } = building;
  const earlierMail = (await mailTo(ana.email)).length;
  const cancelFor = async (reason) =>
    callAs(helena, 'cancelReservation', { ...(await book(ana, c1, at('18:00'))), reason });
  await phone.launchAs(ana, condoId);
  await phone.tab('Profile').click();
  await expect.poll(() => ownedBy(sandbox, 'deviceTokens', ana)).toHaveLength(1);

  await cancelFor('Floor painting');
  await phone.button(/^Reservation cancelled\. Bay A1, 8 June, 18:00.*Floor painting/).click();
  await expect(phone.role('heading', 'Reservation')).toBeVisible();
  expect((await mailTo(ana.email))[0].text).toContain('Floor painting');
  await expect.poll(() => unreadOf(sandbox, ana)).toMatchObject([{ topic: 'approved' }]);

  await phone.button('Back').click();
  await phone.role('switch', 'Also by e-mail').click();
  await expect
    .poll(() => stored(sandbox, 'users', ana.uid))
    .toMatchObject({ toggles: { email: false, building: true } });
  await cancelFor('Power cut');
  await expect(phone.button(/^Reservation cancelled.*Power cut/)).toBeVisible();
  expect(await mailTo(ana.email)).toHaveLength(earlierMail + 1);
});
