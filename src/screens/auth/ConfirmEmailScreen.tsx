import { Screen } from '@/screens/shared/Screen';

export function ConfirmEmailScreen() {
  return <Screen title="ConfirmEmail" />;
}
