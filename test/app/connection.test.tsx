import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';

import { DAY, SECOND } from '@domain/time/units';

import { deviceStorage } from '@/services/deviceStorage';

import { passTime, press, setAppState, setOnline, settle } from './support/actions';
import { launch } from './support/launch';
import { at } from '../support/time';

test('ten seconds of a silent server count as offline, until it answers', async () => {
  const { database } = await launch({ isSilent: true });
  await passTime(10 * SECOND - 1);
  expect(screen.queryByText('Not saved on this phone')).toBeNull();
  await passTime(1);
  expect(screen.getByText('Not saved on this phone')).toBeVisible();

  await settle(() => database.answer());
  expect(screen.getByText('Bay A1')).toBeVisible();
  expect(screen.queryByText("You're offline")).toBeNull();
});

describe('an unreachable server', () => {
  async function launchAndDisconnect() {
    const { database } = await launch();
    await settle(() => database.becomeUnreachable());
    return database;
  }

  test('shows the offline banner after 2 s', async () => {
    await launchAndDisconnect();
    await passTime(2 * SECOND - 1);
    expect(screen.queryByText("You're offline")).toBeNull();
    await passTime(1);
    expect(screen.getByText("You're offline")).toBeVisible();
  });

  test('is retried immediately, then with a backoff of up to 30 s', async () => {
    const { database } = await launch();
    const startedAt = Date.now();
    const attemptSeconds = [];
    database.reconnect.mockImplementation(async () => {
      attemptSeconds.push((Date.now() - startedAt) / SECOND);
    });
    await settle(() => database.becomeUnreachable());
    await passTime(90 * SECOND);
    expect(attemptSeconds).toEqual([0, 10, 30, 60, 90]);
  });

  test('is retried when the app returns to the foreground', async () => {
    const database = await launchAndDisconnect();
    await setAppState('active');
    expect(database.reconnect).toHaveBeenCalledTimes(2);
  });

  test('is retried on a refresh', async () => {
    const database = await launchAndDisconnect();
    await passTime(5 * SECOND);
    await press('Refresh');
    expect(database.reconnect).toHaveBeenCalledTimes(2);
  });

  test('counts as online once it responds', async () => {
    const database = await launchAndDisconnect();
    await passTime(5 * SECOND);
    await settle(() => database.answer());
    await passTime(30 * SECOND);
    expect(database.reconnect).toHaveBeenCalledTimes(1);
    expect(screen.queryByText("You're offline")).toBeNull();
  });
});

test.each([
  ['cellular', 1],
  ['wifi', 0],
])(
  'a network event of type %s after wifi causes %i reconnects',
  async (nextType, expectedCount) => {
    jest.mocked(NetInfo.addEventListener).mockClear();
    const { database } = await launch();
    const listeners = jest.mocked(NetInfo.addEventListener).mock.calls.flat();
    for (const type of ['wifi', nextType]) {
      await settle(() => listeners.forEach((listener) => listener({ type, isConnected: true })));
    }
    expect(database.reconnect).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a refresh reopens the Firestore stream', async () => {
  const { database } = await launch();
  await press('Refresh');
  expect(database.reconnect).toHaveBeenCalledTimes(1);
});

test('the server is not tried without a network, and is as soon as there is one', async () => {
  const { database } = await launch();
  await setOnline(false);
  await settle(() => database.becomeUnreachable());
  await passTime(20 * SECOND);
  expect(database.reconnect).not.toHaveBeenCalled();

  await setOnline(true);
  expect(database.reconnect).toHaveBeenCalledTimes(1);
});

test('a launch prunes saved copies that are over 14 days old, of another version or torn', async () => {
  const now = at('14:20');
  const aged = (age) => JSON.stringify({ documents: [], syncedAt: now - age });
  const stored = {
    'plugturn/saved/v1/ana/-/recent': aged(14 * DAY),
    'plugturn/saved/v1/ana/-/old': aged(14 * DAY + 1),
    'plugturn/saved/v0/ana/-/recent': aged(0),
    'plugturn/saved/v1/ana/-/torn': '{"documents":[',
    'another/library': 'kept',
  };
  await launch({ now, stored });

  const left = (await deviceStorage.getAllKeys()).filter((key) => key in stored);
  expect(left).toEqual(['plugturn/saved/v1/ana/-/recent', 'another/library']);
});
