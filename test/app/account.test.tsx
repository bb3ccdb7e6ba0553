import Bugsnag from '@bugsnag/expo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { startBugsnag } from '@/services/bugsnag';
import { Failed } from '@/services/failure';
import { loadSaved } from '@/services/savedData';

import { press, setOnline, settle } from './support/actions';
import { launch } from './support/launch';
import { aCharger, aUser } from '../support/records';

const mockReports = [];
jest.mock('@bugsnag/delivery-expo', () => () => ({
  sendEvent: ({ events }) => mockReports.push(...JSON.parse(JSON.stringify(events))),
}));

const destination = { name: 'Account' };

test('the chosen theme reaches the system, and the language the server', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const { database } = await launch();
  await press('Profile', 'tab');
  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
  await press('Dark', 'radio');
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  await press('Português', 'radio');
  // As another phone of hers would, which this one must not answer.
  await settle(() => database.put('users', aUser({ language: 'en' })));
  expect(database.updateProfile.mock.calls).toEqual([['ana', { language: 'pt' }]]);
});

test('a toggle that could not be saved goes back, and says so', async () => {
  const { database } = await launch({ destination });
  database.updateProfile.mockRejectedValueOnce(new Failed({ reason: 'offline' }));
  await press('Reminders', 'switch');
  expect(screen.getByRole('switch', { name: 'Reminders' })).toBeChecked();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('signing out works offline', async () => {
  const { auth } = await launch({ destination });
  await setOnline(false);
  await press('Sign out');
  await settle(() =>
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1), {
      nativeEvent: {},
    }),
  );
  expect(auth.signOut).toHaveBeenCalled();
  await setOnline(true);
});

test('a deletion shows progress once the profile has gone, and can be run again', async () => {
  let fail;
  const deleteAccount = jest.fn().mockReturnValueOnce(new Promise((_, reject) => (fail = reject)));
  const { auth, database } = await launch({ destination, replies: { deleteAccount } });
  await press('Delete account');
  await press('Delete my account');
  const profile = [...database.watchers].find(({ source }) => source.collection === 'users');
  await settle(() => profile.observer.onData([]));
  expect(screen.getByText('Deleting your account')).toBeOnTheScreen();

  await settle(() => fail(new Failed({ reason: 'no_reply' })));
  expect(screen.getByText(/The server did not answer/)).toBeOnTheScreen();
  expect(auth.signOut).not.toHaveBeenCalled();
  await press('Finish deleting');
  expect(auth.signOut).toHaveBeenCalled();
  expect(screen.getByText('Your account has been deleted')).toBeOnTheScreen();
});

test('a screen that crashes is reported, and there is a way back', async () => {
  // React logs the crash.
  jest.mocked(console.error).mockImplementation(() => {});
  const crashes = { setUser: jest.fn(), report: jest.fn() };
  const { database } = await launch({ crashes });
  expect(crashes.setUser).toHaveBeenCalledWith('ana');
  await settle(() => database.put('chargers', aCharger({ closures: null })));
  expect(crashes.report).toHaveBeenCalledWith(expect.any(TypeError));
  expect(await loadSaved('ana', { condoId: 'jacaranda', name: 'chargers' })).toBeNull();
  database.put('chargers', aCharger());
  await press('Back to the start');
  expect(screen.getByText('Bay A1')).toBeOnTheScreen();
});

test('a crash report holds the user’s id and nothing else about the person', async () => {
  const crashes = startBugsnag('0'.repeat(32));
  Bugsnag.leaveBreadcrumb('ana@example.com');
  for (const userId of ['ana', null]) {
    crashes.setUser(userId);
    await act(async () => crashes.report(new Error('Broken')));
  }
  expect(mockReports.map(({ user }) => user)).toEqual([{ id: 'ana' }, { id: '[REDACTED]' }]);
  expect(mockReports[0]).toMatchObject({ breadcrumbs: [], request: { clientIp: '[REDACTED]' } });
  expect(mockReports[0].device).not.toHaveProperty('id');
});
