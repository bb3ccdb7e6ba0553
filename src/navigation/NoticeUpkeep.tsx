import { useMarkRead } from '@/hooks/useNotices';
import { usePermissionUpkeep } from '@/hooks/usePermission';
import { phoneRings, usePhoneReminders, useReminderTaps } from '@/hooks/usePhoneReminders';
import { useStoredLanguage } from '@/hooks/useProfileChanges';
import { usePush } from '@/hooks/usePush';
import { showToast } from '@/stores/toast';

import { useOpenNotice } from './useOpenNotice';

/** Keeps notices coming for as long as someone is signed in. */
export function NoticeUpkeep() {
  const openNotice = useOpenNotice();
  const markRead = useMarkRead();
  useStoredLanguage();
  usePermissionUpkeep();
  usePhoneReminders();
  useReminderTaps(openNotice);

  usePush((message) => {
    if (phoneRings(message.topic)) return;
    showToast(message.title, {
      kind: 'notice',
      detail: message.body,
      onPress() {
        void markRead.run(message.id);
        openNotice(message);
      },
    });
  });
  return null;
}
