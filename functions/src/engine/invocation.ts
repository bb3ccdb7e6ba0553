import pMap from 'p-map';

import { eraseAccount } from '../accounts/erase';
import { eraseCondominium, renameInMemberships } from '../condominiums/upkeep';
import { deliver } from '../notices/deliver';
import { announceTime } from '../notices/opportunities';
import { offerTime } from '../queue/matching';
import { renumberQueue } from '../queue/positions';
import { refuse } from '../refuse';
import { logFailure } from './failures';
import { groupBy } from './groupBy';
import type { Work } from './work';
import { clearChargers, clearMember } from '../reservations/clearing';
import { Overdue } from '../reservations/overdue';
import { releaseJobId } from '../reservations/record';
import { settle } from '../reservations/settle';
import type { Server } from '../server';
import type { Job, Tasks } from '../store/documents';

const MAX_SETTLING_ROUNDS = 25;
const MAX_CONCURRENT_QUEUES = 16;

/** One call, trigger or scheduled run. */
export interface Invocation extends Server {
  /** Held until the end, so that a queue is renumbered once however many of its entries changed. */
  renumberJobs: Job<'renumber_queue'>[];
  /** Run only by scheduled work, since one can reach a whole building while a caller waits. */
  announcementJobs: Job<'announce_time'>[];
}

export const createInvocation = (server: Server): Invocation => ({
  ...server,
  renumberJobs: [],
  announcementJobs: [],
});

/** A runner that returns `kept` has rewritten its job for a later run. */
const RUNNERS: { [K in keyof Tasks]: (work: Work, job: Job<K>) => Promise<'kept' | void> } = {
  offer_time: offerTime,
  announce_time: announceTime,
  renumber_queue: renumberQueue,
  clear_chargers: clearChargers,
  clear_member: clearMember,
  rename_condominium: renameInMemberships,
  erase_condominium: eraseCondominium,
  erase_account: eraseAccount,
};

/** Runs `job`, then deletes it and `duplicates`, which are jobs for the same work. */
export function runJob<K extends keyof Tasks>(
  invocation: Invocation,
  job: Job<K>,
  duplicates: readonly Job<K>[] = [],
): Promise<void> {
  return runAction(invocation, async (work) => {
    const outcome = await RUNNERS[job.kind as K](work, job);
    if (outcome === 'kept') return;
    await work.store.delete([job, ...duplicates].map(({ id }) => ['jobs', id]));
  });
}

/** Defers `renumber_queue` and `announce_time` jobs, and returns the other due `jobs`. */
export function deferJobs(invocation: Invocation, jobs: readonly Job[]): Job[] {
  const immediateJobs: Job[] = [];
  for (const job of jobs) {
    if (job.kind === 'renumber_queue') invocation.renumberJobs.push(job);
    else if (job.kind === 'announce_time') invocation.announcementJobs.push(job);
    else if (job.dueAt <= invocation.now()) immediateJobs.push(job);
  }
  return immediateJobs;
}

/** A failed job stays stored, so scheduled work retries it. */
function logJobFailure({ log }: Server, job: Job, error: unknown): void {
  logFailure(log, 'job_failed', { kind: job.kind, jobId: job.id }, error);
}

async function runFollowUp(invocation: Invocation, { notices, jobs }: Work): Promise<void> {
  const delivery = deliver(invocation, notices);
  for (const job of deferJobs(invocation, jobs)) {
    await runJob(invocation, job).catch((error: unknown) => {
      // The caller must not be told that their account is deleted while it still exists.
      if (job.kind === 'erase_account') throw error;
      logJobFailure(invocation, job, error);
    });
  }
  await delivery;
}

async function settleForQueue(invocation: Invocation, reservationId: string): Promise<void> {
  await runAction(invocation, (work) => settle(work, reservationId));
  // A concurrent invocation may have settled it first, and not yet have made the offer.
  const [job] = await invocation.store.get(['jobs', releaseJobId(reservationId)]);
  if (job?.kind === 'offer_time') await runJob(invocation, job);
}

/**
 * Runs `action`, then delivers its notices and runs its jobs. If it throws `Overdue`, it is retried
 * after those reservations are settled and their time is offered to the queue.
 */
export async function runAction<T>(
  invocation: Invocation,
  action: (work: Work) => Promise<T>,
): Promise<T> {
  for (let round = 0; round < MAX_SETTLING_ROUNDS; round++) {
    const work: Work = { ...invocation, notices: [], jobs: [] };
    try {
      return await action(work);
    } catch (error) {
      if (!(error instanceof Overdue)) throw error;
      for (const id of error.reservationIds) await settleForQueue(invocation, id);
    } finally {
      await runFollowUp(invocation, work);
    }
  }
  return refuse({ reason: 'busy' });
}

export async function runRenumberJobs(invocation: Invocation): Promise<void> {
  const jobsByQueue = groupBy(invocation.renumberJobs, ({ condoId }) => condoId);
  await pMap(
    jobsByQueue,
    ([job, ...duplicates]) =>
      runJob(invocation, job, duplicates).catch((error: unknown) =>
        logJobFailure(invocation, job, error),
      ),
    { concurrency: MAX_CONCURRENT_QUEUES },
  );
}

/** Runs a call or a trigger, which consists of one action. */
export async function runInvocation<T>(
  server: Server,
  action: (work: Work) => Promise<T>,
): Promise<T> {
  const invocation = createInvocation(server);
  try {
    return await runAction(invocation, action);
  } finally {
    await runRenumberJobs(invocation);
  }
}
