import { withinDailyLimit } from '@domain/booking/checks';
import { lasting } from '@domain/time/intervals';

import { Callout } from '@/components/Callout';
import { Loaded } from '@/components/Loaded';
import { useStanding } from '@/hooks/useBuilding';
import { useProposals } from '@/hooks/useProposals';
import { useWords } from '@/i18n/Words';
import { Screen } from '@/screens/common/Screen';
import { ZoneNote } from '@/screens/common/StandingNotes';

import { NoProposals } from './NoProposals';
import { ProposalCard } from './ProposalCard';
import { ProposalReasons } from './ProposalReasons';
import { useProposalBooking } from './useProposalBooking';
import { useWishDraft } from './useWishDraft';
import { WishForm } from './WishForm';

export function SmartScreen() {
  const { t, format } = useWords();
  const draft = useWishDraft();
  const proposals = useProposals(draft.wish);
  const booking = useProposalBooking(proposals);
  const first = lasting(draft.wish.earliestStart, draft.wish.durationMin);
  const firstDayLimit = withinDailyLimit(useStanding(), first);
  return (
    <Screen title={t('availability.smart')}>
      <WishForm draft={draft} />
      <ZoneNote />
      {firstDayLimit && !proposals.refusal && (
        <Callout text={t('smart.dayUsedUp', { day: format.nearDate(first.start) })} />
      )}
      {proposals.refusal || proposals.data?.length === 0 ? (
        <NoProposals draft={draft} refusal={proposals.refusal} />
      ) : (
        <Loaded resource={proposals}>
          {(best) =>
            best.map((proposal, rank) => (
              <ProposalCard key={rank} proposal={proposal} isBest={rank === 0} booking={booking}>
                <ProposalReasons proposal={proposal} among={best} />
              </ProposalCard>
            ))
          }
        </Loaded>
      )}
    </Screen>
  );
}
