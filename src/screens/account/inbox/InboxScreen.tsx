import { Screen } from '@/screens/shared/Screen';

export function InboxScreen() {
  return <Screen title="Inbox" />;
}
