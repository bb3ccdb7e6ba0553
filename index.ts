import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { requireSettings } from '@domain/settings';

import { App } from '@/App';
import { startBugsnag } from '@/services/bugsnag';
import { firebaseServices, openFirebase } from '@/services/firebase';

// Expo replaces each of these at build time, so they have to be spelled out.
const settings = requireSettings({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_FIREBASE_REGION: process.env.EXPO_PUBLIC_FIREBASE_REGION,
  EXPO_PUBLIC_BUGSNAG_API_KEY: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
});

const crashes = startBugsnag(settings.EXPO_PUBLIC_BUGSNAG_API_KEY);
const firebase = openFirebase(
  {
    apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
  },
  settings.EXPO_PUBLIC_FIREBASE_REGION,
);
const services = { ...firebaseServices(firebase), crashes };

registerRootComponent(() => createElement(App, { services }));
