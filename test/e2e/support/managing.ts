import type { Condo } from '../../../dev/sandbox/Condo';
import { having } from '../../../functions/src/store/queries';

export const stored = async (sandbox, collection, id) =>
  (await sandbox.server.store.get([collection, id]))[0];
export const allOf = (sandbox, collection, condoId) =>
  sandbox.server.store.find(having(collection, 'condoId', condoId));

/** Opens one of the administrator's tabs. */
export async function manage(phone, { admin, condoId }: Condo, tab: string) {
  await phone.launchAs(admin, condoId, 'manage');
  await phone.tab(new RegExp(`^${tab}`)).click();
}
