import { Screen } from '@/screens/shared/Screen';

export function JoinScreen() {
  return <Screen title="Join" />;
}
