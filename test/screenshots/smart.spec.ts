import { book } from '../../dev/sandbox/Condo';
import { expect, test } from '../e2e/support/fixtures';
import { startingWith } from '../e2e/support/Phone';
import { at } from '../support/time';

async function openSmart(phone) {
  await phone.button(startingWith(phone.t('availability.smart'))).click();
  await expect(phone.radio(phone.t('smart.preset.soon'))).toBeChecked();
}

async function captureOffline(phone, name) {
  await phone.goOffline();
  await phone.capture(name);
  await phone.goOnline();
}

test('proposals and history in a lived-in building', async ({ phone, livedIn }) => {
  const { condo, people } = livedIn;
  const { t, page } = phone;
  await phone.launchAs(people.caio, condo.condoId);
  await openSmart(phone);
  await phone.capture('smart-blocked');

  await phone.launchAs(people.ana, condo.condoId);
  await openSmart(phone);
  await phone.capture('smart');
  await captureOffline(phone, 'smart-offline');
  await page.route('**/smartProposals', (route) => route.abort());
  await phone.radio(t('smart.preset.tonight')).click();
  await expect(phone.button(t('common.retry'))).toBeVisible();
  await phone.capture('smart-failed');

  await phone.button(t('common.back')).click();
  await phone.tab(t('common.tab.History')).click();
  await expect(phone.role('group', t('practices.title'))).toBeVisible();
  await phone.capture('history');
  await phone
    .text(t('history.addKwh'))
    .first()
    .evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await phone.capture('history-rows');
  await captureOffline(phone, 'history-offline');
});

test('the queue, from a full garage to its end', async ({ phone, building }) => {
  const { condo, condoId, station, c1, c2, helena, ana, bruno } = building;
  const { t, page } = phone;
  const brunos = await book(bruno, c1, at('18:00'), 120);
  await book(helena, c2, at('17:00'), 240);
  await condo.addCharger(station, 'Visitor DC', 30, 'ccs2');
  await phone.launchAs(ana, condoId);
  await phone.tab(t('common.tab.History')).click();
  await expect(phone.text(t('history.none.completed'))).toBeVisible();
  await phone.capture('history-empty');
  await phone.button(t('reservations.findTime')).click();

  await openSmart(phone);
  if (page.viewportSize().width < 364) await phone.button(startingWith(t('smart.adjust'))).click();
  await phone.radio(t('smart.preset.tonight')).click();
  await phone.radio(t('common.connector.type2')).click();
  await phone.button(startingWith(`${t('smart.latestEnd')},`)).click();
  await phone.radio(/ 8 (June|de junho)/).click();
  await phone.capture('smart-reversed');
  await phone.field(t('smart.latestEnd')).fill('20:00');
  await phone.button(t('availability.joinQueue')).scrollIntoViewIfNeeded();
  await phone.capture('smart-no-fit');

  await phone.button(t('availability.joinQueue')).click();
  await expect(phone.field(t('queue.latestStart'))).toBeVisible();
  await phone.capture('queue-form');
  await phone.radio(t('smart.anyConnector')).click();
  await phone.text(t('queue.alreadyFits')).scrollIntoViewIfNeeded();
  await phone.capture('queue-already-fits');
  await phone.radio(t('common.connector.type2')).click();
  await phone.field(t('queue.latestStart')).fill('17:00');
  await phone.capture('queue-reversed');
  await phone.field(t('queue.latestStart')).fill('19:00');
  await helena.call('joinQueue', { condoId, durationMin: 60, latestStart: at('16:00') });
  await phone.button(t('availability.joinQueue')).click();
  await expect(phone.text(t('queue.position'))).toBeVisible();
  await phone.capture('queue-waiting');
  await phone.button(t('queue.leaveQueue.confirm')).click();
  await phone.capture('queue-leave');
  await phone.button(t('queue.leaveQueue.keep')).click();

  await phone.button(t('common.back')).click();
  await bruno.call('cancelReservation', brunos);
  await expect(phone.button(t('queue.offer.acceptBriefly'))).toBeVisible();
  await phone.capture('queue-offer-card');
  await phone.button(startingWith(t('queue.offer.held'))).click();
  await expect(phone.button(t('queue.offer.accept'))).toBeVisible();
  await phone.capture('queue-offer');
  await captureOffline(phone, 'queue-offline');
  await phone.button(t('queue.offer.decline')).click();
  await phone.capture('queue-decline');
  await phone.button(t('queue.declineOffer.confirm')).click();
  await expect(phone.button(t('queue.rejoin'))).toBeVisible();
  await phone.capture('queue-ended');
});
