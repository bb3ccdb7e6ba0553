import { memberKey } from '@domain/model/collections';

import { stored } from './support/documents';
import { expect, test } from './support/fixtures';
import { book } from '../../dev/sandbox/Condo';
import { at } from '../support/time';

test('a reservation is found by its filters and cancelled with a reason that reaches the member', async ({
  phone,
  sandbox,
  building: { condoId, c1, c2, helena, ana, bruno },
}) => {
  await book(bruno, c1, at('18:00'));
  await book(bruno, c1, at('Wed 18:00'));
  const { reservationId } = await book(ana, c2, at('Wed 09:00'));
  await phone.launchAs(helena, condoId, 'manage');
  await phone.tab('Schedule').click();
  const rows = phone.button(/, Booked$/);
  await expect(rows).toHaveText([/Bruno Lima.*18:00.*Bay A1 · Unit 5C/s]);
  await phone.expectAccessible();
  await phone.radio('Tomorrow').click();
  await expect(rows).toHaveText([/Ana Souza/, /Bruno Lima/]);
  await phone.button('Charger').click();
  await phone.radio('Bay A2').click();
  await expect(rows).toHaveText([/Ana Souza/]);

  await rows.click();
  await phone.button('Cancel reservation').click();
  await phone.button('Cancel and notify').click();
  await expect(phone.field('Reason')).toHaveAttribute('aria-invalid', 'true');
  await phone.field('Reason').fill('The floor is being painted');
  await phone.button('Cancel and notify').click();
  await expect(phone.button(/^Ana Souza, .* Cancelled$/)).toBeVisible();
  expect(await stored(sandbox, 'reservations', reservationId)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'The floor is being painted',
  });

  await phone.button('Status').click();
  await phone.radio('Booked').click();
  await phone.button('Show all reservations').click();
  await expect(rows).toHaveCount(2);

  await phone.launchAs(ana, condoId);
  await phone.button(/^Notifications/).click();
  await expect(phone.text(/The floor is being painted/)).toBeVisible();
});

test('excusing a disputed no-show lifts the block, and the log says who did it', async ({
  phone,
  sandbox,
  building: { condo, condoId, c1, helena, ana },
  passTo,
}) => {
  const block = () => stored(sandbox, 'blocks', memberKey(condoId, ana.uid));
  await condo.setRules({ noShowLimit: 1 });
  const missed = await book(ana, c1, at('15:00'));
  await passTo(at('15:20'));
  await ana.call('reportProblem', { ...missed, kind: 'dispute', note: 'I had no signal.' });
  expect(await block()).not.toBeNull();

  await phone.launchAs(helena, condoId, 'manage');
  await phone.button('No-shows: 1').click();
  await expect(phone.radio('Any date')).toBeChecked();
  await expect(phone.button('No-show')).toBeVisible();
  await phone.tab('Overview').click();
  await phone.button(/^No-show disputed at Bay A1, Ana Souza/).click();
  await expect(phone.text('I had no signal.')).toBeVisible();
  await phone.expectAccessible();
  await phone.button('Excuse no-show').click();
  await phone.button('Excuse it').click();
  await expect(phone.text('No open problems')).toBeVisible();
  expect(await block()).toBeNull();

  await phone.button('Back').click();
  await expect(phone.button('No-shows: 0')).toBeVisible();
  await phone.tab('Settings').click();
  await phone.button(/^Activity log/).click();
  await expect(phone.text('Helena Prado excused Ana Souza’s no-show at Bay A1')).toBeVisible();
  await expect(phone.text('Helena Prado approved Bruno Lima')).toBeVisible();
  await phone.expectAccessible();
});
