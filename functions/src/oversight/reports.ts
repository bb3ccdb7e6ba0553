import { inService } from '@domain/booking/chargers';
import { asDue } from '@domain/booking/lifecycle';
import { memberKey } from '@domain/model/collections';
import { demandWindow, profileDemand } from '@domain/reports/demand';
import { sumUsage } from '@domain/reports/usage';
import { DAY } from '@domain/time/units';
import { monthInterval } from '@domain/time/zone';

import { requireAdminReader } from '../calls/access';
import type { Call, Handler } from '../calls/handler';
import { loadChargers, loadSetting } from '../condominiums/load';
import { refuse } from '../refuse';
import { expiredEntries, reservationsStarting } from '../store/queries';

async function loadBuilding(call: Call, condoId: string) {
  await requireAdminReader(call, condoId);
  const [setting, chargers] = await Promise.all([
    loadSetting(call, condoId),
    loadChargers(call, condoId),
  ]);
  return { setting: setting ?? refuse({ reason: 'not_found' }), chargers };
}

export const usageReport: Handler<'usageReport'> = async (call, { condoId, month }) => {
  const { setting, chargers } = await loadBuilding(call, condoId);
  const window = monthInterval(month, setting.timeZone);
  const reservations = await call.store.find(reservationsStarting(condoId, window));
  const userIds = [...new Set(reservations.map(({ userId }) => userId))];
  const people = await call.store.get(
    ...userIds.map((userId) => ['memberships', memberKey(condoId, userId)] as const),
  );
  return sumUsage(
    reservations.map((reservation) => asDue(reservation, setting.now)),
    chargers,
    people.filter((person) => person !== null),
  );
};

export const demandProfile: Handler<'demandProfile'> = async (call, { condoId }) => {
  const { setting, chargers } = await loadBuilding(call, condoId);
  const { start, end } = demandWindow(setting);
  const [reservations, entries] = await Promise.all([
    call.store.find(reservationsStarting(condoId, { start: start - DAY, end })),
    call.store.find(expiredEntries(condoId, start)),
  ]);
  return profileDemand(setting, chargers.filter(inService).length, reservations, entries);
};
