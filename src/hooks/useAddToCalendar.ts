import { checkInOpensAt } from '@domain/booking/lifecycle';
import type { SitedCharger } from '@domain/model/building';
import type { Reservation } from '@domain/model/reservations';
import { dayOf } from '@domain/time/zone';

import { useWords } from '@/i18n/Words';
import { shareEvent } from '@/services/calendar';

import { useAction } from './useAction';
import { useBuilding } from './useBuilding';

export function useAddToCalendar(reservation: Reservation, charger: SitedCharger) {
  const { t, format, timeZone } = useWords();
  const { condo } = useBuilding();

  function share(): Promise<void> {
    const checkIn = { start: checkInOpensAt(reservation), end: reservation.checkInClosesAt };
    const fileName = `${t('reservation.calendar.fileName')}-${dayOf(reservation.start, timeZone)}`;
    return shareEvent(fileName, {
      ...reservation,
      title: t('reservation.calendar.title', { charger: charger.label }),
      location: `${condo.name}, ${charger.station.location}`,
      description: t('reserve.checkInWindow', { window: format.times(checkIn) }),
    });
  }

  return useAction(share, { worksOffline: true });
}
