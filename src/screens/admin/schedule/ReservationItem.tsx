import { memo, useState } from 'react';

import { asDue } from '@domain/booking/lifecycle';
import type { Reservation } from '@domain/model/reservations';

import { Emblem } from '@/components/Emblem';
import { Item } from '@/components/Item';
import { Tag } from '@/components/Tag';
import { useBuilding } from '@/hooks/useBuilding';
import { usePerson } from '@/hooks/usePerson';
import { useWords } from '@/i18n/Words';
import { PersonEmblem } from '@/screens/admin/PersonEmblem';
import { useIsRoomy } from '@/screens/common/useIsRoomy';
import { useNow } from '@/stores/clock';

import { ReservationSheet } from './ReservationSheet';
import { tagOf } from './tagOf';

interface ReservationItemProps {
  reservation: Reservation;
  /** Leads with whose it is. Without, it leads with its time, as on a member's own page. */
  showsMember?: boolean;
}

/** A reservation as administrators see it. It opens its own sheet, with the remedies. */
export const ReservationItem = memo(function ReservationItem(props: ReservationItemProps) {
  const { showsMember = false } = props;
  const { t, format } = useWords();
  const now = useNow();
  const reservation = asDue(props.reservation, now);
  const charger = useBuilding().chargerById.get(reservation.chargerId)?.label;
  const person = usePerson(reservation.userId);
  const [isOpen, setOpen] = useState(false);

  const isRoomy = useIsRoomy();
  const tag = tagOf(reservation, now, t);
  const slot = format.slot(reservation);
  const place = [charger, person.unitAndPlate].filter(Boolean).join(isRoomy ? ' · ' : '\n');
  const emblem = showsMember ? (
    <PersonEmblem person={person} />
  ) : (
    <Emblem icon="flash" tone={tag.tone} />
  );
  return (
    <>
      <Item
        lead={isRoomy && emblem}
        title={showsMember ? person.name : slot}
        detail={showsMember ? `${slot}\n${place}` : charger}
        trail={<Tag {...tag} />}
        spokenTrail={tag.label}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ReservationSheet
          reservation={reservation}
          leadsToMember={showsMember}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
});
