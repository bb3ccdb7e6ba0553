import { useNavigation } from '@react-navigation/native';

import type { Selection } from '@domain/booking/fixes';
import { HOUR } from '@domain/time/units';
import { dayOf } from '@domain/time/zone';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Column } from '@/components/Layout';
import { useBuilding } from '@/hooks/useBuilding';
import { useWords } from '@/i18n/Words';
import { closeReserve } from '@/stores/reserveSheet';

import type { ReserveDraft } from './useReserveDraft';

interface BreachNoteProps {
  draft: ReserveDraft;
  offersQueue: boolean;
  onFix(fix: Selection): void;
}

/** Names the rule that the selection breaks, with one tap that mends it. */
export function BreachNote({ draft, offersQueue, onFix }: BreachNoteProps) {
  const { selection, situation, breach, fix, wasJustTaken } = draft;
  const navigation = useNavigation();
  const { t, format, timeZone } = useWords();
  const { chargerById } = useBuilding();
  if (!breach) return null;

  function labelOf({ chargerId, start, durationMin }: Selection): string {
    if (durationMin !== selection.durationMin) {
      return t('reserve.useDuration', { duration: format.duration(durationMin) });
    }
    const isSameDay = dayOf(start, timeZone) === dayOf(selection.start, timeZone);
    const when = isSameDay ? format.time(start) : format.when(start);
    if (chargerId === selection.chargerId)
      return isSameDay ? t('reserve.useStart', { when }) : when;
    const charger = chargerById.get(chargerId)?.label;
    return t(start === selection.start ? 'reserve.useCharger' : 'reserve.useBoth', {
      charger,
      when,
    });
  }

  function seeMine(): void {
    closeReserve();
    navigation.navigate('Home', { screen: 'Reservations' }, { pop: true });
  }

  function joinQueue(): void {
    const { start, durationMin } = selection;
    const { connector } = situation.charger;
    closeReserve();
    navigation.navigate('Queue', {
      wish: { earliestStart: start, latestStart: start + HOUR, durationMin, connector },
    });
  }

  const isOverlap = breach.reason === 'overlap';
  const mending = fix && { label: labelOf(fix), onPress: () => onFix(fix) };
  const isAtLimit = breach.reason === 'upcoming_limit' || breach.reason === 'daily_limit';
  return (
    <Column gap={0}>
      <Callout
        tone="danger"
        text={isOverlap && !wasJustTaken ? t('reserve.overlap') : format.failure(breach)}
        action={
          mending ?? (isAtLimit ? { label: t('reserve.seeMine'), onPress: seeMine } : undefined)
        }
      />
      {isOverlap && offersQueue && (
        <Button
          look="link"
          compact
          icon="people-outline"
          label={t('reserve.queueInstead')}
          onPress={joinQueue}
        />
      )}
    </Column>
  );
}
