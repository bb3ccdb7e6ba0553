import type { Membership } from '@domain/model/people';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useCallable } from '@/hooks/useAction';
import { useWords } from '@/i18n/Words';
import { showToast } from '@/stores/toast';

export function WithdrawSheet({ request, onClose }: { request: Membership; onClose(): void }) {
  const { t } = useWords();
  const leave = useCallable('leaveCondominium');

  async function withdraw() {
    if (!(await leave.run({ condoId: request.condoId })).ok) return;
    showToast(t('waiting.withdrawn'));
    onClose();
  }

  return (
    <ConfirmSheet
      title={t('waiting.withdrawTitle')}
      consequence={t('waiting.withdrawBody', { name: request.condoName })}
      confirmLabel={t('waiting.withdraw')}
      keepLabel={t('waiting.keep')}
      action={leave}
      onConfirm={() => void withdraw()}
      onClose={onClose}
    />
  );
}
