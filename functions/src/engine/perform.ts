import { eraseAccount } from '../accounts/erase';
import { eraseCondominium, renameInMemberships } from '../condominiums/upkeep';
import { deliver } from '../notices/deliver';
import { announceTime } from '../notices/opportunities';
import { offerTime } from '../queue/matching';
import { renumberQueue } from '../queue/positions';
import { refuse } from '../refuse';
import { logFailure } from './failures';
import type { Work } from './work';
import { clearChargers, clearMember } from '../reservations/clearing';
import { Overdue } from '../reservations/overdue';
import { releaseJobId } from '../reservations/record';
import { settle } from '../reservations/settle';
import type { Server } from '../server';
import type { Job, Tasks } from '../store/documents';

const MAX_SETTLING_ROUNDS = 25;

/** A runner that answers `kept` has rewritten its job for a later run. */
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

/** An announcement can reach a whole building, which no caller should wait for. */
const runsInItsCall = (server: Server, job: Job) =>
  job.kind !== 'announce_time' && job.dueAt <= server.now();

export function runJob<K extends keyof Tasks>(server: Server, job: Job<K>): Promise<void> {
  return perform(server, async (work) => {
    const outcome = await RUNNERS[job.kind as K](work, job);
    if (outcome !== 'kept') await server.store.ref(['jobs', job.id]).delete();
  });
}

async function followUp(server: Server, { notices, jobs }: Work): Promise<void> {
  const delivery = deliver(server, notices);
  for (const job of jobs.filter((each) => runsInItsCall(server, each))) {
    // The job stays stored, so scheduled work finishes it.
    await runJob(server, job).catch((error: unknown) =>
      logFailure(server.log, 'job_failed', { kind: job.kind, jobId: job.id }, error),
    );
  }
  await delivery;
}

async function settleForQueue(server: Server, reservationId: string): Promise<void> {
  await perform(server, (work) => settle(work, reservationId));
  // A rival may have settled it first, and not yet have made the offer.
  const [job] = await server.store.get(['jobs', releaseJobId(reservationId)]);
  if (job?.kind === 'offer_time') await runJob(server, job);
}

/**
 * Runs an action, then delivers its notices and runs its jobs. An action that meets overdue
 * reservations starts again once they are settled and the queue has had their time.
 */
export async function perform<T>(server: Server, action: (work: Work) => Promise<T>): Promise<T> {
  for (let round = 0; round < MAX_SETTLING_ROUNDS; round++) {
    const work: Work = { ...server, notices: [], jobs: [] };
    try {
      return await action(work);
    } catch (error) {
      if (!(error instanceof Overdue)) throw error;
      for (const id of error.reservationIds) await settleForQueue(server, id);
    } finally {
      await followUp(server, work);
    }
  }
  return refuse({ reason: 'busy' });
}
