import { Screen } from '@/screens/shared/Screen';

export function HouseRulesScreen() {
  return <Screen title="HouseRules" />;
}
