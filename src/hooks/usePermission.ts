import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

import { onForeground } from '@/services/device';
import type { Permission } from '@/services/permission';

import { useAction } from './useAction';
import { useHeldReservations } from './useReservations';

/** Whether the app may show notifications. Null until the system has answered. */
export const usePermission = create<Permission | null>(() => null);

export const useAskPermission = () =>
  useAction(
    async () => {
      const { askPermission } = await import('@/services/permission');
      usePermission.setState(await askPermission());
    },
    { worksOffline: true },
  );

function refreshPermission(): void {
  import('@/services/permission')
    .then(({ readPermission }) => readPermission())
    // A browser that has just gone offline cannot fetch the module. The last answer stands.
    .then(usePermission.setState, () => undefined);
}

/** Follows the system's settings, and asks once a booking has given the question a reason. */
export function usePermissionUpkeep(): void {
  useEffect(() => {
    refreshPermission();
    return onForeground(refreshPermission);
  }, []);

  const ask = useAskPermission();
  const onBooked = useEffectEvent(() => {
    if (Platform.OS !== 'web' && usePermission.getState() === 'askable') void ask.run();
  });
  const held = useHeldReservations();
  const count = held.status === 'live' && held.data?.filter((each) => !each.provisional).length;
  const lastCount = useRef(Infinity);
  useEffect(() => {
    if (typeof count !== 'number') return;
    if (count > lastCount.current) onBooked();
    lastCount.current = count;
  }, [count]);
}
