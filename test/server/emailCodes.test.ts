import { randomUUID } from 'node:crypto';

import { MINUTE } from '@domain/time/units';

import { LOOPBACK } from '../../dev/addresses';
import { TEST_PASSWORD } from '../../dev/logins';
import { tokenFor } from '../../dev/sandbox/Sandbox';
import { currentPorts } from '../../dev/stack/ports';
import { smtpSender } from '../../functions/src/mail/smtp';
import { mailTo } from '../support/mailbox';
import { at, justBefore } from '../support/time';
import { dump } from './support/invariants';
import { outcome, outcomes, refusal, scenario } from './support/scenario';

const uidIn = (customToken) => JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url')).uid;
const otherThan = (code) => (code === '000000' ? '111111' : '000000');

async function codeFor(sandbox, email) {
  await sandbox.as(null).call('requestEmailCode', { email });
  return sandbox.sentMail.at(-1).subject.slice(0, 6);
}
const verify = (caller, email, code, more = {}) =>
  caller.call('verifyEmailCode', { email, code, ...more });

/** The emulator's password "hash" holds the password. */
const hasPassword = async (sandbox, { uid }, password) =>
  (await sandbox.server.auth.getUser(uid)).passwordHash.endsWith(`password=${password}`);

scenario(
  'a code goes out by SMTP and signs in to the one account, once, however it is typed',
  async ({ sandbox }) => {
    const email = `a${randomUUID()}@example.com`;
    const person = await sandbox.signUp('A', email);
    sandbox.server.mail = smtpSender(
      `smtp://${LOOPBACK}:${currentPorts().smtp}`,
      'test@example.com',
    );
    const visitor = sandbox.as(null);
    await visitor.call('requestEmailCode', { email: email.toUpperCase(), language: 'pt' });
    const [{ subject, text }] = await mailTo(email);
    const [, code] = subject.match(/^(\d{6}) é o seu código/);
    expect(text).toContain(code);
    expect(JSON.stringify((await dump(sandbox)).emailCodes)).not.toMatch(
      new RegExp(`"${code}"|${email}`),
    );

    const typed = [`${email} `, `${code.slice(0, 3)} ${code.slice(3)}`];
    const { token, passwordRemoved } = await verify(visitor, ...typed);
    expect([uidIn(token), passwordRemoved]).toEqual([person.uid, false]);
    expect(await outcome(verify(visitor, ...typed))).toBe('email_code_expired');
  },
);

scenario(
  'a first sign-in by code makes an account that can do nothing until it has a name',
  async ({ sandbox, condo, read }) => {
    const { token } = await verify(
      sandbox.as(null),
      'new@example.com',
      await codeFor(sandbox, 'new@example.com'),
    );
    const newcomer = sandbox.as(tokenFor(uidIn(token), 'custom'));
    expect(await outcome(condo.askToJoin(newcomer))).toBe('no_profile');
    await newcomer.call('ensureProfile', { name: 'Nina' });
    await newcomer.call('ensureProfile', { name: 'Again' });
    expect(await read('users', uidIn(token))).toMatchObject({
      name: 'Nina',
      emailConfirmed: true,
      authId: uidIn(token),
    });
  },
);

scenario('a code lasts 10 minutes', async ({ sandbox, ana, bruno }) => {
  const codes = [await codeFor(sandbox, ana.email), await codeFor(sandbox, bruno.email)];
  sandbox.now = justBefore('09:10');
  expect(await outcome(verify(sandbox.as(null), ana.email, codes[0]))).toBe('ok');
  sandbox.now = at('09:10');
  expect(await outcome(verify(sandbox.as(null), bruno.email, codes[1]))).toBe('email_code_expired');
});

scenario(
  'a code takes 5 tries, even at once, and an address 10 failures a day',
  async ({ sandbox, ana }) => {
    const visitor = sandbox.as(null);
    const guessAt = (code, count) =>
      outcomes(Array.from({ length: count }, () => verify(visitor, ana.email, otherThan(code))));
    const first = await codeFor(sandbox, ana.email);
    expect(await guessAt(first, 7)).toEqual([
      ...Array(2).fill('email_code_expired'),
      ...Array(5).fill('email_code_wrong'),
    ]);
    expect(await outcome(verify(visitor, ana.email, first))).toBe('email_code_expired');
    sandbox.now += MINUTE;
    await guessAt(await codeFor(sandbox, ana.email), 5);
    sandbox.now += MINUTE;
    expect(await outcome(verify(visitor, ana.email, await codeFor(sandbox, ana.email)))).toBe(
      'throttled',
    );
  },
);

