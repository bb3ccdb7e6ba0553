import { Screen } from '@/screens/shared/Screen';

export function AccountScreen() {
  return <Screen title="Account" />;
}
