import { useState } from 'react';

import { cancellable } from '@domain/booking/lifecycle';
import type { Membership } from '@domain/model/people';

import { Emblem } from '@/components/Emblem';
import { Item } from '@/components/Item';
import { ItemPanel } from '@/components/Panel';
import { useUserId } from '@/hooks/useServices';
import { useWords } from '@/i18n/Words';
import { ConfirmCall } from '@/screens/common/ConfirmCall';
import { useNow } from '@/stores/clock';

import { UnitSheet } from './UnitSheet';

/** What an administrator can do to a member. They themselves leave from Settings. */
export function MemberActions({ member }: { member: Membership }) {
  const { condoId, userId, name, role } = member;
  const { t } = useWords();
  const isSelf = useUserId() === userId;
  const count = cancellable(member.holds, useNow()).length;
  const [question, setQuestion] = useState<'unit' | 'role' | 'removal' | null>(null);
  const close = () => setQuestion(null);

  const demotion = isSelf ? 'stepDown' : 'demote';
  const change = role === 'admin' ? demotion : 'appoint';
  return (
    <>
      <ItemPanel>
        <Item
          lead={<Emblem icon="home" />}
          title={t('member.unit.action')}
          onPress={() => setQuestion('unit')}
        />
        <Item
          lead={<Emblem icon="shield-checkmark" tone="blue" />}
          title={t(`member.${change}.action`)}
          onPress={() => setQuestion('role')}
        />
        {!isSelf && (
          <Item
            lead={<Emblem icon="person-remove" tone="danger" />}
            title={t('member.remove.action')}
            titleColour="danger"
            onPress={() => setQuestion('removal')}
          />
        )}
      </ItemPanel>
      {question === 'unit' && <UnitSheet member={member} onClose={close} />}
      {question === 'role' && (
        <ConfirmCall
          callable="setRole"
          request={{ condoId, userId, role: role === 'admin' ? 'member' : 'admin' }}
          look={role === 'admin' ? 'danger' : 'primary'}
          title={t(`member.${change}.title`, { name })}
          consequence={t(`member.${change}.body`)}
          confirmLabel={t(`member.${change}.action`)}
          success={t(`member.${change}.done`, { name })}
          onClose={close}
        />
      )}
      {question === 'removal' && (
        <ConfirmCall
          callable="removeMember"
          request={{ condoId, userId }}
          title={t('member.remove.title', { name })}
          consequence={`${t('chargers.cancels', { count })} ${t('member.remove.body')}`}
          confirmLabel={t('member.remove.action')}
          success={t('member.remove.done', { name })}
          onClose={close}
        />
      )}
    </>
  );
}
