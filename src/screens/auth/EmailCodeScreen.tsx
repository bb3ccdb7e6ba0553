import { Screen } from '@/screens/shared/Screen';

export function EmailCodeScreen() {
  return <Screen title="EmailCode" />;
}
