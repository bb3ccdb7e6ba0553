// What the dev app and the dev backend say to each other, beyond the product's contract.
import type { PushMessage } from '@domain/notices/topics';
import type { Instant } from '@domain/time/units';

export interface DevCalls {
  /** The clock runs on from `now`. Null returns to the real time. */
  devSetClock: { request: { now: Instant | null }; reply: { now: Instant } };
  devTick: { request: object; reply: { done: number } };
  devPushes: { request: { token: string }; reply: { now: Instant; messages: PushMessage[] } };
}

export type DevCaller = <N extends keyof DevCalls>(
  name: N,
  request: DevCalls[N]['request'],
) => Promise<DevCalls[N]['reply']>;

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}
