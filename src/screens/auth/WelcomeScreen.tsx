import { Screen } from '@/screens/shared/Screen';

export function WelcomeScreen() {
  return <Screen title="Welcome" />;
}
