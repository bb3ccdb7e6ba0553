import type { Documents } from '@domain/model/collections';
import type { DeviceToken } from '@domain/model/people';
import type { QueryOf } from '@domain/model/query';
import type { Interval } from '@domain/time/intervals';
import type { Instant } from '@domain/time/units';

export interface FreedTime extends Interval {
  condoId: string;
  chargerId: string;
  freedAt: Instant;
  /** True for the time of an added or reopened charger, which is offered but not announced. */
  isNew: boolean;
}

/** Work that a transaction leaves behind, so that it is finished even if its call dies. */
export interface Tasks {
  offer_time: FreedTime;
  announce_time: FreedTime;
  renumber_queue: { condoId: string };
  clear_chargers: { condoId: string; chargerIds: string[] };
  clear_member: { condoId: string; userId: string };
  rename_condominium: { condoId: string };
  erase_condominium: { condoId: string };
  erase_account: { userId: string };
}

export type Task<K extends keyof Tasks = keyof Tasks> = { [T in K]: { kind: T } & Tasks[T] }[K];

export type Job<K extends keyof Tasks = keyof Tasks> = Task<K> & {
  id: string;
  dueAt: Instant;
  createdAt: Instant;
};

/** Its id is a keyed hash of the address. */
export interface EmailCode {
  id: string;
  codeHash: string | null;
  sentAt: Instant;
  tries: number;
  expiresAt: Instant;
}

interface RateLimit {
  id: string;
  count: number;
  expiresAt: Instant;
}

export interface Stored extends Documents {
  deviceTokens: DeviceToken;
  emailCodes: EmailCode;
  rateLimits: RateLimit;
  jobs: Job;
}

export type Collection = keyof Stored;
export type Key<C extends Collection = Collection> = readonly [collection: C, id: string];
export type Query<C extends Collection> = QueryOf<Stored, C> & {
  /** The last document of the page before: its value in the `orderBy` field, and its id. */
  after?: readonly [value: unknown, id: string];
};
export type Found<Keys extends readonly Key[]> = {
  -readonly [I in keyof Keys]: Stored[Keys[I][0]] | null;
};
