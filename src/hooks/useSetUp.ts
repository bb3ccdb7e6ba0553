import { RESERVATION_STATUSES } from '@domain/model/reservations';

import * as oversight from '@/services/queries/oversight';
import * as roster from '@/services/queries/roster';
import { useChoices } from '@/stores/choices';
import { useOffline } from '@/stores/connection';

import { useBuilding } from './useBuilding';
import { useLiveList } from './useLive';

export type SetUpStep = 'charger' | 'rules' | 'posters' | 'neighbours';

/** How far a new building has come. One that neighbours already book in is new no longer. */
export function useSetUp() {
  const { condo, rules, chargers } = useBuilding();
  const isOffline = useOffline();
  const hasPrinted = useChoices((choices) => condo.id in choices.postersPrinted);
  const members = useLiveList({ ...roster.membersWith(condo.id, 'approved'), limit: 2 });
  const booked = useLiveList({
    ...oversight.reservations(condo.id, { statuses: RESERVATION_STATUSES }),
    limit: 1,
  });

  const done: Record<SetUpStep, boolean> = {
    charger: chargers.length > 0,
    rules: rules.reviewedAt !== null,
    posters: hasPrinted,
    neighbours: members.data?.length === 2,
  };
  const isUnused = !done.charger || members.data?.length === 1 || booked.data?.length === 0;
  return {
    done,
    isNew: isUnused && !Object.values(done).every(Boolean),
    isLoading: !isOffline && [members, booked].some(({ data, failed }) => !data && !failed),
  };
}
