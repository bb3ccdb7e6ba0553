import { book } from '../../dev/sandbox/Condo';
import { WITH_CAMERA, holdUp } from '../e2e/support/camera';
import { expect, test } from '../e2e/support/fixtures';
import { startingWith } from '../e2e/support/Phone';
import { at } from '../support/time';

test.use(WITH_CAMERA);

test('a reservation from booking to check-out', async ({ phone, building, passTo }) => {
  const { condo, station, ana, bruno, helena, c1, c2, condoId } = building;
  const { t } = phone;
  const card = (phase) => phone.button(startingWith(t(`reservations.phase.${phase}`)));
  const back = () => phone.button(t('common.back')).click();
  const close = () => phone.button(t('common.close')).click();
  await holdUp(c2.code);
  await condo.addCharger(station, 'Visitor DC', 30, 'ccs2');
  await phone.launchAs(ana, condoId);
  await phone.tab(t('common.tab.Reservations')).click();
  await phone.capture('reservations-empty');

  const before = await book(bruno, c1, at('18:45'));
  const made = await book(ana, c1, at('20:00'), 90);
  await book(ana, c2, at('Thu 22:00'), 240);
  await book(helena, c1, at('22:00'));
  await expect(phone.text(t('reservations.later'))).toBeVisible();
  await phone.capture('reservations-waiting');
  await card('waiting').click();
  await phone.capture('reservation-booked');
  await phone.button(startingWith(t('common.cancel'))).click();
  await phone.capture('reservation-cancel');
  await close();

  await passTo(at('18:45'));
  await bruno.call('checkIn', { ...before, code: c1.code });
  await passTo(at('19:56'));
  await expect(phone.text(t('reservation.occupied'))).toBeVisible();
  await phone.capture('reservation-occupied');
  await phone.button(t('reservation.reportOccupied')).click();
  await phone.capture('reservation-report');
  await phone.button(t('trouble.send')).click();
  await expect(phone.button(/^Bay A2/)).toBeVisible();
  await phone.capture('reservation-move');
  await close();
  await back();
  await bruno.call('checkOut', before);
  await phone.capture('reservations');

  await phone.button(t('reservations.checkIn')).click();
  await expect(phone.text(t('failure.wrong_charger'))).toBeVisible();
  await phone.capture('scanner-wrong-charger');
  await phone.goOffline();
  await phone.button(t('scan.again')).click();
  await expect(phone.text(t('scan.kept'))).toBeVisible();
  await phone.capture('scanner-offline');
  await close();
  await phone.capture('reservations-offline');
  await phone.goOnline();

  await ana.call('checkIn', { ...made, code: c1.code });
  await passTo(at('20:56'));
  await phone.launchAs(ana, condoId);
  await phone.capture('availability-charging');
  await phone.button(startingWith(t('reservations.checkOut'))).click();
  await phone.capture('reservation-check-out');
  await close();
  await phone.capture('reservation-active');
  await phone.button(t('extend.title')).click();
  await phone.radio('1 h').click();
  await phone.capture('reservation-extend');
  await close();

  await passTo(at('21:42'));
  await expect(phone.text(t('reservations.phase.overstaying'))).toBeVisible();
  await phone.capture('reservation-overstaying');
  await back();
  await phone.tab(t('common.tab.Reservations')).click();
  await phone.capture('reservations-overstaying');
  await card('overstaying').click();
  await ana.call('checkOut', { ...made, kWh: 11.8 });
  await expect(phone.text(t('reservation.outcome.completed'))).toBeVisible();
  await phone.capture('reservation-completed');
});

test('reservations that end badly, and a free charger', async ({ phone, building, passTo }) => {
  const { ana, helena, c1, c2, condoId } = building;
  const { t } = phone;
  const next = phone.button(startingWith(t('reservations.phase.waiting')));
  const called = await book(ana, c2, at('18:00'));
  await holdUp(c1.code);
  await phone.launchAs(ana, condoId);
  await phone.tab(t('common.tab.Reservations')).click();
  await next.click();
  await helena.call('cancelReservation', {
    ...called,
    reason: 'The garage floor is being painted.',
  });
  await expect(phone.text(t('field.reason'))).toBeVisible();
  await phone.capture('reservation-cancelled');
  await phone.button(t('common.back')).click();

  await book(ana, c1, at('15:00'));
  await next.click();
  await passTo(at('15:17'));
  await expect(phone.button(t('trouble.dispute'))).toBeVisible();
  await phone.capture('reservation-no-show');
  await phone.button(t('trouble.dispute')).click();
  await phone.page.route(/reportProblem$/, (route) => route.abort());
  await phone.button(t('trouble.sendDispute')).click();
  await expect(phone.text(t('failure.no_reply'))).toBeVisible();
  await phone.capture('reservation-dispute-failed');
  await phone.button(t('common.close')).click();
  await phone.button(t('common.back')).click();

  await phone.button(t('common.tab.Scan')).click();
  await expect(phone.text(t('scan.free', { charger: 'Bay A1' }))).toBeVisible();
  await phone.capture('scanner-free-charger');
  await phone.button(t('common.close')).click();
  await expect(phone.button(t('scan.type'))).toBeVisible();
  await phone.capture('scanner');
  await phone.button(t('common.close')).click();

  await phone.page.context().clearPermissions();
  await phone.page.context().grantPermissions([]);
  await phone.button(t('common.tab.Scan')).click();
  await phone.field(t('scan.code')).fill('K7M');
  await phone.capture('scanner-camera-denied');
});

test('a charge with a reservation right after it', async ({ phone, building }) => {
  const { ana, bruno, condoId, c1 } = building;
  const { t } = phone;
  await ana.call('checkIn', { ...(await book(ana, c1, at('14:30'))), code: c1.code });
  await book(bruno, c1, at('15:30'));
  await phone.launchAs(ana, condoId);
  await phone.button(startingWith(t('reservations.checkOut'))).click();
  await phone.button(t('common.close')).click();
  await phone.button(t('extend.title')).click();
  await phone.capture('reservation-extend-unavailable');
});
