import path from 'node:path';

import { Condo } from '../../dev/sandbox/Condo';
import { LOCAL } from '../../dev/stack/command';
import { expect, test } from '../e2e/support/fixtures';
import { startingWith, type Phone } from '../e2e/support/Phone';

const openTab = (phone: Phone, tab: string) =>
  phone.tab(startingWith(phone.t(`common.tab.${tab}`))).click();

async function captureSheet(phone: Phone, opener: string, name: string) {
  await phone.button(opener).click();
  await phone.capture(name);
  await phone.button(phone.t('common.close')).click();
}

async function captureFrom(phone: Phone, text: string, name: string) {
  await phone.text(text).evaluate((element) => element.scrollIntoView());
  await phone.capture(name);
}

async function members(phone: Phone) {
  const { t } = phone;
  await openTab(phone, 'Members');
  await phone.capture('members');
  await captureSheet(phone, t('invite.regenerate'), 'members-regenerate');
  await captureSheet(phone, t('members.rejectName', { name: 'Jon Okafor' }), 'members-reject');
  await phone.button(t('members.approveSeveral')).click();
  await phone.capture('members-several');
  await phone.button(t('common.cancel')).click();
  await phone.button(/^Jon Okafor/).click();
  await phone.capture('member-pending');
  await phone.button(t('common.back')).click();
  await phone.button(/^Caio Nunes/).click();
  await phone.capture('member');
  await captureSheet(phone, t('member.appoint.action'), 'member-appoint');
  await captureSheet(phone, t('member.remove.action'), 'member-remove');
  await phone.button(t('common.back')).click();
  await phone.field(t('members.search')).fill('zzz');
  await phone.capture('members-no-match');
}

async function chargers(phone: Phone) {
  const { t } = phone;
  await openTab(phone, 'Chargers');
  await phone.capture('chargers');
  await captureSheet(phone, t('charger.qrOf', { label: 'Bay A1' }), 'chargers-qr');
  await captureSheet(phone, t('station.editName', { name: 'Residents’ garage' }), 'station-edit');
  await phone.button(t('chargers.add')).click();
  await phone.radio('5').click();
  await phone.capture('chargers-add');
  await phone.button(t('common.close')).click();
  await phone.button(t('common.discard')).click();
  await phone.button(/^Visitor DC, /).click();
  await captureFrom(phone, t('closures.title'), 'charger-closures');
  await phone.button(t('common.back')).click();
  await phone.button(/^Bay A1, /).click();
  await phone.capture('charger');
  await captureSheet(phone, t('charger.edit'), 'charger-edit');
  await captureSheet(phone, t('closures.add'), 'charger-close');
  await captureSheet(phone, t('charger.deactivate'), 'charger-deactivate');
  await phone.button(t('charger.print')).click();
  await phone.button(t('common.back')).click();

  const paper = await phone.page.context().newPage();
  await paper.setViewportSize({ width: 794, height: 1123 });
  await paper.setContent(await phone.page.locator('iframe[srcdoc]').getAttribute('srcdoc'));
  await paper.addStyleTag({ content: 'body { padding: 16mm }' });
  await paper.screenshot({ path: path.join(LOCAL, 'screenshots', `poster.${phone.language}.png`) });
  await paper.close();
}

async function settings(phone: Phone) {
  const { t } = phone;
  await openTab(phone, 'Settings');
  await phone.capture('settings');
  await phone.button(startingWith(t('settings.details'))).click();
  await phone.capture('condominium-details');
  await phone.button(t('common.back')).click();
  await phone.button(startingWith(t('rules.title'))).click();
  await phone.capture('rules');
  await captureFrom(phone, t('rules.group.length'), 'rules-length');
  await phone.role('switch', t('rules.alwaysOpen')).click();
  await phone.field(t('rules.label.advanceDays')).fill('99');
  await captureFrom(phone, t('rules.group.hours'), 'rules-invalid');
}

test('members, chargers, settings and rules', async ({ phone, livedIn }) => {
  test.slow();
  const { condo, people } = livedIn;
  await phone.page.addInitScript(() => (window.print = () => {}));
  await phone.launchAs(people.helena, condo.condoId, 'manage');
  await members(phone);
  await chargers(phone);
  await settings(phone);

  await phone.launchAs(people.ana, condo.condoId);
  await openTab(phone, 'Profile');
  await phone.button(phone.t('houseRules.title')).click();
  await phone.capture('house-rules');
});

test('a new building', async ({ phone, sandbox }) => {
  const { t } = phone;
  const condo = await Condo.register(await sandbox.signUp('Helena Prado'));
  await phone.launchAs(condo.admin, condo.condoId, 'manage');
  await openTab(phone, 'Members');
  await phone.capture('members-empty');
  await phone.button(/^Helena Prado/).click();
  await phone.button(t('member.stepDown.action')).click();
  await expect(phone.text(t('member.stepDown.body'))).toBeVisible();
  await phone.button(t('member.stepDown.action')).click();
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await phone.capture('member-last-admin');
  await phone.button(t('common.cancel')).click();
  await phone.button(t('common.back')).click();
  await openTab(phone, 'Settings');
  await captureSheet(phone, `${t('settings.close')}, ${t('settings.closeHint')}`, 'settings-close');
  await openTab(phone, 'Chargers');
  await phone.capture('chargers-empty');
  await phone.button(t('chargers.addFirst')).click();
  await phone.capture('chargers-first');
  await captureSheet(phone, t('chargers.addCount', { count: 1 }), 'chargers-first-invalid');
  await phone.goOffline();
  await openTab(phone, 'Members');
  await expect(phone.button(t('invite.regenerate'))).toBeDisabled();
  await phone.capture('members-offline');
});
