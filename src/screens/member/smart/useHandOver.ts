import { StackActions, useNavigation } from '@react-navigation/native';

/** Gives way to a reservation's screen, unless the member has left this one meanwhile. */
export function useHandOver(): (reservationId: string) => void {
  const navigation = useNavigation();
  return (reservationId) => {
    if (!navigation.isFocused()) return;
    navigation.dispatch(StackActions.replace('Reservation', { reservationId }));
  };
}
