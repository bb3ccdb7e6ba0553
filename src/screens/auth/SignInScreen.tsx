import { Screen } from '@/screens/shared/Screen';

export function SignInScreen() {
  return <Screen title="SignIn" />;
}
