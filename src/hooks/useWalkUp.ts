import { useEffect, useEffectEvent, useRef } from 'react';

import type { Instant } from '@domain/time/units';

import { confirmByTouch } from '@/services/device';

import { useAction } from './useAction';
import { useBuilding } from './useBuilding';
import { useRequestIds } from './useRequestIds';
import { useMyReservations } from './useReservations';
import { useServices } from './useServices';

/** Books the charger that was just scanned, and checks in. */
export function useWalkUp(
  chargerId: string,
  code: string,
  onStarted: (reservationId: string) => void,
) {
  const { call } = useServices();
  const condoId = useBuilding().condo.id;
  const requestIdFor = useRequestIds();
  const hasStarted = useRef(false);

  function finish(reservationId: string): void {
    if (hasStarted.current) return;
    hasStarted.current = true;
    confirmByTouch();
    onStarted(reservationId);
  }

  // If the reply is lost, the member's own list shows that it worked.
  const listedId = useMyReservations().data?.find(
    (each) => each.chargerId === chargerId && each.status === 'active',
  )?.id;
  const onListed = useEffectEvent(finish);
  useEffect(() => {
    if (listedId) onListed(listedId);
  }, [listedId]);

  return useAction(async (start: Instant, durationMin: number) => {
    const requestId = requestIdFor(`${start} ${durationMin}`);
    const reply = await call('bookAndCheckIn', { requestId, condoId, code, start, durationMin });
    finish(reply.reservationId);
  });
}
