import { memo } from 'react';
import { View } from 'react-native';

import { noticeText } from '@domain/notices/text';
import type { Notice } from '@domain/notices/topics';

import { Emblem } from '@/components/Emblem';
import { Column } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useAnnounce } from '@/hooks/useAction';
import { useMarkRead } from '@/hooks/useNotices';
import { useWords } from '@/i18n/Words';
import { corner, size, space, themed } from '@/theme';

import { TOPIC_LOOKS } from './topicLooks';

interface NoticeRowProps {
  notice: Notice;
  onOpen(notice: Notice): void;
}

export const NoticeRow = memo(function NoticeRow({ notice, onOpen }: NoticeRowProps) {
  const { t, format, language } = useWords();
  const styles = useStyles();
  const markRead = useMarkRead();
  const announce = useAnnounce();
  // A newer server may send a topic that this app version has no text or icon for.
  const isKnownTopic = notice.topic in TOPIC_LOOKS;
  const { title, body } = isKnownTopic ? noticeText(notice, notice, language) : notice;
  const origin = `${format.time(notice.createdAt)} · ${notice.condoName}`;
  const isUnread = notice.readAt === null;

  function handlePress() {
    if (isUnread) void markRead.run(notice.id);
    onOpen(notice);
  }

  return (
    <View style={styles.edgeToEdge}>
      <Touchable
        label={[title, isUnread && t('inbox.unread'), body, origin].filter(Boolean).join(', ')}
        onPress={handlePress}
        style={styles.row}
      >
        {isKnownTopic ? <Emblem {...TOPIC_LOOKS[notice.topic]} /> : <Emblem icon="notifications" />}
        <Column gap={1} fill>
          <Txt kind="strong" colour={isUnread ? 'heading' : 'quiet'} style={styles.title}>
            {title}
          </Txt>
          <Txt kind="small" colour={isUnread ? 'body' : 'quiet'}>
            {body}
          </Txt>
          <Txt kind="caption" numberOfLines={1}>
            {origin}
          </Txt>
        </Column>
      </Touchable>
      {isUnread && (
        <Touchable
          label={t('inbox.markOne', { title })}
          aria-busy={markRead.pending}
          onPress={async () => announce(await markRead.run(notice.id))}
          style={styles.mark}
        >
          <View style={[styles.dot, markRead.pending && styles.fading]} />
        </Touchable>
      )}
    </View>
  );
});

const useStyles = themed((palette) => ({
  edgeToEdge: { marginHorizontal: -space[4] },
  row: {
    flexDirection: 'row',
    gap: space[3],
    paddingHorizontal: space[4],
    paddingVertical: space[3],
  },
  title: { paddingRight: space[4] },
  mark: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: 10, height: 10, borderRadius: corner.pill, backgroundColor: palette.action },
  fading: { opacity: 0.35 },
}));
