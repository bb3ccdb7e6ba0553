import { EMAIL_CODE_PAUSE } from '@domain/text/codes';
import { SECOND } from '@domain/time/units';

import { allHaving } from './support/documents';
import { expect, test } from './support/fixtures';
import { signInOverHttp, type Phone } from './support/Phone';
import { TEST_PASSWORD } from '../../dev/logins';
import { mailTo } from '../support/mailbox';

const usersAt = (sandbox, email: string) => allHaving(sandbox, 'users', 'email', email);

/** The countdown starts once the server has handed the message over. */
async function codeSentTo(phone: Phone, email: string) {
  await expect(phone.button(/^Send a new code in \d+ s$/)).toBeDisabled();
  const [latest] = await mailTo(email);
  return latest.subject.slice(0, 6);
}

async function startSigningIn(phone: Phone, email: string) {
  await phone.page.goto('/');
  await phone.button('Sign in').click();
  await phone.field('E-mail').fill(email);
}

test('acceptance 1: a new account finds the empty picker, and confirming its e-mail keeps the password', async ({
  phone,
  sandbox,
}) => {
  const email = 'nina@example.com';
  await phone.page.goto('/');
  await expect(phone.text('Your turn to charge.')).toBeVisible();
  await phone.expectAccessible();
  await phone.button('Sign up').click();
  await phone.field('Name').fill(' Nina Alves ');
  await phone.field('E-mail').fill(email);
  await phone.field('Password').fill('short');
  await phone.button('Create account').click();
  await expect(phone.text('Password needs at least 8 characters.')).toBeVisible();
  await phone.expectAccessible();
  await phone.field('Password').fill(TEST_PASSWORD);
  await phone.button('Create account').click();

  await expect(phone.text('You need an invite code')).toBeVisible();
  await expect(phone.button('Join with code')).toBeEnabled();
  await expect(phone.button('Back')).toHaveCount(0);
  await phone.expectAccessible();
  expect(await usersAt(sandbox, email)).toMatchObject([
    { name: 'Nina Alves', language: 'en', emailConfirmed: false },
  ]);

  await phone.button('Confirm').click();
  await phone.field('Code').fill(await codeSentTo(phone, email));
  await expect(phone.text('E-mail confirmed')).toBeVisible();
  await expect(phone.text('Confirm your e-mail')).toHaveCount(0);
  expect(await usersAt(sandbox, email)).toMatchObject([{ emailConfirmed: true }]);
  expect(await signInOverHttp({ email })).toHaveProperty('idToken');
});

test('a first sign-in by code survives a wrong code and a resend, then asks for a name', async ({
  phone,
  sandbox,
  passTo,
}) => {
  const email = 'otto@example.com';
  await startSigningIn(phone, ' Otto@Example.com ');
  await phone.button('Get a code by e-mail').click();
  await phone.button('Send code').click();
  const first = await codeSentTo(phone, email);
  await phone.field('Code').fill(first === '000000' ? '111111' : '000000');
  await expect(phone.text('That code is not right. Check the latest e-mail.')).toBeVisible();
  await expect(phone.field('Code')).toHaveValue('');
  await phone.expectAccessible();

  await passTo(sandbox.now + 3 * EMAIL_CODE_PAUSE);
  await phone.button('Send a new code').click();
  await phone.field('Code').fill(await codeSentTo(phone, email));
  await phone.field('Name').fill('Otto Dias');
  await phone.button('Continue').click();
  await expect(phone.button(/^Otto Dias, otto@example.com/)).toBeVisible();
  expect(await usersAt(sandbox, email)).toMatchObject([
    { name: 'Otto Dias', emailConfirmed: true },
  ]);
});

test('a reset replaces a forgotten password', async ({ phone, secondPhone, sandbox }) => {
  const ana = await sandbox.signUp('Ana Souza', 'ana@example.com');
  await startSigningIn(phone, ana.email);
  await phone.field('Password').fill('a fresh password');
  await phone.button('Sign in').click();
  await expect(phone.text('That e-mail and password do not match.')).toBeVisible();
  await phone.expectAccessible();

  await phone.button('Forgot your password?').click();
  await phone.field('New password').fill('a fresh password');
  await phone.button('Send code').click();
  await phone.field('Code').fill(await codeSentTo(phone, ana.email));
  await expect(phone.text('Password changed')).toBeVisible();
  await expect(phone.button(/^Ana Souza/)).toBeVisible();
  expect(await signInOverHttp(ana)).toHaveProperty('error');

  // The rules reject a password sign-in made in the same second as the reset.
  const [{ sessionCutoff }] = await usersAt(sandbox, ana.email);
  await expect.poll(() => Math.floor(Date.now() / SECOND)).toBeGreaterThan(sessionCutoff);
  await startSigningIn(secondPhone, 'ANA@example.com');
  await secondPhone.field('Password').fill('a fresh password');
  await secondPhone.field('Password').press('Enter');
  await expect(secondPhone.button(/^Ana Souza/)).toBeVisible();
});

test('a code takes an unconfirmed account from whoever set its password, and says so', async ({
  phone,
  sandbox,
}) => {
  const squatter = await sandbox.signUp('Rita Melo', 'rita@example.com', false);
  await startSigningIn(phone, squatter.email);
  await phone.button('Get a code by e-mail').click();
  await phone.button('Send code').click();
  const code = await codeSentTo(phone, squatter.email);

  // Asking again within the pause sends nothing, and the first code still works.
  await phone.button('Use another address').click();
  await phone.button('Send code').click();
  await phone.field('Code').fill(code);
  await expect(phone.text('The old password was removed')).toBeVisible();
  await phone.button('Continue').click();
  await expect(phone.text('You need an invite code')).toBeVisible();
  expect(await signInOverHttp(squatter)).toHaveProperty('error');
});
