import { milestoneOf, type Phase } from '@domain/booking/turn';
import type { Reservation } from '@domain/model/reservations';

import { Countdown } from '@/components/Countdown';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';

export interface TurnProps {
  reservation: Reservation;
  phase: Phase;
}

/** The time that matters in this phase, over a line that says what it counts. */
export function PhaseCountdown({ reservation, phase, onNight }: TurnProps & { onNight?: boolean }) {
  const { t, format } = useWords();
  const milestone = milestoneOf(reservation, phase);
  const anchor = phase === 'overstaying' ? { since: milestone } : { until: milestone };
  return (
    <>
      <Countdown {...anchor} colour={onNight ? 'nightHeading' : 'heading'} />
      <Txt
        kind="small"
        colour={onNight ? 'nightBody' : 'quiet'}
        centred={!onNight}
        maxFontSizeMultiplier={onNight ? 2 : 1.2}
      >
        {t(`reservations.countdown.${phase}`, { time: format.time(milestone) })}
      </Txt>
    </>
  );
}
