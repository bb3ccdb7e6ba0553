/* eslint-disable @typescript-eslint/no-require-imports -- loading the phones' SDK breaks a browser */
import type * as BrowserSdk from '@bugsnag/browser';
import type * as ExpoSdk from '@bugsnag/expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { CrashReporter } from './types';

/** Bugsnag fills in the sender's IP address wherever it does not find this. */
const WITHHELD = '[REDACTED]';

function startClient(apiKey: string): ExpoSdk.Client {
  const options = {
    apiKey,
    appVersion: Constants.expoConfig?.version,
    // Sessions carry a device id, and breadcrumbs carry addresses and what was on the screen.
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    logger: null,
  };
  if (Platform.OS !== 'web') {
    return (require('@bugsnag/expo') as typeof ExpoSdk).default.start(options);
  }
  return (require('@bugsnag/browser') as typeof BrowserSdk).default.start({
    ...options,
    collectUserIp: false,
    generateAnonymousId: false,
    trackInlineScripts: false,
  });
}

/** Reports carry the user's id and nothing else about the person. */
export function startBugsnag(apiKey: string): CrashReporter {
  const client = startClient(apiKey);
  client.addOnError((event) => {
    event.setUser(client.getUser().id ?? WITHHELD);
    event.device.id = undefined;
    // In a browser these two hold the page's address, which may hold an invite code.
    event.request = { clientIp: WITHHELD };
    event.context = undefined;
  });
  return {
    setUser: (userId) => client.setUser(userId ?? undefined),
    report: (error) => client.notify(error as ExpoSdk.NotifiableError),
  };
}
