import { stayOf } from '@domain/booking/lifecycle';
import { endingOf } from '@domain/booking/turn';
import type { Reservation } from '@domain/model/reservations';
import { minutesOf } from '@domain/time/intervals';

import { Callout } from '@/components/Callout';
import { Emblem } from '@/components/Emblem';
import { Figure, Figures } from '@/components/Figure';
import { Column, Row } from '@/components/Layout';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';

const LOOKS = {
  completed: { icon: 'checkmark-circle', tone: 'green' },
  timedOut: { icon: 'time', tone: 'warning' },
  cancelled: { icon: 'close-circle', tone: 'neutral' },
  missed: { icon: 'alert-circle', tone: 'danger' },
  excused: { icon: 'shield-checkmark', tone: 'green' },
} as const;

/** How a reservation ended, and why. */
export function Outcome({ reservation }: { reservation: Reservation }) {
  const { kWh, endedBy, cancelReason } = reservation;
  const { t, format } = useWords();
  const outcome = endingOf(reservation);
  const stay = stayOf(reservation);

  function explanation(): string {
    if (outcome === 'completed') return format.slot(stay ?? reservation);
    if (outcome === 'cancelled') return t(`reservation.cancelledBy.${endedBy ?? 'member'}`);
    return t(`reservation.outcome.${outcome}Hint`);
  }

  return (
    <>
      <Row gap={3}>
        <Emblem {...LOOKS[outcome]} size={56} />
        <Column gap={0} fill>
          <Txt kind="heading" role="heading" aria-level={2}>
            {t(`reservation.outcome.${outcome}`)}
          </Txt>
          <Txt kind="small">{explanation()}</Txt>
        </Column>
      </Row>
      {cancelReason !== null && (
        <Callout icon="chatbubble-outline" title={t('field.reason')} text={cancelReason} />
      )}
      {stay && (
        <Figures>
          <Figure value={format.duration(minutesOf(stay))} label={t('reservation.timeOnCharger')} />
          <Figure
            value={kWh === null ? '—' : format.kWh(kWh)}
            label={t(kWh === null ? 'reservation.noEnergy' : 'energy.label')}
          />
        </Figures>
      )}
    </>
  );
}
