import { screen } from '@testing-library/react-native';

import { checkedOut } from '@domain/booking/lifecycle';

import { launch } from './support/launch';
import { aReservation } from '../support/records';
import { at } from '../support/time';

describe('History', () => {
  const destination = { name: 'Home', params: { screen: 'History' } };
  const arrivedAt = (time, changes = {}) =>
    aReservation(at(time), 60, { status: 'active', checkInAt: at(time), ...changes });

  test('rows carry their flags, also before scheduled work has run', async () => {
    const reservations = [
      aReservation(at('14:00')),
      arrivedAt('09:00'),
      aReservation(at('Mon 09:00'), 60, { status: 'no_show', excused: true }),
    ];
    await launch({ destination, documents: { reservations } });
    for (const name of [
      'Tue 8, 14:00–15:00, Bay A1, No-show',
      'Tue 8, 09:00–11:00, Bay A1, Closed automatically',
      'Mon 7, 09:00–10:00, Bay A1, No-show, excused',
    ]) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });

  test('one charge gives a spoken chart, but no rate yet', async () => {
    const reservations = [checkedOut(arrivedAt('Mon 09:00'), at('Mon 09:45'), 'member')];
    await launch({ destination, documents: { reservations } });
    expect(screen.getByLabelText(/by the week starting on: 7 June, 45 min$/)).toBeOnTheScreen();
    expect(screen.getByText(/^Too little history .* 2 more charges/)).toBeOnTheScreen();
    expect(screen.queryByText('100%')).toBeNull();
  });
});
