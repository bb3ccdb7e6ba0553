import { TabScreen } from '@/screens/shared/TabScreen';

export function ProfileTab() {
  return <TabScreen title="ProfileTab" />;
}
