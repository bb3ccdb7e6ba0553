import { GrpcStatus } from 'firebase-admin/firestore';

import { interruptedBy, wrapTransactions } from './faults';
import type { Log, Server } from '../../../functions/src/server';

/** Calls `onTimeout` whenever a transaction is aborted because it waited too long for a lock. */
const observeLockTimeouts = (onTimeout: () => void, server: Server): Server =>
  wrapTransactions(server, (decide, run) =>
    run(decide).catch((error) => {
      if (error.code === GrpcStatus.ABORTED) onTimeout();
      throw error;
    }),
  );

/**
 * Pauses `action` before its first commit until `concurrentAction` has finished or has timed out on a lock.
 * Resolves when both have finished, with the one that was able to commit first.
 */
export async function interleaveCalls(server: Server, { action, concurrentAction }) {
  let firstToCommit, concurrentResult;
  const runConcurrentAction = async () => {
    firstToCommit = await new Promise((resolve, reject) => {
      concurrentResult = concurrentAction(observeLockTimeouts(() => resolve('action'), server));
      concurrentResult.then(() => resolve('concurrentAction'), reject);
    });
  };
  await action(interruptedBy(runConcurrentAction, server));
  await concurrentResult;
  return firstToCommit;
}

function observeLocks(transaction, log: Log) {
  // A query's lock is recorded under its collection's path.
  const lockedPaths = new Set();
  let readCount = 0;
  const countRead = () => {
    readCount++;
    if (readCount > 1) log.error('second_locking_read', { lockedPaths: [...lockedPaths] });
  };
  const wrapWrite =
    (method) =>
    (ref, ...args) => {
      if (lockedPaths.has(ref.path) || lockedPaths.has(ref.parent.path)) {
        log.error('lock_upgrade', { path: ref.path });
      }
      return transaction[method](ref, ...args);
    };
  return {
    getAll(...refs) {
      countRead();
      for (const { path } of refs) lockedPaths.add(path);
      return transaction.getAll(...refs);
    },
    async get(query) {
      countRead();
      const result = await transaction.get(query);
      for (const { ref } of result.docs) lockedPaths.add(ref.parent.path);
      return result;
    },
    create: wrapWrite('create'),
    set: wrapWrite('set'),
    update: wrapWrite('update'),
    delete: wrapWrite('delete'),
  };
}

/** Logs an error when a transaction writes what it has locked, or locks in more than one read. */
export function logDeadlockRisks(server: Server): void {
  server.store = wrapTransactions(server, (decide, run) =>
    run((transaction) => decide(observeLocks(transaction, server.log))),
  ).store;
}
