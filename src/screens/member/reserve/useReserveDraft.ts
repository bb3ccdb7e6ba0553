import { useState } from 'react';

import { usualDuration } from '@domain/booking/again';
import { inService } from '@domain/booking/chargers';
import { findBreach, leavingOut, purposeOfEdit, type Situation } from '@domain/booking/checks';
import { longestFrom, suggestFix, type Selection } from '@domain/booking/fixes';
import type { SitedCharger } from '@domain/model/building';
import { lasting } from '@domain/time/intervals';
import { dayInterval, dayOf, shiftDay } from '@domain/time/zone';

import { useBuilding, useStanding } from '@/hooks/useBuilding';
import { useSpansFrom } from '@/hooks/useOccupancy';
import type { ReserveRequest } from '@/stores/reserveSheet';

interface Draft extends Omit<ReserveRequest, 'editing'> {
  /** These inputs have been seen to be bookable, so an overlap means that a neighbour was quicker. */
  wasFree?: boolean;
}

/** What the member has chosen in the Reserve sheet, and what the rules say of it. */
export function useReserveDraft({ editing, ...request }: ReserveRequest, first: SitedCharger) {
  const { chargers, chargerById, membership } = useBuilding();
  const standing = useStanding();
  const [draft, setDraft] = useState<Draft>(request);
  const { chargerId, start } = draft;
  const day = dayOf(start, standing.timeZone);
  const spans = useSpansFrom(day);

  const situationOn = (charger: SitedCharger): Situation =>
    leavingOut({ ...standing, charger, spans: spans?.get(charger.id) ?? [] }, editing?.id ?? '');
  const situation = situationOn(chargerById.get(chargerId) ?? first);
  const longest = longestFrom(situation, start);
  const durationMin = draft.durationMin ?? usualDuration(membership, longest);
  const selection: Selection = { chargerId, start, durationMin };
  const slot = lasting(start, durationMin);
  const breach = findBreach(situation, slot, editing && purposeOfEdit(editing, slot));

  // From here on the duration stays as shown, even if the gap that it was trimmed to changes.
  if (spans && !breach && !draft.wasFree) setDraft({ ...selection, wasFree: true });

  function findFix(): Selection | null {
    if (!breach || !spans) return null;
    const others = editing
      ? []
      : chargers.filter((each) => each.id !== chargerId && inService(each));
    const known = {
      start: dayInterval(day, standing.timeZone).start,
      end: dayInterval(shiftDay(day, 1), standing.timeZone).end,
    };
    return suggestFix([situation, ...others.map(situationOn)], slot, breach, known);
  }

  return {
    selection,
    slot,
    situation,
    longest,
    breach,
    fix: findFix(),
    wasJustTaken: breach?.reason === 'overlap' && draft.wasFree === true,
    change: (changes: Partial<Selection>) => setDraft({ ...selection, ...changes }),
  };
}

export type ReserveDraft = ReturnType<typeof useReserveDraft>;
