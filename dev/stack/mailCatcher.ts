import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK, type Ports } from '../addresses';
import type { CaughtMail } from '../protocol';

const MESSAGES_KEPT = 50;

/** Takes mail by SMTP, passes none on, and lists the latest as JSON over HTTP. */
export async function startMailCatcher(ports: Ports, host: string): Promise<void> {
  let caught: CaughtMail[] = [];

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const { subject = '', text = '', html = '' } = await PostalMime.parse(await buffer(stream));
      const to = envelope.rcptTo.map(({ address }) => address).join(', ');
      caught = [{ to, subject, text, html }, ...caught].slice(0, MESSAGES_KEPT);
      done();
    },
  });
  smtp.on('error', (error) => console.error(`Mail catcher: ${error.message}`));

  const mailbox = createServer((_, response) => {
    response.writeHead(200, {
      'content-type': 'application/json',
      'access-control-allow-origin': '*',
    });
    response.end(JSON.stringify(caught, null, 2));
  });

  await Promise.all([
    once(smtp.listen(ports.smtp, LOOPBACK), 'listening'),
    once(mailbox.listen(ports.mailbox, host), 'listening'),
  ]);
}
