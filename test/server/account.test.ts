import { Condo, book } from '../../dev/sandbox/Condo';
import { copyProfileToMemberships } from '../../functions/src/accounts/profile';
import { runInvocation } from '../../functions/src/engine/invocation';
import { at } from '../support/time';
import { Crash, crashAfterCommits } from './support/faults';
import { dump } from './support/invariants';
import { outcome, scenario } from './support/scenario';

async function changeProfile(sandbox, { uid }, changes) {
  await sandbox.server.store.ref(['users', uid]).update(changes);
  await runInvocation(sandbox.server, (work) => copyProfileToMemberships(work, uid));
}

/** Leaves something of Ana's in every collection that can hold it. */
async function liveFully({ sandbox, condo, helena, ana, bruno, c1, c2, miss, queue }) {
  await changeProfile(sandbox, ana, { plate: 'ANA3B45' });
  await ana.call('registerDevice', { token: 'phone', platform: 'ios' });
  await ana.call('requestEmailCode', ana);
  const office = await Condo.register(ana, { name: 'Office' });
  await office.admit(bruno);
  await ana.call('setRole', { condoId: office.condoId, userId: bruno.uid, role: 'admin' });

  await condo.setRules({ noShowLimit: 1, maxPerDayPerUser: 5, maxActiveFuturePerUser: 5 });
  await helena.call('cancelReservation', {
    ...(await book(ana, c1, at('12:00'))),
    reason: 'Ana Souza asked',
  });
  const future = await book(ana, c1, at('Wed 18:00'));
  const active = await book(ana, c2, at('09:00'), 240);
  await ana.call('checkIn', { ...active, code: c2.code });
  await queue(ana, 'Thu 12:00', { connector: 'gbt' });
  await ana.call('reportProblem', {
    ...(await miss(ana, c1, '10:00')),
    kind: 'dispute',
    note: 'Mine is ANA3B45',
  });
  return { future, active };
}

async function tracesOf({ uid }, sandbox) {
  const personal = new RegExp(`${uid}|Ana Souza|ana@example|ANA3B45`);
  const documents = Object.values(await dump(sandbox)).flat();
  const accounts = (await sandbox.server.auth.listUsers()).users.map((user) => ({
    ...user,
    path: 'auth',
  }));
  const traces = [...documents, ...accounts].filter((each) => personal.test(JSON.stringify(each)));
  return [...new Set(traces.map(({ path }) => path.split('/')[0]))];
}

scenario(
  'a changed name or plate reaches the administrator',
  async ({ sandbox, ana, membership }) => {
    await changeProfile(sandbox, ana, { name: 'Ana Prado', plate: 'NEW1A23' });
    expect(await membership(ana)).toMatchObject({ name: 'Ana Prado', plate: 'NEW1A23' });
  },
);

scenario(
  'a deleted account leaves no trace, and its reservations stay for the statistics',
  async (world) => {
    const { sandbox, ana, c1, reservation, all } = world;
    const { future, active } = await liveFully(world);
    expect(await tracesOf(ana, sandbox)).toHaveLength(11);

    await ana.call('deleteAccount', {});
    expect(await tracesOf(ana, sandbox)).toEqual([]);
    expect((await all('reservations')).map(({ userId }) => userId)).toEqual(
      Array(4).fill('deleted'),
    );
    expect([(await reservation(future)).status, (await reservation(active)).status]).toEqual([
      'cancelled',
      'completed',
    ]);
    expect(await outcome(ana.call('ensureProfile', { name: 'Ghost' }))).toBe('signed_out');
    expect(await outcome(book(ana, c1, at('20:00')))).toBe('no_profile');
  },
);

scenario('a deletion erases the account once', async ({ sandbox, ana, all }) => {
  const deleteUser = jest.spyOn(sandbox.server.auth, 'deleteUser');
  await ana.call('deleteAccount', {});
  expect(deleteUser).toHaveBeenCalledTimes(1);
  expect(await all('jobs')).toEqual([]);
});

const RESUMPTIONS = {
  'the person': ({ ana }) => ana.call('deleteAccount', {}),
  'scheduled work': ({ sandbox }) => sandbox.passTo(at('10:16')),
};

for (const [commits, finisher] of [
  [1, 'the person'],
  [1, 'scheduled work'],
  [4, 'the person'],
]) {
  scenario(
    `a deletion that dies after commit ${commits} is finished by ${finisher}`,
    async (world) => {
      const { sandbox, ana } = world;
      await liveFully(world);
      const dying = sandbox.as(ana.token, crashAfterCommits(commits, sandbox.server));
      await expect(dying.call('deleteAccount', {})).rejects.toThrow(Crash);
      expect(await tracesOf(ana, sandbox)).toContain('auth');
      expect(await outcome(ana.call('ensureProfile', { name: 'Ghost' }))).toBe('signed_out');
      await RESUMPTIONS[finisher](world);
      expect(await tracesOf(ana, sandbox)).toEqual([]);
    },
  );
}

scenario(
  'signing in by code during an interrupted deletion brings nothing back',
  async ({ sandbox, ana }) => {
    await expect(
      sandbox.as(ana.token, crashAfterCommits(1, sandbox.server)).call('deleteAccount', {}),
    ).rejects.toThrow(Crash);
    await sandbox.as(null).call('requestEmailCode', ana);
    await sandbox
      .as(null)
      .call('verifyEmailCode', { ...ana, code: sandbox.sentMail.at(-1).subject.slice(0, 6) });
    await sandbox.passTo(at('09:01'));
    expect(await tracesOf(ana, sandbox)).toEqual([]);
  },
);
