import type { Membership } from '@domain/model/people';

import { Button } from '@/components/Button';
import { Emblem } from '@/components/Emblem';
import { Item } from '@/components/Item';
import { RoundButton } from '@/components/RoundButton';
import { useAnnounce, useCallable } from '@/hooks/useAction';

export function JoinRequestItem({ request }: { request: Membership }) {
  const { condoId, userId, name, unit } = request;
  const decide = useCallable('decideMembership');
  const announce = useAnnounce();
  const answer = (decision: 'approve' | 'reject') =>
    decide.run({ condoId, userId, decision }).then(announce);
  return (
    <Item
      lead={<Emblem initialsOf={name} />}
      title={name}
      detail={unit ?? undefined}
      actions={
        <>
          <RoundButton icon="close" label={`Reject ${name}`} onPress={() => answer('reject')} />
          <Button
            compact
            label="Approve"
            spokenLabel={`Approve ${name}`}
            onPress={() => answer('approve')}
          />
        </>
      }
    />
  );
}
