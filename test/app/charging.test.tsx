import { screen } from '@testing-library/react-native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { File } from 'expo-file-system';
import { notificationAsync } from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

import { spanOf } from '@domain/booking/lifecycle';
import { MINUTE, SECOND } from '@domain/time/units';

import { passTime, press, setOnline, settle } from './support/actions';
import { launch, refusing, requestsTo } from './support/launch';
import { aMembership, aReservation, createOccupancy } from '../support/records';
import { at } from '../support/time';

jest.mock('expo-camera', () => ({ CameraView: () => null, useCameraPermissions: jest.fn() }));
jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(async () => {}),
}));

const CODE = 'K7M2QX';
const DETAIL = { name: 'Reservation', params: { reservationId: 'mine' } };
const SCANNER = { name: 'Scanner' };
const CHARGING = { status: 'active', checkInAt: at('14:00') };

const mine = (start, changes = {}) => aReservation(at(start), 60, { id: 'mine', ...changes });

const launchWith = (reservation, destination, replies = {}) =>
  launch({
    destination,
    replies: { identifyCharger: () => ({ chargerId: 'c1' }), ...replies },
    documents: reservation && {
      reservations: [reservation],
      memberships: [aMembership({ holds: [spanOf(reservation)] })],
    },
  });

const camera = () => screen.UNSAFE_getByType(CameraView).props;
const scan = (data) => settle(() => camera().onBarcodeScanned({ data }));

function expectTexts(...texts) {
  for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
}

beforeEach(() => {
  jest.clearAllMocks();
  useCameraPermissions.mockReturnValue([{ granted: true }]);
});

