import { GrpcStatus } from 'firebase-admin/firestore';

import { book } from '../../dev/sandbox/Condo';
import { at } from '../support/time';
import { interruptedBy } from './support/faults';
import { outcome, scenario } from './support/scenario';

function bookWithOneFailure({ sandbox, ana, c1 }, status, message) {
  const error = Object.assign(new Error(message), { code: GrpcStatus[status] });
  const server = interruptedBy(() => Promise.reject(error), sandbox.server);
  return book(sandbox.as(ana.token, server), c1, at('18:00'));
}

const TRANSIENT_ERRORS = [
  ['UNAVAILABLE', 'The service is temporarily unavailable.'],
  ['CANCELLED', 'Call cancelled.'],
  ['UNKNOWN', 'Stream removed.'],
  ['UNAUTHENTICATED', 'Request had invalid authentication credentials.'],
  ['INVALID_ARGUMENT', 'The referenced transaction has expired or is no longer valid.'],
  ['INVALID_ARGUMENT', 'Transaction is invalid or closed.'],
];

for (const [status, message] of TRANSIENT_ERRORS) {
  scenario(`a transaction is retried after ${status}: ${message}`, async (world) => {
    expect(await outcome(bookWithOneFailure(world, status, message))).toBe('ok');
  });
}

scenario('a transaction is not retried after any other INVALID_ARGUMENT', async (world) => {
  const message = 'The document is too large.';
  await expect(bookWithOneFailure(world, 'INVALID_ARGUMENT', message)).rejects.toThrow(message);
});
