import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { getRandomValues } from 'expo-crypto';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { customRandom, urlAlphabet } from 'nanoid';
import { AppState, type AppStateStatus } from 'react-native';

import type { Stop } from './types';

/** Hermes has no `crypto`, so the bytes come from Expo. */
export const newId = customRandom(urlAlphabet.replace('_', ''), 21, (length) =>
  getRandomValues(new Uint8Array(length)),
);

export function confirmByTouch(): void {
  // Not every device can vibrate.
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}

// NetInfo's own probe would call a Google host. Firestore already tells us what can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

function onAppState(wanted: AppStateStatus, listener: () => void): Stop {
  const subscription = AppState.addEventListener(
    'change',
    (state) => state === wanted && listener(),
  );
  return () => subscription.remove();
}

export const onForeground = (listener: () => void): Stop => onAppState('active', listener);
export const onBackground = (listener: () => void): Stop => onAppState('background', listener);

export function watchNetwork(listener: (hasNetwork: boolean) => void): Stop {
  const stops = [
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    // iOS tells a suspended app of no change.
    onForeground(() => void NetInfo.refresh()),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Calls `listener` when the phone moves directly to another network, as from Wi-Fi to cellular. */
export function onNetworkSwitch(listener: () => void): Stop {
  let previous: NetInfoState | undefined;
  return NetInfo.addEventListener((current) => {
    if (previous?.isConnected && current.isConnected && current.type !== previous.type) listener();
    previous = current;
  });
}
