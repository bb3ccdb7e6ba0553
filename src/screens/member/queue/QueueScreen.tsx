import { Screen } from '@/screens/shared/Screen';

export function QueueScreen() {
  return <Screen title="Queue" />;
}
