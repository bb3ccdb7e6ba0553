import { fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { FlatList } from 'react-native';

import { sumUsage } from '@domain/reports/usage';
import { RULE_PRESETS } from '@domain/rules/presets';
import { HOUR } from '@domain/time/units';

import { Failed } from '@/services/failure';

import { fill, press, settle } from './support/actions';
import { launch, refusing } from './support/launch';
import { aCharger, aCondominium, aMembership, aReservation } from '../support/records';
import { at } from '../support/time';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const BRUNO = aMembership({ userId: 'bruno', name: 'Bruno Lima', unit: '5C', plate: 'BLM8F19' });
const MANY_CHARGERS = Array.from({ length: 100 }, (_, n) =>
  aCharger({ id: `c${n}`, label: `Bay ${n}` }),
);
const SCHEDULE = { name: 'Home', params: { screen: 'Schedule' } };

const brunos = (start, minutes, changes = {}) =>
  aReservation(start, minutes, { userId: 'bruno', ...changes });

const manage = (documents = {}, options = {}) =>
  launch({
    mode: 'manage',
    documents: {
      memberships: [aMembership({ role: 'admin' }), BRUNO],
      reservations: [brunos(at('18:00'), 60)],
      ...documents,
    },
    ...options,
  });

const watched = ({ database }) => [...database.watchers].map(({ source }) => source);

test('Admin home draws a few of 100 chargers, and never reads the whole roster', async () => {
  const services = await manage({ chargers: MANY_CHARGERS });
  const rows = () => screen.getAllByRole('button', { name: /^Bay \d+, Free now/ });
  expect(rows()).toHaveLength(6);
  await press('Show all 100 chargers');
  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(100);
  expect(rows().length).toBeLessThan(30);

  const rosters = watched(services).filter(
    ({ collection, where }) => collection === 'memberships' && where?.[0][0] === 'condoId',
  );
  expect(rosters.filter(({ limit }) => !limit)).toEqual([]);
});

test('a building with no reservation yet takes a preset from its checklist', async () => {
  const { call } = await manage({ reservations: [] });
  await press(/^Choose the rules/);
  await press('Workplace', 'radio');
  await press('Use these rules');
  expect(call).toHaveBeenCalledWith('updateRules', {
    condoId: 'jacaranda',
    rules: RULE_PRESETS.workplace,
  });
  expect(screen.queryByText('Use these rules')).toBeNull();
});

test('a free charger says when it closes today', async () => {
  const closures = [{ id: 'service', start: at('15:00'), end: at('17:00'), reason: 'Service' }];
  await manage({ chargers: [aCharger({ closures })] });
  expect(screen.getByText('Closes at 15:00')).toBeVisible();
});

test('demand waits to be asked for, and can be asked for again after a failure', async () => {
  const shares = Array(7).fill(Array.from({ length: 24 }, (_, hour) => Number(hour === 19)));
  const demandProfile = jest
    .fn()
    .mockRejectedValueOnce(new Failed({ reason: 'no_reply' }))
    .mockResolvedValue({ shares, reservations: 56, unmetWishes: 0, isEstablished: true });
  await manage({}, { replies: { demandProfile } });
  expect(demandProfile).not.toHaveBeenCalled();
  await press('Show demand');
  await press('Try again');
  expect(screen.getByText('The building needs another charger')).toBeVisible();
  expect(screen.getByLabelText('Friday is busiest at 19:00, with 100% booked.')).toBeVisible();
});

test('today’s schedule has last night’s car, and names a deleted account without a lookup', async () => {
  const reservations = [
    brunos(at('Mon 22:00'), 600, { status: 'active' }),
    aReservation(at('05:00'), 60, { userId: 'deleted' }),
  ];
  const services = await manage({ reservations }, { now: at('07:00'), destination: SCHEDULE });
  expect(
    screen.getByRole('button', {
      name: /^Bruno Lima, Yesterday 22:00.*Unit 5C · BLM8F19, Active$/s,
    }),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: /^Deleted account, .* No-show$/s })).toBeVisible();
  expect(watched(services).map(({ id }) => id)).not.toContain('jacaranda_deleted');
});

