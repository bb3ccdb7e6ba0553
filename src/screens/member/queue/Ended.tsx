import type { QueueWish } from '@domain/booking/queue';
import { renewedWish } from '@domain/booking/wishes';
import type { QueueEntry } from '@domain/model/reservations';

import { Button } from '@/components/Button';
import { useSpoken } from '@/components/Callout';
import { EmptyView } from '@/components/EmptyView';
import { FailureNote } from '@/components/FailureNote';
import type { Action } from '@/hooks/useAction';
import { useWords } from '@/i18n/Words';
import { Screen } from '@/screens/common/Screen';
import { useNow } from '@/stores/clock';

import { AskedFor } from './AskedFor';

function endingOf({ status, offeredReservationId }: QueueEntry) {
  if (status === 'declined' || status === 'left') return status;
  return offeredReservationId === null ? 'unmet' : 'lapsed';
}

interface EndedProps {
  entry: QueueEntry;
  join: Action<[QueueWish], void>;
  onChange(wish: QueueWish): void;
}

export function Ended({ entry, join, onChange }: EndedProps) {
  const { t } = useWords();
  const wish = renewedWish(entry, useNow());
  const title = t(`queue.ended.${endingOf(entry)}`);
  useSpoken(title);
  return (
    <Screen
      title={t('queue.title')}
      footer={
        <>
          <FailureNote failure={join.failure} />
          <Button
            label={t('queue.rejoin')}
            needsConnection
            pending={join.pending}
            onPress={() => join.run(wish)}
          />
        </>
      }
    >
      <EmptyView
        drawing={entry.status === 'expired' ? 'clock' : 'people'}
        title={title}
        text={t('queue.rejoinHint')}
      />
      <AskedFor label={t('queue.rejoinWith')} wish={wish} />
      <Button look="link" label={t('queue.changeWish')} onPress={() => onChange(wish)} />
    </Screen>
  );
}
