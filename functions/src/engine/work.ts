import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';

import { GrpcStatus } from 'firebase-admin/firestore';

import type { Notice } from '@domain/notices/topics';

import { codeOf, logFailure } from './failures';
import { refuse } from '../refuse';
import type { Server } from '../server';
import { Attempt } from '../store/attempt';
import type { Job, Task } from '../store/documents';

/** One call or one scheduled step, with what its commits have left to do afterwards. */
export interface Work extends Server {
  notices: Notice[];
  jobs: Job[];
}

const MAX_RETRIES = 10;
const WORTH_RETRYING: unknown[] = [
  // A rival deleted, created, changed or locked a document.
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
  // Passing trouble, which the SDK would retry if it ran the attempts.
  GrpcStatus.UNAVAILABLE,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.INTERNAL,
];

/** Commits what `decide` writes, deciding again on fresh data each time a rival got there first. */
export async function transact<T>(work: Work, decide: (attempt: Attempt) => Promise<T>) {
  for (let retry = 0; retry <= MAX_RETRIES; retry++) {
    try {
      const { attempt, result } = await work.store.db.runTransaction(
        async (transaction) => {
          const attempt = new Attempt(work.store, transaction, work.now());
          const result = await decide(attempt);
          attempt.flush();
          return { attempt, result };
        },
        { maxAttempts: 1 },
      );
      work.notices.push(...attempt.written('notifications'));
      work.jobs.push(...attempt.written('jobs'));
      return result;
    } catch (error) {
      if (!WORTH_RETRYING.includes(codeOf(error))) throw error;
      if (retry === MAX_RETRIES) logFailure(work.log, 'retries_exhausted', {}, error);
      await pause(Math.random() * Math.min(1000, 40 * 2 ** retry));
    }
  }
  return refuse({ reason: 'busy' });
}

export function leaveJob(attempt: Attempt, task: Task, id: string = randomUUID()): void {
  attempt.put('jobs', { ...task, id, dueAt: attempt.now, createdAt: attempt.now });
}
