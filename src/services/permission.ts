import {
  getPermissionsAsync,
  requestPermissionsAsync,
  type NotificationPermissionsStatus,
} from 'expo-notifications';

/** To show notifications. Once it is denied, only the system's settings can allow it. */
export type Permission = 'granted' | 'askable' | 'denied';

/** Not by `status`, which Android gives as denied before it has ever asked. */
function permissionOf({ granted, canAskAgain }: NotificationPermissionsStatus): Permission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

export const readPermission = () => getPermissionsAsync().then(permissionOf);

export const askPermission = () => requestPermissionsAsync().then(permissionOf);
