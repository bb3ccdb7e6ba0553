import { TabScreen } from '@/screens/shared/TabScreen';

export function MyReservationsScreen() {
  return <TabScreen title="MyReservations" />;
}
