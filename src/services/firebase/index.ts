import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { browserLocalPersistence, getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { Platform } from 'react-native';

import { deviceStorage } from '../deviceStorage';
import type { Services } from '../types';
import { firebaseAuthentication } from './authentication';
import { firebaseCaller } from './caller';
import { firebaseDatabase } from './database';

export function openFirebase(options: FirebaseOptions, region: string) {
  const app = initializeApp(options);
  const persistence =
    Platform.OS === 'web' ? browserLocalPersistence : getReactNativePersistence(deviceStorage);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, region),
  };
}

export const firebaseServices = (firebase: ReturnType<typeof openFirebase>): Services => ({
  auth: firebaseAuthentication(firebase.auth),
  call: firebaseCaller(firebase.functions, firebase.auth),
  database: firebaseDatabase(firebase.firestore),
});
