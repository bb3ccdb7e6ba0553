import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet } from 'react-native';

import type { Notice } from '@domain/notices/topics';
import { dayOf } from '@domain/time/zone';

import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { NotLoaded } from '@/components/Loaded';
import { PanelSlice } from '@/components/Panel';
import { Txt } from '@/components/Txt';
import { useAnnounce } from '@/hooks/useAction';
import { useMarkAllRead, useNotices } from '@/hooks/useNotices';
import { useUnreadCount } from '@/hooks/useUnreadCount';
import { useWords } from '@/i18n/Words';
import { useOpenNotice } from '@/navigation/useOpenNotice';
import { LIST_PADDING, Screen } from '@/screens/shared/Screen';
import { space } from '@/theme';

import { PermissionBanner } from '../PermissionBanner';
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
  const { t, format, timeZone } = useWords();
  const pages = useNotices();
  const hasUnread = useUnreadCount() > 0;
  const openNotice = useOpenNotice();
  const notices = pages.data ?? [];
  const isSameDay = (one: Notice, other: Notice | undefined) =>
    other !== undefined && dayOf(one.createdAt, timeZone) === dayOf(other.createdAt, timeZone);

  function renderNotice({ item, index }: { item: Notice; index: number }) {
    const isFirst = !isSameDay(item, notices[index - 1]);
    return (
      <>
        {isFirst && (
          <Txt kind="overline" role="heading" aria-level={2} style={styles.day}>
            {format.nearDate(item.createdAt)}
          </Txt>
        )}
        <PanelSlice isFirst={isFirst} isLast={!isSameDay(item, notices[index + 1])}>
          <NoticeRow notice={item} onOpen={openNotice} />
        </PanelSlice>
      </>
    );
  }

  return (
    <Screen title={t('common.inbox')} holdsList footer={hasUnread && <MarkAllButton />}>
      <FlatList
        data={notices}
        renderItem={renderNotice}
        onEndReached={pages.showMore}
        ListHeaderComponent={PermissionBanner}
        ListEmptyComponent={pages.data ? <NoNotices /> : <NotLoaded resource={pages} />}
        contentContainerStyle={LIST_PADDING}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ day: { marginTop: space[4], marginBottom: space[2] } });
