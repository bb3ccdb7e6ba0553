import { useNavigation } from '@react-navigation/native';

import { isOverstaying } from '@domain/booking/lifecycle';

import { Callout } from '@/components/Callout';
import { Tag } from '@/components/Tag';
import { combine } from '@/hooks/useLive';
import { useLatestJoinRequests, useReportedProblems } from '@/hooks/useOversight';
import { useActiveReservations } from '@/hooks/useSchedule';
import { useWords } from '@/i18n/Words';
import { JoinRequestItem } from '@/screens/admin/members/JoinRequestItem';
import { ProblemHeading } from '@/screens/admin/problems/ProblemHeading';
import { ReservationItem } from '@/screens/admin/schedule/ReservationItem';
import { useNow } from '@/stores/clock';

import { atLeast } from './atLeast';
import { ListPanel, firstFew } from './ListPanel';

/** Join requests, overstays and open problems. With `reassures`, it says so when there are none. */
export function NeedsYou({ reassures }: { reassures: boolean }) {
  const navigation = useNavigation();
  const { t } = useWords();
  const now = useNow();
  const pending = useLatestJoinRequests();
  const open = useReportedProblems('open');
  const active = useActiveReservations();
  const all = combine([pending, open, active], pending.data && open.data && active.data);

  const requests = pending.data ?? [];
  const problems = open.data ?? [];
  const overstays = active.data?.filter((each) => isOverstaying(each, now)) ?? [];
  const count = requests.length + problems.length + overstays.length;
  const openProblems = () => navigation.navigate('Problems');

  if (all.failed) {
    const retry = { label: t('common.retry'), onPress: all.retry };
    return <Callout tone="danger" text={t('overview.needsFailed')} action={retry} />;
  }
  if (count === 0) {
    if (!reassures || !all.data) return null;
    return <Callout tone="green" icon="checkmark-circle" text={t('overview.allClear')} />;
  }
  return (
    <ListPanel
      title={t('overview.needsYou')}
      aside={<Tag tone="warning" label={atLeast(count, pending.hasMore || open.hasMore)} />}
    >
      {firstFew(
        requests.map((request) => <JoinRequestItem key={request.id} request={request} />),
        t('overview.allRequests'),
        () => navigation.navigate('Home', { screen: 'Members' }),
      )}
      {overstays.map((reservation) => (
        <ReservationItem key={reservation.id} reservation={reservation} showsMember />
      ))}
      {firstFew(
        problems.map((each) => (
          <ProblemHeading key={each.id} problem={each} onPress={openProblems} />
        )),
        t('overview.allProblems'),
        openProblems,
      )}
    </ListPanel>
  );
}
