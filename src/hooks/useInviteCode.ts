import { useWords } from '@/i18n/Words';
import { copyText, joinLink, shareText } from '@/services/invitations';
import * as roster from '@/services/queries/roster';

import { useAction, useAnnounce } from './useAction';
import { useBuilding } from './useBuilding';
import { useLiveDocument } from './useLive';

export const useInviteCode = () => useLiveDocument(roster.inviteCode(useBuilding().condo.id));

/** The two ways to pass an invite code on. Each says how it ended. */
export function useCodeSharing(code: string) {
  const { t } = useWords();
  const { name } = useBuilding().condo;
  const announce = useAnnounce();
  const copying = useAction(copyText, { worksOffline: true });
  const sharing = useAction(shareText, { worksOffline: true });
  return {
    copy: async () => announce(await copying.run(code), t('invite.copied')),
    async share() {
      const outcome = await sharing.run(t('invite.message', { name, code, link: joinLink(code) }));
      const wasCopied = outcome.ok && outcome.value === 'copied';
      announce(outcome, wasCopied ? t('invite.messageCopied') : undefined);
    },
  };
}
