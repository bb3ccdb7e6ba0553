import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { QueueEntry } from '@domain/model/reservations';
import { listed } from '@domain/text/labels';

import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { Item } from '@/components/Item';
import { NotLoaded } from '@/components/Loaded';
import { Divided } from '@/components/Panel';
import { Sheet } from '@/components/Sheet';
import { Tag } from '@/components/Tag';
import { useWholeQueue } from '@/hooks/useOversight';
import { usePerson } from '@/hooks/usePerson';
import { useWords } from '@/i18n/Words';
import { PersonEmblem } from '@/screens/admin/PersonEmblem';

import { ListPanel, firstFew } from './ListPanel';

function EntryItem({ entry, onLeave }: { entry: QueueEntry; onLeave?: () => void }) {
  const { userId, connector, position } = entry;
  const navigation = useNavigation();
  const { t, format } = useWords();
  const person = usePerson(userId);
  const place = position === null ? t('overview.hasOffer') : t('overview.place', { position });
  const wish = listed(
    format.duration(entry.durationMin),
    connector && t(`common.connector.${connector}`),
  );
  const deadline = t('overview.latestStart', { when: format.when(entry.latestStart) });
  return (
    <Item
      lead={<PersonEmblem person={person} />}
      title={person.name}
      detail={`${wish}\n${deadline}`}
      trail={<Tag label={place} tone={position === null ? 'warning' : 'neutral'} />}
      spokenTrail={place}
      onPress={() => {
        onLeave?.();
        navigation.navigate('Member', { userId });
      }}
    />
  );
}

export function QueueSheet({ onClose }: { onClose(): void }) {
  const { t } = useWords();
  const queue = useWholeQueue();
  return (
    <Sheet title={t('overview.inQueue')} onClose={onClose}>
      {!queue.data && <NotLoaded resource={queue} panels={1} />}
      {queue.data?.length === 0 && (
        <EmptyView drawing="clock" title={t('overview.noQueue')} text={t('overview.noQueueHint')} />
      )}
      <Divided>
        {queue.data?.map((entry) => (
          <EntryItem key={entry.id} entry={entry} onLeave={onClose} />
        ))}
        {queue.hasMore && (
          <Button look="link" label={t('common.showMore')} onPress={queue.showMore} />
        )}
      </Divided>
    </Sheet>
  );
}

/** The front of the queue. It draws nothing while nobody waits. */
export function QueuePanel() {
  const { t } = useWords();
  const { data: entries = [] } = useWholeQueue();
  const [showsAll, setShowsAll] = useState(false);
  return (
    <>
      {entries.length > 0 && (
        <ListPanel title={t('overview.inQueue')}>
          {firstFew(
            entries.map((entry) => <EntryItem key={entry.id} entry={entry} />),
            t('overview.wholeQueue'),
            () => setShowsAll(true),
          )}
        </ListPanel>
      )}
      {showsAll && <QueueSheet onClose={() => setShowsAll(false)} />}
    </>
  );
}
