import { useMemo, useState } from 'react';

import type { Documents } from '@domain/model/collections';

import type { Collection, Query } from '@/services/types';

import { useLiveList, type Resource } from './useLive';

const PAGE_SIZE = 20;

export interface Pages<T> extends Resource<T[]> {
  hasMore: boolean;
  showMore(): void;
}

/**
 * A live list that grows a page at a time. One listener covers all of it, so nothing falls between
 * pages. Its reach doubles ahead of what is shown: the next page is there already, and the reads
 * stay in proportion to the rows.
 */
export function usePages<C extends Collection>(query: Query<C>): Pages<Documents[C]> {
  const key = JSON.stringify(query);
  const [paging, setPaging] = useState<{ key: string; pages: number; known?: Documents[C][] }>();
  const { pages, known } = paging?.key === key ? paging : { pages: 1, known: undefined };

  const reach = PAGE_SIZE * 2 ** Math.ceil(Math.log2(pages + 1));
  const live = useLiveList<C>({ ...query, limit: reach });
  const loaded = live.failed ? undefined : (live.data ?? known);
  const data = useMemo(() => loaded?.slice(0, pages * PAGE_SIZE), [loaded, pages]);
  const hasMore = (loaded?.length ?? 0) > pages * PAGE_SIZE;

  return {
    ...live,
    data,
    hasMore,
    showMore() {
      // A list reports its end once, and may reach it before the longer listener has answered.
      const mayHaveMore = hasMore || (!live.data && data?.length === pages * PAGE_SIZE);
      if (mayHaveMore) setPaging({ key, pages: pages + 1, known: loaded });
    },
  };
}
