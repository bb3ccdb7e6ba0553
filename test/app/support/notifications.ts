// Stands in for expo-notifications, with a phone's permission, schedule and last tap in memory.
export const GRANTED = { granted: true, canAskAgain: true };

const untouched = () => ({
  permission: { granted: false, canAskAgain: true },
  scheduled: [],
  lastResponse: null,
  onResponse: null,
});

export const system = untouched();
export const resetSystem = () => Object.assign(system, untouched());

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const getPermissionsAsync = async () => system.permission;
export const requestPermissionsAsync = jest.fn(async () => (system.permission = GRANTED));

export const setNotificationChannelAsync = jest.fn(async () => null);
export const setNotificationHandler = () => {};
export const scheduleNotificationAsync = async (request) => void system.scheduled.push(request);
export const cancelAllScheduledNotificationsAsync = async () => void (system.scheduled = []);
export const dismissAllNotificationsAsync = async () => {};

export const getLastNotificationResponse = () => system.lastResponse;
export const clearLastNotificationResponse = () => void (system.lastResponse = null);
export function addNotificationResponseReceivedListener(listener) {
  system.onResponse = listener;
  return { remove() {} };
}
