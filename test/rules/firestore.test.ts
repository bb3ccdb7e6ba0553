import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { LOOPBACK } from '../../dev/addresses';
import { book } from '../../dev/sandbox/Condo';
import { currentPorts } from '../../dev/stack/ports';
import { fieldOverrides } from '../../firestore.indexes.json';
import {
  ADMIN,
  ANYONE,
  APPROVED,
  NOBODY,
  OWNER,
  OWNER_AND_ADMIN,
  castOf,
} from '../server/support/cast';
import { dump } from '../server/support/invariants';
import { newWorld } from '../server/support/scenario';
import { at } from '../support/time';

/** Who may get Ana's document, list by her condominium, and list by her uid. */
const READERS = {
  users: [OWNER, NOBODY, NOBODY],
  condominiums: [APPROVED, NOBODY, NOBODY],
  rules: [APPROVED, NOBODY, NOBODY],
  stations: [APPROVED, APPROVED, NOBODY],
  chargers: [APPROVED, APPROVED, NOBODY],
  occupancy: [APPROVED, APPROVED, NOBODY],
  inviteCodes: [ADMIN, ADMIN, NOBODY],
  chargerCodes: [ADMIN, ADMIN, NOBODY],
  activity: [ADMIN, ADMIN, NOBODY],
  memberships: [OWNER_AND_ADMIN, ADMIN, OWNER],
  reservations: [OWNER_AND_ADMIN, ADMIN, OWNER],
  queueEntries: [OWNER_AND_ADMIN, ADMIN, OWNER],
  blocks: [OWNER_AND_ADMIN, ADMIN, OWNER],
  problems: [OWNER_AND_ADMIN, ADMIN, OWNER],
  notifications: [OWNER, NOBODY, OWNER],
  deviceTokens: [NOBODY, NOBODY, NOBODY],
  emailCodes: [NOBODY, NOBODY, NOBODY],
  rateLimits: [NOBODY, NOBODY, NOBODY],
  jobs: [NOBODY, NOBODY, NOBODY],
};

let world, environment, clients, stored;

const clientWith = (token) => {
  const { uid, ...claims } = token ?? {};
  return (
    token ? environment.authenticatedContext(uid, claims) : environment.unauthenticatedContext()
  ).firestore();
};

beforeAll(async () => {
  setLogLevel('silent');
  const projectId = `demo-${randomUUID()}`;
  world = await newWorld(projectId);
  const { sandbox, condo, ana, bruno, c1, miss, queue } = world;
  const cast = await castOf(world);
  await condo.setRules({ noShowLimit: 1 });
  await ana.call('registerDevice', { token: 'phone', platform: 'ios' });
  await ana.call('requestEmailCode', ana);
  await book(ana, c1, at('Wed 18:00'));
  await queue(ana, 'Thu 12:00', { connector: 'gbt' });
  await ana.call('reportProblem', { ...(await miss(ana, c1, '10:00')), kind: 'dispute' });
  await bruno.call('cancelReservation', await book(bruno, c1, at('18:00')));
  stored = await dump(sandbox);

  const firestore = {
    host: LOOPBACK,
    port: currentPorts().firestore,
    rules: readFileSync('firestore.rules', 'utf8'),
  };
  environment = await initializeTestEnvironment({ projectId, firestore });
  clients = Object.fromEntries(
    Object.entries(cast).map(([role, { token }]) => [role, clientWith(token)]),
  );
});

afterAll(() => Promise.all([environment.cleanup(), world.sandbox.close()]));

const isAllowed = (operation) =>
  operation.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

async function whoMay(operate) {
  const verdicts = await Promise.all(ANYONE.map((role) => isAllowed(operate(clients[role]))));
  return ANYONE.filter((_, index) => verdicts[index]);
}

function sampleOf(collection) {
  const { condoId, ana } = world;
  const isHere = (each) =>
    (collection === 'condominiums' ? each.id : (each.condoId ?? condoId)) === condoId;
  return stored[collection].find(
    (each) => isHere(each) && (each.userId ?? each.authId ?? ana.uid) === ana.uid,
  );
}

test('every collection that the server writes or the rules name has a row', () => {
  const named = [
    ...readFileSync('firestore.rules', 'utf8').matchAll(/match \/(\w+)\/\{\w+\} /g),
  ].map(([, name]) => name);
  expect([...new Set([...Object.keys(stored), ...named])].sort()).toEqual(
    Object.keys(READERS).sort(),
  );
});

test('every collection whose documents expire has a TTL policy', () => {
  const expiring = Object.keys(stored).filter((collection) => 'expiresAt' in stored[collection][0]);
  expect(
    fieldOverrides.filter(({ ttl }) => ttl).map(({ collectionGroup }) => collectionGroup),
  ).toEqual(expiring.sort());
});

