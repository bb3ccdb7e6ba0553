import { TabScreen } from '@/screens/shared/TabScreen';

export function ChargersScreen() {
  return <TabScreen title="Chargers" />;
}
