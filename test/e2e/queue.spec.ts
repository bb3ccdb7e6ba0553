import { ownedBy } from './support/documents';
import { callAs, expect, test } from './support/fixtures';
import { book } from '../../dev/sandbox/Condo';
import { at } from '../support/time';

test('acceptance 8: a cancelled slot is offered with a push and a countdown, and accepted', async ({
  phone,
  sandbox,
  building: { condoId, c1, c2, helena, ana, bruno },
}) => {
  const brunos = await book(bruno, c1, at('Wed 07:00'), 60);
  await book(helena, c2, at('Wed 07:00'), 60);
  await phone.launchAs(ana, condoId);
  await phone.button(/^Smart reservation/).click();
  await phone.button(/^Earliest start, day/).click();
  await phone.radio('Wednesday 9 June').click();
  await phone.field('Earliest start').fill('07:00');
  await phone.field('Latest end').fill('08:30');
  await expect(phone.text('No slot fits. Join the queue?')).toBeVisible();

  await phone.button('Join queue').click();
  await expect(phone.field('Latest start')).toHaveValue('07:30');
  await phone.button('Join queue').click();
  await expect(phone.text('You are next')).toBeVisible();
  await phone.button('Back').click();

  await expect.poll(() => ownedBy(sandbox, 'deviceTokens', ana)).toHaveLength(1);
  await callAs(bruno, 'cancelReservation', brunos);
  await expect(phone.page.getByRole('status')).toContainText('It’s your turn');
  await phone.button(/^Held for you until 14:3\d: Bay A1, Tomorrow 07:00 – 08:00/).click();
  await expect(phone.text('After accepting, check in by 07:15.')).toBeVisible();
  await expect(phone.page.getByRole('timer')).toHaveText(/^9 min \d+ s$/);
  await phone.expectAccessible();

  await phone.button('Accept slot').click();
  await expect(phone.role('heading', 'Reservation')).toBeVisible();
  expect(await ownedBy(sandbox, 'reservations', ana)).toMatchObject([
    { start: at('Wed 07:00'), status: 'booked', provisional: false, source: 'queue' },
  ]);
  expect(await ownedBy(sandbox, 'queueEntries', ana)).toMatchObject([
    { status: 'accepted', durationMin: 60, earliestStart: at('Wed 07:00') },
  ]);
});

test('declining and expiry pass the slot on, and rejoining starts at the back', async ({
  phone,
  sandbox,
  passTo,
  building: { condoId, c1, c2, helena, ana, bruno },
}) => {
  const brunos = await book(bruno, c1, at('14:30'), 240);
  await book(helena, c2, at('14:30'), 240);
  const queueBruno = () =>
    callAs(bruno, 'joinQueue', { condoId, durationMin: 240, latestStart: at('16:00') });
  const brunosOffer = async () =>
    (await ownedBy(sandbox, 'queueEntries', bruno)).find(({ status }) => status === 'offered');
  const closure = { closureId: 'works', start: at('18:30'), end: at('23:00'), reason: 'Works' };
  await helena.call('closeCharger', { ...c1, ...closure });

  await phone.launchAs(ana, condoId);
  await phone.button(/^Join queue, nothing is free/).click();
  await phone.field('Latest start').fill('16:00');
  await phone.button('Join queue').click();
  await expect(phone.text('#1')).toBeVisible();
  await queueBruno();
  await callAs(bruno, 'cancelReservation', brunos);

  await phone.button('Decline').click();
  await expect(phone.text('Decline this slot?')).toBeVisible();
  expect(await brunosOffer()).toBeUndefined();
  await phone.button('Decline slot').click();
  await expect(phone.text('You declined the slot')).toBeVisible();
  await expect.poll(brunosOffer).toBeDefined();

  await phone.button('Rejoin queue').click();
  await expect(phone.text('#1')).toBeVisible();
  await callAs(bruno, 'declineOffer', { entryId: (await brunosOffer()).id });
  await expect(phone.button('Accept slot')).toBeVisible();
  await queueBruno();
  const ahead = await callAs(helena, 'joinQueue', {
    condoId,
    durationMin: 60,
    latestStart: at('16:00'),
  });
  await passTo(at('14:32'));
  await expect(phone.text('The offer expired')).toBeVisible();
  await expect.poll(brunosOffer).toBeDefined();
  expect(await ownedBy(sandbox, 'reservations', ana)).toEqual([]);

  await phone.button('Rejoin queue').click();
  await expect(phone.text('1 neighbour is ahead')).toBeVisible();
  await helena.call('leaveQueue', ahead);
  await expect(phone.text('You are next')).toBeVisible();
  await phone.button('Leave queue').click();
  await expect(phone.text('Leave the queue?')).toBeVisible();
  await phone.button('Leave queue').click();
  await expect(phone.text('You left the queue')).toBeVisible();
  const entries = await ownedBy(sandbox, 'queueEntries', ana);
  expect(entries.map(({ status }) => status).sort()).toEqual(['declined', 'expired', 'left']);
});
