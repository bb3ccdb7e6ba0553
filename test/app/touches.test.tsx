import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { spanOf } from '@domain/booking/lifecycle';

import { useSession } from '@/stores/session';

import { aMembership, aReservation } from '../support/records';
import { at } from '../support/time';
import { passTime, press, settle } from './support/actions';
import { launch } from './support/launch';

const FREE_RANGE = 'Bay A1, free, 14:30 to midnight';

const touch = (name: string, event: string, timestamp = 0) =>
  settle(() =>
    fireEvent(screen.getByLabelText(name), event, {
      nativeEvent: { timestamp, pageX: 50, pageY: 500 },
    }),
  );

test('a double tap does not press what its first half put under the finger, but steps twice', async () => {
  await launch();
  await touch(FREE_RANGE, 'press', 0);
  await touch('30 min', 'press', 300);
  await touch('Increase Duration', 'press', 600);
  await touch('Increase Duration', 'press', 700);
  expect(screen.getByText('Today 14:30 – 16:00')).toBeOnTheScreen();
});

test('a held stepper runs on until it is let go', async () => {
  await launch();
  await press(FREE_RANGE);
  await touch('Increase Duration', 'longPress');
  for (let step = 0; step < 4; step++) await passTime(90);
  await touch('Increase Duration', 'pressOut');
  await passTime(900);
  expect(screen.getByText('Today 14:30 – 16:30')).toBeOnTheScreen();
});

test('a check-in that is open in another condominium is one tap away', async () => {
  const holds = [spanOf(aReservation(at('14:15')))];
  const office = aMembership({ id: 'office_ana', condoId: 'office', condoName: 'Office', holds });
  await launch({ documents: { memberships: [aMembership(), office] } });
  await press('Check in, Office');
  expect(useSession.getState().condoId).toBe('office');
});

test('a stepper announces its new value on iOS, which has no live regions', async () => {
  await launch();
  await press(FREE_RANGE);
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await press('Increase Start');
  expect(announce.mock.calls).toEqual(Platform.OS === 'ios' ? [['14:45']] : []);
});
