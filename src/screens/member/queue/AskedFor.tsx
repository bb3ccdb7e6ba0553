import type { QueueWish } from '@domain/booking/queue';
import type { Instant } from '@domain/time/units';
import { dayOf } from '@domain/time/zone';

import { Figure, Figures } from '@/components/Figure';
import { Labelled } from '@/components/Labelled';
import { Panel } from '@/components/Panel';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';
import { useNow } from '@/stores/clock';

export function AskedFor({ label, wish }: { label: string; wish: QueueWish }) {
  const { durationMin, earliestStart, latestStart, connector } = wish;
  const { t, format, timeZone, today } = useWords();
  const now = useNow();
  const briefly = (instant: Instant) =>
    dayOf(instant, timeZone) === today ? format.time(instant) : format.when(instant);
  return (
    <Panel role="group" aria-label={label}>
      <Labelled label={label}>
        <Figures>
          <Figure small value={format.duration(durationMin)} label={t('reserve.duration')} />
          <Figure small value={briefly(latestStart)} label={t('queue.latestStart')} />
          <Figure
            small
            value={t(connector ? `common.connector.${connector}` : 'smart.anyConnector')}
            label={t('availability.connector')}
          />
        </Figures>
        {earliestStart !== null && earliestStart > now && (
          <Txt kind="small">{t('queue.notBefore', { when: format.when(earliestStart) })}</Txt>
        )}
      </Labelled>
    </Panel>
  );
}
