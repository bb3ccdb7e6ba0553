import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  where,
  type DocumentSnapshot,
  type Firestore,
  type FirestoreError,
  type QueryConstraint,
  type SnapshotMetadata,
  type Transaction,
} from 'firebase/firestore';

import type { Documents } from '@domain/model/collections';
import { fromStored, toStored } from '@domain/model/timestamps';

import { Failed } from '../failure';
import type { Collection, Database, Observer, Query, Source } from '../types';

function compile<C extends Collection>(db: Firestore, source: Query<C>) {
  const constraints: QueryConstraint[] = source.where.map(([field, operator, value]) =>
    where(field, operator, toStored(value, field)),
  );
  if (source.orderBy) constraints.push(orderBy(...source.orderBy));
  if (source.limit) constraints.push(limit(source.limit));
  return query(collection(db, source.collection), ...constraints);
}

function watch<C extends Collection>(
  db: Firestore,
  source: Source<C>,
  observer: Observer<Documents[C]>,
) {
  const deliver = ({ fromCache }: SnapshotMetadata, snapshots: DocumentSnapshot[]) => {
    if (fromCache) return observer.onUnreachable();
    const existing = snapshots.filter((snapshot) => snapshot.exists());
    observer.onData(existing.map((snapshot) => fromStored(snapshot.data()) as Documents[C]));
  };
  const fail = ({ code }: FirestoreError) =>
    observer.onError(code === 'permission-denied' ? 'denied' : 'unknown');
  const options = { includeMetadataChanges: true };

  return 'id' in source
    ? onSnapshot(
        doc(db, source.collection, source.id),
        options,
        (one) => deliver(one.metadata, [one]),
        fail,
      )
    : onSnapshot(compile(db, source), options, (all) => deliver(all.metadata, all.docs), fail);
}

/** A plain write would wait offline and go out later. A transaction fails at once instead. */
async function writeNow(db: Firestore, write: (transaction: Transaction) => void): Promise<void> {
  try {
    await runTransaction(db, async (transaction) => write(transaction), { maxAttempts: 1 });
  } catch (error) {
    const { code } = error as FirestoreError;
    if (code === 'unavailable') throw new Failed({ reason: 'offline' });
    throw code === 'deadline-exceeded' ? new Failed({ reason: 'no_reply' }) : error;
  }
}

export const firebaseDatabase = (db: Firestore): Database => ({
  watch: (source, observer) => watch(db, source, observer),
  reconnect: () => disableNetwork(db).then(() => enableNetwork(db)),
  updateProfile: (userId, changes) =>
    writeNow(db, (transaction) => transaction.update(doc(db, 'users', userId), changes)),
  markRead: (noticeIds) =>
    writeNow(db, (transaction) => {
      for (const id of noticeIds) {
        transaction.update(doc(db, 'notifications', id), { readAt: serverTimestamp() });
      }
    }),
});
