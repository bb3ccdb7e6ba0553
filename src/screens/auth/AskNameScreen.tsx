import { Screen } from '@/screens/shared/Screen';

export function AskNameScreen() {
  return <Screen title="AskName" />;
}
