import { useState } from 'react';

import type { Membership } from '@domain/model/people';

import { useJoinRequests } from '@/hooks/useRoster';

/** The requests chosen for approval. One that arrives meanwhile is never ticked unseen. */
export function useTicks() {
  const requests = useJoinRequests().data ?? [];
  const [ticked, setTicked] = useState<ReadonlySet<string> | null>(null);
  return {
    /** Null while requests are answered one by one. */
    userIds: ticked && requests.map(({ userId }) => userId).filter((id) => ticked.has(id)),
    begin: (shown: readonly Membership[]) => setTicked(new Set(shown.map(({ userId }) => userId))),
    end: () => setTicked(null),
    toggle(userId: string) {
      const next = new Set(ticked);
      if (!next.delete(userId)) next.add(userId);
      setTicked(next);
    },
  };
}
