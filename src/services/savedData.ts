// What the app last saw, kept on the phone so that it opens at once, and without a connection.
import { DAY, type Instant } from '@domain/time/units';

import { deviceStorage } from './deviceStorage';
import type { SaveSlot } from './types';

const ROOT = 'plugturn/saved/';
/** A copy of the server's data, so other versions are dropped and fetched again, not migrated. */
const CURRENT = `${ROOT}v1/`;
const KEPT_FOR = 14 * DAY;

interface Saved<T> {
  documents: T[];
  syncedAt: Instant;
}

/** Mirrors the storage, so that the first screen is drawn whole and not read by read. */
let copies = new Map<string, string | null>();

const folderOf = (userId: string, condoId: string | null) =>
  `${CURRENT}${userId}/${condoId ?? '-'}/`;
const keyOf = (userId: string, slot: SaveSlot) => folderOf(userId, slot.condoId) + slot.name;

function parse<T>(key: string): Saved<T> | null {
  try {
    const saved = JSON.parse(copies.get(key) ?? '{}') as Saved<T>;
    return Array.isArray(saved.documents) ? saved : null;
  } catch {
    return null;
  }
}

export async function restoreSaved(): Promise<void> {
  const keys = (await deviceStorage.getAllKeys()).filter((key) => key.startsWith(ROOT));
  copies = new Map(await deviceStorage.multiGet(keys));
}

export const loadSaved = <T>(userId: string, slot: SaveSlot) => parse<T>(keyOf(userId, slot));

export async function save<T>(userId: string, slot: SaveSlot, saved: Saved<T>): Promise<void> {
  const entry = [keyOf(userId, slot), JSON.stringify(saved)] as const;
  copies.set(...entry);
  // A full disk costs only the offline copy, so it is not an error.
  await deviceStorage.setItem(...entry).catch(() => undefined);
}

async function forget(isUnwanted: (key: string) => boolean): Promise<void> {
  const keys = [...copies.keys()].filter(isUnwanted);
  for (const key of keys) copies.delete(key);
  if (keys.length > 0) await deviceStorage.multiRemove(keys);
}

export const forgetCondominium = (userId: string, condoId: string) =>
  forget((key) => key.startsWith(folderOf(userId, condoId)));

export const forgetEverything = () => forget(() => true);

export const pruneSaved = (now: Instant) =>
  forget((key) => !key.startsWith(CURRENT) || (parse(key)?.syncedAt ?? 0) < now - KEPT_FOR);
