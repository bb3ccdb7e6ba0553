import { ownedBy, reservationOf } from './support/documents';
import { expect, test } from './support/fixtures';
import { typeCode } from './support/steps';
import { book } from '../../dev/sandbox/Condo';
import { at } from '../support/time';

test('acceptance 7: a no-show frees the slot, and can be disputed', async ({
  phone,
  building,
  sandbox,
  passTo,
}) => {
  const { ana, c1, condoId } = building;
  const made = await book(ana, c1, at('Wed 10:00'));
  await passTo(at('Wed 10:10'));
  await phone.launchAs(ana, condoId);
  await expect(phone.button('Bay A1, free, 11:00 to midnight')).toBeVisible();
  await phone.button('Check in, Bay A1, by 10:15').click();

  await passTo(at('Wed 10:15'));
  expect(await reservationOf(sandbox, made)).toMatchObject({ status: 'no_show' });
  await typeCode(phone, c1.code, 'Check in');
  await expect(phone.text('Check-in closed at 10:15')).toBeVisible();
  await phone.button('See reservation').click();
  await expect(phone.text('1 no-show in the last 30 days')).toBeVisible();

  await phone.button('Dispute').click();
  await phone.field('Note').fill('The lift was stuck.');
  await phone.button('Send dispute').click();
  await expect(phone.text('Your dispute is open')).toBeVisible();
  expect(await ownedBy(sandbox, 'problems', ana)).toMatchObject([
    { ...made, kind: 'dispute', note: 'The lift was stuck.', status: 'open' },
  ]);

  await phone.button('Back').click();
  await expect(phone.button('Bay A1, free, 10:30 to midnight')).toBeVisible();
});

test('acceptance 12: the third no-show stops new bookings, and says until when', async ({
  phone,
  building,
  sandbox,
  passTo,
}) => {
  const { ana, c1, condoId } = building;
  for (const hour of ['15', '16']) {
    await book(ana, c1, at(`${hour}:00`));
    await sandbox.passTo(at(`${hour}:15`));
  }
  await book(ana, c1, at('17:00'));
  await passTo(at('16:20'));
  await phone.launchAs(ana, condoId);
  await phone.tab('Reservations').click();
  await expect(phone.text('2 no-shows in the last 30 days')).toBeVisible();

  await passTo(at('17:15'));
  const refusal = 'After repeated no-shows, you cannot book until 15 June, 17:15.';
  await expect(phone.text(refusal)).toBeVisible();
  await phone.tab('Availability').click();
  await phone.button('Bay A1, free, 17:30 to midnight').click();
  await expect(phone.page.getByRole('dialog').getByText(refusal)).toBeVisible();
  await expect(phone.button('Confirm reservation')).toBeDisabled();
  await expect(book(ana, c1, at('18:00'))).rejects.toThrow('blocked');
});
