import { Condo, book } from '../../dev/sandbox/Condo';
import { callAs, expect, test } from '../e2e/support/fixtures';
import { startingWith } from '../e2e/support/Phone';
import { at } from '../support/time';

const LONG_NAME = 'Edifício Comercial Presidente Juscelino Kubitschek, Torre Norte';

const setPermission = ({ page }, value) =>
  page.addInitScript(
    (state) => Object.defineProperty(Notification, 'permission', { value: state }),
    value,
  );

test('profile and inbox', async ({ phone, livedIn }) => {
  const { condo, bays, people } = livedIn;
  const { ana, helena } = people;
  const { t } = phone;
  await Condo.register(ana, { name: 'Paulista Tower' });
  await setPermission(phone, 'default');
  await phone.launchAs(ana, condo.condoId);
  await phone.tab(t('common.tab.Profile')).click();
  await phone.capture('profile');
  await phone.button(t('profile.edit')).click();
  await phone.capture('profile-edit');
  await phone.button(t('common.close')).click();
  await phone.button(t('profile.leave.spoken', { name: 'Jacaranda Court' })).click();
  await phone.capture('profile-leave');
  await phone.button(t('profile.leave.keep')).click();
  await phone.text(/^Plugturn \d/).evaluate((foot) => foot.scrollIntoView());
  await phone.capture('profile-end');
  await phone.button(t('profile.signOut.action')).click();
  await phone.capture('profile-sign-out');
  await phone.button(t('common.cancel')).click();
  await phone.button(t('profile.delete.action')).click();
  await phone.capture('profile-delete');
  await phone.button(t('profile.delete.confirm')).click();
  await expect(phone.button(t('profile.lastAdmin.appoint'))).toBeVisible();
  await phone.capture('profile-last-admin');
  await phone.button(t('common.cancel')).click();

  const reservation = await book(ana, bays.a1, at('22:00'), 90);
  await callAs(helena, 'cancelReservation', { ...reservation, reason: 'Floor painting' });
  await expect(phone.button(/Floor painting/)).toBeVisible();
  await phone.capture('push');
  await phone.page.reload();
  await phone.button(new RegExp(t('common.inboxUnread', { unread: '.+' }))).click();
  const marks = phone.button(startingWith(t('inbox.markOne', { title: '' })));
  await marks.nth(2).click();
  await phone.capture('inbox');
  await phone.goOffline();
  await phone.capture('inbox-offline');
});

test('a new account, a crash and an interrupted deletion', async ({ phone, sandbox, faults }) => {
  const { t } = phone;
  const { store } = sandbox.server;
  const maria = await sandbox.signUp(
    'Maria Eduarda de Albuquerque Figueiredo',
    'maria.eduarda.albuquerque@example.com',
    false,
  );
  const { condoId } = await Condo.register(maria, { name: LONG_NAME });
  await setPermission(phone, 'denied');
  await phone.launchAs(maria, condoId);
  await phone.button(t('common.inbox')).click();
  await phone.capture('inbox-empty');
  await phone.button(t('inbox.chooseNotices')).click();
  await phone.capture('account');
  await phone.goOffline();
  await phone.button(t('profile.edit')).click();
  await phone.capture('profile-edit-offline');
  await phone.button(t('common.close')).click();
  await phone.text(t('profile.togglesNote')).scrollIntoViewIfNeeded();
  await phone.capture('account-offline');
  await phone.goOnline();

  const profile = store.ref(['users', maria.uid]);
  await phone.page.route(/deleteAccount$/, (route) => route.abort());
  await phone.button(t('profile.delete.action')).click();
  await phone.button(t('profile.delete.confirm')).click();
  await expect(phone.text(t('failure.no_reply'))).toBeVisible();
  await phone.capture('profile-delete-failed');

  await profile.update({ toggles: null });
  await expect(phone.text(t('profile.crash.title'))).toBeVisible();
  await phone.capture('crash');
  expect(faults.splice(0)).toEqual([expect.stringContaining('TypeError')]);

  await profile.delete();
  await phone.button(t('profile.crash.restart')).click();
  await expect(phone.button(t('profile.delete.finish'))).toBeVisible();
  await phone.capture('deletion-interrupted');
  await phone.page.route(/deleteAccount$/, () => {});
  await phone.button(t('profile.delete.finish')).click();
  await phone.capture('deletion-running');
});

test('a push that arrives while a sheet is open', async ({ phone, building }) => {
  const { ana, helena, condoId, c1 } = building;
  const reservation = await book(ana, c1, at('Wed 18:00'));
  await Promise.all([phone.page.waitForResponse(/registerDevice$/), phone.launchAs(ana, condoId)]);
  await phone.button(`15:00, ${phone.t('common.cell.free')}`).click();
  await callAs(helena, 'cancelReservation', { ...reservation, reason: 'Floor painting' });
  await expect(phone.button(/Floor painting/)).toBeVisible();
  await phone.capture('push-over-sheet');
});
