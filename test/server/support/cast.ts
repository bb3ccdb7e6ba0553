import type { World } from './scenario';
import { Condo } from '../../../dev/sandbox/Condo';

/** Everyone whose access differs. Ana owns what is asked about. */
export async function castOf({ sandbox, condo, helena, ana, bruno, about }: World) {
  const removed = await condo.admit(await sandbox.signUp('Removed'));
  await helena.call('removeMember', about(removed));
  const foreignAdmin = await sandbox.signUp('Foreign');
  await Condo.register(foreignAdmin, { name: 'Elsewhere' });
  return {
    signedOut: { ...sandbox.as(null), token: null },
    outsider: await sandbox.signUp('Outsider'),
    pending: await condo.askToJoin(await sandbox.signUp('Pending')),
    removed,
    foreignAdmin,
    member: bruno,
    admin: helena,
    owner: ana,
  };
}

export const NOBODY = [];
export const OWNER = ['owner'];
export const ADMIN = ['admin'];
export const OWNER_AND_ADMIN = ['admin', 'owner'];
export const APPROVED = ['member', ...OWNER_AND_ADMIN];
export const SIGNED_IN = ['outsider', 'pending', 'removed', 'foreignAdmin', ...APPROVED];
export const ANYONE = ['signedOut', ...SIGNED_IN];
