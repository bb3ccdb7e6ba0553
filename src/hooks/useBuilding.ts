import { createContext, use, useMemo } from 'react';

import type { Setting } from '@domain/booking/availability';
import { siteChargers } from '@domain/booking/chargers';
import type { Standing } from '@domain/booking/checks';
import type { Condominium, Rules, SitedCharger, Station } from '@domain/model/building';
import type { Membership } from '@domain/model/people';
import type { Instant } from '@domain/time/units';

import * as building from '@/services/queries/building';
import * as own from '@/services/queries/own';
import { useNow } from '@/stores/clock';

import { useMemberships } from './useAccount';
import { combine, useLiveDocument, useLiveList, type Resource } from './useLive';
import { useUserId } from './useServices';

/** The open condominium, and the signed-in person's place in it. */
interface Building {
  condo: Condominium;
  rules: Rules;
  stations: Station[];
  /** In the order of their labels, inactive ones included. */
  chargers: SitedCharger[];
  chargerById: ReadonlyMap<string, SitedCharger>;
  membership: Membership;
  isAdmin: boolean;
  blockedUntil: Instant | null;
}

export const BuildingContext = createContext(combine<Building>([], undefined));

export function useBuildingResource(condoId: string | null): Resource<Building> {
  const userId = useUserId();
  const memberships = useMemberships();
  const condo = useLiveDocument(condoId ? building.condominium(condoId) : null);
  const rules = useLiveDocument(condoId ? building.rules(condoId) : null);
  const stations = useLiveList(condoId ? building.stations(condoId) : null);
  const chargers = useLiveList(condoId ? building.chargers(condoId) : null);
  const block = useLiveDocument(condoId ? own.block(condoId, userId) : null);

  const garage = useMemo(() => {
    if (!chargers.data || !stations.data) return undefined;
    const sited = siteChargers(chargers.data, stations.data);
    const chargerById = new Map(sited.map((charger) => [charger.id, charger]));
    return { stations: stations.data, chargers: sited, chargerById };
  }, [chargers.data, stations.data]);

  const membership = memberships.data?.find((each) => each.condoId === condoId);
  const blockedUntil = block.data?.until ?? null;
  const data = useMemo(() => {
    if (!condo.data || !rules.data || !garage || membership?.status !== 'approved')
      return undefined;
    const isAdmin = membership.role === 'admin';
    return { condo: condo.data, rules: rules.data, ...garage, membership, isAdmin, blockedUntil };
  }, [condo.data, rules.data, garage, membership, blockedUntil]);

  // Once it is loaded, a change in a listener's status must not redraw every screen.
  const loaded = useMemo(() => data && combine([], data), [data]);
  return loaded ?? combine<Building>([memberships, condo, rules, stations, chargers], undefined);
}

export function useBuilding(): Building {
  const { data } = use(BuildingContext);
  if (!data) throw new Error('useBuilding needs an open condominium');
  return data;
}

/** The rules and the clock, to the minute. */
export function useSetting(): Setting {
  const { condo, rules } = useBuilding();
  const now = useNow();
  return useMemo(() => ({ now, rules, timeZone: condo.timeZone }), [now, rules, condo.timeZone]);
}

/** What the booking checks need to know about the member. */
export function useStanding(): Standing {
  const { membership, blockedUntil } = useBuilding();
  const setting = useSetting();
  return useMemo(
    () => ({ ...setting, membership, blockedUntil }),
    [setting, membership, blockedUntil],
  );
}
