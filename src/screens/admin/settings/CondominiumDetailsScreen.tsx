import { Screen } from '@/screens/shared/Screen';

export function CondominiumDetailsScreen() {
  return <Screen title="CondominiumDetails" />;
}
