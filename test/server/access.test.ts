import { requests } from '@domain/contract/requests';

import { book } from '../../dev/sandbox/Condo';
import { ZONE, at } from '../support/time';
import { ADMIN, ANYONE, APPROVED, OWNER, OWNER_AND_ADMIN, SIGNED_IN, castOf } from './support/cast';
import { dump } from './support/invariants';
import { newWorld, outcome, refusal, scenario } from './support/scenario';

const ACCESS = {
  serverTime: ANYONE,
  requestEmailCode: ANYONE,
  verifyEmailCode: ANYONE,
  ensureProfile: SIGNED_IN,
  deleteAccount: SIGNED_IN,
  registerDevice: SIGNED_IN,
  unregisterDevice: SIGNED_IN,
  registerCondominium: SIGNED_IN,
  joinWithCode: SIGNED_IN,
  leaveCondominium: ['pending', 'removed', ...APPROVED],
  createReservation: APPROVED,
  smartProposals: APPROVED,
  identifyCharger: APPROVED,
  bookAndCheckIn: APPROVED,
  joinQueue: APPROVED,
  cancelReservation: OWNER_AND_ADMIN,
  editReservation: OWNER,
  checkIn: OWNER,
  checkOut: OWNER,
  extendReservation: OWNER,
  moveReservation: OWNER,
  reportProblem: OWNER,
  acceptOffer: OWNER,
  declineOffer: OWNER,
  leaveQueue: OWNER,
  updateCondominium: ADMIN,
  closeCondominium: ADMIN,
  updateRules: ADMIN,
  setEnergyPrice: ADMIN,
  regenerateInviteCode: ADMIN,
  decideMembership: ADMIN,
  approveMembers: ADMIN,
  removeMember: ADMIN,
  setRole: ADMIN,
  setUnit: ADMIN,
  saveStation: ADMIN,
  saveCharger: ADMIN,
  addChargers: ADMIN,
  replaceChargerCode: ADMIN,
  closeCharger: ADMIN,
  reopenCharger: ADMIN,
  resolveProblem: ADMIN,
  endReservation: ADMIN,
  excuseNoShow: ADMIN,
  liftBlock: ADMIN,
  usageReport: ADMIN,
  demandProfile: ADMIN,
};

/** Gives a well-formed request for any callable, about Ana and her things. */
async function requestsAbout({ ana, c1, about, queue, all }) {
  const made = await book(ana, c1, at('09:15'));
  await ana.call('reportProblem', { ...made, kind: 'broken' });
  const [{ id: problemId }] = await all('problems');
  const fields = {
    ...{ ...c1, ...about(ana), ...made, ...(await queue(ana, '12:00')), problemId },
    ...{ requestId: 'request', closureId: 'closure', token: 'phone', platform: 'ios' },
    ...{
      name: 'Name',
      email: 'someone@example.com',
      location: 'B1',
      reason: 'Reason',
      kind: 'broken',
    },
    ...{ type: 'commercial', city: 'City', timeZone: ZONE, currency: 'EUR', month: '2027-06' },
    ...{ decision: 'approve', role: 'admin', rules: { blockDays: 1 }, userIds: [ana.uid] },
    ...{ start: at('Wed 10:00'), end: at('Wed 12:00'), durationMin: 60 },
    ...{ earliestStart: at('Wed 10:00'), latestStart: at('Wed 11:00'), latestEnd: at('Wed 12:00') },
    chargers: [{ chargerId: 'new', label: 'New' }],
  };
  return (name) => ({ ...fields, ...(name === 'joinWithCode' && { code: 'ABCD2345' }) });
}

const isDenial = (answer) => ['unauthenticated', 'permission-denied'].includes(answer?.code);
const snapshot = async (sandbox) => JSON.stringify(await dump(sandbox));

test('every callable has a row in the matrix', () => {
  expect(Object.keys(ACCESS).sort()).toEqual(Object.keys(requests).sort());
});

