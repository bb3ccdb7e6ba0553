import type { QueueWish } from '@domain/booking/queue';
import { limitOnWait } from '@domain/booking/wishes';

import { Callout } from '@/components/Callout';
import { useStanding } from '@/hooks/useBuilding';
import { useWords } from '@/i18n/Words';

/** Warns a member whom the queue would have to skip. It draws nothing for anyone else. */
export function LimitNote({ wish }: { wish: QueueWish }) {
  const { t, format } = useWords();
  const limit = limitOnWait(useStanding(), wish);
  return (
    limit && <Callout tone="warning" title={t('queue.skipped')} text={format.failure(limit)} />
  );
}
