import { Screen } from '@/screens/shared/Screen';

export function RulesScreen() {
  return <Screen title="Rules" />;
}
