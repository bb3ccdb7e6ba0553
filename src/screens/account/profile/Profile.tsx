import Constants from 'expo-constants';

import { Column } from '@/components/Layout';
import { Txt } from '@/components/Txt';
import { useProfile } from '@/hooks/useAccount';
import { useWords } from '@/i18n/Words';

import { Condominiums } from './Condominiums';
import { DeleteAccountButton } from './DeleteAccountButton';
import { Identity } from './Identity';
import { NoticeChoices } from './NoticeChoices';
import { Preferences } from './Preferences';
import { SignOutButton } from './SignOutButton';

/** Needs no open condominium. No screen is shown until the person's document has loaded. */
export function Profile({ withHouseRules = false }) {
  const { t } = useWords();
  const user = useProfile().data;
  if (!user) return null;
  return (
    <Column gap={6}>
      <Identity user={user} />
      <Condominiums withHouseRules={withHouseRules} />
      <NoticeChoices user={user} />
      <Preferences />
      <Column gap={2}>
        <SignOutButton />
        <DeleteAccountButton />
        <Txt kind="small" centred>
          {t('profile.version', { version: Constants.expoConfig?.version })}
        </Txt>
      </Column>
    </Column>
  );
}
