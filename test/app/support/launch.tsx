import { renderAsync } from '@testing-library/react-native';

import { App } from '@/App';
import { enterCondominium } from '@/navigation/enter';
import { deviceStorage } from '@/services/deviceStorage';
import { Failed } from '@/services/failure';
import { useChoices } from '@/stores/choices';
import { useConnection } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { hideToast } from '@/stores/toast';

import { settle } from './actions';
import { MemoryDatabase } from './MemoryDatabase';
import {
  aCharger,
  aCondominium,
  aMembership,
  aStation,
  aUser,
  someRules,
} from '../../support/records';
import { at } from '../../support/time';

/** A reply for `launch`. */
export const refusing = (failure) => jest.fn(() => Promise.reject(new Failed(failure)));

export const requestsTo = ({ call }, name) =>
  call.mock.calls.filter(([called]) => called === name).map(([, request]) => request);

/**
 * The whole app, with Ana signed in at Jacaranda Court. `documents` replaces whole collections,
 * `replies` answers callables by name, `stored` is in the phone's storage beforehand, and
 * `destination` is a screen to open.
 */
export async function launch({
  now = at('14:20'),
  userId = 'ana',
  condoId = 'jacaranda',
  mode = 'book',
  documents = {},
  replies = {},
  destination = undefined,
  isSilent = false,
  stored = {},
  ...otherServices
} = {}) {
  jest.setSystemTime(now);
  await deviceStorage.clear();
  await deviceStorage.multiSet(Object.entries(stored));
  hideToast();
  useChoices.setState(useChoices.getInitialState());
  useConnection.setState(useConnection.getInitialState());
  useSession.setState({ userId, condoId, mode });

  const services = {
    database: new MemoryDatabase({
      users: [aUser()],
      memberships: [aMembership({ role: mode === 'manage' ? 'admin' : 'member' })],
      condominiums: [aCondominium()],
      rules: [someRules()],
      stations: [aStation()],
      chargers: [aCharger(), aCharger({ id: 'c2', label: 'Bay A2', powerKw: 11 })],
      ...documents,
    }),
    call: jest.fn(async (name, request) =>
      ({ serverTime: () => ({ now: Date.now() }), ...replies })[name]?.(request),
    ),
    auth: {
      onUser: () => () => {},
      signIn: jest.fn(async () => {}),
      signUp: jest.fn(async () => {}),
      signInWithToken: jest.fn(async () => {}),
      signOut: jest.fn(async () => void useSession.setState({ userId: null, condoId: null })),
    },
    ...otherServices,
  };

  services.database.isSilent = isSilent;
  await renderAsync(<App services={services} />);
  await settle();
  if (destination) await settle(() => enterCondominium(condoId, mode, destination));
  return services;
}
