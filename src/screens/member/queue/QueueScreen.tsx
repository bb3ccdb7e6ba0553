import { useState } from 'react';

import { isWorthRenewing } from '@domain/booking/wishes';

import { NotLoaded } from '@/components/Loaded';
import { useAcceptOffer } from '@/hooks/useOffer';
import { useJoinQueue, useQueueEntry } from '@/hooks/useQueue';
import { useWords } from '@/i18n/Words';
import type { ScreenProps } from '@/navigation/routes';
import { Screen } from '@/screens/common/Screen';
import { useHandOver } from '@/screens/member/smart/useHandOver';
import { useNow } from '@/stores/clock';

import { Ended } from './Ended';
import { Offered } from './Offered';
import { QueueForm } from './QueueForm';
import { Waiting } from './Waiting';

/** Joining and accepting live here, since the entry may change before their replies arrive. */
export function QueueScreen({ route }: ScreenProps<'Queue'>) {
  const { t } = useWords();
  const now = useNow();
  const latest = useQueueEntry();
  const { data: entry, syncedAt } = latest;
  const [wish, setWish] = useState(route.params?.wish);
  const join = useJoinQueue(() => setWish(undefined));
  const accept = useAcceptOffer(useHandOver());

  if (entry === undefined) {
    return (
      <Screen title={t('queue.title')}>
        <NotLoaded resource={latest} panels={2} />
      </Screen>
    );
  }
  if (entry?.status === 'waiting') {
    const hasOtherWish = wish !== undefined && !join.pending && !join.failure;
    return <Waiting entry={entry} hasOtherWish={hasOtherWish} syncedAt={syncedAt} />;
  }
  const awaitsReply = accept.pending || accept.failure !== null;
  if (entry?.status === 'offered' || (entry?.status === 'accepted' && awaitsReply)) {
    return <Offered entry={entry} accept={accept} syncedAt={syncedAt} />;
  }
  if (entry && entry.status !== 'accepted' && !wish && isWorthRenewing(entry, now)) {
    return <Ended entry={entry} join={join} onChange={setWish} />;
  }
  return <QueueForm prefilled={wish} join={join} />;
}
