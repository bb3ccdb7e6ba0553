import Constants from 'expo-constants';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator, httpsCallable } from 'firebase/functions';
import { Platform } from 'react-native';

import { firebaseServices, openFirebase } from '@/services/firebase';

import { PROJECT_ID, REGION, portsAt } from '../addresses';
import type { CaughtMail, DevCaller, DevCalls } from '../protocol';

/** When its connection drops, Firestore's browser transport fetches a picture from Google. */
function forbidOutsidePictures(): void {
  const policy = { httpEquiv: 'Content-Security-Policy', content: "img-src 'self' data: blob:" };
  document.head.append(Object.assign(document.createElement('meta'), policy));
}

/** The emulators run on the machine that served the app. */
export function connectToEmulators() {
  if (Platform.OS === 'web') forbidOutsidePictures();
  const origin = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  const { hostname, port } = new URL(`http://${origin}`);
  const ports = portsAt(Number(port) - portsAt(0).app);

  const firebase = openFirebase({ projectId: PROJECT_ID, apiKey: 'any' }, REGION);
  connectAuthEmulator(firebase.auth, `http://${hostname}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, hostname, ports.firestore);
  connectFunctionsEmulator(firebase.functions, hostname, ports.functions);

  const callDev: DevCaller = async (name, request) =>
    (await httpsCallable(firebase.functions, name)(request)).data as DevCalls[typeof name]['reply'];
  const readMail = async () =>
    (await (await fetch(`http://${hostname}:${ports.mailbox}`)).json()) as CaughtMail[];

  return { services: firebaseServices(firebase), callDev, readMail };
}

export type Emulators = ReturnType<typeof connectToEmulators>;