scenario(
  'known and unknown addresses get a code a minute, and 10 a day',
  async ({ sandbox, ana }) => {
    for (const email of [ana.email, 'unknown@example.com']) {
      const askAt = (now) => refusal(codeFor(Object.assign(sandbox, { now }), email));
      expect(await askAt(at('09:00'))).toBeNull();
      expect(await askAt(at('09:00:59'))).toEqual({
        code: 'resource-exhausted',
        reason: 'throttled',
        waitSeconds: 1,
      });
      for (let minute = 1; minute < 10; minute++)
        expect(await askAt(at(`09:0${minute}`))).toBeNull();
      expect(await askAt(at('Wed 08:59'))).toMatchObject({ reason: 'throttled', waitSeconds: 60 });
      expect(await askAt(at('Wed 09:00'))).toBeNull();
    }
  },
);

scenario('one IP gets 300 codes an hour', async ({ sandbox }) => {
  const ask = (ip, n) =>
    outcome(
      sandbox.as(null, sandbox.server, ip).call('requestEmailCode', { email: `${n}@example.com` }),
    );
  for (let n = 0; n < 300; n++) expect(await ask('router', n)).toBe('ok');
  expect([await ask('router', 300), await ask('another router', 300)]).toEqual(['throttled', 'ok']);
});

scenario(
  'mail that cannot be sent is said so, and can be asked for again at once',
  async ({ sandbox, ana }) => {
    const broken = { ...sandbox.server, mail: { send: () => Promise.reject(new Error('down')) } };
    for (let tries = 0; tries < 11; tries++) {
      expect(await outcome(sandbox.as(null, broken).call('requestEmailCode', ana))).toBe(
        'mail_failed',
      );
      expect(sandbox.errors.splice(0)).toMatchObject([{ event: 'code_not_sent' }]);
    }
    expect(await outcome(codeFor(sandbox, ana.email))).toBe('ok');
  },
);

scenario(
  'confirming an address from inside its account keeps the password and the session',
  async ({ sandbox, condo, read }) => {
    const nina = await sandbox.signUp('Nina', 'nina@example.com', false);
    expect(await verify(nina, nina.email, await codeFor(sandbox, nina.email))).toMatchObject({
      passwordRemoved: false,
    });
    expect(await read('users', nina.uid)).toMatchObject({ emailConfirmed: true });
    expect(await hasPassword(sandbox, nina, TEST_PASSWORD)).toBe(true);
    expect(await outcome(condo.askToJoin(nina))).toBe('ok');
  },
);

scenario(
  'an address that someone else registered goes to its owner, and shuts the other out',
  async ({ sandbox, condo, all }) => {
    const squatter = await sandbox.signUp('Squatter', 'nina@example.com', false);
    await squatter.call('registerDevice', { token: 'phone', platform: 'ios' });
    const reply = await verify(
      sandbox.as(null),
      squatter.email,
      await codeFor(sandbox, squatter.email),
    );
    expect(reply.passwordRemoved).toBe(true);
    expect(await hasPassword(sandbox, squatter, TEST_PASSWORD)).toBe(false);
    expect(await all('deviceTokens')).toEqual([]);
    expect(await outcome(condo.askToJoin(squatter))).toBe('signed_out');
    expect(await outcome(squatter.call('ensureProfile', { name: 'Back' }))).toBe('signed_out');
    expect(await outcome(squatter.call('deleteAccount', {}))).toBe('signed_out');
    expect(await outcome(condo.askToJoin(sandbox.as(tokenFor(squatter.uid, 'custom'))))).toBe('ok');
  },
);

scenario('a reset sets the password and ends earlier sessions', async ({ sandbox, condo, ana }) => {
  const code = await codeFor(sandbox, ana.email);
  const reset = (newPassword) =>
    outcome(verify(sandbox.as(null), ana.email, code, { newPassword }));
  expect([await reset('short'), await reset('a new password')]).toEqual(['field_too_short', 'ok']);
  expect(await hasPassword(sandbox, ana, 'a new password')).toBe(true);
  expect(await outcome(condo.askToJoin(ana))).toBe('signed_out');
});
