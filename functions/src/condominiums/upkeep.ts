import { splitIntoBatches } from '@domain/batches';

import { runTransaction, type Work } from '../engine/work';
import type { Task } from '../store/documents';
import { having } from '../store/queries';

const MEMBERSHIPS_PER_COMMIT = 200;

/** Deleted first, since they grant access to the rest. */
const ACCESS_COLLECTIONS = ['inviteCodes', 'memberships'] as const;
const DATA_COLLECTIONS = [
  'queueEntries',
  'reservations',
  'occupancy',
  'chargerCodes',
  'chargers',
  'stations',
  'rules',
  'blocks',
  'problems',
  'activity',
  'notifications',
] as const;

export async function eraseCondominium({ store }: Work, { condoId }: Task<'erase_condominium'>) {
  for (const collections of [ACCESS_COLLECTIONS, DATA_COLLECTIONS]) {
    await Promise.all(
      collections.map((collection) => store.deleteAll(having(collection, 'condoId', condoId))),
    );
  }
}

/** The picker shows a condominium from the membership alone, even to someone still waiting. */
export async function renameInMemberships(work: Work, { condoId }: Task<'rename_condominium'>) {
  const roster = await work.store.find(having('memberships', 'condoId', condoId));
  for (const batch of splitIntoBatches(roster, MEMBERSHIPS_PER_COMMIT)) {
    await runTransaction(work, async (attempt) => {
      const [condo] = await attempt.lock(['condominiums', condoId]);
      if (!condo) return;
      const names = { condoName: condo.name, condoCity: condo.city };
      const current = await attempt.watch(...batch.map(({ id }) => ['memberships', id] as const));
      for (const each of current) if (each) attempt.put('memberships', { ...each, ...names });
    });
  }
}
