import { Condo, book } from '../../dev/sandbox/Condo';
import { runSweep } from '../../functions/src/engine/sweep';
import { at, justBefore } from '../support/time';
import { interruptedBy } from './support/faults';
import { interleaveCalls } from './support/locks';
import { outcome, outcomes, scenario } from './support/scenario';

scenario(
  'of 50 members who ask for one slot at once, one gets it',
  async ({ c1, newMembers, all }) => {
    const members = await newMembers(50);
    const results = await outcomes(members.map((member) => book(member, c1, at('18:00'))));
    expect(results).toEqual(['ok', ...Array(49).fill('overlap')]);
    expect(await all('reservations')).toHaveLength(1);
  },
);

scenario(
  '50 members who ask for different slots at once all get them',
  async ({ condo, station, c1, c2, newMembers }) => {
    const bays = [
      c1,
      c2,
      await condo.addCharger(station, 'C3'),
      await condo.addCharger(station, 'C4'),
    ];
    const bookings = (await newMembers(50)).map((member, n) =>
      book(member, bays[n % 4], at(`${10 + Math.floor(n / 4)}:00`)),
    );
    expect(await outcomes(bookings)).toEqual(Array(50).fill('ok'));
  },
);

scenario(
  'one member who asks for two chargers on one day at once gets one',
  async ({ ana, c1, c2 }) => {
    expect(await outcomes([book(ana, c1, at('10:00')), book(ana, c2, at('14:00'))])).toEqual([
      'daily_limit',
      'ok',
    ]);
  },
);

scenario(
  'one request sent twice at once, and again later, makes one reservation',
  async ({ sandbox, ana, c1, all }) => {
    const send = () =>
      ana.call('createReservation', {
        ...c1,
        requestId: 'tap',
        start: at('10:00'),
        durationMin: 60,
      });
    const replies = await Promise.all([send(), send()]);
    sandbox.now = at('10:12');
    replies.push(await send());
    const [{ id }, ...others] = await all('reservations');
    expect(others).toEqual([]);
    expect(replies).toEqual(Array(3).fill({ reservationId: id }));
  },
);

scenario(
  'a booking that a rival overtakes between its checks and its commit loses',
  async ({ sandbox, helena, ana, bruno, c1 }) => {
    await book(helena, c1, at('12:00'));
    const slow = interruptedBy(() => book(bruno, c1, at('18:30')), sandbox.server);
    expect(await outcome(book(sandbox.as(ana.token, slow), c1, at('18:00')))).toBe('overlap');
  },
);

scenario(
  'a booking in flight does not outlive its member’s removal',
  async ({ sandbox, helena, ana, c1, about }) => {
    const slow = interruptedBy(() => helena.call('removeMember', about(ana)), sandbox.server);
    expect(await outcome(book(sandbox.as(ana.token, slow), c1, at('18:00')))).toBe('not_member');
  },
);

for (const [callable, subject] of [
  ['saveCharger', 'c1'],
  ['saveStation', 'station'],
]) {
  scenario(`a booking in flight does not outlive a deactivation by ${callable}`, async (world) => {
    const { sandbox, helena, ana, c1, all } = world;
    await interleaveCalls(sandbox.server, {
      action: (server) => book(sandbox.as(ana.token, server), c1, at('18:00')),
      concurrentAction: (server) =>
        sandbox.as(helena.token, server).call(callable, { ...world[subject], active: false }),
    });
    expect(await all('reservations')).toMatchObject([
      { status: 'cancelled', endedBy: 'deactivation' },
    ]);
  });
}

scenario(
  'a check-in that commits during the no-show step wins',
  async ({ sandbox, ana, c1, reservation, membership }) => {
    const made = await book(ana, c1, at('10:00'));
    sandbox.now = justBefore('10:15');
    const slow = interruptedBy(
      () => ana.call('checkIn', { ...made, code: c1.code }),
      sandbox.server,
    );
    await runSweep({ ...slow, now: () => at('10:15') });
    expect(await reservation(made)).toMatchObject({ status: 'active' });
    expect((await membership(ana)).strikes).toEqual([]);
  },
);

