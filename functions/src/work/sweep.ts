import pMap from 'p-map';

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
  /** Items of one lane touch the same documents, so they take turns. */
  laneOf(item: Stored[C]): string;
  run(item: Stored[C]): Promise<void>;
}

async function runStep<C extends Timed>(server: Server, step: Step<C>): Promise<number> {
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

  let query: Query<C> | null = { ...due(step.collection, server.now()), limit: PAGE_SIZE };
  while (query) {
    const items: Stored[C][] = await server.store.find(query);
    const lanes = new Map<string, Stored[C][]>();
    for (const item of items) {
      const lane = step.laneOf(item);
      lanes.set(lane, [...(lanes.get(lane) ?? []), item]);
    }
    await pMap(lanes.values(), runLane, { concurrency: LANES_AT_ONCE });
    const last = items[PAGE_SIZE - 1];
    query = last ? { ...query, after: [last.dueAt, last.id] } : null;
  }
  return done;
}

/** Does everything that is due, and says how much that was. Safe to run late, twice or at once. */
export async function sweep(server: Server): Promise<number> {
  // A pending cancellation comes before the no-show that it prevents, and an entry expires only
  // after the time freed at its deadline was offered to it.
  const jobs = await runStep(server, {
    collection: 'jobs',
    laneOf: (job) => ('condoId' in job ? job.condoId : job.id),
    run: (job) => runJob(server, job),
  });
  const reservations = await runStep(server, {
    collection: 'reservations',
    laneOf: ({ chargerId }) => chargerId,
    run: ({ id }) => perform(server, (work) => settle(work, id)),
  });
  const entries = await runStep(server, {
    collection: 'queueEntries',
    laneOf: ({ condoId }) => condoId,
    run: ({ id }) => perform(server, (work) => expireEntry(work, id)),
  });
  const done = jobs + reservations + entries;
  if (done > 0) server.log.info('swept', { jobs, reservations, entries });
  return done;
}
