// The second half of a deactivation, closure or departure. The flag is already set, so nothing new
// can be booked, and each cancellation stands alone, so the job can stop and resume anywhere.
import pMap from 'p-map';

import { inService } from '@domain/booking/chargers';
import { stillLive } from '@domain/booking/lifecycle';
import { memberKey } from '@domain/model/collections';
import { overlaps } from '@domain/time/intervals';

import { cancel } from './cancel';
import { openLedger, type Ledger } from './ledger';
import { runTransaction, type Work } from '../engine/work';
import { deliver } from '../notices/deliver';
import { dropEntry } from '../queue/entries';
import type { Job } from '../store/documents';
import { bookedOnCharger } from '../store/queries';

/** Runs `change` on the reservation's ledger, if the reservation still exists. */
export const amend = (work: Work, id: string, change: (ledger: Ledger) => Promise<void> | void) =>
  runTransaction(work, async (attempt) => {
    const [reservation] = await attempt.watch(['reservations', id]);
    if (reservation) await change(await openLedger(attempt, reservation));
  });

async function cancelIfUnusable(ledger: Ledger): Promise<void> {
  const { charger, placement } = ledger;
  const closure = charger.closures.find((each) => overlaps(each, placement));
  if (!inService(charger)) await cancel(ledger, 'deactivation');
  else if (closure) await cancel(ledger, 'closure', closure.reason);
}

export async function clearChargers(work: Work, job: Job<'clear_chargers'>): Promise<void> {
  const clear = async (chargerId: string) => {
    const booked = await work.store.find(bookedOnCharger(chargerId));
    for (const { id } of stillLive(booked, job.createdAt)) await amend(work, id, cancelIfUnusable);
    // A large station can outlast the call, and whoever resumes the job would not know of these.
    await deliver(work, work.notices.splice(0));
  };
  await pMap(job.chargerIds, clear, { concurrency: 8 });
}

export async function clearMember(
  work: Work,
  { condoId, userId, createdAt }: Pick<Job<'clear_member'>, 'condoId' | 'userId' | 'createdAt'>,
): Promise<void> {
  const [membership] = await work.store.get(['memberships', memberKey(condoId, userId)]);
  if (!membership || membership.status === 'approved') return;
  const { queueEntryId, holds } = membership;
  if (queueEntryId)
    await runTransaction(work, (attempt) => dropEntry(attempt, queueEntryId, 'left'));
  for (const { reservationId } of stillLive(holds, createdAt)) {
    await amend(work, reservationId, (ledger) => cancel(ledger, 'departure'));
  }
}
