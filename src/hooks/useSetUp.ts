import * as garage from '@/services/queries/garage';
import * as roster from '@/services/queries/roster';
import { useChoices } from '@/stores/choices';
import { useOffline } from '@/stores/connection';

import { useBuilding } from './useBuilding';
import { useLiveList, type Live } from './useLive';

export type SetUpStep = 'charger' | 'rules' | 'posters' | 'neighbours';

export function useIsOnlyMember(): Live<boolean> {
  const everyone = roster.membersWith(useBuilding().condo.id, 'approved');
  const firstTwo = useLiveList({ ...everyone, limit: 2 });
  return { ...firstTwo, data: firstTwo.data && firstTwo.data.length === 1 };
}

export function useHasReservations(): Live<boolean> {
  const first = useLiveList(garage.anyReservation(useBuilding().condo.id));
  return { ...first, data: first.data && first.data.length > 0 };
}

/** How far a new building has come. One that neighbours already book in is new no longer. */
export function useSetUp() {
  const { condo, rules, chargers } = useBuilding();
  const isOffline = useOffline();
  const hasPrinted = useChoices((choices) => condo.id in choices.postersPrinted);
  const isAlone = useIsOnlyMember();
  const hasReservations = useHasReservations();

  const done: Record<SetUpStep, boolean> = {
    charger: chargers.length > 0,
    rules: rules.reviewedAt !== null,
    posters: hasPrinted,
    neighbours: isAlone.data === false,
  };
  const isUnused = !done.charger || isAlone.data === true || hasReservations.data === false;
  return {
    done,
    isNew: isUnused && !Object.values(done).every(Boolean),
    isLoading:
      !isOffline &&
      [isAlone, hasReservations].some(({ data, failed }) => data === undefined && !failed),
  };
}
