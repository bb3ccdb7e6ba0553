import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { HOUR } from '@domain/time/units';

import { SIGNED_OUT, useSession } from '@/stores/session';

import { press, setAppState, settle } from './support/actions';
import { launch } from './support/launch';
import {
  GRANTED,
  requestPermissionsAsync,
  resetSystem,
  setNotificationChannelAsync,
  system,
} from './support/notifications';
import { aCharger, aCondominium, aMembership, aReservation, aUser } from '../support/records';
import { ZONE, at } from '../support/time';

const tonight = aReservation(at('18:00'));
const atWork = aReservation(at('Wed 09:00'), 60, { condoId: 'tower', chargerId: 't1' });
const twoBuildings = {
  memberships: [aMembership(), aMembership({ id: 'tower_ana', condoId: 'tower' })],
  condominiums: [aCondominium(), aCondominium({ id: 'tower' })],
  chargers: [aCharger(), aCharger({ id: 't1', condoId: 'tower', label: 'Roof 1' })],
  reservations: [tonight, atWork],
};

const aNotice = (topic, changes = {}) => ({
  id: topic,
  topic,
  params: {},
  userId: 'ana',
  condoId: 'jacaranda',
  condoName: 'Jacaranda Court',
  timeZone: ZONE,
  readAt: null,
  createdAt: at('10:00'),
  ...changes,
});

const ringTimes = () => system.scheduled.map(({ trigger }) => trigger.date);

beforeEach(() => {
  resetSystem();
  jest.clearAllMocks();
});

test('permission is asked for after a booking and not at launch, and the reminders follow', async () => {
  const { database } = await launch({ documents: { ...twoBuildings, reservations: [atWork] } });
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  await settle(() => database.put('reservations', tonight));
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(ringTimes()).toEqual(['17:30', '17:50', 'Wed 08:30', 'Wed 08:50'].map(at));
  expect(system.scheduled[3].content.body).toMatch(/^Scan the code on Roof 1 before 09:15/);
  expect(setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('reminders follow an edit, a check-in, the toggle, the end and a forced sign-out', async () => {
  system.permission = GRANTED;
  const { database } = await launch({ documents: { reservations: [tonight] } });
  const moved = aReservation(at('20:00'), 60, { id: tonight.id });
  const silent = aUser({ toggles: { ...aUser().toggles, reminders: false } });
  for (const [collection, document, times] of [
    ['reservations', moved, ['19:30', '19:50']],
    ['reservations', { ...moved, status: 'active', checkInAt: at('19:55') }, ['20:50', '21:00']],
    ['users', silent, []],
    ['users', aUser(), ['20:50', '21:00']],
    ['reservations', { ...moved, status: 'cancelled' }, []],
    ['reservations', tonight, ['17:30', '17:50']],
  ]) {
    await settle(() => database.put(collection, document));
    expect(ringTimes()).toEqual(times.map(at));
  }
  await settle(() => useSession.setState(SIGNED_OUT));
  expect(ringTimes()).toEqual([]);
});

test('a phone whose clock is an hour slow rings on the server’s time', async () => {
  system.permission = GRANTED;
  const replies = { serverTime: () => ({ now: Date.now() + HOUR }) };
  await launch({ documents: { reservations: [tonight] }, replies });
  expect(ringTimes()).toEqual(['16:30', '16:50'].map(at));
});

test('a tap on a reminder opens its condominium, from a cold start and while running', async () => {
  const tapOn = ({ id: refId, condoId }) => ({
    notification: { request: { content: { data: { topic: 'reminder', condoId, refId } } } },
  });
  system.lastResponse = tapOn(tonight);
  const { database } = await launch({ condoId: null, documents: twoBuildings });
  expect([...database.watchers].map(({ source }) => source.id)).toContain(tonight.id);
  expect(system.lastResponse).toBeNull();
  await settle(() => system.onResponse(tapOn(atWork)));
  expect(useSession.getState().condoId).toBe('tower');
});

test('the device is registered, and a push does not repeat what the phone has rung', async () => {
  system.permission = GRANTED;
  const push = { register: async () => 'token', onMessage: jest.fn() };
  const { call } = await launch({ push });
  expect(call).toHaveBeenCalledWith('registerDevice', { token: 'token', platform: Platform.OS });
  const [[deliver]] = push.onMessage.mock.calls;
  await settle(() => deliver({ topic: 'reminder', title: 'Your turn starts at 18:00' }));
  expect(screen.queryByText('Your turn starts at 18:00')).toBeNull();
  await settle(() => deliver({ topic: 'nudge', title: 'A neighbour is waiting' }));
  expect(screen.getByText('A neighbour is waiting')).toBeOnTheScreen();
});

test('with permission denied the inbox works, and its banner opens the settings', async () => {
  system.permission = { granted: false, canAskAgain: false };
  await launch({ documents: { notifications: [aNotice('approved')] } });
  await press('Notifications, 1 unread');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await press('Mark all as read');
  expect(screen.queryByRole('button', { name: /^Mark/ })).toBeNull();
});

test('the inbox offers to turn notifications on, until they are', async () => {
  await launch({ destination: { name: 'Inbox' } });
  await press('Turn on');
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('button', { name: 'Turn on' })).toBeNull();
});

test('a notice whose subject is out of reach says why', async () => {
  const request = aNotice('join_request', { params: { name: 'Marta Reis', unit: null } });
  const notifications = [request, aNotice('approved', { condoId: 'left' })];
  await launch({ documents: { notifications }, destination: { name: 'Inbox' } });
  await press(/^New request to join/);
  expect(screen.getByText(/no longer an administrator/)).toBeOnTheScreen();
  await press(/^Welcome to/);
  expect(screen.getByText(/no longer a member/)).toBeOnTheScreen();
});

test('on Android 14, and only there, Profile leads to the setting for exact alarms', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
  await launch({ destination: { name: 'Account' } });
  if (screen.queryByText('Ring on time')) await press(/^Ring on time/);
  const onAndroid = [['android.settings.REQUEST_SCHEDULE_EXACT_ALARM']];
  expect(sendIntent.mock.calls).toEqual(Platform.OS === 'android' ? onAndroid : []);
});

test('returning to the foreground sets the alarms again on Android only', async () => {
  system.permission = GRANTED;
  await launch({ documents: { reservations: [tonight] } });
  system.scheduled = [];
  await setAppState('active');
  expect(ringTimes()).toEqual(Platform.OS === 'android' ? ['17:30', '17:50'].map(at) : []);
});

test('a notice with an unknown topic falls back to its stored text', async () => {
  const notifications = [aNotice('from_newer_server', { title: 'New tariff', body: 'From July' })];
  const { database } = await launch({
    documents: { notifications },
    destination: { name: 'Inbox' },
  });
  await press(/^New tariff, .*From July/);
  expect(database.markRead).toHaveBeenCalledWith(['from_newer_server']);
});

test('the notice of an accepted offer opens its reservation', async () => {
  const params = { charger: 'Bay A1', start: tonight.start, end: tonight.end, until: at('10:10') };
  const documents = {
    notifications: [aNotice('queue_offer', { refId: 'entry', params })],
    reservations: [{ ...tonight, source: 'queue', queueEntryId: 'entry' }],
  };
  await launch({ documents, destination: { name: 'Inbox' } });
  await press(/Bay A1, 8 June/);
  expect(screen.getByRole('heading', { name: 'Reservation' })).toBeOnTheScreen();
});
