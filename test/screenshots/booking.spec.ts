import { book } from '../../dev/sandbox/Condo';
import { expect, test } from '../e2e/support/fixtures';
import { at } from '../support/time';

test('availability and reserve', async ({ phone, livedIn }) => {
  const { condo, bays, people } = livedIn;
  const { t } = phone;
  await book(people.helena, bays.a1, at('20:00'), 90);
  await condo.setRules({ maxPerDayPerUser: 2 });
  await phone.launchAs(people.helena, condo.condoId);
  await expect(phone.role('group', 'Bay A1')).toBeVisible();
  await phone.capture('availability-admin');

  await book(people.ana, bays.a1, at('22:00'), 90);
  await condo.setRules({ maxActiveFuturePerUser: 3 });
  await phone.launchAs(people.ana, condo.condoId);
  await phone.radio(t('availability.quarter.evening')).click();
  await phone.capture('availability');

  await phone.button(/^Bay A1, .*14:30/).click();
  await phone.radio('2 h').click();
  await phone.capture('reserve');
  await phone.radio('4 h').click();
  await phone.capture('reserve-overlap');
  await phone.button(t('common.increase', { label: t('reserve.duration') })).click();
  await phone.capture('reserve-breach');
  await phone.button(t('common.chooseDay')).click();
  await phone.capture('calendar');
  await phone.button(t('common.close')).click();
  await expect(phone.button(t('reserve.confirm'))).toBeVisible();
  await phone.button(t('common.close')).click();

  await phone.button(/^Bay A1, Garage/).click();
  await phone.radio(/ 9 /).click();
  await phone.capture('availability-tomorrow');
  await phone.goOffline();
  await phone.capture('availability-offline');
  await phone.button(t('common.chooseDay')).click();
  await phone.radio(/ 14 /).click();
  await phone.capture('availability-offline-unsaved');
});

test('Reserve in a building with many chargers', async ({ phone, building }) => {
  const { t } = phone;
  const station = await building.condo.addStation('Roof', 'Level 4');
  for (let number = 1; number <= 14; number++)
    await building.condo.addCharger(station, `Roof ${number}`);
  await phone.launchAs(building.ana, building.condoId);
  await phone.capture('availability-many-chargers');
  await phone.button(`15:00, ${t('common.cell.free')}`).click();
  await phone.capture('reserve-many-chargers');
  await phone.button(t('reserve.changeCharger')).click();
  await phone.capture('reserve-charger-picker');
});
