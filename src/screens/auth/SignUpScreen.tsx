import { Screen } from '@/screens/shared/Screen';

export function SignUpScreen() {
  return <Screen title="SignUp" />;
}