describe.each(Object.entries(READERS))('%s', (collection, readers) => {
  test('is read by those that it is for', async () => {
    const list = (field, value) =>
      whoMay((db) => db.collection(collection).where(field, '==', value).get());
    expect([
      await whoMay((db) => db.doc(sampleOf(collection).path).get()),
      await list('condoId', world.condoId),
      await list('userId', world.ana.uid),
    ]).toEqual(readers);
    expect(await whoMay((db) => db.collection(collection).get())).toEqual(NOBODY);
  });

  test('is created, changed at will and deleted by no client', async () => {
    const { path, ...fields } = sampleOf(collection);
    expect(await whoMay((db) => db.collection(collection).doc('new').set(fields))).toEqual(NOBODY);
    expect(await whoMay((db) => db.doc(path).update({ role: 'admin' }))).toEqual(NOBODY);
    expect(await whoMay((db) => db.doc(path).delete())).toEqual(NOBODY);
  });
});

test.each([
  ['users', { name: 'Ana Prado', plate: 'ABC1D23', language: 'pt', 'toggles.email': false }, OWNER],
  ['users', { plate: null, name: 'ã'.repeat(80) }, OWNER],
  ['users', { name: 'x'.repeat(81) }, NOBODY],
  ['users', { name: '  ' }, NOBODY],
  ['users', { plate: 'x'.repeat(17) }, NOBODY],
  ['users', { language: 'xx' }, NOBODY],
  ['users', { 'toggles.email': 'yes' }, NOBODY],
  ['users', { 'toggles.premium': true }, NOBODY],
  ['users', { email: 'helena@example.com' }, NOBODY],
  ['users', { emailConfirmed: false }, NOBODY],
  ['users', { sessionCutoff: 1 }, NOBODY],
  ['notifications', { readAt: 'now' }, NOBODY],
  ['notifications', { readAt: new Date(0), title: 'Mine' }, NOBODY],
  ['notifications', { readAt: new Date(0) }, OWNER],
])('%s: %j is written by %j', async (collection, changes, writers) => {
  expect(await whoMay((db) => db.doc(sampleOf(collection).path).update(changes))).toEqual(writers);
});

test('nobody makes their own profile or membership, and without a profile nothing is read', async () => {
  const db = clientWith({ ...world.ana.token, uid: 'stranger' });
  const { path: _, ...membership } = {
    ...sampleOf('memberships'),
    userId: 'stranger',
    status: 'pending',
  };
  expect(await isAllowed(db.doc('users/stranger').get())).toBe(true);
  expect(await isAllowed(db.doc('users/stranger').set({ name: 'Stranger' }))).toBe(false);
  expect(await isAllowed(db.doc(`memberships/${world.condoId}_stranger`).set(membership))).toBe(
    false,
  );
  expect(
    await isAllowed(db.collection('memberships').where('userId', '==', 'stranger').get()),
  ).toBe(false);
});

test('a member learns that they have no block, but nothing of a neighbour’s', async () => {
  expect(await whoMay((db) => db.doc(`blocks/${world.condoId}_${world.bruno.uid}`).get())).toEqual([
    'member',
  ]);
});

test('what a member reads holds no neighbour’s id or name, and neither code', () => {
  const { ana, condo, c1 } = world;
  const shared = Object.keys(READERS).filter((collection) => READERS[collection][0] === APPROVED);
  expect(JSON.stringify(shared.map((collection) => stored[collection]))).not.toMatch(
    new RegExp([ana.uid, ana.name, condo.inviteCode, c1.code].join('|')),
  );
});

test('a session from before the cut-off reads and writes nothing', async () => {
  const { sandbox, newMembers, condoId } = world;
  const [{ uid }] = await newMembers(1);
  await sandbox.server.store.ref(['users', uid]).update({ sessionCutoff: 100 });
  const accessOf = (auth_time, sign_in_provider) => {
    const db = clientWith({ uid, auth_time, firebase: { sign_in_provider } });
    const user = db.doc(`users/${uid}`);
    return Promise.all(
      [user.get(), user.update({ name: 'New' }), db.doc(`rules/${condoId}`).get()].map(isAllowed),
    );
  };
  expect(await accessOf(99, 'custom')).toEqual([false, false, false]);
  expect(await accessOf(100, 'password')).toEqual([false, false, false]);
  expect(await accessOf(100, 'custom')).toEqual([true, true, true]);
  expect(await accessOf(101, 'password')).toEqual([true, true, true]);
});
