import { allHaving, membershipOf } from './support/documents';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { TEST_PASSWORD } from '../../dev/logins';
import { at } from '../support/time';

async function askToJoin(phone: Phone, code: string) {
  await phone.field('Invite code').fill(code);
  await phone.button('Ask to join').click();
}

test('acceptance 2: a newcomer joins with the code, is approved and reaches Availability', async ({
  phone,
  sandbox,
  building: { condo, condoId, helena },
}) => {
  const nina = await sandbox.signUp('Nina Alves');
  await phone.launchAs(nina);
  await phone.button('Join with code').click();
  await phone.field('Unit').fill('12B');
  await askToJoin(phone, '00000000');
  await expect(phone.text(/^No condominium has that code/)).toBeVisible();
  await phone.expectAccessible();
  await askToJoin(phone, condo.inviteCode.toLowerCase().replace(/^..../, ' $& - '));
  await expect(phone.text('Waiting for approval')).toBeVisible();
  await phone.expectAccessible();
  expect(await membershipOf(sandbox, condoId, nina)).toMatchObject({
    status: 'pending',
    unit: '12B',
  });

  await helena.call('decideMembership', { condoId, userId: nina.uid, decision: 'approve' });
  await expect(phone.role('group', 'Bay A1')).toBeVisible();
  await phone.button('Jacaranda Court, switch condominium').click();
  await expect(phone.button('Jacaranda Court, Member · São Paulo, Open now')).toBeVisible();
  await phone.button('Back').click();
  await expect(phone.role('group', 'Bay A1')).toBeVisible();
});

test('a request is withdrawn, made again and rejected, and can be repeated a day later', async ({
  phone,
  sandbox,
  passTo,
  building: { condo, condoId, helena },
}) => {
  const nina = await condo.askToJoin(await sandbox.signUp('Nina Alves'));
  await phone.launchAs(nina);
  await phone.button('Jacaranda Court, Waiting for approval').click();
  await phone.button('Withdraw request').click();
  await expect(phone.button('Keep waiting')).toBeVisible();
  await phone.button('Withdraw request').click();
  await expect(phone.text('You need an invite code')).toBeVisible();
  await expect(phone.text('Jacaranda Court')).toHaveCount(0);
  expect(await membershipOf(sandbox, condoId, nina)).toMatchObject({ status: 'removed' });

  await phone.button('Join with code').click();
  await askToJoin(phone, condo.inviteCode);
  await expect(phone.text('Waiting for approval')).toBeVisible();
  await helena.call('decideMembership', { condoId, userId: nina.uid, decision: 'reject' });
  await expect(phone.text('Your request was not approved')).toBeVisible();
  await phone.button('See your condominiums').click();
  await expect(phone.text(/You can ask to join again on 9 June, 14:20/)).toBeVisible();

  await passTo(at('Wed 14:21'));
  await phone.button(/^Jacaranda Court, Your request was not approved/).click();
  await askToJoin(phone, condo.inviteCode);
  await expect(phone.text('Waiting for approval')).toBeVisible();
});

test('a member registers a condominium, and has another role in each', async ({
  phone,
  sandbox,
  building: { ana, condoId },
}) => {
  await phone.launchAs(ana, condoId);
  await phone.button('Jacaranda Court, switch condominium').click();
  await phone.button('Register a condominium').click();
  await phone.field('Name').fill('Harbour Tower');
  await phone.radio('Commercial').click();
  await phone.button('Register condominium').click();
  await expect(phone.text('City is required.')).toBeVisible();
  await phone.expectAccessible();
  await phone.field('City').fill('Bogotá');
  await phone.button(/^Time zone, Sao Paulo/).click();
  await phone.field('Search by city or country').fill('BOGOTÁ');
  await phone.button(/^Bogotá, Colombia/).click();
  await phone.button('Register condominium').click();

  await expect(phone.tab(/^Overview/)).toHaveAttribute('aria-selected', 'true');
  expect(await allHaving(sandbox, 'condominiums', 'createdBy', ana.uid)).toMatchObject([
    { name: 'Harbour Tower', type: 'commercial', city: 'Bogotá', timeZone: 'America/Bogota' },
  ]);
  await phone.button(/Harbour Tower, switch condominium$/).click();
  await expect(phone.button('Harbour Tower, Administrator · Bogotá, Open now')).toBeVisible();
  await phone.button('Jacaranda Court, Member · São Paulo').click();
  await expect(phone.role('group', 'Bay A1')).toBeVisible();
  await expect(phone.button('Manage')).toHaveCount(0);
});

test('an invitation outlasts signing up, and is followed only once', async ({
  phone,
  building: { condo },
}) => {
  await phone.page.goto(`/join/${condo.inviteCode}`);
  await expect(phone.text(/^You are invited to a condominium/)).toBeVisible();
  await phone.button('Sign up').click();
  await phone.field('Name').fill('Nina Alves');
  await phone.field('E-mail').fill('nina@example.com');
  await phone.field('Password').fill(TEST_PASSWORD);
  await phone.button('Create account').click();
  await expect(phone.field('Invite code')).toHaveValue(condo.inviteCode);
  await phone.button('Ask to join').click();
  await expect(phone.text('Waiting for approval')).toBeVisible();
  await phone.button('Back').click();
  await expect(phone.text('Your condominiums')).toBeVisible();
  await expect(phone.button('Back')).toHaveCount(0);

  await phone.page.reload();
  await phone.button('Withdraw your request to Jacaranda Court').click();
  await phone.button('Withdraw request').click();
  await expect(phone.text('You need an invite code')).toBeVisible();
});

test('a removed member’s open app returns to the picker at once', async ({
  phone,
  building: { ana, helena, condoId },
}) => {
  await phone.launchAs(ana, condoId);
  await phone.button(/^Bay A1, free, 14:30 to midnight/).click();
  await expect(phone.button('Confirm reservation')).toBeVisible();
  await helena.call('removeMember', { condoId, userId: ana.uid });
  await expect(phone.text(/^An administrator removed you/)).toBeVisible();
  await expect(phone.button('Join with code')).toBeVisible();
  await expect(phone.button('Back')).toHaveCount(0);
  await expect(phone.text('Bay A1')).toHaveCount(0);
});
