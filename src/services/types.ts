import type { ReplyOf } from '@domain/contract/replies';
import type { CallableName, RequestOf } from '@domain/contract/requests';
import type { Documents } from '@domain/model/collections';
import type { ProfileChanges } from '@domain/model/people';
import type { QueryOf } from '@domain/model/query';
import type { PushMessage } from '@domain/notices/topics';

export type Collection = keyof Documents;
export type Stop = () => void;

/** Where the last result is kept for use offline. A null `condoId` means the account's own. */
export interface SaveSlot {
  condoId: string | null;
  name: string;
}

export type Query<C extends Collection> = QueryOf<Documents, C> & { saveAs?: SaveSlot };

export interface Lookup<C extends Collection> {
  collection: C;
  id: string;
  saveAs?: SaveSlot;
}

export type Source<C extends Collection> = Query<C> | Lookup<C>;

export interface Observer<T> {
  /** Only what the server has confirmed. */
  onData(documents: T[]): void;
  onUnreachable(): void;
  onError(cause: 'denied' | 'unknown'): void;
}

export interface Database {
  watch<C extends Collection>(source: Source<C>, observer: Observer<Documents[C]>): Stop;
  /** Tries the server again now. */
  reconnect(): Promise<void>;
  updateProfile(userId: string, changes: ProfileChanges): Promise<void>;
  markRead(noticeIds: readonly string[]): Promise<void>;
}

export interface Authentication {
  onUser(listener: (userId: string | null) => void): Stop;
  signIn(email: string, password: string): Promise<void>;
  signUp(email: string, password: string): Promise<void>;
  signInWithToken(token: string): Promise<void>;
  signOut(): Promise<void>;
}

export type Caller = <N extends CallableName>(
  name: N,
  request: RequestOf<N>,
) => Promise<ReplyOf<N>>;

export interface PushChannel {
  register(): Promise<string | null>;
  onMessage(listener: (message: PushMessage) => void): Stop;
}

export interface CrashReporter {
  setUser(userId: string | null): void;
  report(error: unknown): void;
}

/** What an entry point hands to the app. */
export interface Services {
  auth: Authentication;
  call: Caller;
  database: Database;
  push?: PushChannel;
  crashes?: CrashReporter;
}
