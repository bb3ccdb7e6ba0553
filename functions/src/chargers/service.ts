import { RULE_BOUNDS } from '@domain/rules/bounds';
import type { Interval } from '@domain/time/intervals';
import { DAY, floorToSlot } from '@domain/time/units';

import { leaveJob } from '../engine/work';
import { refuse } from '../refuse';
import type { Attempt } from '../store/attempt';

/** Ids come from the client, so one may name a document of another condominium. */
export function refuseIfForeign(document: { condoId: string } | null, condoId: string): void {
  if (document && document.condoId !== condoId) refuse({ reason: 'not_yours' });
}

export function changeOf(before: { active: boolean } | null, after: { active: boolean }) {
  if (!before) return 'added';
  if (before.active === after.active) return 'changed';
  return after.active ? 'reactivated' : 'deactivated';
}

/** Has the queue look at a charger's new time: by default, all of it. */
export function offerNewTime(
  attempt: Attempt,
  { id: chargerId, condoId }: { id: string; condoId: string },
  { start, end }: Interval = {
    start: floorToSlot(attempt.now),
    end: attempt.now + RULE_BOUNDS.advanceDays.max * DAY,
  },
): void {
  const freed = { condoId, chargerId, start, end, freedAt: attempt.now, isNew: true };
  leaveJob(attempt, { kind: 'offer_time', ...freed });
}
