import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { usualDuration } from '@domain/booking/again';
import { findBreach, type Situation } from '@domain/booking/checks';
import { longestFrom } from '@domain/booking/fixes';
import { chargerNow } from '@domain/booking/grid';
import { justMissedAt, walkUpStart } from '@domain/booking/walkUp';
import type { SitedCharger } from '@domain/model/building';
import { lasting } from '@domain/time/intervals';
import { SLOT_MINUTES, type Instant } from '@domain/time/units';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Divider } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Txt } from '@/components/Txt';
import { useWalkUp } from '@/hooks/useBooking';
import { useBuilding, useStanding } from '@/hooks/useBuilding';
import { useSpansFrom } from '@/hooks/useOccupancy';
import { useWords } from '@/i18n/Words';
import { SlotStrip } from '@/screens/common/SlotStrip';
import { DurationChoice } from '@/screens/member/reservations/DurationChoice';
import { useNow } from '@/stores/clock';

interface WalkUpSheetProps {
  charger: SitedCharger;
  code: string;
  onStarted(reservationId: string): void;
  onClose(): void;
}

/** Why the charger cannot be had for even the shortest time, or null if it can. */
function useObstacle(situation: Situation, start: Instant): string | null {
  const { t, format } = useWords();
  const state = chargerNow(situation, situation.charger, situation.spans);
  if (state === 'inUse' || state === 'stillOccupied') return t(`scan.notFree.${state}`);
  const breach = findBreach(situation, lasting(start, SLOT_MINUTES), 'walkUp');
  if (state === 'reserved' || breach?.reason === 'overlap') return t('scan.notFree.reserved');
  return breach && format.failure(breach);
}

/** Someone who has come too late may think that they are checking in. */
function JustMissedNote() {
  const { t, format } = useWords();
  const at = justMissedAt(useBuilding().membership, useNow());
  if (at === null) return null;
  const title = format.failure({ reason: 'check_in_closed', at });
  return <Callout tone="warning" title={title} text={t('scan.tooLate')} />;
}

/** Books a scanned charger and checks in with one confirmation, or says why not. */
export function WalkUpSheet({ charger, code, onStarted, onClose }: WalkUpSheetProps) {
  const navigation = useNavigation();
  const { t, format, today } = useWords();
  const { membership } = useBuilding();
  const spans = useSpansFrom(today);
  const situation = { ...useStanding(), charger, spans: spans?.get(charger.id) ?? [] };
  const walkUp = useWalkUp(code, onStarted);
  const [chosenMin, setChosenMin] = useState<number>();

  const start = walkUpStart(situation.now);
  const longest = longestFrom(situation, start, 'walkUp');
  const durationMin = chosenMin ?? usualDuration(membership, longest);
  const slot = lasting(start, durationMin);
  const obstacle = useObstacle(situation, start);
  // While the request is out, the member's own new reservation would look like a breach.
  const breach = walkUp.pending ? null : findBreach(situation, slot, 'walkUp');
  const isRefused = obstacle !== null && !walkUp.pending;

  function findTime(): void {
    onClose();
    navigation.navigate('Home', { screen: 'Availability' }, { pop: true });
  }

  return (
    <Sheet
      title={isRefused || !spans ? charger.label : t('scan.free', { charger: charger.label })}
      onClose={onClose}
      footer={
        isRefused ? (
          <Button label={t('reservations.findTime')} onPress={findTime} />
        ) : (
          <Button
            label={t('scan.bookAndCheckIn')}
            disabled={breach !== null}
            pending={walkUp.pending}
            needsConnection
            onPress={() => walkUp.run({ chargerId: charger.id, start, durationMin })}
          />
        )
      }
    >
      <Txt colour="quiet">{format.charger(charger)}</Txt>
      <JustMissedNote />
      <SlotStrip charger={charger} slot={isRefused ? { start, end: start } : slot} />
      {isRefused ? (
        <Callout tone="danger" text={obstacle} />
      ) : (
        <>
          <DurationChoice
            label={t('reserve.duration')}
            value={durationMin}
            longest={longest}
            breach={breach}
            failure={walkUp.failure}
            onChange={setChosenMin}
          />
          <Divider />
          <Txt kind="heading">{t('scan.until', { time: format.time(slot.end) })}</Txt>
        </>
      )}
    </Sheet>
  );
}
