import isEqual from 'fast-deep-equal';

import type { Documents } from '@domain/model/collections';
import type { Instant } from '@domain/time/units';

import { loadSaved, save } from './savedData';
import type { Collection, Database, Source, Stop } from './types';

export interface FeedState<T> {
  /** Undefined until the server or the saved copy has answered. */
  documents: T[] | undefined;
  status: 'connecting' | 'live' | 'unreachable' | 'denied' | 'unknown';
  /** When the documents were last known to be current. */
  syncedAt: Instant | null;
}

export interface FeedOwner {
  database: Database;
  userId: string;
  now(): Instant;
  /** Up to when a listener that had not complained can be trusted. */
  lastAwakeAt(): Instant;
}

/** Unchanged documents stay the same objects, so that only what changed is drawn again. */
function reuseUnchanged<T extends { id: string }>(before: T[] | undefined, after: T[]): T[] {
  const known = new Map(before?.map((document) => [document.id, document]));
  const merged = after.map((document) => {
    const old = known.get(document.id);
    return old && isEqual(old, document) ? old : document;
  });
  const isSame = before?.length === merged.length && merged.every((each, i) => each === before[i]);
  return isSame ? before : merged;
}

/** One listener, shared by everything on screen that wants the same documents. */
export class Feed<C extends Collection> {
  private state: FeedState<Documents[C]>;
  private readonly readers = new Set<() => void>();
  private stopWatching: Stop | null = null;

  constructor(
    private readonly owner: FeedOwner,
    private readonly source: Source<C>,
    private readonly onAccessLost: () => void,
  ) {
    const saved = source.saveAs && loadSaved<Documents[C]>(owner.userId, source.saveAs);
    this.state = { documents: undefined, syncedAt: null, ...saved, status: 'connecting' };
  }

  get isInUse(): boolean {
    return this.readers.size > 0;
  }

  getState = () => this.state;

  subscribe = (reader: () => void): Stop => {
    this.readers.add(reader);
    if (!this.stopWatching) this.restart();
    return () => {
      this.readers.delete(reader);
      // One render often drops a feed in one place and takes it up in another.
      void Promise.resolve().then(() => {
        if (!this.isInUse) this.stop();
      });
    };
  };

  restart = (): void => {
    this.stop();
    this.stopWatching = this.owner.database.watch(this.source, {
      onData: (documents) => this.confirm(reuseUnchanged(this.state.documents, documents), 'live'),
      onUnreachable: () => {
        const { documents, status } = this.state;
        if (documents && status === 'live') this.confirm(documents, 'unreachable');
        else this.update({ status: 'unreachable' });
      },
      onError: (status) => {
        const wasLive = this.state.status === 'live';
        this.update({ status, documents: undefined });
        if (wasLive && status === 'denied') this.onAccessLost();
      },
    });
  };

  private stop(): void {
    this.stopWatching?.();
    this.stopWatching = null;
    if (this.state.status !== 'connecting') this.update({ status: 'connecting' });
  }

  private confirm(documents: Documents[C][], status: 'live' | 'unreachable'): void {
    const syncedAt = status === 'live' ? this.owner.now() : this.owner.lastAwakeAt();
    const saved = { documents, syncedAt };
    if (this.source.saveAs) void save(this.owner.userId, this.source.saveAs, saved);
    this.update({ ...saved, status });
  }

  private update(changes: Partial<FeedState<Documents[C]>>): void {
    this.state = { ...this.state, ...changes };
    for (const reader of this.readers) reader();
  }
}
