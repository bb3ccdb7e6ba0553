import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { useAnnounce } from '@/hooks/useAction';
import { useMarkAllRead, useNotices } from '@/hooks/useNotices';
import { useUnreadCount } from '@/hooks/useUnreadCount';
import { useWords } from '@/i18n/Words';
import { useOpenNotice } from '@/navigation/useOpenNotice';
import { PermissionBanner } from '@/screens/account/PermissionBanner';
import { DatedList } from '@/screens/common/DatedList';
import { LIST_PADDING, Screen } from '@/screens/common/Screen';

import { NoticeRow } from './NoticeRow';

function NoNotices() {
  const navigation = useNavigation();
  const { t } = useWords();
  return (
    <EmptyView drawing="bell" title={t('inbox.empty')} text={t('inbox.emptyHint')}>
      <Button
        look="secondary"
        icon="options-outline"
        label={t('inbox.chooseNotices')}
        onPress={() => navigation.navigate('Account')}
      />
    </EmptyView>
  );
}

function MarkAllButton() {
  const { t } = useWords();
  const markAll = useMarkAllRead();
  const announce = useAnnounce();
  return (
    <Button
      look="secondary"
      icon="checkmark-done"
      label={t('inbox.markAll')}
      needsConnection
      pending={markAll.pending}
      onPress={async () => announce(await markAll.run(), t('inbox.allRead'))}
    />
  );
}

export function InboxScreen() {
  const { t } = useWords();
  const pages = useNotices();
  const hasUnread = useUnreadCount() > 0;
  const openNotice = useOpenNotice();

  return (
    <Screen title={t('common.inbox')} holdsList footer={hasUnread && <MarkAllButton />}>
      <DatedList
        pages={pages}
        timeOf={({ createdAt }) => createdAt}
        renderRow={(notice) => <NoticeRow notice={notice} onOpen={openNotice} />}
        header={<PermissionBanner />}
        empty={<NoNotices />}
        padding={LIST_PADDING}
      />
    </Screen>
  );
}
