// Faults come from wrappers around what the server is handed. The product knows nothing of them.
import type { Server } from '../../../functions/src/server';
import { Store } from '../../../functions/src/store/store';

export class Crash extends Error {}

export function wrapTransactions(server: Server, wrap): Server {
  const { db } = server.store;
  const runTransaction = (decide, options) =>
    wrap(decide, (body) => db.runTransaction(body, options));
  return {
    ...server,
    store: new Store(Object.assign(Object.create(db), { runTransaction })),
  };
}

/** A process that crashes right after its nth commit: every later use of Firestore throws. */
export function crashAfterCommits(commitCount: number, server: Server): Server {
  let remainingCommits = commitCount;
  const { store } = wrapTransactions(server, async (decide, run) => {
    const result = await run(decide);
    remainingCommits--;
    return result;
  });
  const db = new Proxy(store.db, {
    get(target, name) {
      if (remainingCommits <= 0) throw new Crash();
      return target[name].bind(target);
    },
  });
  return { ...server, store: new Store(db), log: { info() {}, error() {} } };
}

/** Lets something else happen once, after a transaction has decided and before it commits. */
export function interruptedBy(interruption: () => unknown, server: Server): Server {
  let isDue = true;
  return wrapTransactions(server, (decide, run) =>
    run(async (transaction) => {
      const result = await decide(transaction);
      if (isDue) {
        isDue = false;
        await interruption();
      }
      return result;
    }),
  );
}

/** Delays the results of the first `count` transactions until all of them have run. */
export function addTransactionBarrier(count: number, server: Server): Server {
  let remainingCount = count;
  let releaseBarrier;
  const barrier = new Promise((resolve) => (releaseBarrier = resolve));
  return wrapTransactions(server, (decide, run) =>
    run(decide).finally(() => {
      remainingCount--;
      if (remainingCount === 0) releaseBarrier();
      return barrier;
    }),
  );
}
