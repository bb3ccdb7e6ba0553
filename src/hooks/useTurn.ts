import { leavingOut, type Situation } from '@domain/booking/checks';
import type { SitedCharger } from '@domain/model/building';
import type { Reservation, Span } from '@domain/model/reservations';
import { dayOf } from '@domain/time/zone';

import * as own from '@/services/queries/own';

import { useBuilding, useStanding } from './useBuilding';
import { useLiveList } from './useLive';
import { useSpansFrom } from './useOccupancy';

/** What the checks need to judge a change to the reservation on any charger, once that is loaded. */
export function useSituations({ id, start }: Reservation) {
  const standing = useStanding();
  const spans = useSpansFrom(dayOf(start, standing.timeZone));
  if (!spans) return undefined;
  return (charger: SitedCharger): Situation =>
    leavingOut({ ...standing, charger, spans: spans.get(charger.id) ?? [] }, id);
}

/** Other people's reservations on the same charger, around this one. */
export function useNeighbours({ id, chargerId, start }: Reservation): Span[] {
  const { condo, membership } = useBuilding();
  const spans = useSpansFrom(dayOf(start, condo.timeZone))?.get(chargerId) ?? [];
  const ownIds = [id, ...membership.holds.map((hold) => hold.reservationId)];
  return spans.filter((span) => !ownIds.includes(span.reservationId));
}

/** The member's reports about a reservation that no administrator has answered yet. */
export const useOpenReports = ({ id, userId }: Reservation) =>
  useLiveList(own.problemsOf(userId, id)).data?.filter(({ status }) => status === 'open') ?? [];
