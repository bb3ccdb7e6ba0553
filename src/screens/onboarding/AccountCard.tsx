import { useNavigation } from '@react-navigation/native';

import { Callout } from '@/components/Callout';
import { Emblem } from '@/components/Emblem';
import { Item } from '@/components/Item';
import { Labelled } from '@/components/Labelled';
import { ItemPanel } from '@/components/Panel';
import { useProfile } from '@/hooks/useAccount';
import { useWords } from '@/i18n/Words';

/** Who is signed in. Without a condominium there is no Profile tab, so this leads to the account. */
export function AccountCard() {
  const navigation = useNavigation();
  const { t } = useWords();
  const user = useProfile().data;
  if (!user) return null;
  return (
    <Labelled label={t('picker.account')}>
      <ItemPanel>
        <Item
          lead={<Emblem initialsOf={user.name} tone="blue" />}
          title={user.name}
          detail={user.email}
          spokenTrail={t('picker.account')}
          onPress={() => navigation.navigate('Account')}
        />
      </ItemPanel>
      {!user.emailConfirmed && (
        <Callout
          tone="warning"
          icon="mail-unread-outline"
          title={t('picker.confirmTitle')}
          text={t('picker.confirmBody')}
          action={{
            label: t('picker.confirm'),
            needsConnection: true,
            onPress: () => navigation.navigate('ConfirmEmail'),
          }}
        />
      )}
    </Labelled>
  );
}
