import pMap from 'p-map';

import type { Instant } from '@domain/time/units';

import { expireEntry } from '../queue/entries';
import { settle } from '../reservations/settle';
import type { Server } from '../server';
import { logFailure } from './failures';
import { groupBy } from './groupBy';
import { createInvocation, deferJobs, runAction, runJob, runRenumberJobs } from './invocation';
import type { Job, Query, Stored } from '../store/documents';
import { due, type Timed } from '../store/queries';

const PAGE_SIZE = 500;
const MAX_CONCURRENT_PARTITIONS = 16;

interface Step<C extends Timed> {
  collection: C;
  /** Items with equal keys write the same documents, so they run in sequence. */
  getPartitionKey(item: Stored[C]): string;
  processItem(item: Stored[C]): Promise<void>;
}

/** Returns the number of `items` that succeeded. A failure is logged and stops no other item. */
async function runStep<C extends Timed>(
  { log }: Server,
  items: readonly Stored[C][],
  step: Step<C>,
): Promise<number> {
  let successCount = 0;
  const processPartition = async (partition: Stored[C][]) => {
    for (const item of partition) {
      try {
        await step.processItem(item);
        successCount++;
      } catch (error) {
        logFailure(log, 'step_failed', { collection: step.collection, id: item.id }, error);
      }
    }
  };
  const partitions = groupBy(items, step.getPartitionKey);
  await pMap(partitions, processPartition, { concurrency: MAX_CONCURRENT_PARTITIONS });
  return successCount;
}

async function* readDuePages<C extends Timed>(
  { store }: Server,
  collection: C,
  now: Instant,
): AsyncGenerator<Stored[C][]> {
  let query: Query<C> | null = { ...due(collection, now), limit: PAGE_SIZE };
  while (query) {
    const page: Stored[C][] = await store.find(query);
    yield page;
    const last = page[PAGE_SIZE - 1];
    query = last ? { ...query, after: [last.dueAt, last.id] } : null;
  }
}

/** Processes all due items and returns their count. Safe to run late, twice or concurrently. */
export async function runSweep(server: Server): Promise<number> {
  const now = server.now();
  const invocation = createInvocation(server);
  const processedCounts = { jobs: 0, reservations: 0, entries: 0, announcements: 0 };
  const runJobs = (jobs: readonly Job[]) =>
    runStep(server, jobs, {
      collection: 'jobs',
      getPartitionKey: (job) => ('condoId' in job ? job.condoId : job.id),
      processItem: (job) => runJob(invocation, job),
    });

  // In this order, a pending cancellation prevents a no-show, an entry is offered the time freed at
  // its deadline before it expires, and no deadline waits for an announcement.
  for await (const jobs of readDuePages(server, 'jobs', now)) {
    processedCounts.jobs += await runJobs(deferJobs(invocation, jobs));
  }
  for await (const reservations of readDuePages(server, 'reservations', now)) {
    processedCounts.reservations += await runStep(server, reservations, {
      collection: 'reservations',
      getPartitionKey: ({ chargerId }) => chargerId,
      processItem: ({ id }) => runAction(invocation, (work) => settle(work, id)),
    });
  }
  for await (const entries of readDuePages(server, 'queueEntries', now)) {
    processedCounts.entries += await runStep(server, entries, {
      collection: 'queueEntries',
      getPartitionKey: ({ condoId }) => condoId,
      processItem: ({ id }) => runAction(invocation, (work) => expireEntry(work, id)),
    });
  }
  await runRenumberJobs(invocation);
  processedCounts.announcements = await runJobs(invocation.announcementJobs);

  const total = Object.values(processedCounts).reduce((sum, count) => sum + count);
  if (total > 0) server.log.info('swept', processedCounts);
  return total;
}
