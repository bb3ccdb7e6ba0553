import { cancellable } from '@domain/booking/lifecycle';
import type { Membership } from '@domain/model/people';

import { Callout } from '@/components/Callout';
import { useCallable } from '@/hooks/useAction';
import { closing } from '@/hooks/useForm';
import { useWords } from '@/i18n/Words';
import { useNow } from '@/stores/clock';

import { DepartureSheet } from './DepartureSheet';

export function LeaveSheet({ membership, onClose }: { membership: Membership; onClose(): void }) {
  const { condoId, condoName: name, holds } = membership;
  const { t } = useWords();
  const now = useNow();
  const leaving = useCallable('leaveCondominium');
  const count = cancellable(holds, now).length;

  return (
    <DepartureSheet
      title={t('profile.leave.title')}
      consequence={t('profile.leave.consequence', { name })}
      confirmLabel={t('profile.leave.confirm')}
      keepLabel={t('profile.leave.keep')}
      action={leaving}
      lastAdminOf={leaving.failure?.reason === 'last_admin' ? membership : undefined}
      onConfirm={() =>
        leaving.run({ condoId }).then(closing(onClose, t('profile.leave.done', { name })))
      }
      onClose={onClose}
    >
      {count > 0 && <Callout tone="warning" text={t('profile.leave.cancels', { count })} />}
    </DepartureSheet>
  );
}
