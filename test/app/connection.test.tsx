import { screen } from '@testing-library/react-native';

import { DAY, SECOND } from '@domain/time/units';

import { deviceStorage } from '@/services/deviceStorage';

import { passTime, setOnline, settle } from './support/actions';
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

test('an unreachable server is tried at once and every ten seconds, until it answers', async () => {
  const { database } = await launch();
  expect(database.reconnect).not.toHaveBeenCalled();

  await settle(() => database.becomeUnreachable());
  expect(database.reconnect).toHaveBeenCalledTimes(1);
  await passTime(20 * SECOND);
  expect(database.reconnect).toHaveBeenCalledTimes(3);
  expect(screen.getByText("You're offline")).toBeVisible();

  await settle(() => database.answer());
  await passTime(20 * SECOND);
  expect(database.reconnect).toHaveBeenCalledTimes(3);
  expect(screen.queryByText("You're offline")).toBeNull();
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
