import { Screen } from '@/screens/shared/Screen';

export function WaitingScreen() {
  return <Screen title="Waiting" />;
}
