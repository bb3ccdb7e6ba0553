import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { Platform, RefreshControl } from 'react-native';

import * as grid from '@domain/booking/grid';
import { DAY, HOUR } from '@domain/time/units';

import { fill, press, settle } from './support/actions';
import { launch, refusing, requestsTo } from './support/launch';
import { aCharger, aReservation, createOccupancy } from '../support/records';
import { at } from '../support/time';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

const FREE_RANGE = 'Bay A1, free, 14:30 to midnight';

test('a free range is booked in two taps, with a haptic', async () => {
  const services = await launch({
    replies: { createReservation: () => ({ reservationId: 'new' }) },
  });
  await press(FREE_RANGE);
  await press('Confirm reservation');
  expect(requestsTo(services, 'createReservation')).toMatchObject([
    { condoId: 'jacaranda', chargerId: 'c1', start: at('14:30'), durationMin: 60 },
  ]);
  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('the platform’s picker sets the start on the condominium’s clock, on the grid', async () => {
  const picked = new Date('2001-01-01T19:20Z');
  await launch();
  await press(FREE_RANGE);
  if (Platform.OS === 'ios') {
    await settle(() => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, picked));
  } else {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(({ onValueChange }) => onValueChange({}, picked));
    await press('Start, 14:30');
  }
  expect(screen.getByText('Today 19:15 – 20:15')).toBeOnTheScreen();
});

test('a retry after a lost reply repeats the request id', async () => {
  const createReservation = refusing({ reason: 'no_reply' });
  const services = await launch({ replies: { createReservation } });
  await press(FREE_RANGE);
  await press('Confirm reservation');
  await press('Confirm reservation');
  await press('2 h', 'radio');
  await press('Confirm reservation');
  const [first, retry, changed] = requestsTo(services, 'createReservation');
  expect(retry.requestId).toBe(first.requestId);
  expect(changed.requestId).not.toBe(first.requestId);
});

test('a booking whose reply was lost completes even after another selection was sent', async () => {
  const { database } = await launch({
    replies: { createReservation: refusing({ reason: 'no_reply' }) },
  });
  await press(FREE_RANGE);
  await press('Confirm reservation');
  await press('2 h', 'radio');
  await press('Confirm reservation');
  await settle(() => database.put('reservations', aReservation(at('14:30'), 60)));
  expect(screen.getByRole('heading', { name: 'Reservation' })).toBeOnTheScreen();
});

test('the grid follows the server’s clock when the phone’s is wrong', async () => {
  await launch({ replies: { serverTime: () => ({ now: Date.now() + 3 * HOUR }) } });
  expect(screen.getByRole('button', { name: 'Bay A1, free, 17:30 to midnight' })).toBeOnTheScreen();
});

test('a neighbour’s booking redraws that charger’s card only', async () => {
  const { database } = await launch();
  const drawn = jest.spyOn(grid, 'runsOf');
  const reservation = aReservation(at('14:30'), 60, { chargerId: 'c2' });
  await settle(() => database.put('occupancy', createOccupancy(reservation)));
  expect(drawn.mock.calls.map(([, , { charger }]) => charger.id)).toEqual(['c2']);
  expect(screen.getByRole('button', { name: 'Bay A2, free, 15:30 to midnight' })).toBeOnTheScreen();
});

test('switching days leaves no listener open', async () => {
  const { database } = await launch();
  const atFirst = database.watchers.size;
  for (const day of [/9 June/, /10 June/, /^Today/]) await press(day, 'radio');
  expect(database.watchers.size).toBe(atFirst);
});

test('the month opens a later day, up to the horizon', async () => {
  await launch();
  await press('Choose a day');
  expect(screen.getByRole('radio', { name: 'Wednesday 16 June' })).toBeDisabled();
  await press('Tuesday 15 June', 'radio');
  expect(screen.getByRole('radio', { name: 'Tuesday 15 June' })).toBeChecked();
});

test('pulling down listens afresh', async () => {
  const { database } = await launch();
  const watch = jest.spyOn(database, 'watch');
  await settle(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(watch.mock.calls.map(([{ collection }]) => collection)).toContain('occupancy');
});

test('of 100 chargers only a few are drawn, and a filter narrows them', async () => {
  const chargers = Array.from({ length: 100 }, (_, n) =>
    aCharger({ id: `c${n}`, label: `Bay ${n}`, connector: n === 99 ? 'ccs2' : 'type2' }),
  );
  const cards = () => screen.getAllByRole('button', { name: /^Bay \d+, Garage/ });
  await launch({ documents: { chargers } });
  expect(cards().length).toBeLessThan(10);
  await press('CCS2', 'radio');
  expect(cards()).toHaveLength(1);
  expect(screen.getByText('Bay 99')).toBeOnTheScreen();
});

test('a phone whose clock is a day ahead opens on the server’s today', async () => {
  let sendServerTime;
  const serverTime = () => new Promise((resolve) => (sendServerTime = resolve));
  await launch({ now: at('14:20') + DAY, replies: { serverTime } });
  await settle(() => sendServerTime({ now: at('14:20') }));
  expect(screen.getByRole('radio', { name: 'Today, Tuesday 8 June' })).toBeChecked();
});

test('among many chargers, Reserve switches to one found by search', async () => {
  const chargers = Array.from({ length: 30 }, (_, n) =>
    aCharger({ id: `c${n}`, label: `Bay ${n}` }),
  );
  const replies = { createReservation: () => ({ reservationId: 'new' }) };
  const services = await launch({ documents: { chargers }, replies });
  await press('Bay 0, free, 14:30 to midnight');
  await press('Change charger');
  await fill(/^Search/, 'bay 27');
  await press('Bay 27', 'radio');
  await press('Confirm reservation');
  expect(requestsTo(services, 'createReservation')).toMatchObject([
    { chargerId: 'c27', start: at('14:30') },
  ]);
});
