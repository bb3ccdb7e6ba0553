import { spansIn } from '@domain/booking/availability';
import { hasConnector } from '@domain/booking/chargers';
import { isOverstaying, withOverstay } from '@domain/booking/lifecycle';
import { gapsAround, offerDeadlines, slotToOffer } from '@domain/booking/queue';
import type { QueueEntry } from '@domain/model/reservations';
import { worthAnnouncing } from '@domain/notices/opportunities';
import { overlaps, type Interval } from '@domain/time/intervals';
import { SECOND } from '@domain/time/units';
import { dayOf } from '@domain/time/zone';

import { loadCharger, loadSetting } from '../condominiums/load';
import { runTransaction, type Work } from '../engine/work';
import { notify, slotOf } from '../notices/write';
import { Refused } from '../refuse';
import { putEntry } from './entries';
import { enforceRules, openLedger } from '../reservations/ledger';
import { draft, record } from '../reservations/record';
import type { FreedTime, Job } from '../store/documents';
import { digest } from '../store/ids';
import { chargerOccupancyFrom, waitingEntries } from '../store/queries';

const RECHECK_OCCUPIED_AFTER = 30 * SECOND;

function makeOffer(work: Work, { id: entryId }: QueueEntry, chargerId: string, slot: Interval) {
  return runTransaction(work, async (attempt) => {
    const [entry] = await attempt.watch(['queueEntries', entryId]);
    if (entry?.status !== 'waiting') return;
    const { condoId, userId } = entry;
    const id = digest(entryId, chargerId, slot.start, attempt.now);
    const ledger = await openLedger(attempt, { id, condoId, userId, chargerId, ...slot });
    enforceRules(ledger, 'book');

    const deadlines = offerDeadlines({ now: attempt.now, rules: ledger.rules }, slot);
    const { offerExpiresAt } = deadlines;
    const offer = { ...draft(ledger, 'queue'), ...deadlines };
    record(ledger, { ...offer, provisional: true, queueEntryId: entryId });
    putEntry(attempt, { ...entry, status: 'offered', offeredReservationId: id, offerExpiresAt });
    const params = { ...slotOf(ledger), until: offerExpiresAt };
    notify(attempt, ledger.condo, { userId, refId: entryId, topic: 'queue_offer', params });
  });
}

/** Makes at most one offer. After `changed`, the charger and the queue need a fresh look. */
async function matchOnce(work: Work, freed: FreedTime): Promise<'changed' | 'occupied' | 'done'> {
  const waiting = await work.store.find(waitingEntries(freed.condoId));
  if (waiting.length === 0) return 'done';
  const [setting, charger] = await Promise.all([
    loadSetting(work, freed.condoId),
    loadCharger(work, freed.chargerId),
  ]);
  if (!setting || !charger) return 'done';

  const today = dayOf(setting.now, setting.timeZone);
  const spans = spansIn(await work.store.find(chargerOccupancyFrom(charger.id, today)));
  const gaps = gapsAround(setting, charger, spans, freed);
  const overstays = spans.filter((span) => isOverstaying(span, setting.now)).map(withOverstay);
  const clearGaps = gaps.filter((gap) => !overstays.some((stay) => overlaps(stay, gap)));

  for (const entry of waiting) {
    if (entry.latestStart < freed.freedAt || !hasConnector(charger, entry.connector)) continue;
    const slot = slotToOffer(setting, clearGaps, entry);
    if (!slot) continue;
    try {
      await makeOffer(work, entry, charger.id, slot);
      return 'changed';
    } catch (error) {
      if (!(error instanceof Refused) || error.refusal.reason === 'busy') throw error;
      if (['overlap', 'start_passed'].includes(error.refusal.reason)) return 'changed';
      // Any other refusal is about this member, who is skipped and keeps their place.
    }
  }
  return clearGaps.length < gaps.length ? 'occupied' : 'done';
}

/** Offers freed time to the queue, first come first served. What is left may be announced. */
export async function offerTime(work: Work, job: Job<'offer_time'>): Promise<'kept' | void> {
  let outcome = await matchOnce(work, job);
  while (outcome === 'changed') outcome = await matchOnce(work, job);

  const now = work.now();
  const isOccupied = outcome === 'occupied';
  if (!isOccupied && (job.isNew || !worthAnnouncing(job, now))) return;
  const next: Job = isOccupied
    ? { ...job, dueAt: now + RECHECK_OCCUPIED_AFTER }
    : { ...job, kind: 'announce_time' };
  await runTransaction(work, async (attempt) => attempt.put('jobs', next));
  return 'kept';
}
