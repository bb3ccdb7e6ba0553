import { useState } from 'react';

import type { Proposal } from '@domain/booking/proposals';
import { minutesOf } from '@domain/time/intervals';

import { useAnnounce } from '@/hooks/useAction';
import { useBooking } from '@/hooks/useBooking';
import type { Proposals } from '@/hooks/useProposals';
import { useWords } from '@/i18n/Words';
import { showToast } from '@/stores/toast';

import { useHandOver } from './useHandOver';

/** Books one of the proposals. If that fails, it says why and asks for fresh ones. */
export function useProposalBooking(proposals: Proposals) {
  const { t } = useWords();
  const announce = useAnnounce();
  const handOver = useHandOver();
  const [picked, setPicked] = useState<Proposal | null>(null);
  const booking = useBooking({
    source: 'smart',
    onBooked(reservationId) {
      showToast(t('reserve.booked'));
      handOver(reservationId);
    },
  });
  return {
    underWay: booking.pending ? picked : null,
    async book(proposal: Proposal) {
      const { chargerId, start } = proposal;
      setPicked(proposal);
      const outcome = await booking.run({ chargerId, start, durationMin: minutesOf(proposal) });
      if (!announce(outcome)) proposals.retry();
    },
  };
}

export type ProposalBooking = ReturnType<typeof useProposalBooking>;