scenario(
  'a check-in that races the no-show step ends in one of the two',
  async ({ sandbox, c1, reservation, membership, newMembers }) => {
    for (const [n, member] of (await newMembers(5)).entries()) {
      const made = await book(member, c1, at(`1${n * 2}:00`), 30);
      sandbox.now = justBefore(`1${n * 2}:15`);
      const [result] = await Promise.all([
        outcome(member.call('checkIn', { ...made, code: c1.code })),
        runSweep({ ...sandbox.server, now: () => sandbox.now + 1000 }),
      ]);
      const state = [
        result,
        (await reservation(made)).status,
        (await membership(member)).strikes.length,
      ];
      expect([
        ['ok', 'active', 0],
        ['check_in_closed', 'no_show', 1],
      ]).toContainEqual(state);
    }
  },
);

scenario(
  'of two administrators who leave at once, one has to stay',
  async ({ helena, ana, condoId, about }) => {
    await helena.call('setRole', { ...about(ana), role: 'admin' });
    const leaving = [helena, ana].map((admin) => admin.call('leaveCondominium', { condoId }));
    expect(await outcomes(leaving)).toEqual(['last_admin', 'ok']);
  },
);

const RESERVATION_SETUPS = {
  cancelReservation: ({ ana, c1 }) => book(ana, c1, at('18:00')),
  endReservation: ({ ana, c1, plugIn }) => plugIn(ana, c1, '10:00'),
  excuseNoShow: ({ ana, c1, miss }) => miss(ana, c1, '10:00'),
};

for (const [callable, setUpReservation] of Object.entries(RESERVATION_SETUPS)) {
  scenario(`${callable} in flight does not commit after its caller’s demotion`, async (world) => {
    const { sandbox, helena, bruno, about } = world;
    await helena.call('setRole', { ...about(bruno), role: 'admin' });
    const request = { ...(await setUpReservation(world)), reason: 'Works' };
    const firstToCommit = await interleaveCalls(sandbox.server, {
      action: (server) => sandbox.as(bruno.token, server).call(callable, request),
      concurrentAction: (server) =>
        sandbox.as(helena.token, server).call('setRole', { ...about(bruno), role: 'member' }),
    });
    expect(firstToCommit).toBe('action');
  });
}

scenario(
  'a change of the rules in flight is refused after its caller’s demotion',
  async ({ sandbox, helena, bruno, condoId, about }) => {
    await helena.call('setRole', { ...about(bruno), role: 'admin' });
    const demoteCaller = () => helena.call('setRole', { ...about(bruno), role: 'member' });
    const caller = sandbox.as(bruno.token, interruptedBy(demoteCaller, sandbox.server));
    const update = caller.call('updateRules', { condoId, rules: { blockDays: 1 } });
    expect(await outcome(update)).toBe('not_admin');
  },
);

scenario(
  'a charger that is added during its station’s deactivation has its bookings cancelled too',
  async ({ sandbox, condo, station, helena, ana, all }) => {
    const addAndBook = async () => book(ana, await condo.addCharger(station, 'C3'), at('18:00'));
    const admin = sandbox.as(helena.token, interruptedBy(addAndBook, sandbox.server));
    await admin.call('saveStation', { ...station, active: false });
    expect(await all('reservations')).toMatchObject([{ status: 'cancelled' }]);
  },
);

scenario(
  'closing a condominium is refused after a concurrent approval',
  async ({ sandbox, ana, bruno }) => {
    const { condoId, inviteCode } = await Condo.register(ana);
    await bruno.call('joinWithCode', { code: inviteCode });
    const approveBruno = () =>
      ana.call('decideMembership', { condoId, userId: bruno.uid, decision: 'approve' });
    const admin = sandbox.as(ana.token, interruptedBy(approveBruno, sandbox.server));
    expect(await outcome(admin.call('closeCondominium', { condoId }))).toBe('others_remain');
  },
);
