import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { dueEntryStatus, findQueueBreach, isQueued } from '@domain/booking/queue';
import { memberKey } from '@domain/model/collections';
import { DAY } from '@domain/time/units';

import type { Handler } from '../calls/handler';
import { loadStanding } from '../condominiums/load';
import { runTransaction } from '../engine/work';
import { refuse, refuseIf } from '../refuse';
import { dropEntry, putEntry } from './entries';
import { waitingEntries } from '../store/queries';

/** Long enough for the picture of demand to count it. */
const ENTRY_LIFETIME = 60 * DAY;

export const joinQueue: Handler<'joinQueue'> = (call, { condoId, ...criteria }) =>
  runTransaction(call, async (attempt) => {
    const userId = call.caller.id;
    const [membership] = await attempt.watch(['memberships', memberKey(condoId, userId)]);
    if (membership?.status !== 'approved') refuse({ reason: 'not_member' });
    const [standing, entriesAhead] = await Promise.all([
      loadStanding(call, membership),
      call.store.find(waitingEntries(condoId)),
    ]);
    refuseIf(findQueueBreach(standing, criteria));

    const { queueEntryId } = membership;
    const [previous] = queueEntryId ? await attempt.watch(['queueEntries', queueEntryId]) : [];
    if (previous && isQueued({ status: dueEntryStatus(previous, attempt.now) })) {
      const isRepeat = isDeepStrictEqual(previous, { ...previous, ...criteria });
      return isRepeat ? { entryId: previous.id } : refuse({ reason: 'already_queued' });
    }
    if (previous) await dropEntry(attempt, previous.id, 'expired');

    const id = randomUUID();
    putEntry(attempt, {
      id,
      condoId,
      userId,
      ...criteria,
      status: 'waiting',
      position: entriesAhead.length + 1,
      offeredReservationId: null,
      offerExpiresAt: null,
      // Servers' clocks differ a little, and a newcomer never goes ahead of anyone.
      createdAt: Math.max(attempt.now, (entriesAhead.at(-1)?.createdAt ?? 0) + 1),
      expiresAt: criteria.latestStart + ENTRY_LIFETIME,
    });
    attempt.put('memberships', { ...membership, queueEntryId: id });
    return { entryId: id };
  });
