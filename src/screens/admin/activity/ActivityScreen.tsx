import { Screen } from '@/screens/shared/Screen';

export function ActivityScreen() {
  return <Screen title="Activity" />;
}
