import { Screen } from '@/screens/shared/Screen';

export function ScannerScreen() {
  return <Screen title="Scanner" />;
}
