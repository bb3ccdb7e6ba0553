import type { Auth } from 'firebase-admin/auth';

import type { DeviceToken } from '@domain/model/people';
import type { PushMessage } from '@domain/notices/topics';
import type { Instant } from '@domain/time/units';

import type { Store } from './store/store';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface MailSender {
  send(mail: Mail): Promise<void>;
}

export interface PushSender {
  send(device: DeviceToken, message: PushMessage): Promise<void>;
}

/** Details are ids and error codes: never an address, a name or a code that someone typed. */
export interface Log {
  info(event: string, details: object): void;
  error(event: string, details: object): void;
}

/** Everything outside the code that the server depends on. Each entry point builds its own. */
export interface Server {
  store: Store;
  auth: Auth;
  mail: MailSender;
  push?: PushSender;
  log: Log;
  /** Keys the hashes of e-mail codes, addresses and IPs. */
  hashKey: string;
  now(): Instant;
}
