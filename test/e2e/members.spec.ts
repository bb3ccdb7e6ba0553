import { allOf, membershipOf, stored } from './support/documents';
import { expect, test } from './support/fixtures';
import { manage } from './support/steps';
import { book } from '../../dev/sandbox/Condo';
import { at } from '../support/time';

test('several requests are approved at once, and the invite code is regenerated', async ({
  sandbox,
  building,
  phone,
}) => {
  const { condo, condoId } = building;
  const askers = await Promise.all(
    ['Marta Reis', 'Fábio Araújo', 'Jon Okafor'].map(async (name) =>
      condo.askToJoin(await sandbox.signUp(name)),
    ),
  );
  await phone.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await manage(phone, condo, 'Members');
  await phone.button('Approve several').click();
  await phone.role('checkbox', /^Jon Okafor/).click();
  await phone.button('Approve 2 requests').click();
  await phone.button('Reject Jon Okafor').click();
  await phone.button('Reject request').click();
  await expect(phone.text('The request from Jon Okafor was rejected')).toBeVisible();
  const decided = await Promise.all(askers.map((asker) => membershipOf(sandbox, condoId, asker)));
  expect(decided.map(({ status }) => status)).toEqual(['approved', 'approved', 'rejected']);
  await phone.expectAccessible();

  await phone.button('Regenerate').click();
  await phone.button('Regenerate code').click();
  await expect(phone.text(condo.inviteCode)).toHaveCount(0);
  const [{ id: code }] = await allOf(sandbox, 'inviteCodes', condoId);
  await phone.button('Share invitation').click();
  await expect
    .poll(() => phone.page.evaluate(() => navigator.clipboard.readText()))
    .toContain(`/join/${code}`);

  await phone.field('Search by name, unit or plate').fill('ARAUJO');
  await expect(phone.button(/^Ana Souza/)).toHaveCount(0);
  await expect(phone.button('Fábio Araújo')).toBeVisible();
});

test('a member’s page lifts a block, removes, appoints and steps down', async ({
  sandbox,
  building,
  phone,
  passTo,
}) => {
  const { condo, condoId, c1, ana, bruno, helena } = building;
  await condo.setRules({ noShowLimit: 1 });
  await book(bruno, c1, at('14:30'));
  const { reservationId } = await book(bruno, c1, at('Wed 18:00'));
  await passTo(at('15:00'));
  await manage(phone, condo, 'Members');

  await phone.button('Bruno Lima, Unit 5C, Blocked').click();
  await expect(phone.button(/^Today 14:30 – 15:30.*No-show/)).toBeVisible();
  await phone.expectAccessible();
  await phone.button('Lift block').click();
  await expect(phone.text('Blocked after no-shows')).toHaveCount(0);
  expect(await allOf(sandbox, 'blocks', condoId)).toEqual([]);
  await phone.button('Change unit').click();
  await phone.field('Unit').fill(' 5D ');
  await phone.button('Save').click();
  await expect(phone.text('5D')).toBeVisible();
  await phone.button('Remove member').dblclick();
  await expect(phone.text(/^1 reservation will be cancelled/)).toBeVisible();
  await phone.button('Remove member').click();
  await expect(phone.text('Bruno Lima was removed')).toBeVisible();
  await expect(phone.text('Not a member now')).toBeVisible();
  expect(await stored(sandbox, 'reservations', reservationId)).toMatchObject({
    status: 'cancelled',
  });

  async function changeRole(name: RegExp, action: string) {
    await phone.button('Back').click();
    await phone.button(name).click();
    await phone.button(action).click();
    await phone.page.getByRole('dialog').getByRole('button', { name: action }).click();
  }
  await changeRole(/^Helena Prado/, 'Step down');
  await expect(phone.text(/^Appoint another administrator/)).toBeVisible();
  await phone.button('Cancel').click();
  await changeRole(/^Ana Souza/, 'Make administrator');
  await changeRole(/^Helena Prado/, 'Step down');
  await expect(phone.tab('Availability')).toBeVisible();
  expect([
    await membershipOf(sandbox, condoId, ana),
    await membershipOf(sandbox, condoId, helena),
  ]).toMatchObject([{ role: 'admin' }, { role: 'member' }]);
});
