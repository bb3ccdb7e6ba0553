import type { DocumentReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import type { Instant } from '@domain/time/units';

import type { Collection, Found, Key, Query, Stored } from './documents';
import { dataOf, fieldsOf, type Store } from './store';

interface Reader {
  getAll(...refs: DocumentReference[]): Promise<DocumentSnapshot[]>;
}

/**
 * One try at a transaction. What rarely changes is read under locks. What many callers fight over
 * is only watched: writing it back fails if anyone changed it meanwhile, so rivals never wait.
 */
export class Attempt {
  private readonly snapshots = new Map<string, DocumentSnapshot>();
  private readonly writes = new Map<string, { key: Key; document: object | null }>();

  constructor(
    private readonly store: Store,
    private readonly transaction: Transaction,
    readonly now: Instant,
  ) {}

  /** Locks are shared, so two attempts that lock a document and then write it would deadlock. */
  lock<const Keys extends readonly Key[]>(...keys: Keys): Promise<Found<Keys>> {
    return this.read(this.transaction, keys);
  }

  /** One call's documents agree with each other. The commit depends on those that it writes. */
  watch<const Keys extends readonly Key[]>(...keys: Keys): Promise<Found<Keys>> {
    return this.read(this.store.db, keys);
  }

  async lockAll<C extends Collection>(query: Query<C>): Promise<Stored[C][]> {
    const { docs } = await this.transaction.get(this.store.compile(query));
    return this.remember(docs).map(dataOf<Stored[C]>);
  }

  async watchAll<C extends Collection>(query: Query<C>): Promise<Stored[C][]> {
    const { docs } = await this.store.compile(query).get();
    return this.remember(docs).map(dataOf<Stored[C]>);
  }

  put<C extends Collection>(collection: C, document: Stored[C]): void {
    this.writes.set(`${collection}/${document.id}`, { key: [collection, document.id], document });
  }

  remove(collection: Collection, id: string): void {
    this.writes.set(`${collection}/${id}`, { key: [collection, id], document: null });
  }

  written<C extends Collection>(collection: C): Stored[C][] {
    return [...this.writes.values()].flatMap(({ key, document }) =>
      key[0] === collection && document ? [document as Stored[C]] : [],
    );
  }

  /** Hands the writes to the transaction, each on the condition that its document is as read. */
  flush(): void {
    for (const [path, { key, document }] of this.writes) {
      const ref = this.store.ref(key);
      const snapshot = this.snapshots.get(path);
      const asRead = snapshot?.updateTime && { lastUpdateTime: snapshot.updateTime };
      if (!document) {
        this.transaction.delete(ref, asRead);
        continue;
      }
      // A write that changed nothing would keep the old update time and let a rival through.
      const fields = {
        ...fieldsOf(document),
        revision: Number(snapshot?.get('revision') ?? 0) + 1,
      };
      if (asRead) this.transaction.update(ref, fields, asRead);
      else if (snapshot) this.transaction.create(ref, fields);
      else this.transaction.set(ref, fields);
    }
  }

  private async read<Keys extends readonly Key[]>(reader: Reader, keys: Keys) {
    const refs = keys.map((key) => this.store.ref(key));
    const unread = refs.filter(({ path }) => !this.snapshots.has(path));
    if (unread.length > 0) this.remember(await reader.getAll(...unread));
    return refs.flatMap(({ path }) => this.snapshots.get(path) ?? []).map(dataOf) as Found<Keys>;
  }

  /** The first sight of a document is the one that decisions rest on, so it is the one kept. */
  private remember(snapshots: DocumentSnapshot[]): DocumentSnapshot[] {
    return snapshots.map((snapshot) => {
      const first = this.snapshots.get(snapshot.ref.path) ?? snapshot;
      this.snapshots.set(snapshot.ref.path, first);
      return first;
    });
  }
}
