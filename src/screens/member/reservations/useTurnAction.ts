import { useNavigation } from '@react-navigation/native';

import type { Reservation } from '@domain/model/reservations';

import { useWords } from '@/i18n/Words';

/** The next thing to do at the charger: check in, or check out. */
export function useTurnAction({ id: reservationId, status }: Reservation) {
  const navigation = useNavigation();
  const { t } = useWords();
  return status === 'active'
    ? ({
        icon: 'exit-outline',
        label: t('reservations.checkOut'),
        onPress: () => navigation.navigate('Reservation', { reservationId, sheet: 'checkOut' }),
      } as const)
    : ({
        icon: 'scan',
        label: t('reservations.checkIn'),
        onPress: () => navigation.navigate('Scanner', { reservationId }),
      } as const);
}
