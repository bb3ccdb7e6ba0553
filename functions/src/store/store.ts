import { FieldPath, type DocumentSnapshot, type Firestore } from 'firebase-admin/firestore';

import { splitIntoBatches } from '@domain/batches';
import { fromStored, toStored } from '@domain/model/timestamps';

import type { Collection, Found, Key, Query, Stored } from './documents';

const BATCH_SIZE = 300;

export const dataOf = <T>(snapshot: DocumentSnapshot): T =>
  fromStored(snapshot.data() ?? null) as T;

export const fieldsOf = (document: object) => toStored(document) as Record<string, unknown>;

/** Typed access to Firestore outside a transaction. */
export class Store {
  constructor(readonly db: Firestore) {}

  ref([collection, id]: Key) {
    return this.db.collection(collection).doc(id);
  }

  compile<C extends Collection>({ collection, where, orderBy, limit, after }: Query<C>) {
    let query = where.reduce<FirebaseFirestore.Query>(
      (narrowed, [field, operator, value]) =>
        narrowed.where(field, operator, toStored(value, field)),
      this.db.collection(collection),
    );
    if (orderBy) {
      const [field, direction] = orderBy;
      query = query.orderBy(field, direction).orderBy(FieldPath.documentId(), direction);
      if (after) query = query.startAfter(toStored(after[0], field), after[1]);
    }
    return limit ? query.limit(limit) : query;
  }

  async get<const Keys extends readonly Key[]>(...keys: Keys): Promise<Found<Keys>> {
    const snapshots = keys.length ? await this.db.getAll(...keys.map((key) => this.ref(key))) : [];
    return snapshots.map(dataOf) as Found<Keys>;
  }

  async find<C extends Collection>(query: Query<C>): Promise<Stored[C][]> {
    const { docs } = await this.compile(query).get();
    return docs.map(dataOf<Stored[C]>);
  }

  async delete(keys: readonly Key[]): Promise<void> {
    for (const batchKeys of splitIntoBatches(keys, BATCH_SIZE)) {
      const batch = this.db.batch();
      for (const key of batchKeys) batch.delete(this.ref(key));
      await batch.commit();
    }
  }

  deleteAll<C extends Collection>(query: Query<C>): Promise<void> {
    return this.drain(query, (batch, ref) => batch.delete(ref));
  }

  /** `changes` has to take each document out of the query's result. */
  updateAll<C extends Collection>(query: Query<C>, changes: Partial<Stored[C]>): Promise<void> {
    return this.drain(query, (batch, ref) => batch.update(ref, fieldsOf(changes)));
  }

  private async drain<C extends Collection>(
    query: Query<C>,
    write: (batch: FirebaseFirestore.WriteBatch, ref: FirebaseFirestore.DocumentReference) => void,
  ): Promise<void> {
    const { docs } = await this.compile({ ...query, limit: BATCH_SIZE })
      .select()
      .get();
    if (docs.length === 0) return;
    const batch = this.db.batch();
    for (const { ref } of docs) write(batch, ref);
    await batch.commit();
    if (docs.length === BATCH_SIZE) await this.drain(query, write);
  }
}
