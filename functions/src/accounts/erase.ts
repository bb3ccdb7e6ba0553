import { asDue, checkedOut, isLive } from '@domain/booking/lifecycle';
import { DELETED_USER, type Membership } from '@domain/model/people';

import { unlessMissing } from './profile';
import type { Work } from '../engine/work';
import { amend, clearMember } from '../reservations/clearing';
import type { Ledger } from '../reservations/ledger';
import { record } from '../reservations/record';
import { settle } from '../reservations/settle';
import { having } from '../store/queries';

function completeIfActive(ledger: Ledger): void {
  const { attempt, stored } = ledger;
  if (stored?.status !== 'active') return;
  const due = asDue(stored, attempt.now);
  record(ledger, isLive(due) ? checkedOut(due, attempt.now, 'departure') : due);
}

async function endReservations(work: Work, membership: Membership): Promise<void> {
  await clearMember(work, { ...membership, createdAt: work.now() });
  for (const { reservationId, status } of membership.holds.filter(isLive)) {
    if (status === 'active') await amend(work, reservationId, completeIfActive);
    else await settle(work, reservationId);
  }
}

/** Every step can run again. The Auth user goes last, so the person can always ask once more. */
export async function eraseAccount(work: Work, { userId }: { userId: string }): Promise<void> {
  const { store } = work;
  for (const membership of await store.find(having('memberships', 'userId', userId))) {
    await endReservations(work, membership);
  }

  // Records that the condominium keeps lose the person, and any free text that could name them.
  const nobody = DELETED_USER;
  await Promise.all([
    store.updateAll(having('reservations', 'userId', userId), {
      userId: nobody,
      cancelReason: null,
    }),
    store.updateAll(having('problems', 'userId', userId), { userId: nobody, note: null }),
    store.updateAll(having('activity', 'actorId', userId), { actorId: nobody }),
    store.updateAll(having('condominiums', 'createdBy', userId), { createdBy: nobody }),
    store.deleteAll(having('queueEntries', 'userId', userId)),
    store.deleteAll(having('blocks', 'userId', userId)),
    store.deleteAll(having('deviceTokens', 'userId', userId)),
    store.deleteAll(having('memberships', 'userId', userId)),
  ]);
  // With the memberships gone, nothing can write about the person any more.
  await Promise.all([
    store.updateAll(having('activity', 'aboutUserId', userId), {
      aboutUserId: nobody,
      reason: null,
    }),
    store.deleteAll(having('notifications', 'userId', userId)),
    store.deleteAll(having('notifications', 'aboutUserId', userId)),
  ]);
  await unlessMissing(work.auth.deleteUser(userId));
}
