import { format } from 'node:util';

import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open() {} },
}));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => crypto.getRandomValues(bytes) }));
jest.mock('expo-notifications', () => jest.requireActual('./notifications'));
jest.mock('expo-localization', () => ({
  useLocales: () => [{ languageCode: 'en', languageTag: 'en-GB', currencyCode: 'BRL' }],
  useCalendars: () => [{ timeZone: 'America/Sao_Paulo' }],
}));

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

// A warning, such as React's about an update outside `act`, fails the test that caused it.
const logged = [];
beforeEach(() => {
  for (const level of ['error', 'warn'] as const) {
    jest.spyOn(console, level).mockImplementation((...parts) => logged.push(format(...parts)));
  }
});
afterEach(() => expect(logged.splice(0)).toEqual([]));
