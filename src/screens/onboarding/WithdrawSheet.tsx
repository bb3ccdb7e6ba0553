import type { Membership } from '@domain/model/people';

import { useWords } from '@/i18n/Words';
import { ConfirmCall } from '@/screens/common/ConfirmCall';

export function WithdrawSheet({ request, onClose }: { request: Membership; onClose(): void }) {
  const { t } = useWords();
  return (
    <ConfirmCall
      callable="leaveCondominium"
      request={{ condoId: request.condoId }}
      title={t('waiting.withdrawTitle')}
      consequence={t('waiting.withdrawBody', { name: request.condoName })}
      confirmLabel={t('waiting.withdraw')}
      keepLabel={t('waiting.keep')}
      success={t('waiting.withdrawn')}
      onClose={onClose}
    />
  );
}
