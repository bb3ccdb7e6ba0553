import { HttpsError } from 'firebase-functions/https';

import { CODE_BY_REASON, type Refusal } from '@domain/contract/refusals';

export class Refused extends HttpsError {
  constructor(readonly refusal: Refusal) {
    super(CODE_BY_REASON[refusal.reason], refusal.reason, refusal);
  }
}

export function refuse(refusal: Refusal): never {
  throw new Refused(refusal);
}

export function refuseIf(breach: Refusal | null): void {
  if (breach) refuse(breach);
}
