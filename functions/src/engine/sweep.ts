import pMap from 'p-map';

import type { Instant } from '@domain/time/units';

import { expireEntry } from '../queue/entries';
import { settle } from '../reservations/settle';
import type { Server } from '../server';
import { logFailure } from './failures';
import { perform, runJob } from './perform';
import type { Query, Stored } from '../store/documents';
import { due, type Timed } from '../store/queries';

const PAGE_SIZE = 500;
const LANES_AT_ONCE = 16;

interface Step<C extends Timed> {
  collection: C;
  /** Items of one lane touch the same documents, so they take turns. Null leaves an item out. */
  laneOf(item: Stored[C]): string | null;
  run(item: Stored[C]): Promise<void>;
}

async function runStep<C extends Timed>(
  server: Server,
  now: Instant,
  step: Step<C>,
): Promise<number> {
  let done = 0;
  const runLane = async (lane: Stored[C][]) => {
    for (const item of lane) {
      try {
        await step.run(item);
        done++;
      } catch (error) {
        logFailure(server.log, 'step_failed', { collection: step.collection, id: item.id }, error);
      }
    }
  };

  let query: Query<C> | null = { ...due(step.collection, now), limit: PAGE_SIZE };
  while (query) {
    const items: Stored[C][] = await server.store.find(query);
    const lanes = new Map<string, Stored[C][]>();
    for (const item of items) {
      const lane = step.laneOf(item);
      if (lane !== null) lanes.set(lane, [...(lanes.get(lane) ?? []), item]);
    }
    await pMap(lanes.values(), runLane, { concurrency: LANES_AT_ONCE });
    const last = items[PAGE_SIZE - 1];
    query = last ? { ...query, after: [last.dueAt, last.id] } : null;
  }
  return done;
}

/** Does everything that is due, and says how much that was. Safe to run late, twice or at once. */
export async function sweep(server: Server): Promise<number> {
  const now = server.now();
  const runJobs = (areAnnouncements: boolean) =>
    runStep(server, now, {
      collection: 'jobs',
      laneOf(job) {
        if ((job.kind === 'announce_time') !== areAnnouncements) return null;
        return 'condoId' in job ? job.condoId : job.id;
      },
      run: (job) => runJob(server, job),
    });

  // In this order, a pending cancellation prevents a no-show, an entry is offered the time freed at
  // its deadline before it expires, and no deadline waits for an announcement.
  const done = {
    jobs: await runJobs(false),
    reservations: await runStep(server, now, {
      collection: 'reservations',
      laneOf: ({ chargerId }) => chargerId,
      run: ({ id }) => perform(server, (work) => settle(work, id)),
    }),
    entries: await runStep(server, now, {
      collection: 'queueEntries',
      laneOf: ({ condoId }) => condoId,
      run: ({ id }) => perform(server, (work) => expireEntry(work, id)),
    }),
    announcements: await runJobs(true),
  };
  const total = Object.values(done).reduce((sum, count) => sum + count);
  if (total > 0) server.log.info('swept', done);
  return total;
}
