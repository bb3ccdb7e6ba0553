import { book } from '../../dev/sandbox/Condo';
import { at, justBefore } from '../support/time';
import { outcome, refusal, scenario } from './support/scenario';

const BLOCK_END = '2027-06-17 10:15';

async function missThree({ ana, c1, miss }) {
  return [
    await miss(ana, c1, '10:00'),
    await miss(ana, c1, 'Wed 10:00'),
    await miss(ana, c1, 'Thu 10:00'),
  ];
}

scenario(
  'the third no-show blocks new bookings until its end date, and no longer',
  async (world) => {
    const { sandbox, ana, c1, topicsOf, queue } = world;
    await missThree(world);
    const blocked = { code: 'failed-precondition', reason: 'blocked', at: at(BLOCK_END) };
    expect(await refusal(book(ana, c1, at('Fri 10:00')))).toEqual(blocked);
    expect(await refusal(queue(ana, 'Thu 20:00'))).toEqual(blocked);
    expect(await topicsOf(ana)).toEqual(['no_show', 'no_show', 'blocked', 'no_show']);
    sandbox.now = justBefore(BLOCK_END);
    expect(await outcome(book(ana, c1, at('2027-06-18 10:00')))).toBe('blocked');
    sandbox.now = at(BLOCK_END);
    expect(await outcome(book(ana, c1, at('2027-06-18 10:00')))).toBe('ok');
  },
);

scenario('each no-show counts toward one block only', async (world) => {
  await missThree(world);
  await world.miss(world.ana, world.c1, '2027-06-18 10:00');
  expect(await world.blockOf(world.ana)).toMatchObject({ until: at(BLOCK_END) });
});

scenario('no-shows count for 30 days', async ({ ana, c1, miss, blockOf }) => {
  for (const start of ['10:00', 'Wed 10:00', '2027-07-08 10:00']) await miss(ana, c1, start);
  expect(await blockOf(ana)).toBeNull();
  await miss(ana, c1, '2027-07-09 09:45');
  expect(await blockOf(ana)).toMatchObject({ until: at('2027-07-16 10:00') });
});

scenario(
  'a blocked member uses, shortens and cancels what they kept, but gains no time',
  async ({ sandbox, condo, ana, c1, c2, miss }) => {
    await condo.setRules({ noShowLimit: 1, maxActiveFuturePerUser: 3 });
    const [kept, spare] = [
      await book(ana, c1, at('Wed 10:00'), 120),
      await book(ana, c1, at('Thu 10:00')),
    ];
    await miss(ana, c1, '10:00');
    const ask = (name, request) => outcome(ana.call(name, { ...kept, ...request }));
    expect(await ask('editReservation', { start: at('Wed 11:00'), durationMin: 60 })).toBe(
      'blocked',
    );
    expect(await ask('editReservation', { start: at('Wed 10:00'), durationMin: 60 })).toBe('ok');
    expect(await ask('cancelReservation', spare)).toBe('ok');
    sandbox.now = at('Wed 10:00');
    expect(await ask('checkIn', { code: c1.code })).toBe('ok');
    expect(await ask('extendReservation', { durationMin: 90 })).toBe('blocked');
    expect(await ask('moveReservation', { code: c2.code })).toBe('blocked');
  },
);

scenario(
  'a no-show that no run has found still blocks the next booking',
  async ({ sandbox, condo, ana, c1, c2 }) => {
    await condo.setRules({ noShowLimit: 1 });
    await book(ana, c1, at('10:00'));
    sandbox.now = at('10:20');
    expect(await outcome(book(ana, c2, at('Wed 10:00')))).toBe('blocked');
  },
);

scenario('a block survives leaving and joining again', async (world) => {
  const { condo, condoId, ana, c1 } = world;
  await missThree(world);
  await ana.call('leaveCondominium', { condoId });
  await condo.admit(ana);
  expect(await outcome(book(ana, c1, at('Fri 10:00')))).toBe('blocked');
});

scenario(
  'a no-show is excused when the bay was occupied at the deadline',
  async ({ sandbox, ana, bruno, c1, plugIn, reservation, membership }) => {
    const his = await book(bruno, c1, at('11:00'));
    const hers = await plugIn(ana, c1, '10:00');
    sandbox.now = at('11:20');
    await ana.call('checkOut', hers);
    await sandbox.passTo(at('11:40'));
    expect(await reservation(his)).toMatchObject({ status: 'no_show', excused: true });
    expect((await membership(bruno)).strikes).toEqual([]);
  },
);

scenario(
  'excusing a no-show lifts its block and settles its dispute, and the others count again',
  async (world) => {
    const { helena, ana, c1, miss, blockOf, all } = world;
    const [, second] = await missThree(world);
    await ana.call('reportProblem', { ...second, kind: 'dispute' });
    await helena.call('excuseNoShow', second);
    expect(await blockOf(ana)).toBeNull();
    expect(await all('problems')).toMatchObject([{ status: 'resolved' }]);
    expect(await outcome(ana.call('reportProblem', { ...second, kind: 'dispute' }))).toBe(
      'not_a_no_show',
    );
    await miss(ana, c1, 'Fri 10:00');
    expect(await blockOf(ana)).toMatchObject({ until: at('2027-06-18 10:15') });
  },
);

scenario('a lifted block stays lifted', async (world) => {
  const { helena, ana, c1, miss, blockOf, about, topicsOf } = world;
  const [first] = await missThree(world);
  await helena.call('liftBlock', about(ana));
  await miss(ana, c1, 'Fri 10:00');
  await helena.call('excuseNoShow', first);
  expect(await blockOf(ana)).toBeNull();
  expect(await topicsOf(ana)).toContain('block_lifted');
});

scenario(
  'excusing a no-show keeps the member blocked when a later one restores the limit',
  async ({ sandbox, condo, helena, ana, c1, miss, blockOf, noticesOf }) => {
    await condo.setRules({ noShowLimit: 2 });
    await book(ana, c1, at('Thu 10:00'));
    const firstNoShow = await miss(ana, c1, '10:00');
    await miss(ana, c1, 'Wed 10:00');
    await sandbox.passTo(at('Thu 10:15'));

    sandbox.now = at('Thu 12:00');
    await helena.call('excuseNoShow', firstNoShow);

    expect(await blockOf(ana)).toMatchObject({ until: at(BLOCK_END) });
    const newNotices = (await noticesOf(ana)).filter(({ createdAt }) => createdAt === sandbox.now);
    expect(newNotices).toMatchObject([
      { topic: 'blocked', params: { until: at(BLOCK_END) } },
      { topic: 'no_show_excused' },
    ]);
  },
);
