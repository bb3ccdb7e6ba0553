import { Screen } from '@/screens/shared/Screen';

export function UsageReportScreen() {
  return <Screen title="UsageReport" />;
}
