import { groupMemberships } from '@domain/people/memberships';

import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { Labelled } from '@/components/Labelled';
import { Column } from '@/components/Layout';
import { NotLoaded } from '@/components/Loaded';
import { ItemPanel } from '@/components/Panel';
import { useMemberships } from '@/hooks/useAccount';
import { useWords } from '@/i18n/Words';
import type { ScreenProps } from '@/navigation/routes';
import { InboxButton } from '@/screens/common/InboxButton';
import { Screen } from '@/screens/common/Screen';
import { useNow } from '@/stores/clock';

import { AccountCard } from './AccountCard';
import { ApprovedItem, PendingItem, RefusedItem } from './MembershipItems';

const SECTIONS = [
  { name: 'approved', Entry: ApprovedItem },
  { name: 'pending', Entry: PendingItem },
  { name: 'refused', Entry: RefusedItem },
] as const;

export function PickerScreen({ navigation }: ScreenProps<'Picker'>) {
  const { t } = useWords();
  const now = useNow();
  const memberships = useMemberships();
  const groups = groupMemberships(memberships.data ?? [], now);
  const belongsNowhere = memberships.data && groups.approved.length + groups.pending.length === 0;
  return (
    <Screen
      title={t('picker.title')}
      action={<InboxButton />}
      syncedAt={memberships.syncedAt}
      footer={
        <>
          <Button
            look={belongsNowhere ? 'primary' : 'secondary'}
            icon="key-outline"
            label={t('join.title')}
            onPress={() => navigation.navigate('Join')}
          />
          <Button
            look="secondary"
            icon="add"
            label={t('register.title')}
            onPress={() => navigation.navigate('Register')}
          />
        </>
      }
    >
      <Column gap={4}>
        {!memberships.data && <NotLoaded resource={memberships} panels={2} />}
        {belongsNowhere && (
          <EmptyView drawing="building" title={t('picker.emptyTitle')} text={t('picker.empty')} />
        )}
        {SECTIONS.filter(({ name }) => groups[name].length > 0).map(({ name, Entry }) => (
          <Labelled key={name} label={t(`picker.section.${name}`)}>
            <ItemPanel>
              {groups[name].map((membership) => (
                <Entry key={membership.id} membership={membership} />
              ))}
            </ItemPanel>
          </Labelled>
        ))}
        <AccountCard />
      </Column>
    </Screen>
  );
}
