import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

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
const RETRYABLE_CODES: unknown[] = [
  // A concurrent transaction deleted, created, changed or locked a document.
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
  // Transient errors, which the SDK would retry if it ran the attempts.
  GrpcStatus.UNAVAILABLE,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.INTERNAL,
  GrpcStatus.CANCELLED,
  GrpcStatus.UNKNOWN,
  GrpcStatus.UNAUTHENTICATED,
];

/** A transaction that expired, or was aborted during a read, has no error code of its own. */
const CLOSED_TRANSACTION = /transaction (has expired|is invalid)/i;

function isRetryable(error: unknown): boolean {
  const code = codeOf(error);
  if (code === GrpcStatus.INVALID_ARGUMENT) return CLOSED_TRANSACTION.test(String(error));
  return RETRYABLE_CODES.includes(code);
}

/** Commits what `decide` writes. After a conflict, it runs `decide` again on fresh data. */
export async function runTransaction<T>(work: Work, decide: (attempt: Attempt) => Promise<T>) {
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
      if (!isRetryable(error)) throw error;
      if (retry === MAX_RETRIES) logFailure(work.log, 'retries_exhausted', {}, error);
      else await sleep(Math.random() * Math.min(1000, 40 * 2 ** retry));
    }
  }
  return refuse({ reason: 'busy' });
}

export function leaveJob(attempt: Attempt, task: Task, id: string = randomUUID()): void {
  attempt.put('jobs', { ...task, id, dueAt: attempt.now, createdAt: attempt.now });
}
