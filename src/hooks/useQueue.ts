import { dueEntryStatus, type QueueWish } from '@domain/booking/queue';
import type { QueueEntry } from '@domain/model/reservations';

import { confirmByTouch } from '@/services/device';
import * as own from '@/services/queries/own';
import { useClock } from '@/stores/clock';

import { useAction } from './useAction';
import { useBuilding } from './useBuilding';
import { useLiveDocument, type Live } from './useLive';
import { useServices, useUserId } from './useServices';

/** The member's latest entry here, in the state that it is due to be in. */
export function useQueueEntry(): Live<QueueEntry | null> {
  const { condo } = useBuilding();
  const stored = useLiveDocument(own.latestQueueEntry(condo.id, useUserId()));
  const { data } = stored;
  const status = useClock((now) => (data ? dueEntryStatus(data, now) : null));
  return { ...stored, data: data && status && { ...data, status } };
}

export function useJoinQueue(onJoined: () => void) {
  const { call } = useServices();
  const { condo } = useBuilding();
  return useAction(async (wish: QueueWish) => {
    await call('joinQueue', { condoId: condo.id, ...wish });
    confirmByTouch();
    onJoined();
  });
}
