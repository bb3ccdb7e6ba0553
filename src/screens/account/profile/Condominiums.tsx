import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Membership } from '@domain/model/people';
import { groupMemberships } from '@domain/people/memberships';
import { listed } from '@domain/text/labels';

import { Button } from '@/components/Button';
import { Emblem } from '@/components/Emblem';
import { Item } from '@/components/Item';
import { Labelled } from '@/components/Labelled';
import { Loaded } from '@/components/Loaded';
import { ItemPanel } from '@/components/Panel';
import { useMemberships } from '@/hooks/useAccount';
import { useWords } from '@/i18n/Words';
import { openMembership } from '@/screens/common/openMembership';
import { useNow } from '@/stores/clock';
import { useSession } from '@/stores/session';

import { LeaveSheet } from './LeaveSheet';

function MembershipItem({ membership, onLeave }: { membership: Membership; onLeave(): void }) {
  const { condoId, condoName: name, role, unit } = membership;
  const { t } = useWords();
  const isOpen = useSession((session) => session.condoId === condoId);
  const facts = listed(
    t(`common.role.${role}`),
    unit,
    t(isOpen ? 'profile.open' : 'profile.switch'),
  );
  return (
    <Item
      lead={<Emblem icon="business" tone={isOpen ? 'green' : 'neutral'} />}
      title={name}
      detail={facts}
      onPress={isOpen ? undefined : () => openMembership(membership)}
      actions={
        <Button
          look="secondary"
          compact
          label={t('profile.leave.action')}
          spokenLabel={t('profile.leave.spoken', { name })}
          onPress={onLeave}
        />
      }
    />
  );
}

export function Condominiums({ withHouseRules }: { withHouseRules: boolean }) {
  const navigation = useNavigation();
  const { t } = useWords();
  const now = useNow();
  const memberships = useMemberships();
  const [leaving, setLeaving] = useState<Membership | null>(null);
  return (
    <>
      <Labelled label={t('profile.condominiums')}>
        <Loaded resource={memberships} panels={1}>
          {(all) => (
            <ItemPanel>
              {groupMemberships(all, now).approved.map((each) => (
                <MembershipItem key={each.id} membership={each} onLeave={() => setLeaving(each)} />
              ))}
              {withHouseRules && (
                <Item
                  lead={<Emblem icon="book" tone="neutral" />}
                  title={t('houseRules.title')}
                  onPress={() => navigation.navigate('HouseRules')}
                />
              )}
              <Item
                lead={<Emblem icon="add" tone="neutral" />}
                title={t('join.title')}
                onPress={() => navigation.navigate('Join')}
              />
            </ItemPanel>
          )}
        </Loaded>
      </Labelled>
      {leaving && <LeaveSheet membership={leaving} onClose={() => setLeaving(null)} />}
    </>
  );
}
