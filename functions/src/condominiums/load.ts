// Reads for deciding what to try. Whatever is then written is checked again in its transaction.
import type { Setting } from '@domain/booking/availability';
import { siteChargers } from '@domain/booking/chargers';
import type { Standing } from '@domain/booking/checks';
import type { Condominium, SitedCharger } from '@domain/model/building';
import type { Membership } from '@domain/model/people';

import { refuse } from '../refuse';
import { settleFirst } from '../reservations/overdue';
import type { Server } from '../server';
import { having } from '../store/queries';

/** Null once the condominium is closed. */
export async function loadSetting(
  server: Server,
  condoId: string,
): Promise<(Setting & { condo: Condominium }) | null> {
  const [condo, rules] = await server.store.get(['condominiums', condoId], ['rules', condoId]);
  return condo && rules && { condo, rules, timeZone: condo.timeZone, now: server.now() };
}

export async function loadStanding(server: Server, membership: Membership): Promise<Standing> {
  const [setting, [block]] = await Promise.all([
    loadSetting(server, membership.condoId),
    server.store.get(['blocks', membership.id]),
  ]);
  if (!setting) refuse({ reason: 'not_member' });
  settleFirst(membership.holds, setting.now);
  return { ...setting, membership, blockedUntil: block?.until ?? null };
}

export async function loadCharger({ store }: Server, id: string): Promise<SitedCharger | null> {
  const [charger] = await store.get(['chargers', id]);
  if (!charger) return null;
  const [station] = await store.get(['stations', charger.stationId]);
  return station && { ...charger, station };
}

export async function loadChargers({ store }: Server, condoId: string): Promise<SitedCharger[]> {
  const [chargers, stations] = await Promise.all([
    store.find(having('chargers', 'condoId', condoId)),
    store.find(having('stations', 'condoId', condoId)),
  ]);
  return siteChargers(chargers, stations);
}
