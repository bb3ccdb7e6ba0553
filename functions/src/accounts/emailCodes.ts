import type { Refusal } from '@domain/contract/refusals';
import { EMAIL_CODE_LENGTH, EMAIL_CODE_MINUTES, EMAIL_CODE_PAUSE } from '@domain/text/codes';
import { MINUTE } from '@domain/time/units';

import { allow, refund, throttled } from './throttle';
import type { Handler, Visit } from '../calls/handler';
import { logFailure } from '../engine/failures';
import { runTransaction } from '../engine/work';
import { codeMail } from '../mail/messages';
import { refuse, refuseIf } from '../refuse';
import { keyedDigest, randomCode } from '../store/ids';

const TRIES_PER_CODE = 5;

/** It never looks the address up, so known and unknown ones get the same answer. */
export const requestEmailCode: Handler<'requestEmailCode', Visit> = async (visit, request) => {
  const { email, language } = request;
  const id = keyedDigest(visit.hashKey, email);
  const code = randomCode(EMAIL_CODE_LENGTH, '0123456789');
  await runTransaction(visit, async (attempt) => {
    const { now } = attempt;
    const [last] = await attempt.watch(['emailCodes', id]);
    if (last && now < last.sentAt + EMAIL_CODE_PAUSE)
      throttled(last.sentAt + EMAIL_CODE_PAUSE, now);
    const countForAddress = await allow(visit, attempt, 'codesPerAddress', email);
    const countForIp = await allow(visit, attempt, 'codesPerIp', visit.ip);
    countForAddress();
    countForIp();
    attempt.put('emailCodes', {
      id,
      codeHash: keyedDigest(visit.hashKey, email, code),
      sentAt: now,
      tries: 0,
      expiresAt: now + EMAIL_CODE_MINUTES * MINUTE,
    });
  });
  try {
    await visit.mail.send(codeMail(email, language, code, EMAIL_CODE_MINUTES));
  } catch (error) {
    logFailure(visit.log, 'code_not_sent', {}, error);
    // An outage costs the person no pause and no allowance. The code stays, in case it did arrive.
    await runTransaction(visit, async (attempt) => {
      await refund(visit, attempt, 'codesPerAddress', email);
      const [unsent] = await attempt.watch(['emailCodes', id]);
      if (unsent) attempt.put('emailCodes', { ...unsent, sentAt: 0 });
    });
    refuse({ reason: 'mail_failed' });
  }
};

/** Uses the code up, or refuses. */
export async function redeemCode(visit: Visit, email: string, code: string): Promise<void> {
  // A wrong try is returned and not thrown, or its count would be rolled back.
  const refusal = await runTransaction(visit, async (attempt): Promise<Refusal | null> => {
    const countForAddress = await allow(visit, attempt, 'failuresPerAddress', email);
    const countForIp = await allow(visit, attempt, 'failuresPerIp', visit.ip);
    const [sent] = await attempt.watch(['emailCodes', keyedDigest(visit.hashKey, email)]);
    if (!sent?.codeHash || attempt.now >= sent.expiresAt || sent.tries >= TRIES_PER_CODE) {
      return { reason: 'email_code_expired' };
    }
    if (sent.codeHash === keyedDigest(visit.hashKey, email, code)) {
      attempt.put('emailCodes', { ...sent, codeHash: null });
      return null;
    }
    countForAddress();
    countForIp();
    attempt.put('emailCodes', { ...sent, tries: sent.tries + 1 });
    return { reason: 'email_code_wrong' };
  });
  refuseIf(refusal);
}
