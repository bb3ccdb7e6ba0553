import { Screen } from '@/screens/shared/Screen';

export function SmartScreen() {
  return <Screen title="Smart" />;
}
