// Notifications that the phone schedules for itself, so that they ring in a garage with no signal.
import * as Notifications from 'expo-notifications';
import isEqual from 'fast-deep-equal';
import { Platform } from 'react-native';

import type { Language } from '@domain/model/people';
import type { Reservation } from '@domain/model/reservations';
import { phoneReminders, type PhoneReminder } from '@domain/notices/phoneReminders';

import { onForeground } from './device';
import type { FeedState } from './feed';
import type { Feeds } from './feeds';
import * as building from './queries/building';
import type { CrashReporter, Stop } from './types';

export type ReminderSubject = Pick<PhoneReminder, 'topic' | 'condoId' | 'refId'>;

interface ReminderOptions {
  feeds: Feeds;
  crashes: CrashReporter | undefined;
  language: Language;
  /** How far the server's clock is ahead of the phone's, by which the system rings. */
  clockOffset: number;
  /** What Android's settings call these notifications. */
  channelName: string;
}

const channelId = 'reminders';

let scheduled: PhoneReminder[] | null = null;
let lastChange = Promise.resolve();

/** One change at a time, or an older list could be written over a newer one. */
const inTurn = (change: () => Promise<void>) => (lastChange = lastChange.then(change, change));

async function replaceAll(reminders: PhoneReminder[], channelName: string): Promise<void> {
  if (isEqual(reminders, scheduled)) return;
  scheduled = null;
  if (Platform.OS === 'android') {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(channelId, { name: channelName, importance });
  }
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { id, at, title, body, ...data } of reminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId },
    });
  }
  scheduled = reminders;
}

const isAwaited = ({ documents, status }: FeedState<unknown>) => !documents && status !== 'denied';

/** Keeps exactly the reminders of `reservations` scheduled, with the chargers' current labels. */
export function syncReminders(
  reservations: readonly Reservation[],
  options: ReminderOptions,
): Stop {
  const { feeds, crashes, language, clockOffset, channelName } = options;
  const condoIds = [...new Set(reservations.map(({ condoId }) => condoId))];
  const condoFeeds = condoIds.map((id) => feeds.of(building.condominium(id)));
  const chargerFeeds = condoIds.map((id) => feeds.of(building.chargers(id)));
  const sources = [...condoFeeds, ...chargerFeeds];

  function scheduleReminders(): void {
    if (sources.some((feed) => isAwaited(feed.getState()))) return;
    const condos = condoFeeds.flatMap((feed) => feed.getState().documents ?? []);
    const chargers = chargerFeeds.flatMap((feed) => feed.getState().documents ?? []);
    const due = phoneReminders({ reservations, condos, chargers }, language, feeds.owner.now());
    const onPhoneClock = due.map((reminder) => ({ ...reminder, at: reminder.at - clockOffset }));
    inTurn(() => replaceAll(onPhoneClock, channelName)).catch((error) => crashes?.report(error));
  }

  // Android fixes an alarm as exact or inexact when it is set, and Settings can change the permission.
  function rescheduleReminders(): void {
    scheduled = null;
    scheduleReminders();
  }

  const stops = sources.map((feed) => feed.subscribe(scheduleReminders));
  if (Platform.OS === 'android') stops.push(onForeground(rescheduleReminders));
  scheduleReminders();
  return () => stops.forEach((stop) => stop());
}

/** Also those that have rung, so that the next person to sign in finds nothing of this one. */
export const clearReminders = () =>
  inTurn(async () => {
    scheduled = null;
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  });

/** Shows reminders over the open app too, and tells of taps, even the one that launched it. */
export function watchTaps(onTap: (subject: ReminderSubject) => void): Stop {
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
