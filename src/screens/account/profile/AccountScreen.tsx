import { useWords } from '@/i18n/Words';
import { Screen } from '@/screens/common/Screen';

import { Profile } from './Profile';

/** The profile where it has no tab: from the picker, and for administrators. */
export function AccountScreen() {
  const { t } = useWords();
  return (
    <Screen title={t('common.tab.Profile')}>
      <Profile />
    </Screen>
  );
}
