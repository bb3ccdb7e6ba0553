import NetInfo from '@react-native-community/netinfo';
import { getRandomValues } from 'expo-crypto';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { customRandom, urlAlphabet } from 'nanoid';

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

export function watchNetwork(listener: (hasNetwork: boolean) => void): Stop {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
