import { useWords } from '@/i18n/Words';
import { TabScreen } from '@/screens/common/TabScreen';

import { Profile } from './Profile';

export function ProfileTab() {
  const { t } = useWords();
  return (
    <TabScreen title={t('common.tab.Profile')}>
      <Profile withHouseRules />
    </TabScreen>
  );
}
