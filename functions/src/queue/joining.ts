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

export const joinQueue: Handler<'joinQueue'> = (call, { condoId, ...wish }) =>
  runTransaction(call, async (attempt) => {
    const userId = call.caller.id;
    const [membership] = await attempt.watch(['memberships', memberKey(condoId, userId)]);
    if (membership?.status !== 'approved') refuse({ reason: 'not_member' });
    refuseIf(findQueueBreach(await loadStanding(call, membership), wish));

    const { queueEntryId } = membership;
    const [earlier] = queueEntryId ? await attempt.watch(['queueEntries', queueEntryId]) : [];
    if (earlier && isQueued({ status: dueEntryStatus(earlier, attempt.now) })) {
      const isRepeat = isDeepStrictEqual(earlier, { ...earlier, ...wish });
      return isRepeat ? { entryId: earlier.id } : refuse({ reason: 'already_queued' });
    }
    if (earlier) await dropEntry(attempt, earlier.id, 'expired');

    const ahead = await call.store.find(waitingEntries(condoId));
    const id = randomUUID();
    putEntry(attempt, {
      id,
      condoId,
      userId,
      ...wish,
      status: 'waiting',
      position: ahead.length + 1,
      offeredReservationId: null,
      offerExpiresAt: null,
      // Servers' clocks differ a little, and a newcomer never goes ahead of anyone.
      createdAt: Math.max(attempt.now, (ahead.at(-1)?.createdAt ?? 0) + 1),
      expiresAt: wish.latestStart + ENTRY_LIFETIME,
    });
    attempt.put('memberships', { ...membership, queueEntryId: id });
    return { entryId: id };
  });
