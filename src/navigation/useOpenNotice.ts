import { CommonActions, useNavigation } from '@react-navigation/native';

import type { Reservation } from '@domain/model/reservations';
import { TOPICS, type Notice } from '@domain/notices/topics';

import { useMemberships } from '@/hooks/useAccount';
import { useHeldReservations } from '@/hooks/useReservations';
import { useWords } from '@/i18n/Words';
import { useSession, type Mode } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { useSteadyCallback } from '@/utils/useSteadyCallback';

import { enterCondominium } from './enter';
import type { Destination } from './routes';

type Subject = Pick<Notice, 'topic' | 'condoId' | 'refId'>;

function getNoticeRoute(
  { topic, refId }: Subject,
  reservations: readonly Reservation[],
): [Mode, Destination] {
  const { subject } = TOPICS[topic];
  const acceptedOffer = reservations.find(
    (each) => subject === 'queue' && each.queueEntryId === refId && !each.provisional,
  );
  const reservationId = subject === 'reservation' ? refId : acceptedOffer?.id;
  if (reservationId) return ['book', { name: 'Reservation', params: { reservationId } }];
  if (subject === 'queue') return ['book', { name: 'Queue' }];
  if (subject === 'requests') return ['manage', { name: 'Home', params: { screen: 'Members' } }];
  if (subject === 'problem') return ['manage', { name: 'Problems' }];
  return [topic === 'made_admin' ? 'manage' : 'book', { name: 'Home' }];
}

/** Gives a function that opens what a notice is about, or says why it no longer can. */
export function useOpenNotice() {
  const navigation = useNavigation();
  const { t } = useWords();
  const memberships = useMemberships().data;
  const reservations = useHeldReservations().data ?? [];

  return useSteadyCallback((notice: Subject): void => {
    // A topic from a newer server has no route in this app version.
    if (!(notice.topic in TOPICS)) return;
    if (TOPICS[notice.topic].subject === 'picker' || !memberships) {
      return navigation.navigate('Picker', undefined, { pop: true });
    }
    const membership = memberships.find(({ condoId }) => condoId === notice.condoId);
    if (membership?.status !== 'approved') {
      return showToast(t('inbox.noLongerMember'), { kind: 'notice' });
    }
    const [mode, destination] = getNoticeRoute(notice, reservations);
    if (mode === 'manage' && membership.role !== 'admin') {
      return showToast(t('inbox.noLongerAdmin'), { kind: 'notice' });
    }

    const session = useSession.getState();
    const isThere = session.condoId === notice.condoId && session.mode === mode;
    // On top of the present screen where possible, so that Back returns to it.
    if (isThere && destination.name !== 'Home') {
      navigation.dispatch(CommonActions.navigate(destination.name, destination.params));
    } else {
      enterCondominium(notice.condoId, mode, destination);
    }
  });
}
