import { useDeferredValue, useMemo } from 'react';

import type { Membership } from '@domain/model/people';
import { searchRoster } from '@domain/people/rosterSearch';
import { compareLabels } from '@domain/text/labels';

import { combine, type Resource } from '@/hooks/useLive';
import { useJoinRequests, useMembers } from '@/hooks/useRoster';

export interface RosterSection {
  key: 'requests' | 'everyone';
  data: Membership[];
}

/** Those who match the search: requests, oldest first, then members by name. */
export function useRosterSections(search: string): Resource<RosterSection[]> {
  const requests = useJoinRequests();
  const members = useMembers();
  const typed = useDeferredValue(search);

  const sorted = useMemo((): RosterSection[] | undefined => {
    if (!requests.data || !members.data) return undefined;
    return [
      { key: 'requests', data: [...requests.data].sort((a, b) => a.requestedAt - b.requestedAt) },
      { key: 'everyone', data: [...members.data].sort((a, b) => compareLabels(a.name, b.name)) },
    ];
  }, [requests.data, members.data]);

  const matching = useMemo(
    () =>
      sorted
        ?.map(({ key, data }) => ({ key, data: searchRoster(data, typed) }))
        .filter(({ data }) => data.length > 0),
    [sorted, typed],
  );
  return combine([requests, members], matching);
}
