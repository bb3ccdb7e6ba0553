import { useNavigation } from '@react-navigation/native';

import { spansByCharger } from '@domain/booking/availability';
import { comingHour, isAnyFreeSoon } from '@domain/booking/grid';
import { dayOf } from '@domain/time/zone';

import { Shortcut } from '@/components/Shortcut';
import { useBuilding, useSetting } from '@/hooks/useBuilding';
import { useOccupancy } from '@/hooks/useOccupancy';
import { useWords } from '@/i18n/Words';
import { useOffline } from '@/stores/connection';

/** Leads to the queue when the member is in it, or when nothing is free in the coming hour. */
export function QueueShortcut() {
  const navigation = useNavigation();
  const { t, today } = useWords();
  const { chargers, membership } = useBuilding();
  const setting = useSetting();
  const isOffline = useOffline();
  const hasOffer = membership.holds.some(({ offerExpiresAt }) => offerExpiresAt !== null);
  const first = useOccupancy(today).data;
  const last = useOccupancy(dayOf(comingHour(setting).end, setting.timeZone)).data;

  const isQueued = membership.queueEntryId !== null;
  const isFull =
    first && last && !isAnyFreeSoon(setting, chargers, spansByCharger([...first, ...last]));
  // An offer has a card of its own.
  if (hasOffer || (!isQueued && !isFull)) return null;
  const topic = isQueued ? 'inQueue' : 'joinQueue';
  return (
    <Shortcut
      icon="people"
      tone={isQueued ? 'blue' : 'warning'}
      label={t(`availability.${topic}`)}
      hint={t(`availability.${topic}Hint`)}
      disabled={isOffline && !isQueued}
      onPress={() => navigation.navigate('Queue')}
    />
  );
}
