import { TabScreen } from '@/screens/shared/TabScreen';

export function SettingsScreen() {
  return <TabScreen title="Settings" />;
}