test('a link filters the schedule, which grows a page at a time', async () => {
  const reservations = Array.from({ length: 60 }, (_, n) =>
    brunos(at('10:00') - n * HOUR, 60, { status: 'no_show', chargerId: n % 2 ? 'c1' : 'c2' }),
  );
  const params = { screen: 'Schedule', params: { chargerId: 'c2' } };
  await manage({ reservations }, { destination: { name: 'Home', params } });
  const list = screen.UNSAFE_getAllByType(FlatList).at(-1);
  expect(list.props.data).toHaveLength(20);
  await settle(() => fireEvent(list, 'endReached'));
  expect(list.props.data).toHaveLength(30);
});

test('one of 100 chargers is found by searching the filter', async () => {
  await manage({ chargers: MANY_CHARGERS }, { destination: SCHEDULE });
  await press('Charger');
  await fill(/^Search by label/, 'BAY 73');
  expect(screen.getAllByRole('radio', { name: /^Bay/ })).toHaveLength(1);
  await press('Bay 73', 'radio');
  expect(screen.getByText('No reservations here')).toBeVisible();
});

test('a refused cancellation says why, and keeps the reason that was typed', async () => {
  const cancelReservation = refusing({ reason: 'already_started' });
  await manage({}, { destination: SCHEDULE, replies: { cancelReservation } });
  await press(/^Bruno Lima/);
  await press('Cancel reservation');
  await fill('Reason', 'Painting');
  await press('Cancel and notify');
  expect(screen.getByText(/started/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Painting')).toBeOnTheScreen();
});

test('a broken charger can be closed or marked resolved, but not excused', async () => {
  const { id: reservationId, condoId, chargerId, userId } = brunos(at('18:00'), 60);
  const report = {
    id: 'p1',
    kind: 'broken',
    note: 'It is dark.',
    status: 'open',
    createdAt: at('13:40'),
  };
  const { call } = await manage(
    { problems: [{ ...report, reservationId, condoId, chargerId, userId }] },
    { destination: { name: 'Problems' } },
  );
  expect(screen.getByText('Bruno Lima · 40 min ago')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Close the charger' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Excuse no-show' })).toBeNull();
  await press('Mark resolved');
  expect(call).toHaveBeenCalledWith('resolveProblem', { problemId: 'p1' });
});

test('the log tells stepping down from taking someone else’s role', async () => {
  const activity = ['ana', 'bruno'].map((id) => ({
    id,
    condoId: 'jacaranda',
    actorId: 'ana',
    action: 'admin_stepped_down',
    aboutUserId: id,
    createdAt: at('09:00'),
  }));
  await manage({ activity }, { destination: { name: 'Activity' } });
  expect(screen.getByText('Ana Souza stepped down as administrator')).toBeVisible();
  expect(screen.getByText('Ana Souza took the administrator role from Bruno Lima')).toBeVisible();
});

describe('the usage report', () => {
  const stay = brunos(at('08:00'), 90, {
    checkInAt: at('08:00'),
    checkOutAt: at('09:30'),
    kWh: 10,
  });
  const usageReport = () => sumUsage([stay], [], [{ ...BRUNO, name: '<img src=x>' }]);
  const open = (condo) =>
    manage(
      { condominiums: [aCondominium(condo)] },
      { destination: { name: 'UsageReport' }, replies: { usageReport } },
    );

  test('offers the phone’s currency for a first price', async () => {
    await open({});
    await press(/^Price per kWh/);
    expect(screen.getByLabelText('Currency')).toHaveDisplayValue('BRL');
  });

  test('goes to the printer with names as text', async () => {
    await open({ name: 'A & B', pricePerKwh: 0.9235, currency: 'EUR' });
    await press('Print');
    const [{ html }] = jest.mocked(printAsync).mock.lastCall;
    expect(html).toMatch(/A &amp; B.*&lt;img src=x&gt;.*<td>9\.24<\/td>.*€0\.9235 per kWh/s);
    expect(html).not.toContain('<img');
  });

  test('goes to the share sheet as a file, with no money columns until there is a price', async () => {
    await open({});
    await press('Export CSV');
    const [uri, { mimeType }] = jest.mocked(shareAsync).mock.lastCall;
    expect([uri, mimeType]).toEqual([
      expect.stringMatching(/usage-by-unit-2027-06.csv$/),
      'text/csv',
    ]);
    expect(await new File(uri).text()).toMatch(
      /"Estimated kWh \(upper bound\)"\r\n"5C",1,1.5,0,10,0\r\n$/,
    );
  });
});
