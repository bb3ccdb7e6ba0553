import type { Membership } from '@domain/model/people';

import { Callout } from '@/components/Callout';
import { useAnnounce, useCallable } from '@/hooks/useAction';
import { useBlocks } from '@/hooks/useRoster';
import { useWords } from '@/i18n/Words';

/** A block outlasts leaving, so a former member can have one too. */
export function MemberBlock({ member: { condoId, userId } }: { member: Membership }) {
  const { t, format } = useWords();
  const until = useBlocks().get(userId);
  const lift = useCallable('liftBlock');
  const announce = useAnnounce();
  if (until === undefined) return null;
  return (
    <Callout
      tone="warning"
      icon="lock-closed"
      title={t('member.blocked')}
      text={t('member.blockedUntil', { moment: format.moment(until) })}
      action={{
        label: t('member.liftBlock'),
        pending: lift.pending,
        needsConnection: true,
        onPress: async () => announce(await lift.run({ condoId, userId }), t('member.blockLifted')),
      }}
    />
  );
}
