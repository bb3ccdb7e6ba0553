import { printAsync } from 'expo-print';
import { initializeAuth } from 'firebase/auth';

import { deviceStorage } from '@/services/deviceStorage';
import { openFirebase } from '@/services/firebase';
import { print } from '@/services/paperwork';
import { prepareQrDecoder } from '@/services/qrDecoder';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('firebase/app', () => ({ initializeApp: () => 'app' }));
jest.mock('firebase/firestore', () => ({ getFirestore() {} }));
jest.mock('firebase/functions', () => ({ getFunctions() {} }));
jest.mock('firebase/auth', () => ({
  initializeAuth: jest.fn(),
  getReactNativePersistence: (storage) => ({ storage }),
}));
jest.mock('barcode-detector', () => {
  throw new Error('Only a browser needs this');
});

test('a sign-in is kept in the phone’s storage', () => {
  openFirebase({ projectId: 'demo-app' }, 'us-central1');
  expect(initializeAuth).toHaveBeenCalledWith('app', { persistence: { storage: deviceStorage } });
});

test('a phone reads QR codes without loading the browser’s decoder', async () => {
  await expect(prepareQrDecoder()).resolves.toBeUndefined();
});

test('a print dialog that was closed is no failure, but a failed print is', async () => {
  jest
    .mocked(printAsync)
    .mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' })
    .mockRejectedValueOnce(new Error('No printer'));
  await expect(print('<p>Poster</p>')).resolves.toBeUndefined();
  await expect(print('<p>Poster</p>')).rejects.toThrow('No printer');
});
