import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { QueueEntry } from '@domain/model/reservations';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Row } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { useAnnounce, type Action } from '@/hooks/useAction';
import { useOffer } from '@/hooks/useOffer';
import { useWords } from '@/i18n/Words';
import type { Freshness } from '@/screens/common/OfflineBanner';
import { Screen } from '@/screens/common/Screen';
import { ZoneNote } from '@/screens/common/StandingNotes';
import { useNow } from '@/stores/clock';

import { AskedFor } from './AskedFor';
import { GiveUpSheet } from './GiveUpSheet';
import { HeldSlot } from './HeldSlot';

interface OfferedProps extends Freshness {
  entry: QueueEntry;
  accept: Action<[entryId: string], void>;
}

export function Offered({ entry, accept, syncedAt }: OfferedProps) {
  const { t, format } = useWords();
  const announce = useAnnounce();
  const now = useNow();
  const held = useOffer(entry.id);
  const [isDeclining, setDeclining] = useState(false);
  return (
    <Screen
      title={t('queue.title')}
      syncedAt={syncedAt}
      footer={
        <Row wrap>
          <Button
            look="secondary"
            label={t('queue.offer.decline')}
            needsConnection
            disabled={accept.pending}
            onPress={() => setDeclining(true)}
            style={styles.decline}
          />
          <Button
            label={t('queue.offer.accept')}
            needsConnection
            pending={accept.pending}
            onPress={() => accept.run(entry.id).then(announce)}
            style={styles.accept}
          />
        </Row>
      }
    >
      <Loaded resource={held} panels={2}>
        {(offer) => (
          <>
            <HeldSlot offer={offer} expiresAt={entry.offerExpiresAt ?? now} />
            <AskedFor label={t('queue.askedFor')} wish={entry} />
            <Callout
              tone={now < offer.start ? 'green' : 'warning'}
              icon="information-circle-outline"
              text={t(now < offer.start ? 'queue.offer.checkInBy' : 'queue.offer.running', {
                time: format.time(offer.checkInClosesAt),
              })}
            />
          </>
        )}
      </Loaded>
      <ZoneNote />
      {isDeclining && (
        <GiveUpSheet way="declineOffer" entryId={entry.id} onClose={() => setDeclining(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ decline: { flexGrow: 1 }, accept: { flexGrow: 4 } });
