import { useWords } from '@/i18n/Words';
import { confirmByTouch } from '@/services/device';
import { showToast } from '@/stores/toast';

import { useAction } from './useAction';
import { useHeldReservations } from './useReservations';
import { useServices } from './useServices';

/** The reservation that is held for a queue entry. It comes from a list that is always loaded. */
export function useOffer(entryId: string) {
  const held = useHeldReservations();
  return { ...held, data: held.data?.find(({ queueEntryId }) => queueEntryId === entryId) };
}

export function useAcceptOffer(onAccepted: (reservationId: string) => void) {
  const { call } = useServices();
  const { t } = useWords();
  return useAction(async (entryId: string) => {
    const { reservationId } = await call('acceptOffer', { entryId });
    confirmByTouch();
    showToast(t('reserve.booked'));
    onAccepted(reservationId);
  });
}
