import { TabScreen } from '@/screens/shared/TabScreen';

export function ScheduleScreen() {
  return <TabScreen title="Schedule" />;
}
