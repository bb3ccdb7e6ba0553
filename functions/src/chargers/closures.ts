import { LIMITS } from '@domain/contract/fields';
import { byStart } from '@domain/time/intervals';
import { DAY } from '@domain/time/units';

import { ownCharger } from './chargers';
import { offerNewTime } from './service';
import { runAdminTransaction } from '../calls/access';
import type { Handler } from '../calls/handler';
import { leaveJob } from '../engine/work';
import { logActivity } from '../oversight/activity';
import { refuse } from '../refuse';

export const closeCharger: Handler<'closeCharger'> = (call, request) =>
  runAdminTransaction(call, request, async (attempt) => {
    const { condoId, chargerId, closureId: id, start, end, reason } = request;
    if (end <= start) refuse({ reason: 'window_reversed' });
    if (end <= attempt.now) refuse({ reason: 'window_passed' });
    const charger = await ownCharger(attempt, condoId, chargerId);
    // A closure that ended today still shows on today's grid.
    const kept = charger.closures.filter((each) => each.id !== id && each.end > attempt.now - DAY);
    if (kept.length >= LIMITS.closures) {
      refuse({ reason: 'too_many_closures', limit: LIMITS.closures });
    }
    const closures = [...kept, { id, start, end, reason }].sort(byStart);
    attempt.put('chargers', { ...charger, closures });
    leaveJob(attempt, { kind: 'clear_chargers', condoId, chargerIds: [chargerId] });
    logActivity(call, attempt, { condoId, action: 'charger_closed', label: charger.label, reason });
  });

export const reopenCharger: Handler<'reopenCharger'> = (call, { condoId, chargerId, closureId }) =>
  runAdminTransaction(call, { condoId }, async (attempt) => {
    const charger = await ownCharger(attempt, condoId, chargerId);
    const closure = charger.closures.find(({ id }) => id === closureId);
    if (!closure) return;
    const closures = charger.closures.filter((each) => each !== closure);
    attempt.put('chargers', { ...charger, closures });
    offerNewTime(attempt, charger, closure);
    logActivity(call, attempt, { condoId, action: 'charger_reopened', label: charger.label });
  });
