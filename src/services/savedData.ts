// What the app last saw, kept on the phone so that it opens without a connection.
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

const folderOf = (userId: string, condoId: string | null) =>
  `${CURRENT}${userId}/${condoId ?? '-'}/`;
const keyOf = (userId: string, slot: SaveSlot) => folderOf(userId, slot.condoId) + slot.name;

function parse<T>(text: string | null): Saved<T> | null {
  try {
    const saved = JSON.parse(text ?? '') as Saved<T>;
    return Array.isArray(saved.documents) ? saved : null;
  } catch {
    return null;
  }
}

async function keysUnder(prefix: string): Promise<string[]> {
  return (await deviceStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export const loadSaved = <T>(userId: string, slot: SaveSlot): Promise<Saved<T> | null> =>
  deviceStorage.getItem(keyOf(userId, slot)).then(parse<T>, () => null);

/** A full disk costs only the offline copy, so it is not an error. */
export const save = <T>(userId: string, slot: SaveSlot, saved: Saved<T>): Promise<void> =>
  deviceStorage.setItem(keyOf(userId, slot), JSON.stringify(saved)).catch(() => undefined);

export async function forgetCondominium(userId: string, condoId: string): Promise<void> {
  await deviceStorage.multiRemove(await keysUnder(folderOf(userId, condoId)));
}

export async function forgetEverything(): Promise<void> {
  await deviceStorage.multiRemove(await keysUnder(ROOT));
}

export async function pruneSaved(now: Instant): Promise<void> {
  const entries = await deviceStorage.multiGet(await keysUnder(ROOT));
  const stale = entries.filter(
    ([key, text]) => !key.startsWith(CURRENT) || (parse(text)?.syncedAt ?? 0) < now - KEPT_FOR,
  );
  await deviceStorage.multiRemove(stale.map(([key]) => key));
}
