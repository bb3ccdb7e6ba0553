import { WITH_CAMERA, holdUp } from './support/camera';
import { reservationOf } from './support/documents';
import { expect, test } from './support/fixtures';
import { book } from '../../dev/sandbox/Condo';
import { at } from '../support/time';

test.use(WITH_CAMERA);

test('acceptance 9: another charger’s QR code is refused, and the right one checks in', async ({
  phone,
  building,
  sandbox,
}) => {
  const { ana, c1, c2, condoId } = building;
  const made = await book(ana, c1, at('14:30'));
  await holdUp(c2.code);
  await phone.launchAs(ana, condoId);

  await phone.button('Scan').click();
  await expect(phone.text('Wrong charger')).toBeVisible();
  await expect(phone.text('Look for the code on Bay A1.')).toBeVisible();
  expect(await reservationOf(sandbox, made)).toMatchObject({ status: 'booked' });
  await phone.expectAccessible();
  await phone.button('Close').click();

  await holdUp(c1.code);
  await phone.button('Check in, Bay A1, by 14:45').click();
  await expect(phone.text('Active')).toBeVisible();
  expect(await reservationOf(sandbox, made)).toMatchObject({ status: 'active' });
});
