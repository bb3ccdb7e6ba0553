import { dueEntryStatus, isQueued } from '@domain/booking/queue';
import { memberKey } from '@domain/model/collections';
import type { QueueEntry } from '@domain/model/reservations';

import { leaveJob, runTransaction, type Work } from '../engine/work';
import { openLedger, type Ledger } from '../reservations/ledger';
import { record } from '../reservations/record';
import type { Attempt } from '../store/attempt';

/** Stores an entry, and has the places of the others brought up to date. */
export function putEntry(attempt: Attempt, entry: Omit<QueueEntry, 'dueAt'>): void {
  const isWaiting = entry.status === 'waiting';
  attempt.put('queueEntries', {
    ...entry,
    position: isWaiting ? (entry.position ?? 1) : null,
    // An offer's expiry is due on its reservation instead.
    dueAt: isWaiting ? entry.latestStart + 1 : null,
  });
  leaveJob(attempt, { kind: 'renumber_queue', condoId: entry.condoId });
}

/** Deletes the ledger's provisional reservation, which passes its time on. */
export async function withdrawOffer(ledger: Ledger, status: QueueEntry['status']): Promise<void> {
  const { attempt, stored } = ledger;
  if (!stored?.provisional || stored.queueEntryId === null) return;
  const [entry] = await attempt.watch(['queueEntries', stored.queueEntryId]);
  const waitsAgain = status === 'waiting';
  record(ledger, null, waitsAgain ? {} : { queueEntryId: null });
  const noOffer = { offeredReservationId: null, offerExpiresAt: null };
  if (entry) putEntry(attempt, { ...entry, status, ...(waitsAgain && noOffer) });
}

/** Takes an entry out of the queue, with its offer if it has one. */
export async function dropEntry(attempt: Attempt, entryId: string, status: QueueEntry['status']) {
  const [entry] = await attempt.watch(['queueEntries', entryId]);
  if (!entry || !isQueued(entry)) return;
  putEntry(attempt, { ...entry, status });
  if (entry.offeredReservationId !== null) {
    const [offer] = await attempt.watch(['reservations', entry.offeredReservationId]);
    if (offer) return withdrawOffer(await openLedger(attempt, offer), status);
  }
  const [membership] = await attempt.watch(['memberships', memberKey(entry.condoId, entry.userId)]);
  if (membership) attempt.put('memberships', { ...membership, queueEntryId: null });
}

export const expireEntry = (work: Work, entryId: string): Promise<void> =>
  runTransaction(work, async (attempt) => {
    const [entry] = await attempt.watch(['queueEntries', entryId]);
    if (entry?.status === 'waiting' && dueEntryStatus(entry, attempt.now) === 'expired') {
      await dropEntry(attempt, entryId, 'expired');
    }
  });
