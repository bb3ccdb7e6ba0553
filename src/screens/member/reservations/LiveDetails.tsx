import { lapsesAt } from '@domain/booking/lifecycle';
import { canChange, isHeldUp, nextInLine, phaseOf } from '@domain/booking/turn';

import { Callout } from '@/components/Callout';
import { useNeighbours } from '@/hooks/useTurn';
import { useWords } from '@/i18n/Words';
import { useNow } from '@/stores/clock';

import { ChangeButtons } from './ChangeButtons';
import type { DetailProps } from './placed';
import { Timeline } from './Timeline';

/** The middle of the detail while the reservation is booked or active, when neighbours matter. */
export function LiveDetails({ reservation, onOpen }: DetailProps) {
  const { t, format } = useWords();
  const neighbours = useNeighbours(reservation);
  const now = useNow();
  return (
    <>
      {reservation.status === 'booked' && isHeldUp(reservation, neighbours, now) && (
        <Callout
          tone="warning"
          title={t('reservation.occupied')}
          text={t('reservation.occupiedHint')}
          action={{
            label: t('reservation.reportOccupied'),
            needsConnection: true,
            onPress: () => onOpen('reportOccupied'),
          }}
        />
      )}
      {phaseOf(reservation, now) === 'overstaying' && (
        <Callout
          tone="warning"
          text={t('reservation.overstayHint', { time: format.time(lapsesAt(reservation)) })}
        />
      )}
      <Timeline
        reservation={reservation}
        neighbourFrom={nextInLine(reservation, neighbours, now)?.start}
      />
      {canChange(reservation, now) && <ChangeButtons reservation={reservation} ground="page" />}
    </>
  );
}
