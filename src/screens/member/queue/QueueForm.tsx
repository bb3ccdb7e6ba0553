import { useState } from 'react';

import { findQueueBreach, wishOf, type QueueWish } from '@domain/booking/queue';
import { lastWishDay, usualNeed, waitFromNow } from '@domain/booking/wishes';
import { nextBoundary } from '@domain/time/units';

import { Button } from '@/components/Button';
import { FailureNote } from '@/components/FailureNote';
import { Row } from '@/components/Layout';
import { Switcher } from '@/components/Switcher';
import { Tag } from '@/components/Tag';
import type { Action } from '@/hooks/useAction';
import { useBuilding, useStanding } from '@/hooks/useBuilding';
import { useProposals } from '@/hooks/useProposals';
import { useWords } from '@/i18n/Words';
import { MomentInput } from '@/screens/common/MomentInput';
import { Screen } from '@/screens/common/Screen';
import { ZoneNote } from '@/screens/common/StandingNotes';
import { NeedInputs } from '@/screens/member/smart/NeedInputs';
import { ProposalCard } from '@/screens/member/smart/ProposalCard';
import { useProposalBooking } from '@/screens/member/smart/useProposalBooking';

import { HowItWorks } from './HowItWorks';
import { LimitNote } from './LimitNote';

interface QueueFormProps {
  prefilled: QueueWish | undefined;
  join: Action<[QueueWish], void>;
}

export function QueueForm({ prefilled, join }: QueueFormProps) {
  const { t } = useWords();
  const building = useBuilding();
  const standing = useStanding();
  const { now } = standing;
  const [wish, setWish] = useState(() => prefilled ?? waitFromNow(usualNeed(building), now));
  const breach = findQueueBreach(standing, wish);
  const proposals = useProposals(wishOf(wish, now));
  const booking = useProposalBooking(proposals);
  const fitting = proposals.data?.[0];

  function change(changes: Partial<QueueWish>): void {
    join.clearFailure();
    setWish({ ...wish, ...changes });
  }

  return (
    <Screen
      title={t('queue.title')}
      footer={
        <>
          <FailureNote failure={breach ?? join.failure} />
          <Button
            look={fitting ? 'secondary' : 'primary'}
            label={t('availability.joinQueue')}
            needsConnection
            disabled={breach !== null || booking.underWay !== null}
            pending={join.pending}
            onPress={() => join.run(wish)}
          />
        </>
      }
    >
      <Switcher
        label={t('smart.when')}
        options={[
          { value: true, label: t('smart.preset.soon') },
          { value: false, label: t('queue.later') },
        ]}
        value={wish.earliestStart === null}
        onChange={(isSoon) =>
          change({ earliestStart: isSoon ? null : (wish.earliestStart ?? nextBoundary(now)) })
        }
      />
      <Row gap={3} wrap>
        {wish.earliestStart !== null && (
          <MomentInput
            label={t('smart.earliestStart')}
            value={wish.earliestStart}
            last={lastWishDay(standing)}
            onChange={(earliestStart) => change({ earliestStart })}
          />
        )}
        <MomentInput
          label={t('queue.latestStart')}
          value={wish.latestStart}
          last={lastWishDay(standing)}
          onChange={(latestStart) => change({ latestStart })}
        />
      </Row>
      <NeedInputs need={wish} onChange={change} />
      <ZoneNote />
      {fitting && (
        <ProposalCard proposal={fitting} isBest booking={booking}>
          <Tag tone="green" label={t('queue.alreadyFits')} />
        </ProposalCard>
      )}
      <LimitNote wish={wish} />
      <HowItWorks />
    </Screen>
  );
}
