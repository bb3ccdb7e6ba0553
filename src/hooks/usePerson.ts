import { DELETED_USER } from '@domain/model/people';
import { listed } from '@domain/text/labels';

import { useWords } from '@/i18n/Words';
import * as own from '@/services/queries/own';
import * as roster from '@/services/queries/roster';
import { useOffline } from '@/stores/connection';

import { useBuilding } from './useBuilding';
import { useLiveDocument } from './useLive';

export interface Person {
  name: string;
  /** As in `Unit 4B · MRS6G70`, or empty. */
  unitAndPlate: string;
  /** Whether there is a membership to open. */
  isKnown: boolean;
}

/** Who is behind an id in a record, for administrators. It reads that one membership. */
export function usePerson(userId: string | null): Person {
  const { t } = useWords();
  const { condo } = useBuilding();
  const isDeleted = userId === DELETED_USER;
  const source = userId && !isDeleted ? roster.member(condo.id, userId) : null;
  const { data: member, failed } = useLiveDocument(source);
  const isOffline = useOffline();

  if (!member) {
    const unnamed = member === undefined && !failed && !isOffline ? '…' : t('schedule.someone');
    const name = isDeleted ? t('common.deletedAccount') : unnamed;
    return { name, unitAndPlate: '', isKnown: false };
  }
  const { name, unit, plate } = member;
  const unitAndPlate = listed(unit && t('members.unit', { unit }), plate);
  return { name, unitAndPlate, isKnown: true };
}

/** Whose a reservation is. Occupancy, which every member reads, does not say. */
export function useDriver(reservationId: string | undefined): Person {
  const reservation = useLiveDocument(reservationId ? own.reservation(reservationId) : null);
  return usePerson(reservation.data?.userId ?? null);
}
