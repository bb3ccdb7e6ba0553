import { Screen } from '@/screens/shared/Screen';

export function MemberScreen() {
  return <Screen title="Member" />;
}
