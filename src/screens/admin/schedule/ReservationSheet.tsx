import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Reservation } from '@domain/model/reservations';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Emblem } from '@/components/Emblem';
import { Item } from '@/components/Item';
import { Divided } from '@/components/Panel';
import { Sheet } from '@/components/Sheet';
import { Tag } from '@/components/Tag';
import { useBuilding } from '@/hooks/useBuilding';
import { usePerson } from '@/hooks/usePerson';
import { useWords } from '@/i18n/Words';
import { PersonEmblem } from '@/screens/admin/PersonEmblem';
import { useNow } from '@/stores/clock';

import { RemedySheet, remedyFor, type Remedy } from './RemedySheet';
import { ReservationFacts } from './ReservationFacts';
import { tagOf } from './tagOf';

interface ReservationSheetProps {
  reservation: Reservation;
  leadsToMember: boolean;
  onClose(): void;
}

export function ReservationSheet({ reservation, leadsToMember, onClose }: ReservationSheetProps) {
  const { id, userId, chargerId, cancelReason } = reservation;
  const navigation = useNavigation();
  const { t, format } = useWords();
  const now = useNow();
  const charger = useBuilding().chargerById.get(chargerId);
  const person = usePerson(userId);
  // Kept as it was asked for, so that a change of status never swaps the question under the finger.
  const [asked, setAsked] = useState<Remedy | null>(null);
  const remedy = remedyFor(reservation);

  function openMember(): void {
    onClose();
    navigation.navigate('Member', { userId });
  }

  return (
    <Sheet
      title={t('schedule.reservation')}
      onClose={onClose}
      footer={
        remedy && (
          <Button
            look={remedy === 'excuseNoShow' ? 'primary' : 'danger'}
            label={t(`schedule.${remedy}.action`)}
            needsConnection
            onPress={() => setAsked(remedy)}
          />
        )
      }
    >
      <Divided>
        <Item
          lead={<PersonEmblem person={person} />}
          title={person.name}
          detail={person.unitAndPlate}
          onPress={leadsToMember && person.isKnown ? openMember : undefined}
        />
        <Item
          lead={<Emblem icon="flash" />}
          title={format.slot(reservation)}
          detail={charger && `${charger.label} · ${charger.station.location}`}
          trail={<Tag {...tagOf(reservation, now, t)} />}
        />
      </Divided>
      <ReservationFacts reservation={reservation} />
      {cancelReason !== null && (
        <Callout icon="chatbubble-outline" title={t('field.reason')} text={cancelReason} />
      )}
      {asked && (
        <RemedySheet
          remedy={asked}
          reservationId={id}
          name={person.name}
          onDone={onClose}
          onClose={() => setAsked(null)}
        />
      )}
    </Sheet>
  );
}
