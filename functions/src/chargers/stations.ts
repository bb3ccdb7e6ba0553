import { LIMITS } from '@domain/contract/fields';

import type { Handler } from '../calls/handler';
import { leaveJob } from '../engine/work';
import { logActivity } from '../oversight/activity';
import { refuse } from '../refuse';
import { changeOf, offerNewTime, refuseIfForeign, runEquipmentTransaction } from './service';
import { having } from '../store/queries';

export const saveStation: Handler<'saveStation'> = (call, { stationId: id, ...station }) =>
  runEquipmentTransaction(call, station.condoId, async (attempt, condo) => {
    const { condoId } = station;
    const [before] = await attempt.watch(['stations', id]);
    refuseIfForeign(before, condoId);
    const change = changeOf(before, station);

    if (change === 'added') {
      const others = await attempt.watchAll(having('stations', 'condoId', condoId));
      if (others.length >= LIMITS.stations) {
        refuse({ reason: 'too_many_stations', limit: LIMITS.stations });
      }
    } else if (change !== 'changed') {
      const chargers = await attempt.watchAll(having('chargers', 'stationId', id));
      const chargerIds = chargers.map((charger) => charger.id);
      if (station.active) for (const charger of chargers) offerNewTime(attempt, charger);
      else leaveJob(attempt, { kind: 'clear_chargers', condoId, chargerIds });
    }

    attempt.put('stations', { id, ...station });
    const inactiveStationIds = condo.inactiveStationIds.filter((stationId) => stationId !== id);
    if (!station.active) inactiveStationIds.push(id);
    attempt.put('condominiums', { ...condo, inactiveStationIds });
    logActivity(call, attempt, { condoId, action: `station_${change}`, label: station.name });
  });
