import { TabScreen } from '@/screens/shared/TabScreen';

export function OverviewScreen() {
  return <TabScreen title="Overview" />;
}
