import { fireEvent, screen, within } from '@testing-library/react-native';
import { Animated, Modal } from 'react-native';

import { SECOND } from '@domain/time/units';

import { Failed } from '@/services/failure';
import { showToast } from '@/stores/toast';

import { fill, passTime, press, settle } from './support/actions';
import { launch } from './support/launch';

const modals = () => screen.UNSAFE_queryAllByType(Modal);

async function editProfile() {
  const services = await launch({ destination: { name: 'Account' } });
  await press('Edit profile');
  return services;
}

describe.each([
  ['its close button', () => press('Close')],
  ['the system’s Back', () => settle(() => fireEvent(modals()[0], 'requestClose'))],
])('a sheet dismissed by %s', (_, gesture) => {
  async function dismiss() {
    await gesture();
    await passTime(SECOND);
  }

  test('closes when nothing was typed', async () => {
    await editProfile();
    await dismiss();
    expect(modals()).toHaveLength(0);
  });

  test('asks first when it holds typed text', async () => {
    const { database } = await editProfile();
    await fill('Name', 'Ana Lima');
    await dismiss();
    expect(screen.getByText('Discard your changes?')).toBeVisible();
    await press('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana Lima');

    await dismiss();
    await press('Discard');
    expect(modals()).toHaveLength(0);
    expect(database.updateProfile).not.toHaveBeenCalled();
  });

  test('stays until its request has an answer', async () => {
    let fail;
    const { database } = await editProfile();
    database.updateProfile.mockReturnValueOnce(new Promise((_, reject) => (fail = reject)));
    await press('Save');
    await dismiss();
    expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();

    await settle(() => fail(new Failed({ reason: 'no_reply' })));
    expect(screen.getByText(/The server did not answer/)).toBeVisible();
    await dismiss();
    expect(modals()).toHaveLength(0);
  });
});

test('a sheet opened from a sheet shares its modal, and gives way to it as it was', async () => {
  await launch();
  await press('Bay A1, free, 14:30 to midnight');
  await press('2 h', 'radio');
  const [{ instance }] = modals();

  await settle(() =>
    fireEvent.press(within(modals()[0]).getByLabelText('Choose a day'), { nativeEvent: {} }),
  );
  expect(modals().map((modal) => modal.instance === instance)).toEqual([true]);
  expect(screen.queryByRole('button', { name: 'Confirm reservation' })).toBeNull();

  await press('Close');
  expect(modals().map((modal) => modal.instance === instance)).toEqual([true]);
  expect(screen.getByText('Today 14:30 – 16:30')).toBeVisible();
});

test('a sheet slides on the native thread', async () => {
  const timing = jest.spyOn(Animated, 'timing');
  await editProfile();
  expect(timing.mock.lastCall[1]).toMatchObject({ toValue: 0, useNativeDriver: true });
});

describe('a toast that is shown while a sheet is open', () => {
  beforeEach(async () => {
    await editProfile();
    await settle(() => showToast('A slot is held for you'));
  });

  test('renders only inside the modal', () => {
    expect(within(modals()[0]).getByText('A slot is held for you')).toBeVisible();
    expect(screen.getAllByText('A slot is held for you')).toHaveLength(1);
  });

  test('stays visible after the sheet closes', async () => {
    await press('Close');
    await passTime(SECOND);
    expect(modals()).toHaveLength(0);
    expect(screen.getByText('A slot is held for you')).toBeVisible();
  });
});

test('a confirmation can be cancelled while its consequence is still loading', async () => {
  const destination = { name: 'Charger', params: { chargerId: 'c1' } };
  const { database } = await launch({ mode: 'manage', destination });
  database.isSilent = true;
  await press('Deactivate charger');
  expect(screen.getByRole('button', { name: 'Deactivate' })).toBeDisabled();
  await press('Cancel');
  expect(modals()).toHaveLength(0);
});
