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
    store: new Store(Object.create(db, { runTransaction: { value: runTransaction } })),
  };
}

/** A process that dies right after its nth commit: nothing that it tries later has any effect. */
export function dyingAfter(commits: number, server: Server): Server {
  let left = commits;
  const dying = wrapTransactions(server, async (decide, run) => {
    const result = await run(decide);
    left--;
    return result;
  });
  const store = new Proxy(dying.store, {
    get(target, name) {
      if (left <= 0) throw new Crash();
      return target[name];
    },
  });
  return { ...dying, store, log: { info() {}, error() {} } };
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
