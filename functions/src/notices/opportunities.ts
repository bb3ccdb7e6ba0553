import { splitIntoBatches } from '@domain/batches';
import { spansIn } from '@domain/booking/availability';
import { findBreach } from '@domain/booking/checks';
import type { Membership } from '@domain/model/people';
import { afterOpportunity, findOpportunity, hasFreedInterval } from '@domain/notices/opportunities';
import { lasting } from '@domain/time/intervals';
import { SLOT_MINUTES } from '@domain/time/units';
import { dayOf } from '@domain/time/zone';

import { noticeId, notify, type Draft } from './write';
import { loadCharger, loadSetting } from '../condominiums/load';
import { runTransaction, type Work } from '../engine/work';
import type { Job } from '../store/documents';
import { chargerOccupancyFrom, opportunityAudience, runningBlocks } from '../store/queries';

const MEMBERS_PER_COMMIT = 100;

/** Tells members of time freed today that the queue did not take. */
export async function announceTime(work: Work, job: Job<'announce_time'>): Promise<void> {
  const { store } = work;
  const { condoId, chargerId } = job;
  const [setting, charger] = await Promise.all([
    loadSetting(work, condoId),
    loadCharger(work, chargerId),
  ]);
  if (!setting || !charger) return;
  const { now, timeZone, condo } = setting;
  const spans = spansIn(await store.find(chargerOccupancyFrom(chargerId, dayOf(now, timeZone))));
  const time = findOpportunity(setting, charger, spans, job);
  if (!time) return;

  const [candidates, blocks] = await Promise.all([
    store.find(opportunityAudience(condoId, charger.connector, now)),
    store.find(runningBlocks(condoId, now)),
  ]);
  const isRecipient = (membership: Membership | null): membership is Membership => {
    if (!membership || membership.nextOpportunityAt > now) return false;
    const blockedUntil = blocks.find(({ id }) => id === membership.id)?.until ?? null;
    const situation = { ...setting, membership, blockedUntil, charger, spans };
    const couldBook = !findBreach(situation, lasting(time.start, SLOT_MINUTES));
    return couldBook && !hasFreedInterval(membership, { chargerId, ...time });
  };
  const buildDraft = ({ userId }: Membership): Draft => ({
    userId,
    refId: chargerId,
    occasion: job.start,
    topic: 'opportunity',
    params: { charger: charger.label, ...time },
  });

  const recipients = candidates.filter(isRecipient);
  for (const batch of splitIntoBatches(recipients, MEMBERS_PER_COMMIT)) {
    await runTransaction(work, async (attempt) => {
      const members = await attempt.watch(...batch.map(({ id }) => ['memberships', id] as const));
      const sentNotices = await attempt.watch(
        ...batch.map((member) => ['notifications', noticeId(condoId, buildDraft(member))] as const),
      );
      for (const member of members.filter((_, index) => !sentNotices[index]).filter(isRecipient)) {
        attempt.put('memberships', afterOpportunity(member, setting));
        notify(attempt, condo, buildDraft(member));
      }
    });
  }
}
