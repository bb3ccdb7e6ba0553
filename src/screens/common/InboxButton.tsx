import { useNavigation } from '@react-navigation/native';

import { RoundButton } from '@/components/RoundButton';
import { MAX_UNREAD_SHOWN, useUnreadCount } from '@/hooks/useUnreadCount';
import { useWords } from '@/i18n/Words';

export function InboxButton() {
  const navigation = useNavigation();
  const { t } = useWords();
  const count = useUnreadCount();
  const unread = count > MAX_UNREAD_SHOWN ? `${MAX_UNREAD_SHOWN}+` : String(count);
  return (
    <RoundButton
      icon="notifications-outline"
      label={count > 0 ? t('common.inboxUnread', { unread }) : t('common.inbox')}
      badge={count > 0 ? unread : undefined}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
