import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp, type App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { ReplyOf } from '@domain/contract/replies';
import type { CallableName, RequestOf } from '@domain/contract/requests';
import { SECOND, type Instant } from '@domain/time/units';

import { DEV_HASH_KEY, sweepUntilIdle } from './devServer';
import { dispatch } from '../../functions/src/calls/dispatch';
import type { Token } from '../../functions/src/calls/handler';
import type { Mail, Server } from '../../functions/src/server';
import { Store } from '../../functions/src/store/store';
import { LOOPBACK, PROJECT_ID } from '../addresses';
import { TEST_PASSWORD } from '../logins';
import { currentPorts } from '../stack/ports';

export interface Caller {
  call<N extends CallableName>(name: N, request: RequestOf<N>): Promise<ReplyOf<N>>;
}

export interface Person extends Caller {
  uid: string;
  name: string;
  email: string;
  token: Token;
}

export const tokenFor = (uid: string, provider = 'password'): Token => ({
  uid,
  auth_time: Math.floor(Date.now() / SECOND),
  firebase: { sign_in_provider: provider, identities: {} },
});

/** The real server code in this process, on the running emulators, with a clock that stands still. */
export class Sandbox {
  readonly server: Server;
  readonly sentMail: Mail[] = [];
  /** What the server logged as an error. */
  readonly errors: object[] = [];
  private readonly app: App;

  constructor(
    public now: Instant,
    private readonly projectId = PROJECT_ID,
  ) {
    const ports = currentPorts();
    process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK}:${ports.firestore}`;
    process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK}:${ports.auth}`;
    process.env.METADATA_SERVER_DETECTION = 'none';
    this.app = initializeApp({ projectId }, randomUUID());
    this.server = {
      store: new Store(getFirestore(this.app)),
      auth: getAuth(this.app),
      mail: { send: async (mail) => void this.sentMail.push(mail) },
      log: { info() {}, error: (event, details) => this.errors.push({ event, ...details }) },
      hashKey: DEV_HASH_KEY,
      now: () => this.now,
    };
  }

  /** A null token is a signed-out visitor. */
  as(token: Token | null, server = this.server, ip = LOOPBACK): Caller {
    return { call: (name, request) => dispatch(server, name, request, { token, ip }) };
  }

  /** Someone with an account, a profile and `TEST_PASSWORD`. */
  async signUp(name: string, email = `${randomUUID()}@example.com`, emailVerified = true) {
    const { uid } = await this.server.auth.createUser({
      email,
      emailVerified,
      password: TEST_PASSWORD,
    });
    const token = tokenFor(uid);
    const person: Person = { uid, name, email, token, ...this.as(token) };
    await person.call('ensureProfile', { name });
    return person;
  }

  /** Moves the clock, and runs the scheduled work that has become due. */
  async passTo(now: Instant): Promise<void> {
    this.now = now;
    await sweepUntilIdle(this.server);
  }

  async wipe(): Promise<void> {
    const { firestore, auth } = currentPorts();
    const project = `emulator/v1/projects/${this.projectId}`;
    for (const path of [
      `${firestore}/${project}/databases/(default)/documents`,
      `${auth}/${project}/accounts`,
    ]) {
      const response = await fetch(`http://${LOOPBACK}:${path}`, { method: 'DELETE' });
      if (!response.ok) throw new Error(`The emulator kept its data: ${await response.text()}`);
    }
  }

  async close(): Promise<void> {
    await this.server.store.db.terminate();
    await deleteApp(this.app);
  }
}
