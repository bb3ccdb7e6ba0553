import { screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { sumUsage } from '@domain/reports/usage';

import { Scroller } from '@/components/Scroller';
import { ScreenFrame } from '@/navigation/ScreenFrame';
import * as routed from '@/navigation/screens';

import { press } from './support/actions';
import { launch } from './support/launch';
import { aMembership, aReservation } from '../support/records';
import { at } from '../support/time';

jest.mock('expo-camera', () => ({
  CameraView: () => null,
  useCameraPermissions: () => [{ granted: true }],
}));

const records = (role) => ({
  documents: {
    memberships: [
      aMembership({ role }),
      aMembership({ id: 'tower_ana', condoId: 'tower', status: 'pending' }),
    ],
    reservations: [aReservation(at('18:00'), 60, { id: 'mine' })],
  },
  replies: { smartProposals: () => ({ proposals: [] }), usageReport: () => sumUsage([], [], []) },
});

const asMember = (params?) => (name) =>
  launch({ ...records('member'), destination: { name, params } });
const asAdmin = (params?) => (name) =>
  launch({ ...records('admin'), mode: 'manage', destination: { name, params } });
const memberTab = (tab) => asMember({ screen: tab })('Home');
const adminTab = (tab) => asAdmin({ screen: tab })('Home');
const signedOut =
  (...buttons) =>
  async () => {
    await launch({ userId: null, condoId: null });
    for (const button of buttons) await press(button);
  };

/** By route: how to get there, and a text that only its loaded content has. */
const SCREENS = {
  Welcome: [signedOut(), 'Book in two taps'],
  SignIn: [signedOut('Sign in'), 'Welcome back'],
  SignUp: [signedOut('Sign up'), 'Create your account'],
  EmailCode: [signedOut('Sign in', 'Forgot your password?'), 'Choose a new password'],
  AskName: [() => launch({ condoId: null, documents: { users: [] } }), 'What is your name?'],
  Picker: [asMember(), 'Choose one to open'],
  Join: [asMember(), 'Enter your invite code'],
  Waiting: [asMember({ condoId: 'tower' }), 'An administrator reviews it'],
  Register: [asMember(), 'Set up your building'],
  ConfirmEmail: [asMember(), 'Check your inbox'],
  Account: [asMember(), 'Vehicle plate'],
  Inbox: [asMember(), 'No notifications yet'],
  Availability: [memberTab, 'Bay A2'],
  Reservations: [memberTab, 'Your turn is next'],
  History: [memberTab, 'No charges yet'],
  Profile: [memberTab, 'House rules'],
  Reservation: [asMember({ reservationId: 'mine' }), 'Check in by 18:15'],
  Scanner: [asMember(), 'Point at the QR code on the charger'],
  Smart: [asMember(), 'No slot fits. Join the queue?'],
  Queue: [asMember(), 'First come, first served'],
  HouseRules: [asMember(), 'Your allowance'],
  Overview: [adminTab, 'Today’s occupancy'],
  Schedule: [adminTab, /^Today 18:00 – 19:00/],
  Chargers: [adminTab, 'Add a charger here'],
  Members: [adminTab, 'Only you so far'],
  Settings: [adminTab, 'You are its only member'],
  Member: [asAdmin({ userId: 'ana' }), 'Member since'],
  Charger: [asAdmin({ chargerId: 'c1' }), 'Closures'],
  Rules: [asAdmin(), 'Start from a preset'],
  CondominiumDetails: [asAdmin(), 'Residential'],
  Problems: [asAdmin(), 'No open problems'],
  Activity: [asAdmin(), 'Nothing logged yet'],
  UsageReport: [asAdmin(), 'No usage in this month'],
};

test('every routed screen is listed here', () => {
  const routes = Object.values(routed).flatMap((group) => Object.keys(group));
  expect(Object.keys(SCREENS).sort()).toEqual(routes.sort());
});

test.each(Object.entries(SCREENS))('%s renders', async (name, [open, text]) => {
  await open(name);
  expect(screen.getByText(text)).toBeVisible();
});

test('a covered screen stays drawn, for the swipe back to it', async () => {
  await asMember()('HouseRules');
  const frames = screen.UNSAFE_getAllByType(ScreenFrame).map((frame) => frame.findByType(View));
  expect(frames.length).toBeGreaterThan(1);
  expect(frames.map(({ props }) => props.style.display)).not.toContain('none');
});

test('a page that scrolls takes no keyboard focus of its own', async () => {
  await asMember()('HouseRules');
  expect(screen.UNSAFE_getByType(Scroller).findByType(ScrollView).props.tabIndex).toBeUndefined();
});
