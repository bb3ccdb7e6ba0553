import type { EndCause, QueueEntry } from '@domain/model/reservations';

import type { Ledger } from './ledger';
import { record } from './record';
import { notifyDriver, slotOf } from '../notices/write';
import { withdrawOffer } from '../queue/entries';

type CancelCause = Exclude<EndCause, 'timeout'>;

/** A member whose offered charger became unusable keeps their place in the queue. */
const ENTRY_AFTER: Record<CancelCause, QueueEntry['status']> = {
  member: 'declined',
  admin: 'expired',
  departure: 'left',
  deactivation: 'waiting',
  closure: 'waiting',
};

/** Cancels the ledger's reservation if it is still booked, and tells its driver why. */
export async function cancel(ledger: Ledger, cause: CancelCause, reason: string | null = null) {
  const { stored } = ledger;
  if (stored?.status !== 'booked') return;
  if (stored.provisional) return withdrawOffer(ledger, ENTRY_AFTER[cause]);
  record(ledger, { ...stored, status: 'cancelled', endedBy: cause, cancelReason: reason });
  if (cause !== 'member') {
    notifyDriver(ledger, { topic: 'cancelled', params: { ...slotOf(ledger), cause, reason } });
  }
}
