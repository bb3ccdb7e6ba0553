import { useState } from 'react';

import type { QueueEntry } from '@domain/model/reservations';

import { Button } from '@/components/Button';
import { Callout, useSpoken } from '@/components/Callout';
import { Panel } from '@/components/Panel';
import { Ring } from '@/components/Ring';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';
import type { Freshness } from '@/screens/common/OfflineBanner';
import { Screen } from '@/screens/common/Screen';
import { BlockNote, ZoneNote } from '@/screens/common/StandingNotes';

import { AskedFor } from './AskedFor';
import { GiveUpSheet } from './GiveUpSheet';
import { HowItWorks } from './HowItWorks';
import { LimitNote } from './LimitNote';

interface WaitingProps extends Freshness {
  entry: QueueEntry;
  /** The member came to queue for something else, and can hold only one place. */
  hasOtherWish: boolean;
}

export function Waiting({ entry, hasOtherWish, syncedAt }: WaitingProps) {
  const { t } = useWords();
  const [isLeaving, setLeaving] = useState(false);
  const position = entry.position ?? 1;
  const title = position === 1 ? t('queue.next') : t('queue.ahead', { count: position - 1 });
  useSpoken(title);
  return (
    <Screen
      title={t('queue.title')}
      syncedAt={syncedAt}
      footer={
        <Button
          look="secondary"
          label={t('queue.leaveQueue.confirm')}
          needsConnection
          onPress={() => setLeaving(true)}
        />
      }
    >
      {hasOtherWish && <Callout tone="blue" text={t('queue.onePlace')} />}
      <BlockNote />
      <LimitNote wish={entry} />
      <Panel>
        <Txt kind="title" role="heading" aria-level={2} aria-live="polite" centred>
          {title}
        </Txt>
        <Ring share={1 / (position + 1)} colour="blue">
          <Txt kind="overline" colour="blue" centred maxFontSizeMultiplier={1.4}>
            {t('queue.position')}
          </Txt>
          <Txt kind="display" maxFontSizeMultiplier={1.4}>
            {t('queue.place', { position })}
          </Txt>
          <Txt kind="small" centred maxFontSizeMultiplier={1.4}>
            {t('queue.inLine')}
          </Txt>
        </Ring>
      </Panel>
      <AskedFor label={t('queue.askedFor')} wish={entry} />
      <HowItWorks />
      <ZoneNote />
      {isLeaving && (
        <GiveUpSheet way="leaveQueue" entryId={entry.id} onClose={() => setLeaving(false)} />
      )}
    </Screen>
  );
}
