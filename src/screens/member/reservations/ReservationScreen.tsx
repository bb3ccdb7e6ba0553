import { Screen } from '@/screens/shared/Screen';

export function ReservationScreen() {
  return <Screen title="Reservation" />;
}
