import { Screen } from '@/screens/shared/Screen';

export function ProblemsScreen() {
  return <Screen title="Problems" />;
}
