import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Membership } from '@domain/model/people';

import { Button } from '@/components/Button';
import { Emblem } from '@/components/Emblem';
import { Icon } from '@/components/Icon';
import { Item } from '@/components/Item';
import { useWords } from '@/i18n/Words';
import { openMembership } from '@/screens/common/openMembership';
import { useSession } from '@/stores/session';

import { useAskAgain } from './useAskAgain';
import { WithdrawSheet } from './WithdrawSheet';

interface MembershipItemProps {
  membership: Membership;
}

export function ApprovedItem({ membership }: MembershipItemProps) {
  const { t } = useWords();
  const isOpen = useSession((session) => session.condoId === membership.condoId);
  return (
    <Item
      lead={<Emblem icon="business" />}
      title={membership.condoName}
      detail={`${t(`common.role.${membership.role}`)} · ${membership.condoCity}`}
      trail={isOpen ? <Icon name="checkmark-circle" size={24} colour="action" /> : undefined}
      spokenTrail={isOpen ? t('picker.current') : undefined}
      onPress={() => openMembership(membership)}
    />
  );
}

export function PendingItem({ membership }: MembershipItemProps) {
  const navigation = useNavigation();
  const { t } = useWords();
  const [isWithdrawing, setWithdrawing] = useState(false);
  return (
    <>
      <Item
        lead={<Emblem icon="hourglass" tone="warning" />}
        title={membership.condoName}
        detail={t('waiting.pendingTitle')}
        actions={
          <Button
            look="secondary"
            compact
            needsConnection
            label={t('waiting.withdrawShort')}
            spokenLabel={t('waiting.withdrawFrom', { name: membership.condoName })}
            onPress={() => setWithdrawing(true)}
          />
        }
        onPress={() => navigation.navigate('Waiting', { condoId: membership.condoId })}
      />
      {isWithdrawing && (
        <WithdrawSheet request={membership} onClose={() => setWithdrawing(false)} />
      )}
    </>
  );
}

export function RefusedItem({ membership }: MembershipItemProps) {
  const navigation = useNavigation();
  const { t } = useWords();
  const { mayAsk, text } = useAskAgain(membership);
  return (
    <Item
      lead={<Emblem icon="lock-closed" tone="neutral" />}
      title={membership.condoName}
      detail={`${t(membership.status === 'rejected' ? 'picker.rejected' : 'picker.removed')} ${text}`}
      onPress={mayAsk ? () => navigation.navigate('Join') : undefined}
    />
  );
}
