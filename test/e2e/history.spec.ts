import { DAY } from '@domain/time/units';

import { allHaving, reservationOf } from './support/documents';
import { expect, test } from './support/fixtures';
import { Story } from '../../dev/seed/story';
import { at } from '../support/time';

test('History pages, filters, takes a missing kWh and books a time again', async ({
  phone,
  sandbox,
  building: { condoId, c2, ana },
}) => {
  const story = new Story(sandbox.now);
  const visit = (start, plan) =>
    story.visit({ person: ana, bay: c2, start, durationMin: 120, ...plan });
  const unmetered = visit(at('Mon 19:00'), { arrives: 2, leaves: 12 });
  visit(at('2027-06-04 08:00'), { arrives: -2, kWh: 21 });
  visit(at('2027-06-03 08:00'), { arrives: 0, kWh: 9 });
  visit(at('2027-06-02 18:00'), {});
  for (let day = 0; day < 18; day++) visit(at('2027-04-30 10:00') + day * DAY, { cancels: true });
  await story.play(sandbox);

  await phone.launchAs(ana, condoId);
  await phone.tab('History').click();
  const practices = phone.role('group', 'Practices');
  await expect(practices).toContainText(/75%On-time check-ins4 minAverage overstay30kWh entered/);
  await expect(phone.button('Mon 7, 19:02–21:12, Bay A2, 12 min over')).toBeVisible();
  await phone.expectAccessible();

  await phone.button(/^Add kWh: Mon 7/).click();
  await phone.page.getByRole('dialog').getByRole('textbox').fill('14,2');
  await phone.button('Save').click();
  await expect(practices).toContainText('44kWh entered');
  expect(await reservationOf(sandbox, unmetered)).toMatchObject({ kWh: 14.2 });

  await practices.hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    expect(await phone.role('heading', 'April 2027').isVisible()).toBe(true);
  }).toPass({ intervals: [100] });

  await phone.radio('Missed').click();
  await expect(phone.button(/^Book again/)).toHaveCount(1);
  await phone.button('Wed 2, 18:00–20:00, Bay A2, No-show').click();
  await expect(phone.role('heading', 'Reservation')).toBeVisible();
  await phone.button('Back').click();
  await phone.button(/^Book again: /).click();
  await phone.button('Confirm reservation').click();
  await expect(phone.role('heading', 'Reservation')).toBeVisible();
  expect(await allHaving(sandbox, 'reservations', 'status', 'booked')).toMatchObject([
    { chargerId: c2.chargerId, start: at('18:00'), end: at('20:00') },
  ]);
});
