import { TabScreen } from '@/screens/shared/TabScreen';

export function MembersScreen() {
  return <TabScreen title="Members" />;
}
