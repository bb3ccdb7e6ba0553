import { Screen } from '@/screens/shared/Screen';

export function RegisterCondominiumScreen() {
  return <Screen title="RegisterCondominium" />;
}
