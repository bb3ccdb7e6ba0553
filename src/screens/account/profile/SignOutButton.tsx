import { useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useAnnounce } from '@/hooks/useAction';
import { useSignOut } from '@/hooks/useSignOut';
import { useWords } from '@/i18n/Words';

export function SignOutButton() {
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
