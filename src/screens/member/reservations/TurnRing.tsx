import { checkInOpensAt } from '@domain/booking/lifecycle';
import type { Instant } from '@domain/time/units';

import { Ring } from '@/components/Ring';
import { positionIn } from '@/components/stripShapes';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';
import { useClock } from '@/stores/clock';

import { PhaseCountdown, type TurnProps } from './PhaseCountdown';

/** The ring is drawn again only when it has moved by one of these. */
const STEPS = 360;

/** It drains while check-in is open, and fills while the car charges. */
function shareAt({ reservation, phase }: TurnProps, now: Instant): number {
  const { checkInAt, checkInClosesAt, start, end } = reservation;
  return phase === 'checkIn'
    ? 1 - positionIn({ start: checkInOpensAt(reservation), end: checkInClosesAt }, now)
    : positionIn({ start: checkInAt ?? start, end }, now);
}

export function TurnRing(turn: TurnProps) {
  const { t } = useWords();
  const share = useClock((now) => Math.ceil(shareAt(turn, now) * STEPS) / STEPS);
  const chargingTone = turn.phase === 'charging' ? 'blue' : 'danger';
  const colour = turn.reservation.status === 'active' ? chargingTone : 'action';
  return (
    <Ring share={share} colour={colour}>
      <Txt kind="overline" colour={colour} centred maxFontSizeMultiplier={1.2}>
        {t(`reservations.phase.${turn.phase}`)}
      </Txt>
      <PhaseCountdown {...turn} />
    </Ring>
  );
}
