import { onDocumentUpdated } from 'firebase-functions/firestore';
import { onCall, type CallableRequest } from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';

import { requests, type CallableName } from '@domain/contract/requests';

import { copyProfileToMemberships } from './accounts/profile';
import { dispatch } from './calls/dispatch';
import type { Origin } from './calls/handler';
import { runInvocation } from './engine/invocation';
import { runSweep } from './engine/sweep';
import type { Server } from './server';

function originOf({ auth, rawRequest }: CallableRequest): Origin {
  // Google's front end appends the address that it saw. Earlier entries are the caller's own words.
  const forwarded = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return {
    token: auth ? { ...auth.token, uid: auth.uid } : null,
    ip: forwarded ?? rawRequest.ip ?? '',
  };
}

/** `connect` runs for each invocation, since secrets can be read only then. */
export function createFunctions(
  connect: () => Server | Promise<Server>,
  options: Pick<GlobalOptions, 'region' | 'secrets' | 'maxInstances'>,
) {
  const callables = (Object.keys(requests) as CallableName[]).map((name) => {
    const answer = async (request: CallableRequest) =>
      (await dispatch(await connect(), name, request.data, originOf(request))) ?? {};
    return [name, onCall(options, answer)] as const;
  });

  return {
    ...Object.fromEntries(callables),

    runDueWork: onSchedule({ ...options, schedule: '* * * * *', timeoutSeconds: 300 }, async () => {
      await runSweep(await connect());
    }),

    syncProfile: onDocumentUpdated(
      { ...options, document: 'users/{userId}', retry: true },
      async ({ params }) =>
        runInvocation(await connect(), (work) => copyProfileToMemberships(work, params.userId)),
    ),
  };
}
