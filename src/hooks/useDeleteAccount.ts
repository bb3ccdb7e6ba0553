import { useWords } from '@/i18n/Words';
import { useDeletion } from '@/stores/deletion';
import { SIGNED_OUT, useSession } from '@/stores/session';
import { showToast } from '@/stores/toast';

import { failureOf } from './useAction';
import { useServices, useUserId } from './useServices';

/** Tells a profile that is being deleted from one that has yet to be made. */
export function useAskedForDeletion(): boolean {
  const userId = useUserId();
  return useDeletion((deletion) => deletion.userId === userId);
}

export function useDeleteAccount() {
  const { auth, call, crashes } = useServices();
  const { t } = useWords();
  const userId = useUserId();
  const { pending, failure } = useDeletion();

  async function run(): Promise<void> {
    if (useDeletion.getState().pending) return;
    useDeletion.setState({ userId, pending: true, failure: null });
    try {
      await call('deleteAccount', {});
      await auth.signOut();
      // Auth tells its listeners a moment later, in which the app would ask for a name.
      useSession.setState(SIGNED_OUT);
      useDeletion.setState({ userId: null, pending: false });
      showToast(t('profile.delete.done'));
    } catch (error) {
      useDeletion.setState({ pending: false, failure: failureOf(error, crashes) });
    }
  }

  return { run, pending, failure, clearFailure: () => useDeletion.setState({ failure: null }) };
}
