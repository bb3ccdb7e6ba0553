import { TEST_PASSWORD } from '../../dev/logins';
import { Condo } from '../../dev/sandbox/Condo';
import { expect, test } from '../e2e/support/fixtures';
import { mailTo } from '../support/mailbox';

test('signing in', async ({ phone, sandbox }) => {
  const { t } = phone;
  const { email } = await sandbox.server.auth.createUser({
    email: 'nina.alves@example.com',
    password: TEST_PASSWORD,
  });
  await phone.page.goto('/join/ABCD2345');
  await expect(phone.text(t('welcome.invited'))).toBeVisible();
  await phone.capture('welcome-invited');
  await phone.page.goto('/');
  await expect(phone.button(t('auth.signUp'))).toBeVisible();
  await phone.capture('welcome');

  await phone.button(t('auth.signUp')).click();
  await phone.field(t('field.name')).fill('Nina Alves');
  await phone.capture('sign-up');
  await phone.button(t('auth.createAccount')).click();
  await phone.capture('sign-up-invalid');
  await phone.button(t('auth.toSignIn')).click();
  await phone.field(t('field.email')).fill(email);
  await phone.field(t('field.password')).fill('not my password');
  await phone.capture('sign-in');
  await phone.button(t('auth.signIn')).click();
  await expect(phone.text(t('failure.wrong_password'))).toBeVisible();
  await phone.capture('sign-in-refused');

  await phone.button(t('auth.forgot')).click();
  await phone.capture('reset-password');
  await phone.button(t('common.back')).click();
  await phone.button(t('auth.useCode')).click();
  await phone.goOffline();
  await phone.capture('email-code-offline');
  await phone.goOnline();
  await phone.button(t('emailCode.send')).click();
  await phone.field(t('field.code')).fill('482');
  await phone.capture('email-code');
  const code = (await mailTo(email))[0].subject.slice(0, 6);
  await phone.field(t('field.code')).fill(code === '000000' ? '111111' : '000000');
  await expect(phone.text(t('failure.email_code_wrong'))).toBeVisible();
  await phone.capture('email-code-wrong');
  await phone.field(t('field.code')).fill(code);
  await expect(phone.text(t('emailCode.passwordRemoved.heading'))).toBeVisible();
  await phone.capture('password-removed');
  await phone.button(t('auth.continue')).click();
  await phone.field(t('field.name')).fill('Nina Alves');
  await phone.capture('ask-name');
});

test('finding a condominium', async ({ phone, sandbox, building: { condo, condoId, helena } }) => {
  const { t } = phone;
  const nina = await sandbox.signUp('Nina Alves', 'nina@example.com', false);
  await phone.launchAs(nina);
  await expect(phone.text(t('picker.emptyTitle'))).toBeVisible();
  await phone.capture('picker-empty');
  await phone.button(t('picker.confirm')).click();
  await expect(phone.button(/ \d+ s$/)).toBeVisible();
  await phone.capture('confirm-email');
  await phone.button(t('common.back')).click();

  await phone.button(t('register.title')).click();
  await phone.field(t('field.name')).fill('Ipê Gardens');
  await phone.capture('register');
  await phone.button(/UTC/).click();
  await expect(phone.button(/^Manaus/)).toBeVisible();
  await phone.capture('register-zone');
  await phone.field(t('zone.search')).fill('Atlantis');
  await phone.capture('register-zone-none');
  await phone.button(t('common.close')).click();
  await phone.button(t('common.back')).click();
  await phone.button(t('common.discard')).click();

  await phone.button(t('join.title')).click();
  await phone.field(t('join.code')).fill('K7WM');
  await phone.capture('join');
  await phone.field(t('join.code')).fill('K7WM0000');
  await phone.field(t('field.unit')).fill('12B');
  await phone.button(t('join.submit')).click();
  await expect(phone.text(t('failure.invite_code_unknown'))).toBeVisible();
  await phone.capture('join-unknown');
  await phone.field(t('join.code')).fill(condo.inviteCode);
  await phone.button(t('join.submit')).click();
  await expect(phone.text(t('waiting.pendingTitle'))).toBeVisible();
  await phone.capture('waiting');
  await phone.button(t('waiting.withdraw')).click();
  await phone.capture('waiting-withdraw');
  await helena.call('decideMembership', { condoId, userId: nina.uid, decision: 'reject' });
  await expect(phone.text(t('waiting.rejectedTitle'))).toBeVisible();
  await phone.capture('waiting-rejected');

  await (await Condo.register(helena, { name: 'Ipê Gardens' })).admit(nina);
  await Condo.register(nina, { name: 'Centro Empresarial Nações Unidas, Torre Norte' });
  await (await Condo.register(helena, { name: 'Marina Lofts', city: 'Santos' })).askToJoin(nina);
  await phone.button(t('waiting.toPicker')).click();
  await expect(phone.text('Marina Lofts')).toBeVisible();
  await phone.capture('picker');
  await phone.goOffline();
  await phone.capture('picker-offline');
});
