import { emulators } from '../firebase.dev.json';

export const PROJECT_ID = 'demo-plugturn';
export const REGION = 'us-central1';
export const LOOPBACK = '127.0.0.1';

/** A whole stack moves by one offset, so the app can work out every port from its own. */
export const portsAt = (offset: number) => ({
  app: 8081 + offset,
  auth: emulators.auth.port + offset,
  firestore: emulators.firestore.port + offset,
  firestoreSocket: emulators.firestore.websocketPort + offset,
  functions: emulators.functions.port + offset,
  hub: emulators.hub.port + offset,
  logging: emulators.logging.port + offset,
  eventarc: emulators.eventarc.port + offset,
  tasks: emulators.tasks.port + offset,
  inspector: 9339 + offset,
  smtp: 2525 + offset,
  mailbox: 8025 + offset,
});

export type Ports = ReturnType<typeof portsAt>;
