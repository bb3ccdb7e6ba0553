import { createTransport } from 'nodemailer';

import { SECOND } from '@domain/time/units';

import type { MailSender } from '../server';

/** A caller waits for the mail that their action sends, so a silent server is soon given up on. */
const PATIENCE = 5 * SECOND;

/** `url` is as in `smtps://user:password@host:465`. */
export const smtpSender = (url: string, from: string): MailSender => ({
  async send({ to, ...message }) {
    // Made for each message, so that a malformed URL fails the mail and nothing else.
    const transport = createTransport({
      url,
      connectionTimeout: PATIENCE,
      greetingTimeout: PATIENCE,
      socketTimeout: PATIENCE,
    });
    // As an object, so that the address is never parsed as a list.
    await transport.sendMail({ from, to: { name: '', address: to }, ...message });
  },
});
