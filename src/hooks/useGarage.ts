import { cancellable } from '@domain/booking/lifecycle';
import type { Charger, Station } from '@domain/model/building';
import type { Reservation } from '@domain/model/reservations';

import * as garage from '@/services/queries/garage';
import * as oversight from '@/services/queries/oversight';
import { useNow } from '@/stores/clock';

import { useAction } from './useAction';
import { useBuilding } from './useBuilding';
import { useLiveList, type Live } from './useLive';
import { useRequestIds } from './useRequestIds';
import { useServices } from './useServices';

/** The code of one charger, or of them all. */
export function useChargerCodes(chargerId?: string) {
  const { condo } = useBuilding();
  return useLiveList(chargerId ? garage.chargerCode(chargerId) : garage.chargerCodes(condo.id));
}

/** The reservations that would be cancelled if these chargers went out of service. */
export function useAtStake(chargerIds: readonly string[]): Live<Reservation[]> {
  const { condo } = useBuilding();
  const now = useNow();
  const chargerId = chargerIds.length === 1 ? chargerIds[0] : null;
  const booked = useLiveList(oversight.reservations(condo.id, { statuses: ['booked'], chargerId }));
  const onThem = booked.data?.filter((each) => chargerIds.includes(each.chargerId));
  return { ...booked, data: onThem && cancellable(onThem, now) };
}

interface NewChargers extends Pick<Charger, 'connector' | 'powerKw'> {
  /** The id of a station, or the details of one to make first. */
  station: string | Pick<Station, 'name' | 'location'>;
  labels: string[];
}

/** A retry sends the same ids, so nothing is added twice. */
export function useAddChargers() {
  const { call } = useServices();
  const condoId = useBuilding().condo.id;
  const idFor = useRequestIds();
  return useAction(async ({ station, labels, connector, powerKw }: NewChargers) => {
    const isNew = typeof station !== 'string';
    const stationId = isNew ? idFor('station') : station;
    if (isNew) await call('saveStation', { ...station, condoId, stationId, active: true });
    const chargers = labels.map((label, index) => ({ chargerId: idFor(String(index)), label }));
    await call('addChargers', { condoId, stationId, connector, powerKw, chargers });
  });
}
