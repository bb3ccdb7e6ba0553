// The system's notifications. A browser can only tell the permission: the rest is for phones.
import * as Notifications from 'expo-notifications';
import isEqual from 'fast-deep-equal';
import { Platform } from 'react-native';

import type { PhoneReminder } from '@domain/notices/phoneReminders';

import type { Stop } from './types';

/** Once it is denied, only the system's settings can allow it. */
export type Permission = 'granted' | 'askable' | 'denied';

export type ReminderSubject = Pick<PhoneReminder, 'topic' | 'condoId' | 'refId'>;

const CHANNEL_ID = 'reminders';

/** Not by `status`, which Android gives as denied before it has ever asked. */
function permissionOf(answer: Notifications.NotificationPermissionsStatus): Permission {
  if (answer.granted) return 'granted';
  return answer.canAskAgain ? 'askable' : 'denied';
}

export const readPermission = () => Notifications.getPermissionsAsync().then(permissionOf);

export const askPermission = () => Notifications.requestPermissionsAsync().then(permissionOf);

let scheduled: PhoneReminder[] | null = null;
let lastChange = Promise.resolve();

/** One change at a time, or an older list could be written over a newer one. */
const inTurn = (change: () => Promise<void>) => (lastChange = lastChange.then(change, change));

/** Replaces whatever was scheduled. The times are on the phone's own clock. */
export const scheduleReminders = (reminders: PhoneReminder[], channelName: string) =>
  inTurn(async () => {
    if (isEqual(reminders, scheduled)) return;
    scheduled = null;
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const { id, at, title, body, ...data } of reminders) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL_ID,
        },
      });
    }
    scheduled = reminders;
  });

/** Also those that have rung, so that the next person to sign in finds nothing of this one. */
export const clearReminders = () =>
  inTurn(async () => {
    scheduled = null;
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
    Notifications.clearLastNotificationResponse();
  });

/** Shows reminders over the open app too, and tells of taps, even the one that launched it. */
export function watchReminders(onTap: (subject: ReminderSubject) => void): Stop {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const take = (response: Notifications.NotificationResponse | null) => {
    const data = response?.notification.request.content.data;
    if (!data?.topic) return;
    Notifications.clearLastNotificationResponse();
    onTap(data as ReminderSubject);
  };
  take(Notifications.getLastNotificationResponse());
  const taps = Notifications.addNotificationResponseReceivedListener(take);
  return () => taps.remove();
}
