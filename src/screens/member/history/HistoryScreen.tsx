import { TabScreen } from '@/screens/shared/TabScreen';

export function HistoryScreen() {
  return <TabScreen title="History" />;
}
