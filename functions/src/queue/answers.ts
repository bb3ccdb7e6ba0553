import { spanOf } from '@domain/booking/lifecycle';

import type { Call, Handler } from '../calls/handler';
import { runTransaction } from '../engine/work';
import { refuse } from '../refuse';
import { dropEntry, putEntry } from './entries';
import { enforceRules, openLedger } from '../reservations/ledger';
import { settleFirst } from '../reservations/overdue';
import { record } from '../reservations/record';
import type { Attempt } from '../store/attempt';

/** The caller's entry and the reservation offered to it, once a lapsed offer is settled. */
async function ownEntry(call: Call, attempt: Attempt, entryId: string) {
  const [entry] = await attempt.watch(['queueEntries', entryId]);
  if (!entry) refuse({ reason: 'not_found' });
  if (entry.userId !== call.caller.id) refuse({ reason: 'not_yours' });
  const offerId = entry.offeredReservationId;
  const [offer] = offerId ? await attempt.watch(['reservations', offerId]) : [];
  if (offer) settleFirst([spanOf(offer)], attempt.now);
  return { entry, offer };
}

export const acceptOffer: Handler<'acceptOffer'> = (call, { entryId }) =>
  runTransaction(call, async (attempt) => {
    const { entry, offer } = await ownEntry(call, attempt, entryId);
    if (offer?.status !== 'booked') refuse({ reason: 'offer_gone' });
    if (offer.provisional) {
      const ledger = await openLedger(attempt, offer);
      enforceRules(ledger, 'accept');
      const accepted = { ...offer, provisional: false, offerExpiresAt: null };
      record(ledger, { ...accepted, remindedAt: attempt.now }, { queueEntryId: null });
      putEntry(attempt, { ...entry, status: 'accepted' });
    }
    return { reservationId: offer.id };
  });

export const declineOffer: Handler<'declineOffer'> = (call, { entryId }) =>
  runTransaction(call, async (attempt) => {
    const { entry } = await ownEntry(call, attempt, entryId);
    if (entry.status === 'declined') return;
    if (entry.status !== 'offered') refuse({ reason: 'offer_gone' });
    await dropEntry(attempt, entryId, 'declined');
  });

export const leaveQueue: Handler<'leaveQueue'> = (call, { entryId }) =>
  runTransaction(call, async (attempt) => {
    await ownEntry(call, attempt, entryId);
    await dropEntry(attempt, entryId, 'left');
  });
