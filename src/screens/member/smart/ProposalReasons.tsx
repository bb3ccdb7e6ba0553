import type { Proposal } from '@domain/booking/proposals';
import { MINUTE } from '@domain/time/units';

import { Tag } from '@/components/Tag';
import { useBuilding } from '@/hooks/useBuilding';
import { useWords } from '@/i18n/Words';

interface ProposalReasonsProps {
  proposal: Proposal;
  among: readonly Proposal[];
}

/** The two things that the score is made of: the wait, and the charger. */
export function ProposalReasons({ proposal, among }: ProposalReasonsProps) {
  const { t, format } = useWords();
  const { lastChargerId } = useBuilding().membership;
  const waitMin = (proposal.start - Math.min(...among.map(({ start }) => start))) / MINUTE;
  return (
    <>
      {waitMin === 0 ? (
        <Tag tone="green" label={t('smart.reason.earliest')} />
      ) : (
        <Tag
          tone="neutral"
          label={t('smart.reason.later', { duration: format.duration(waitMin) })}
        />
      )}
      {proposal.chargerId === lastChargerId && <Tag tone="blue" label={t('smart.reason.usual')} />}
    </>
  );
}
