import { fireEvent, screen } from '@testing-library/react-native';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import { Failed } from '@/services/failure';
import { useSession } from '@/stores/session';

import { fill, press, setOnline, settle } from './support/actions';
import { launch, refusing } from './support/launch';
import { aMembership, aUser } from '../support/records';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(() => null),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));

const SIGNED_OUT = { userId: null, condoId: null };
const UNAFFILIATED = { condoId: null, documents: { memberships: [] } };

async function signUp(replies) {
  const services = await launch({ ...SIGNED_OUT, documents: { users: [] }, replies });
  await press('Português');
  await press('Criar conta');
  await fill('Nome', 'Ana Souza');
  await fill('E-mail', 'Ana@Example.com');
  await fill('Senha', 'a long password');
  await press('Criar minha conta');
  await settle(() => useSession.setState({ userId: 'ana' }));
  return services;
}

test('signing up saves the name and the chosen language without asking again', async () => {
  const ensureProfile = jest.fn();
  const { auth, database } = await signUp({ ensureProfile });
  expect(auth.signUp).toHaveBeenCalledWith('ana@example.com', 'a long password');
  expect(ensureProfile.mock.calls).toEqual([[{ name: 'Ana Souza', language: 'pt' }]]);
  expect(screen.queryByLabelText('Nome')).toBeNull();
  await settle(() => database.put('users', aUser({ language: 'pt' })));
  expect(screen.getByText('Seus condomínios')).toBeOnTheScreen();
});

test('a name that could not be saved is offered again', async () => {
  await signUp({ ensureProfile: refusing({ reason: 'no_reply' }) });
  expect(screen.getByLabelText('Nome')).toHaveDisplayValue('Ana Souza');
});

test('an account that no longer exists is signed out at the name', async () => {
  const replies = { ensureProfile: refusing({ reason: 'signed_out' }) };
  await launch({ condoId: null, documents: { users: [] }, replies });
  await fill('Name', 'Ana Souza');
  await press('Continue');
  expect(screen.getByText('Your turn to charge.')).toBeOnTheScreen();
});

test('a sign-in without a network says so and is not sent later', async () => {
  const { auth } = await launch(SIGNED_OUT);
  await press('Sign in');
  await fill('E-mail', 'ana@example.com');
  await fill('Password', 'a long password');
  await setOnline(false);
  await settle(() => fireEvent(screen.getByLabelText('Password'), 'submitEditing'));
  await setOnline(true);
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(auth.signIn).not.toHaveBeenCalled();
});

test('an address that has had its codes for the day is told how long to wait', async () => {
  const requestEmailCode = refusing({ reason: 'throttled', waitSeconds: 7200 });
  await launch({ ...SIGNED_OUT, replies: { requestEmailCode } });
  await press('Sign in');
  await press('Get a code by e-mail');
  await fill('E-mail', 'ana@example.com');
  await press('Send code');
  expect(screen.getByText('Too many tries. Try again in 2 h.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Code')).toBeNull();
});

test('a code is sent with its sixth digit, and a seventh costs no try', async () => {
  const verifyEmailCode = refusing({ reason: 'email_code_expired' });
  const documents = { users: [aUser({ emailConfirmed: false })] };
  await launch({ condoId: null, documents, replies: { verifyEmailCode } });
  await press('Confirm');
  for (const digits of ['12345', '123456', '1234567']) await fill('Code', digits);
  expect(verifyEmailCode.mock.calls).toEqual([[{ email: 'ana@example.com', code: '123456' }]]);
  expect(screen.getByText('That code has expired. Ask for a new one.')).toBeOnTheScreen();
});

test('the link that opened the app fills in Join and is forgotten, and so is a later one', async () => {
  jest.mocked(getLinkingURL).mockReturnValueOnce('plugturn://join/K7WM2345');
  await launch();
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7WM2345');
  expect(clearInitialURL).toHaveBeenCalledTimes(1);

  const [, hear] = jest.mocked(addEventListener).mock.lastCall;
  await settle(() => hear({ url: 'plugturn://join/ABCD6789' }));
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('ABCD6789');
  expect(clearInitialURL).toHaveBeenCalledTimes(2);
});

test('a pasted invitation asks again without showing the earlier rejection, and approval opens the grid', async () => {
  const { database } = await launch({
    condoId: null,
    documents: { memberships: [aMembership({ status: 'rejected' })] },
    replies: { joinWithCode: () => ({ condoId: 'jacaranda' }) },
  });
  await press('Join with code');
  await fill('Invite code', 'Join with the code K7WM-2345, or open plugturn://join/K7WM2345');
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7WM2345');
  await press('Ask to join');
  expect(screen.getByRole('button', { name: 'Ask to join' })).toBeBusy();
  await settle(() => database.put('memberships', aMembership({ status: 'pending' })));
  expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
  await settle(() => database.put('memberships', aMembership()));
  expect(screen.getByText('Bay A1')).toBeOnTheScreen();
});

test('registering repeats its id after a lost reply, and waits for the membership', async () => {
  const registerCondominium = jest
    .fn(async () => ({ condoId: 'jacaranda' }))
    .mockRejectedValueOnce(new Failed({ reason: 'no_reply' }));
  const { database } = await launch({ ...UNAFFILIATED, replies: { registerCondominium } });
  await press('Register a condominium');
  await fill('Name', 'Jacaranda Court');
  await fill('City', 'Manaus');
  await press('Time zone, Sao Paulo (UTC−3)');
  await press(/^Manaus, Brazil/);
  await press('Register condominium');
  await press('Register condominium');
  const [[first], [second]] = registerCondominium.mock.calls;
  expect(first).toMatchObject({ type: 'residential', timeZone: 'America/Manaus' });
  expect(second).toEqual(first);

  expect(useSession.getState().condoId).toBeNull();
  await settle(() => database.put('memberships', aMembership({ role: 'admin' })));
  expect(useSession.getState()).toMatchObject({ condoId: 'jacaranda', mode: 'manage' });
});

test('a verified code is not sent again when signing in with its token is retried', async () => {
  const verifyEmailCode = jest.fn(() => ({ token: 'token', passwordRemoved: false }));
  const { auth } = await launch({ ...SIGNED_OUT, replies: { verifyEmailCode } });
  auth.signInWithToken.mockRejectedValueOnce(new Failed({ reason: 'offline' }));
  await press('Sign in');
  await fill('E-mail', 'ana@example.com');
  await press('Get a code by e-mail');
  await press('Send code');
  await fill('Code', '123456');

  await settle(() => fireEvent(screen.getByLabelText('Code'), 'submitEditing'));
  expect(verifyEmailCode).toHaveBeenCalledTimes(1);
  expect(auth.signInWithToken.mock.calls).toEqual([['token'], ['token']]);
});