describe('whoever a callable is not for', () => {
  let world, cast, requestFor, before;
  beforeAll(async () => {
    world = await newWorld();
    cast = await castOf(world);
    requestFor = await requestsAbout(world);
    before = await snapshot(world.sandbox);
  });
  afterAll(() => world.sandbox.close());

  test.each(Object.entries(ACCESS))('is denied %s, and changes nothing', async (name, allowed) => {
    for (const role of ANYONE.filter((each) => !allowed.includes(each))) {
      const { code } = (await refusal(cast[role].call(name, requestFor(name)))) ?? {};
      expect([role, code]).toEqual([
        role,
        role === 'signedOut' ? 'unauthenticated' : 'permission-denied',
      ]);
    }
    expect(await snapshot(world.sandbox)).toBe(before);
  });
});

const CALLABLES_WITHOUT_PROFILE = [
  'serverTime',
  'requestEmailCode',
  'verifyEmailCode',
  'ensureProfile',
  'deleteAccount',
];
const INVALID_PROFILES = {
  signed_out: { sessionCutoff: Number.MAX_SAFE_INTEGER },
  no_profile: { name: '' },
};

for (const [reason, profileChanges] of Object.entries(INVALID_PROFILES)) {
  scenario(
    `every callable that needs a profile refuses with ${reason}, and changes nothing`,
    async (world) => {
      const { sandbox, helena, ana } = world;
      const requestFor = await requestsAbout(world);
      for (const { uid } of [helena, ana])
        await sandbox.server.store.ref(['users', uid]).update(profileChanges);
      const before = await snapshot(sandbox);
      for (const name of Object.keys(ACCESS).filter(
        (each) => !CALLABLES_WITHOUT_PROFILE.includes(each),
      )) {
        for (const caller of [helena, ana]) {
          expect([name, await outcome(caller.call(name, requestFor(name)))]).toEqual([
            name,
            reason,
          ]);
        }
      }
      expect(await snapshot(sandbox)).toBe(before);
    },
  );
}

/** These change who is who, so each gets a building of its own. */
const UNSETTLING = ['deleteAccount', 'leaveCondominium', 'removeMember'];
const HARMLESS = Object.keys(ACCESS).filter((name) => !UNSETTLING.includes(name));

for (const names of [HARMLESS, ...UNSETTLING.map((name) => [name])]) {
  scenario(`whoever ${names.length > 1 ? 'a callable' : names} is for is let in`, async (world) => {
    const [cast, requestFor] = [await castOf(world), await requestsAbout(world)];
    const shutOut = [];
    for (const name of names) {
      for (const role of ACCESS[name]) {
        const answer = await refusal(cast[role].call(name, requestFor(name)));
        if (isDenial(answer) || (answer && !answer.reason)) shutOut.push({ name, role, answer });
      }
    }
    expect(shutOut).toEqual([]);
  });
}

const MALFORMED = [{ deep: { er: 1 } }, [[]], -1, 1e300, NaN, 'x'.repeat(5000)];
const MALFORMED_IDS = ['', 'a/b', '..', '__id__', 7, null];

scenario(
  'malformed input to any field of any callable is refused by name, and changes nothing',
  async (world) => {
    const requestFor = await requestsAbout(world);
    const before = await snapshot(world.sandbox);
    const letThrough = [];
    for (const [name, schema] of Object.entries(requests)) {
      const variants = Object.keys(schema.entries).flatMap((field) =>
        [...MALFORMED, ...(field.endsWith('Id') ? MALFORMED_IDS : [])].map((value) => [
          field,
          { ...requestFor(name), [field]: value },
        ]),
      );
      for (const [field, request] of [['request', 'text'], ...variants]) {
        const answer = await refusal(world.helena.call(name, request));
        if (answer?.code !== 'invalid-argument' || !answer.field)
          letThrough.push({ name, field, value: request[field], answer });
      }
    }
    expect(letThrough).toEqual([]);
    expect(await snapshot(world.sandbox)).toBe(before);
  },
);

scenario('an id that names nothing is refused, and changes nothing', async (world) => {
  const requestFor = await requestsAbout(world);
  const before = await snapshot(world.sandbox);
  for (const [name, schema] of Object.entries(requests)) {
    for (const field of ['condoId', 'reservationId', 'entryId', 'problemId', 'userId']) {
      if (!(field in schema.entries)) continue;
      const answer = await refusal(
        world.helena.call(name, { ...requestFor(name), [field]: 'nothing' }),
      );
      expect(`${name} ${field} ${answer?.reason}`).toMatch(/ not_(found|member)$/);
    }
  }
  expect(await snapshot(world.sandbox)).toBe(before);
});
