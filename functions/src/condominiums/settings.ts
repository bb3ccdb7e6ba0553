import { runAdminTransaction } from '../calls/access';
import type { Handler } from '../calls/handler';
import { leaveJob } from '../engine/work';
import { logActivity } from '../oversight/activity';
import { refuse } from '../refuse';
import { having } from '../store/queries';

export const updateCondominium: Handler<'updateCondominium'> = (call, { condoId, ...details }) =>
  runAdminTransaction(call, { condoId }, async (attempt, condo) => {
    if (details.timeZone !== condo.timeZone) {
      // Occupancy and the daily limit are kept by local day.
      const anyReservation = { ...having('reservations', 'condoId', condoId), limit: 1 };
      const [reservation] = await attempt.lockAll(anyReservation);
      if (reservation) refuse({ reason: 'zone_fixed', field: 'timeZone' });
    }
    attempt.put('condominiums', { ...condo, ...details });
    if (details.name !== condo.name || details.city !== condo.city) {
      leaveJob(attempt, { kind: 'rename_condominium', condoId });
    }
    logActivity(call, attempt, { condoId, action: 'details_changed' });
  });

export const setEnergyPrice: Handler<'setEnergyPrice'> = (call, { condoId, ...price }) =>
  runAdminTransaction(call, { condoId }, async (attempt, condo) => {
    attempt.put('condominiums', { ...condo, ...price });
    logActivity(call, attempt, { condoId, action: 'price_changed' });
  });

export const updateRules: Handler<'updateRules'> = (call, { condoId, rules: changes }) =>
  runAdminTransaction(call, { condoId }, async (attempt) => {
    const [rules] = await attempt.watch(['rules', condoId]);
    if (!rules) refuse({ reason: 'not_found' });
    attempt.put('rules', { ...rules, ...changes, reviewedAt: attempt.now });
    logActivity(call, attempt, { condoId, action: 'rules_changed' });
  });
