import { useState } from 'react';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { useMemberships } from '@/hooks/useAccount';
import { useDeleteAccount } from '@/hooks/useDeleteAccount';
import { useWords } from '@/i18n/Words';

import { DepartureSheet } from './DepartureSheet';

export function DeleteAccountButton() {
  const { t } = useWords();
  const deletion = useDeleteAccount();
  const [isAsking, setAsking] = useState(false);
  const { reason, label } = deletion.failure ?? {};
  const lastAdminOf = useMemberships().data?.find(
    ({ role, condoName }) => reason === 'last_admin' && role === 'admin' && condoName === label,
  );
  return (
    <>
      <Button
        look="dangerLink"
        label={t('profile.delete.action')}
        pending={deletion.pending}
        onPress={() => {
          deletion.clearFailure();
          setAsking(true);
        }}
      />
      {isAsking && (
        <DepartureSheet
          title={t('profile.delete.title')}
          consequence={t('profile.delete.consequence')}
          confirmLabel={t('profile.delete.confirm')}
          keepLabel={t('profile.delete.keep')}
          action={deletion}
          lastAdminOf={lastAdminOf}
          onConfirm={deletion.run}
          onClose={() => setAsking(false)}
        >
          <Callout tone="warning" text={t('profile.delete.final')} />
        </DepartureSheet>
      )}
    </>
  );
}
