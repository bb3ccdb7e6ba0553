import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { printAsync } from 'expo-print';
import { Share } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { spanOf } from '@domain/booking/lifecycle';
import { RULE_PRESETS } from '@domain/rules/presets';

import { useChoices } from '@/stores/choices';

import { fill, press, settle } from './support/actions';
import { launch, requestsTo } from './support/launch';
import { aCharger, aMembership, aReservation, someRules } from '../support/records';
import { at } from '../support/time';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `plugturn://${path}`,
}));

const condoId = 'jacaranda';
const admin = aMembership({ role: 'admin' });

const open = (name, params, documents = {}) =>
  launch({ mode: 'manage', destination: { name, params }, documents });
const openTab = (tab, documents = {}) => open('Home', { screen: tab }, documents);

const neighbours = (length, status) =>
  Array.from({ length }, (_, n) =>
    aMembership({ userId: `u${n}`, name: `Neighbour ${n}`, plate: `EV-${n}X`, status }),
  );

test('the invite code goes to the clipboard, and the invitation to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openTab('Members', { inviteCodes: [{ id: 'ABCD2345', condoId }] });
  await press('Copy the code');
  await press('Share invitation');
  expect(jest.mocked(setStringAsync).mock.calls).toEqual([['ABCD2345']]);
  expect(share.mock.lastCall[0].message).toMatch(/Jacaranda Court.*plugturn:\/\/join\/ABCD2345$/);
});

test('of 2,000 members only a few are drawn, and a plate finds one', async () => {
  await openTab('Members', { memberships: [admin, ...neighbours(2000, 'approved')] });
  expect(screen.getAllByText(/^Neighbour/).length).toBeLessThan(20);
  await fill('Search by name, unit or plate', 'ev1999x');
  expect(screen.getByText(/^Neighbour/)).toHaveTextContent('Neighbour 1999');
});

test('250 requests are approved in calls of at most 100', async () => {
  const { call } = await openTab('Members', {
    memberships: [admin, ...neighbours(250, 'pending')],
  });
  await press('Approve several');
  await press('Approve 250 requests');
  const batches = requestsTo({ call }, 'approveMembers').map(({ userIds }) => userIds);
  expect(batches.map(({ length }) => length)).toEqual([100, 100, 50]);
  expect(new Set(batches.flat()).size).toBe(250);
});

test('a pending person’s page offers a decision, and no role', async () => {
  const { call } = await open(
    'Member',
    { userId: 'u0' },
    { memberships: [admin, ...neighbours(1, 'pending')] },
  );
  expect(screen.queryByText('Make administrator')).toBeNull();
  await press('Approve Neighbour 0');
  expect(call).toHaveBeenCalledWith('decideMembership', {
    condoId,
    userId: 'u0',
    decision: 'approve',
  });
});

test('the page of a deleted account says so', async () => {
  await open('Member', { userId: 'gone' });
  expect(screen.getByText('Deleted account')).toBeOnTheScreen();
});

test('of 100 chargers only a few are drawn, but all in service get a poster', async () => {
  const chargers = Array.from({ length: 100 }, (_, n) =>
    aCharger({ id: `c${n}`, label: `Bay ${n}`, active: n > 0 }),
  );
  const chargerCodes = chargers.map(({ id }, n) => ({ id, condoId, shortCode: `ABC${200 + n}` }));
  await openTab('Chargers', { chargers, chargerCodes });
  expect(screen.getAllByRole('button', { name: /^QR code/ }).length).toBeLessThan(12);
  await press('Print all posters');
  expect(jest.mocked(printAsync).mock.lastCall[0].html.match(/<section>/g)).toHaveLength(99);
});

test('a QR code holds just the short code, dark on white in the dark theme too', async () => {
  await open(
    'Charger',
    { chargerId: 'c1' },
    { chargerCodes: [{ id: 'c1', condoId, shortCode: 'K7M2XQ' }] },
  );
  await settle(() => useChoices.setState({ scheme: 'dark' }));
  expect(screen.UNSAFE_getByType(QRCode).props).toMatchObject({
    value: 'K7M2XQ',
    color: '#111827',
    backgroundColor: '#FFFFFF',
  });
});

test('Rules sends only what was changed here, whatever another administrator saved', async () => {
  const { call, database } = await open('Rules', undefined);
  await fill('Length of a block', '14');
  await press('Always open', 'switch');
  await press('Decrease Opens');
  await settle(() => database.put('rules', someRules({ advanceDays: 3 })));
  await press('Save rules');
  expect(call).toHaveBeenCalledWith('updateRules', {
    condoId,
    rules: { blockDays: 14, openFrom: '06:45', openTo: '20:00' },
  });
});

test('open hours step round past midnight', async () => {
  await open('Rules', undefined, { rules: [someRules({ openFrom: '00:00', openTo: '06:00' })] });
  await press('Decrease Opens');
  expect(
    screen.getByText('The chargers are open from 23:45 to 06:00 the next day.'),
  ).toBeOnTheScreen();
});

test('a member reads the rules, and how much of their allowance is used', async () => {
  const holds = [spanOf(aReservation(at('Wed 18:00')))];
  const strikes = [{ reservationId: 'missed', missedAt: at('Mon 10:15'), blockEndsAt: null }];
  await launch({
    destination: { name: 'HouseRules' },
    documents: {
      rules: [someRules(RULE_PRESETS.overnight)],
      memberships: [aMembership({ holds, strikes })],
    },
  });
  expect(screen.getAllByText(/^\d of \d$/).map(({ props }) => props.children)).toEqual([
    '1 of 2',
    '0 of 1',
    '1 of 3',
  ]);
  expect(screen.getByText('Up to 4 h of it can fall between 08:00 and 20:00.')).toBeOnTheScreen();
});

test('a lived-in condominium can be left but not closed, and keeps its zone', async () => {
  await openTab('Settings', {
    memberships: [admin, ...neighbours(1, 'approved')],
    reservations: [aReservation(at('18:00'))],
  });
  expect(screen.getByText('Leave condominium')).toBeOnTheScreen();
  expect(screen.queryByText('Close condominium')).toBeNull();
  await press(/^Condominium details/);
  expect(screen.getByRole('button', { name: /^Time zone/ })).toBeDisabled();
});
