import type { Condominium } from '@domain/model/building';
import { RULE_BOUNDS } from '@domain/rules/bounds';
import type { Interval } from '@domain/time/intervals';
import { DAY, floorToSlot } from '@domain/time/units';

import { runAdminTransaction } from '../calls/access';
import type { Call } from '../calls/handler';
import { leaveJob } from '../engine/work';
import { refuse } from '../refuse';
import type { Attempt } from '../store/attempt';

/**
 * Runs a change that depends on the condominium's other stations, chargers or charger codes. Each
 * one writes the condominium back, which serializes them without locks.
 */
export const runEquipmentTransaction = <T>(
  call: Call,
  condoId: string,
  decide: (attempt: Attempt, condo: Condominium) => Promise<T>,
): Promise<T> =>
  runAdminTransaction(call, { condoId }, (attempt, condo) => {
    attempt.put('condominiums', condo);
    return decide(attempt, condo);
  });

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
