import { Screen } from '@/screens/shared/Screen';

export function PickerScreen() {
  return <Screen title="Picker" />;
}
