import { useState } from 'react';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useMemberships } from '@/hooks/useAccount';
import { useAnnounce } from '@/hooks/useAction';
import { useDeleteAccount } from '@/hooks/useDeleteAccount';
import { useSignOut } from '@/hooks/useSignOut';
import { useWords } from '@/i18n/Words';

import { DepartureSheet } from './DepartureSheet';

function SignOut() {
  const { t } = useWords();
  const signOut = useSignOut();
  const announce = useAnnounce();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        look="secondary"
        icon="log-out-outline"
        label={t('profile.signOut.action')}
        pending={signOut.pending}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('profile.signOut.title')}
          consequence={t('profile.signOut.consequence')}
          look="primary"
          confirmLabel={t('profile.signOut.action')}
          onConfirm={() => {
            setAsking(false);
            void signOut.run().then(announce);
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function DeleteAccount() {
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

export function AccountActions() {
  return (
    <>
      <SignOut />
      <DeleteAccount />
    </>
  );
}
