import { useState } from 'react';

import type { Membership } from '@domain/model/people';

import type { ButtonProps } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useAnnounce, useCallable } from '@/hooks/useAction';
import { useWords } from '@/i18n/Words';
import { showToast } from '@/stores/toast';

/** Approving takes one tap, and rejecting asks first. Render `question`. */
export function useDecision({ condoId, userId, name }: Membership) {
  const { t } = useWords();
  const announce = useAnnounce();
  const approve = useCallable('decideMembership');
  const rejection = useCallable('decideMembership');
  const [isAsking, setAsking] = useState(false);

  async function reject(): Promise<void> {
    const { ok } = await rejection.run({ condoId, userId, decision: 'reject' });
    if (ok) showToast(t('members.rejected', { name }));
  }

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
      <ConfirmSheet
        title={t('members.rejectTitle', { name })}
        consequence={t('members.rejectBody')}
        confirmLabel={t('members.rejectConfirm')}
        action={rejection}
        onConfirm={reject}
        onClose={() => setAsking(false)}
      />
    ),
  };
}
