import { canCheckIn } from '@domain/booking/lifecycle';

import { Shortcut } from '@/components/Shortcut';
import { useMemberships } from '@/hooks/useAccount';
import { useBuilding } from '@/hooks/useBuilding';
import { useWords } from '@/i18n/Words';
import { enterCondominium } from '@/navigation/enter';
import { useNow } from '@/stores/clock';

/** Check-ins that are open in the person's other condominiums, where a code read here is no use. */
export function TurnsElsewhere() {
  const { t } = useWords();
  const { condo } = useBuilding();
  const { data: memberships = [] } = useMemberships();
  const now = useNow();
  return memberships
    .filter(({ condoId, status }) => condoId !== condo.id && status === 'approved')
    .flatMap(({ condoId, condoName, holds }) =>
      holds
        .filter((hold) => canCheckIn(hold, now))
        .map(({ reservationId }) => (
          <Shortcut
            key={reservationId}
            icon="scan"
            tone="blue"
            label={t('reservations.checkIn')}
            hint={condoName}
            onPress={() =>
              enterCondominium(condoId, 'book', { name: 'Scanner', params: { reservationId } })
            }
          />
        )),
    );
}
