import { useState } from 'react';

import type { Membership } from '@domain/model/people';

import type { ButtonProps } from '@/components/Button';
import { useAnnounce, useCallable } from '@/hooks/useAction';
import { useWords } from '@/i18n/Words';
import { ConfirmCall } from '@/screens/common/ConfirmCall';

/** Approving takes one tap, and rejecting asks first. Render `question`. */
export function useDecision({ condoId, userId, name }: Membership) {
  const { t } = useWords();
  const announce = useAnnounce();
  const approve = useCallable('decideMembership');
  const [isAsking, setAsking] = useState(false);

  const approval: ButtonProps = {
    label: t('members.approve'),
    spokenLabel: t('members.approveName', { name }),
    pending: approve.pending,
    needsConnection: true,
    async onPress() {
      const outcome = await approve.run({ condoId, userId, decision: 'approve' });
      announce(outcome, t('members.approved', { name }));
    },
  };

  return {
    approval,
    askToReject: () => setAsking(true),
    question: isAsking && (
      <ConfirmCall
        callable="decideMembership"
        request={{ condoId, userId, decision: 'reject' }}
        title={t('members.rejectTitle', { name })}
        consequence={t('members.rejectBody')}
        confirmLabel={t('members.rejectConfirm')}
        success={t('members.rejected', { name })}
        onClose={() => setAsking(false)}
      />
    ),
  };
}