describe('the scanner', () => {
  test('checks in at once, with a haptic, and opens the detail', async () => {
    const services = await launchWith(mine('14:30'));
    await press('Reservations', 'tab');
    await press('Check in');
    await press('Turn the torch on');
    expect(camera().enableTorch).toBe(true);
    await scan(CODE);
    expect(requestsTo(services, 'checkIn')).toEqual([{ reservationId: 'mine', code: CODE }]);
    expect(notificationAsync).toHaveBeenCalledWith('success');
    expectTexts('You are checked in', 'Check out by 15:30');
  });

  test('spends no tries on a code that stays in view, or on a foreign one', async () => {
    const checkIn = refusing({ reason: 'wrong_charger', label: 'Bay A1' });
    const services = await launchWith(mine('14:30'), SCANNER, { checkIn });
    for (const data of [CODE, CODE, 'https://example.com/menu', CODE]) await scan(data);
    expectTexts('Wrong charger', 'Look for the code on Bay A1.');
    expect(requestsTo(services, 'checkIn')).toHaveLength(1);
    await press('Scan again');
    await scan(CODE);
    expect(requestsTo(services, 'checkIn')).toHaveLength(2);
  });

  test('offline keeps the code for the member to send, and queues nothing', async () => {
    const services = await launchWith(mine('14:30'), DETAIL);
    await setOnline(false);
    expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
    await press('Scan the code now, send it later');
    await scan(CODE);
    await press('Close');
    await setOnline(true);
    await press('Check in');
    expect(screen.getByLabelText('Charger code')).toHaveDisplayValue(CODE);
    expect(requestsTo(services, 'checkIn')).toEqual([]);
    await press('Check in');
    expect(requestsTo(services, 'checkIn')).toMatchObject([{ code: CODE }]);
  });

  test.each([
    ['says when check-in opens', mine('18:00'), 'Check-in opens at 17:50'],
    ['opens the charge in progress', mine('14:00', CHARGING), 'left, until 15:00'],
    ['says that check-in closed', mine('14:00'), 'Check-in closed at 14:15'],
  ])('on the member’s own charger %s', async (_, reservation, text) => {
    await launchWith(reservation, SCANNER);
    await scan(CODE);
    expectTexts(text);
  });

  test('repeats a walk-up under one request id, and finds it if the reply is lost', async () => {
    const bookAndCheckIn = refusing({ reason: 'no_reply' });
    const services = await launchWith(undefined, SCANNER, { bookAndCheckIn });
    await scan(CODE);
    await press('Book and check in');
    await press('Book and check in');
    const [first, retry] = requestsTo(services, 'bookAndCheckIn');
    expect(retry).toEqual({ ...first, start: at('14:15'), durationMin: 60 });
    await settle(() => services.database.put('reservations', mine('14:15', CHARGING)));
    expectTexts('left, until 15:15');
  });

  test('goes to typing, and offers the settings, when the camera is barred', async () => {
    useCameraPermissions.mockReturnValue([{ granted: false, canAskAgain: false }]);
    await launchWith(undefined, SCANNER);
    expect(screen.getByLabelText('Charger code')).toBeOnTheScreen();
    await press('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('goes to typing when the camera does not start', async () => {
    await launchWith(undefined, SCANNER);
    await settle(() => camera().onMountError({ message: 'No camera' }));
    expectTexts('Type the code on the charger', 'The camera could not be started.');
  });
});

describe('the detail', () => {
  test('enables Check in when its window opens', async () => {
    await launchWith(mine('14:45'), DETAIL);
    await settle(() => jest.setSystemTime(at('14:34')));
    expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
    await settle(() => jest.advanceTimersByTime(MINUTE));
    expect(screen.getByRole('button', { name: 'Check in' })).toBeEnabled();
  });

  test.each([
    [
      'an overstay',
      mine('13:00', { status: 'active', checkInAt: at('13:09') }),
      ['over, since 14:00', '13:09, 9 min late'],
    ],
    [
      'an automatic close that is due',
      mine('12:00', { status: 'active', checkInAt: at('12:00') }),
      ['Closed automatically', '14:00, 1 h over'],
    ],
    [
      'a cancellation',
      mine('18:00', { status: 'cancelled', endedBy: 'closure', cancelReason: 'Repairs' }),
      ['The charger was closed for that period.', 'Repairs'],
    ],
    [
      'an excused no-show',
      mine('10:00', { status: 'no_show', excused: true }),
      ['No-show excused'],
    ],
    [
      'a queue offer',
      mine('18:00', { provisional: true, offerExpiresAt: at('14:30') }),
      ['See the offer'],
    ],
    ['a reservation that is gone', undefined, ['This reservation is no longer here']],
  ])('explains %s', async (_, reservation, texts) => {
    await launchWith(reservation, DETAIL);
    expectTexts(...texts);
    expect(screen.queryByRole('button', { name: /^(Extend|Dispute|Edit|Check in)/ })).toBeNull();
  });

  test('books the same time again on the next day', async () => {
    await launchWith(mine('10:00', { status: 'cancelled' }), DETAIL);
    await press('Book again');
    expectTexts('Tomorrow 10:00 – 11:00');
  });

  test('shares a calendar file on an engine without `crypto`', async () => {
    await launchWith(mine('18:00'), DETAIL);
    const original = Object.getOwnPropertyDescriptor(globalThis, 'crypto');
    delete globalThis.crypto;
    await press('Add to calendar');
    Object.defineProperty(globalThis, 'crypto', original);
    const [uri, type] = shareAsync.mock.calls[0];
    expect(type).toEqual({ mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' });
    expect(await new File(uri).text()).toContain('DTSTART:20270608T210000Z');
  });
});

describe('a charge that cannot be extended', () => {
  test('names the reservation that follows it', async () => {
    const reservation = mine('14:00', CHARGING);
    const { database } = await launchWith(reservation, DETAIL);
    await settle(() =>
      database.put('occupancy', createOccupancy(reservation, aReservation(at('15:00')))),
    );
    await press('Extend');
    expectTexts('This charge has to end at 15:00', 'Bay A1 is booked right after it.');
  });

  test('names the rule that limits it', async () => {
    await launchWith(aReservation(at('14:00'), 240, { id: 'mine', ...CHARGING }), DETAIL);
    await press('Extend');
    expectTexts('This charge has to end at 18:00', 'Reservations here last up to 4 h.');
  });
});

test('a countdown tick does not re-render its card', async () => {
  await launchWith(mine('14:30'));
  await press('Reservations', 'tab');
  const getCardProps = () =>
    screen.getByRole('button', { name: /Bay A1, Garage B2 · Today/ }).props;
  const initialProps = getCardProps();
  await passTime(SECOND);
  expect(screen.getByRole('timer')).toHaveTextContent('24 min 59 s');
  expect(getCardProps()).toBe(initialProps);
});
