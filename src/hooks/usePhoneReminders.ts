import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { Reminder } from '@domain/booking/lifecycle';
import type { Topic } from '@domain/notices/topics';

import { useWords } from '@/i18n/Words';
import type * as Reminders from '@/services/reminders';
import type { CrashReporter, Stop } from '@/services/types';
import { useClockOffset } from '@/stores/clock';
import { useSession } from '@/stores/session';

import { useMemberships, useProfile } from './useAccount';
import { usePermission } from './usePermission';
import { useHeldReservations } from './useReservations';
import { useFeeds, useServices } from './useServices';

/** A browser cannot schedule a notification. */
const loadReminders = Platform.OS === 'web' ? null : () => import('@/services/reminders');

const RUNG_TOPICS: Record<Reminder['topic'], true> = {
  reminder: true,
  checkin_open: true,
  ending_soon: true,
  overstay: true,
};

/** Whether a push of that topic would only repeat what the phone has rung by itself. */
export const phoneRings = (topic: Topic): boolean =>
  loadReminders !== null && topic in RUNG_TOPICS && usePermission.getState() === 'granted';

/** The body of an effect that needs the reminders' module, which a launch does not wait for. */
function withReminders(
  crashes: CrashReporter | undefined,
  start: (reminders: typeof Reminders) => Stop | Promise<void>,
): Stop | undefined {
  if (!loadReminders) return undefined;
  let isWanted = true;
  const started = loadReminders()
    .then<Stop | void>((reminders) => (isWanted ? start(reminders) : undefined))
    .catch((error: unknown) => crashes?.report(error));
  return () => {
    isWanted = false;
    void started.then((stop) => stop?.());
  };
}

/** Keeps the phone's own reminders in step with the person's reservations, wherever they are. */
export function usePhoneReminders(): void {
  const { crashes } = useServices();
  const feeds = useFeeds();
  const { t, language } = useWords();
  const reservations = useHeldReservations().data;
  const isOn = useProfile().data?.toggles.reminders;
  const permission = usePermission();
  const clockOffset = useClockOffset();
  const channelName = t('profile.toggle.reminders');

  useEffect(() => {
    if (!reservations || permission === null) return;
    return withReminders(crashes, ({ syncReminders, clearReminders }) =>
      isOn && permission === 'granted'
        ? syncReminders(reservations, { feeds, crashes, language, clockOffset, channelName })
        : clearReminders(),
    );
  }, [reservations, isOn, permission, feeds, crashes, language, clockOffset, channelName]);
}

/** Waits for the memberships, so that a tap that launched the app can be followed. */
export function useReminderTaps(onTap: (subject: Reminders.ReminderSubject) => void): void {
  const { crashes } = useServices();
  const isReady = useMemberships().data !== undefined;
  const hear = useEffectEvent(onTap);
  useEffect(() => {
    if (!isReady) return;
    return withReminders(crashes, ({ watchTaps }) => watchTaps((subject) => hear(subject)));
  }, [crashes, isReady]);
}

/** However a session ends, even while the app is closed, its reminders end with it. */
export function useSilenceWhenSignedOut(): void {
  const { crashes } = useServices();
  const isSignedOut = useSession(({ userId }) => userId === null);
  useEffect(() => {
    if (isSignedOut) return withReminders(crashes, ({ clearReminders }) => clearReminders());
  }, [crashes, isSignedOut]);
}
