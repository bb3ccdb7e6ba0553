import { Screen } from '@/screens/shared/Screen';

export function ChargerScreen() {
  return <Screen title="Charger" />;
}
