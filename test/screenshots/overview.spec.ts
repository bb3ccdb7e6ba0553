import { dayLabel } from '@domain/time/labels';

import { usagePage } from '@/screens/admin/usage/usagePage';

import { Condo, book } from '../../dev/sandbox/Condo';
import { expect, test } from '../e2e/support/fixtures';
import { startingWith, type Phone } from '../e2e/support/Phone';
import { aCondominium } from '../support/records';
import { at } from '../support/time';

const A4_INSIDE_MARGINS = { width: 688, height: 1000 };

const scrollTo = (phone: Phone, heading: string) =>
  phone.role('heading', heading).evaluate((element) => element.scrollIntoView());

async function openFromSettings(phone: Phone, screen: 'Activity' | 'UsageReport') {
  await phone.tab(phone.t('common.tab.Settings')).click();
  await phone.button(startingWith(phone.t(`settings.${screen}.title`))).click();
}

test('a lived-in building', async ({ phone, livedIn, passTo }) => {
  const { condo, bays, people } = livedIn;
  const { t } = phone;
  const visit = await book(people.ana, bays.visitor, at('16:00'));
  const note = 'The screen stays dark, even after plugging in again.';
  await people.ana.call('reportProblem', { ...visit, kind: 'broken', note });
  await phone.launchAs(people.helena, condo.condoId, 'manage');
  await expect(phone.button(/^Bay A2, .*Bruno Lima/)).toBeVisible();
  await phone.capture('overview');
  await scrollTo(phone, t('overview.occupancy'));
  await phone.capture('overview-occupancy');
  await phone.button(t('demand.show')).click();
  await expect(phone.text(t('demand.full'))).toBeVisible();
  await scrollTo(phone, t('demand.title'));
  await phone.capture('overview-demand');
  await phone.button(startingWith(t('overview.inQueue'))).click();
  await phone.capture('overview-queue');
  await phone.button(t('common.close')).click();

  await phone.button(startingWith(t('problems.kind.broken', { charger: 'Visitor DC' }))).click();
  await expect(phone.button(/^Caio/)).toBeVisible();
  await phone.capture('problems');
  await phone.button(t('schedule.excuseNoShow.action')).click();
  await phone.capture('problems-excuse');
  await phone.button(t('schedule.excuseNoShow.confirm')).click();
  await expect(phone.text(t('problems.resolved'))).toBeVisible();
  await phone.button(t('problems.resolve')).click();
  await expect(phone.text(t('problems.none'))).toBeVisible();
  await phone.capture('problems-resolved');
  await phone.button(t('common.back')).click();

  await passTo(at('16:05'));
  await phone.tab(t('common.tab.Schedule')).click();
  await expect(phone.text(t('schedule.overstaying')).last()).toBeVisible();
  await phone.capture('schedule');
  await phone.button(/^Bruno Lima/).click();
  await phone.capture('schedule-reservation');
  await phone.button(t('common.close')).click();
  await phone.button(/^Ana Souza/).click();
  await phone.button(t('schedule.cancelReservation.action')).click();
  await phone.button(t('schedule.cancelReservation.confirm')).click();
  await phone.capture('schedule-cancel');
  await phone.field(t('field.reason')).fill(t('schedule.reasonExample'));
  await phone.button(t('schedule.cancelReservation.confirm')).click();
  await phone.button(t('schedule.charger')).click();
  await phone.capture('schedule-chargers');
  await phone.radio('Visitor DC').click();
  await phone.button(t('schedule.status')).click();
  await phone.capture('schedule-statuses');
  await phone.radio(t('common.status.no_show')).click();
  await phone.capture('schedule-empty');
  await phone.radio(t('schedule.anyDate')).click();
  await phone.capture('schedule-filtered');

  await openFromSettings(phone, 'Activity');
  await phone.capture('activity');
  await phone.button(t('common.back')).click();

  await openFromSettings(phone, 'UsageReport');
  await phone.button(t('common.previousMonth')).click();
  await phone.capture('usage');
  await phone.button(startingWith(t('reports.price'))).click();
  await phone.capture('usage-price');
  await phone.button(t('common.close')).click();
  await phone.radio(t('reports.by.members')).click();
  await phone.radio(t('reports.by.members')).evaluate((element) => element.scrollIntoView());
  await phone.capture('usage-members');

  const paper = usagePage({
    report: await people.helena.call('usageReport', { condoId: condo.condoId, month: '2027-05' }),
    condo: aCondominium({ pricePerKwh: 0.92, currency: 'BRL' }),
    monthName: dayLabel('2027-05-01', 'month', phone.language),
    printedAt: dayLabel('2027-06-08', 'long', phone.language),
    language: phone.language,
    t,
  });
  await phone.page.goto('about:blank');
  await phone.page.setViewportSize(A4_INSIDE_MARGINS);
  await phone.page.setContent(paper);
  await phone.capture('usage-printed');
});

test('a new building, failing and offline', async ({ phone, sandbox }) => {
  const { t, page } = phone;
  const condo = await Condo.register(await sandbox.signUp('Helena Prado'));
  await phone.launchAs(condo.admin, condo.condoId, 'manage');
  await expect(phone.text(t('setUp.title'))).toBeVisible();
  await phone.capture('overview-new');
  await phone.button(startingWith(t('setUp.step.rules'))).click();
  await phone.capture('overview-presets');
  await phone.button(t('common.close')).click();

  await openFromSettings(phone, 'Activity');
  await phone.capture('activity-empty');
  await phone.button(t('common.back')).click();

  await page.route(/usageReport$/, (route) => route.abort());
  await openFromSettings(phone, 'UsageReport');
  await phone.capture('usage-failed');
  await page.unroute(/usageReport$/);
  await phone.button(t('common.retry')).click();
  await phone.capture('usage-empty');
  await phone.button(t('common.back')).click();

  const station = await condo.addStation('Residents’ garage', 'Garage B2');
  await condo.addCharger(station, 'The long bay beside the service lift and the bicycle racks');
  await condo.setRules({});
  await phone.tab(t('common.tab.Overview')).click();
  await expect(phone.text(t('setUp.progress', { done: 2, total: 4 }))).toBeVisible();
  await phone.goOffline();
  await phone.capture('overview-offline');
  await phone.tab(t('common.tab.Schedule')).click();
  await phone.capture('schedule-offline');
});
