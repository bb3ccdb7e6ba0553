import type { Reason, RefusalParams } from '@domain/contract/refusals';

/** The server's reasons, and those that arise before a request reaches it. */
export type FailureReason =
  | Reason
  | 'offline'
  | 'no_reply'
  | 'wrong_password'
  | 'email_taken'
  | 'weak_password'
  | 'too_many_tries'
  | 'unknown';

export interface Failure extends RefusalParams {
  reason: FailureReason;
}

/** What every service throws, so that screens never see an SDK's own errors. */
export class Failed extends Error {
  constructor(readonly failure: Failure) {
    super(failure.reason);
  }
}
