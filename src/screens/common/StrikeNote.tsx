import { STRIKE_WINDOW_DAYS, countingStrikes } from '@domain/booking/strikes';

import { Callout } from '@/components/Callout';
import { useBuilding } from '@/hooks/useBuilding';
import { useWords } from '@/i18n/Words';
import { useNow } from '@/stores/clock';

/** The no-shows that count toward a block. It draws nothing for a member without any. */
export function StrikeNote() {
  const { t } = useWords();
  const { membership, rules } = useBuilding();
  const count = countingStrikes(membership.strikes, useNow()).length;
  if (count === 0) return null;
  return (
    <Callout
      tone="warning"
      title={t('reservations.strikes', { count, days: STRIKE_WINDOW_DAYS })}
      text={t('reservations.strikesHint', { count: rules.blockDays, limit: rules.noShowLimit })}
    />
  );
}
