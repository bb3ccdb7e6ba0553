import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import * as log from 'firebase-functions/logger';

import { createFunctions } from '../../functions/src/createFunctions';
import { smtpSender } from '../../functions/src/mail/smtp';
import type { Server } from '../../functions/src/server';
import { Store } from '../../functions/src/store/store';
import { LOOPBACK, REGION } from '../addresses';
import type { DevCalls } from '../protocol';
import { loggingSender, takePushes } from './loggingSender';
import { DEV_HASH_KEY, sweepUntilIdle } from '../sandbox/devServer';
import { currentPorts } from '../stack/ports';

const app = initializeApp();
const store = new Store(getFirestore(app));
const mail = smtpSender(`smtp://${LOOPBACK}:${currentPorts().smtp}`, 'Plugturn <dev@example.com>');
// The emulator's workers are separate processes, so the clock lives in a document.
const clock = store.db.doc('dev/clock');

async function connect(): Promise<Server> {
  const offset = Number((await clock.get()).get('offset') ?? 0);
  const now = () => Date.now() + offset;
  return { store, auth: getAuth(app), mail, push: loggingSender, log, hashKey: DEV_HASH_KEY, now };
}

const devCalls: {
  [N in keyof DevCalls]: (request: DevCalls[N]['request']) => Promise<DevCalls[N]['reply']>;
} = {
  async devSetClock({ now }) {
    await clock.set({ offset: typeof now === 'number' ? now - Date.now() : 0 });
    return { now: now ?? Date.now() };
  },
  devTick: async () => ({ done: await sweepUntilIdle(await connect()) }),
  devPushes: async ({ token }) => ({ now: (await connect()).now(), messages: takePushes(token) }),
};

module.exports = {
  ...createFunctions(connect, { region: REGION }),
  ...Object.fromEntries(
    Object.entries(devCalls).map(([name, answer]) => [
      name,
      onCall({ region: REGION }, ({ data }) => answer(data ?? {})),
    ]),
  ),
};
