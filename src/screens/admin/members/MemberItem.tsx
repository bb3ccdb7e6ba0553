import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import type { Membership } from '@domain/model/people';

import { Item } from '@/components/Item';
import { Tag } from '@/components/Tag';
import { useWords } from '@/i18n/Words';

import { usePersonLines } from './usePersonLines';

interface MemberItemProps {
  member: Membership;
  isBlocked: boolean;
}

export const MemberItem = memo(function MemberItem({ member, isBlocked }: MemberItemProps) {
  const navigation = useNavigation();
  const { t } = useWords();
  const role = member.role === 'admin' ? t('members.adminTag') : undefined;
  const tag = isBlocked ? t('members.blockedTag') : role;
  return (
    <Item
      {...usePersonLines(member)}
      trail={tag && <Tag label={tag} tone={isBlocked ? 'danger' : 'blue'} />}
      spokenTrail={tag}
      onPress={() => navigation.navigate('Member', { userId: member.userId })}
    />
  );
});
