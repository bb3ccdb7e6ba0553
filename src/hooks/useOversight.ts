import { useMemo } from 'react';

import { STRIKE_WINDOW_DAYS } from '@domain/booking/strikes';
import type { Problem } from '@domain/model/building';
import { countNoShows } from '@domain/reports/noShows';
import { dayInterval, shiftDay } from '@domain/time/zone';

import { useWords } from '@/i18n/Words';
import * as oversight from '@/services/queries/oversight';

import { useBuilding } from './useBuilding';
import { useLiveList } from './useLive';
import { usePages } from './usePages';

const NO_SHOWS_READ = 200;

const useCondoId = () => useBuilding().condo.id;

export const useLatestJoinRequests = () => usePages(oversight.latestJoinRequests(useCondoId()));

/** Everyone who is waiting or holds an offer, in order. */
export const useWholeQueue = () => usePages(oversight.queue(useCondoId()));

export const useReportedProblems = (status: Problem['status']) =>
  usePages(oversight.problems(useCondoId(), status));

export const useActivity = () => usePages(oversight.activity(useCondoId()));

/** The counted no-shows of the last 30 days. With `hasMore`, only the latest were read. */
export function useRecentNoShows() {
  const { today, timeZone } = useWords();
  const since = dayInterval(shiftDay(today, 1 - STRIKE_WINDOW_DAYS), timeZone).start;
  const { data } = useLiveList({
    ...oversight.reservations(useCondoId(), { statuses: ['no_show'], since, order: 'desc' }),
    limit: NO_SHOWS_READ,
  });
  return useMemo(() => {
    if (!data) return undefined;
    const members = countNoShows(data);
    const total = members.reduce((sum, { count }) => sum + count, 0);
    return { members, total, hasMore: data.length === NO_SHOWS_READ };
  }, [data]);
}
