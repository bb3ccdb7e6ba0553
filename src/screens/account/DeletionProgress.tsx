import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { FailureNote } from '@/components/FailureNote';
import { useDeleteAccount } from '@/hooks/useDeleteAccount';
import { useSignOut } from '@/hooks/useSignOut';
import { useWords } from '@/i18n/Words';
import { useOffline } from '@/stores/connection';
import { usePalette } from '@/theme';

import { Interlude } from './Interlude';

/** Stands between the profile's end and the server's word that all the rest has gone too. */
export function DeletionProgress() {
  const { t } = useWords();
  const { action } = usePalette();
  const isOffline = useOffline();
  const deletion = useDeleteAccount();
  const signOut = useSignOut();
  const state = deletion.pending ? 'running' : 'interrupted';
  const title = t(`profile.delete.${state}`);
  return (
    <Interlude>
      <EmptyView
        drawing={deletion.pending ? 'clock' : 'cloud'}
        title={title}
        text={t(`profile.delete.${state}Hint`)}
      >
        {deletion.pending ? (
          <ActivityIndicator size="large" color={action} aria-label={title} />
        ) : (
          <>
            <FailureNote failure={isOffline ? { reason: 'offline' } : deletion.failure} />
            <Button label={t('profile.delete.finish')} needsConnection onPress={deletion.run} />
            <Button
              look="secondary"
              label={t('profile.signOut.action')}
              pending={signOut.pending}
              onPress={signOut.run}
            />
          </>
        )}
      </EmptyView>
    </Interlude>
  );
}
