import { withinDailyLimit, withinUpcomingLimit } from '@domain/booking/checks';
import type { QueueWish } from '@domain/booking/queue';
import { lasting } from '@domain/time/intervals';

import { Callout } from '@/components/Callout';
import { useStanding } from '@/hooks/useBuilding';
import { useWords } from '@/i18n/Words';

/** What waiting leads to, and a warning for a member whom the queue would have to skip. */
export function HowItWorks({ wish }: { wish: QueueWish }) {
  const { t, format } = useWords();
  const standing = useStanding();
  const limitAt = (start: number) => withinDailyLimit(standing, lasting(start, wish.durationMin));
  const firstStart = Math.max(wish.earliestStart ?? 0, standing.now);
  const limit = withinUpcomingLimit(standing) ?? (limitAt(firstStart) && limitAt(wish.latestStart));
  const duration = format.duration(standing.rules.queueOfferMin);
  return limit ? (
    <Callout tone="warning" title={t('queue.skipped')} text={format.failure(limit)} />
  ) : (
    <Callout tone="green" text={t('queue.howItWorks', { duration })} />
  );
}
