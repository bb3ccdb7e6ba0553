import { book } from '../../dev/sandbox/Condo';
import { runSweep } from '../../functions/src/engine/sweep';
import { at, justBefore } from '../support/time';
import { addTransactionBarrier, crashAfterCommits, interruptedBy } from './support/faults';
import { outcome, outcomes, refusal, scenario } from './support/scenario';

/** Ana holds Bay A1 at 18:00, and that many members wait for exactly that hour. */
async function waitForSix({ ana, c1, queue, newMembers, entry }, count) {
  const held = await book(ana, c1, at('18:00'));
  const waiting = [];
  for (const member of await newMembers(count)) {
    waiting.push({ ...member, ...(await queue(member, '18:00', { earliestStart: at('18:00') })) });
  }
  const standings = async () =>
    (await Promise.all(waiting.map(entry))).map(({ status, position }) => position ?? status);
  return { held, waiting, standings };
}

const answer = (member, name) => outcome(member.call(name, { entryId: member.entryId }));

scenario('a cancelled slot is held for the first in line, who accepts it', async (world) => {
  const { sandbox, ana, bruno, c1, entry, all, pushes, topicsOf } = world;
  const {
    held,
    waiting: [first],
    standings,
  } = await waitForSix(world, 2);
  expect(await standings()).toEqual([1, 2]);
  await first.call('registerDevice', { token: 'phone', platform: 'android' });
  sandbox.now = at('17:25');
  await ana.call('cancelReservation', held);

  expect(await standings()).toEqual(['offered', 1]);
  expect(await entry(first)).toMatchObject({ offerExpiresAt: at('17:35') });
  expect(pushes).toMatchObject([{ userId: first.uid, topic: 'queue_offer' }]);
  expect(await refusal(book(bruno, c1, at('18:00')))).toMatchObject({ code: 'already-exists' });

  await sandbox.passTo(justBefore('17:35'));
  expect([await answer(first, 'acceptOffer'), await answer(first, 'acceptOffer')]).toEqual([
    'ok',
    'ok',
  ]);
  expect(await standings()).toEqual(['accepted', 1]);
  expect(await all('reservations')).toContainEqual(
    expect.objectContaining({
      userId: first.uid,
      status: 'booked',
      source: 'queue',
      provisional: false,
    }),
  );
  expect(await topicsOf(first)).toEqual(['approved', 'queue_offer']);
});

scenario('declining, leaving and expiry each pass the slot on', async (world) => {
  const { held, waiting, standings } = await waitForSix(world, 4);
  await world.ana.call('cancelReservation', held);
  await answer(waiting[0], 'declineOffer');
  await answer(waiting[1], 'leaveQueue');
  await world.sandbox.passTo(at('09:10'));
  expect(await standings()).toEqual(['declined', 'left', 'expired', 'offered']);
  expect(await world.all('reservations')).toHaveLength(2);
});

scenario('a used offer brings nothing new, and the slot goes to the next', async (world) => {
  const {
    held,
    waiting: [first],
    standings,
  } = await waitForSix(world, 2);
  await world.ana.call('cancelReservation', held);
  await first.call(
    'cancelReservation',
    await first.call('acceptOffer', { entryId: first.entryId }),
  );
  expect(await answer(first, 'acceptOffer')).toBe('offer_gone');
  expect(await standings()).toEqual(['accepted', 'offered']);
});

scenario(
  'with no run in time, a lapsed offer still goes to the next and not to a newcomer',
  async (world) => {
    const { sandbox, ana, bruno, c1 } = world;
    const { held, waiting, standings } = await waitForSix(world, 3);
    await ana.call('cancelReservation', held);
    sandbox.now = at('09:10');
    expect(await answer(waiting[0], 'acceptOffer')).toBe('offer_gone');
    sandbox.now = at('09:20');
    expect(await outcome(book(bruno, c1, at('18:00')))).toBe('overlap');
    expect(await standings()).toEqual(['expired', 'expired', 'offered']);
  },
);

scenario('an acceptance that commits during the expiry step wins', async (world) => {
  const { sandbox } = world;
  const { held, waiting, standings } = await waitForSix(world, 2);
  await world.ana.call('cancelReservation', held);
  await sandbox.passTo(justBefore('09:10'));
  const slow = interruptedBy(() => answer(waiting[0], 'acceptOffer'), sandbox.server);
  await runSweep({ ...slow, now: () => at('09:10') });
  expect(await standings()).toEqual(['accepted', 1]);
});

scenario('an expiry that commits during the acceptance wins', async (world) => {
  const { sandbox } = world;
  const {
    held,
    waiting: [first],
    standings,
  } = await waitForSix(world, 2);
  await world.ana.call('cancelReservation', held);
  const slow = interruptedBy(() => sandbox.passTo(at('09:10')), sandbox.server);
  expect(await answer({ ...first, ...sandbox.as(first.token, slow) }, 'acceptOffer')).toBe(
    'offer_gone',
  );
  expect(await standings()).toEqual(['expired', 'offered']);
});

scenario('two slots freed at once go to the first two, one each', async (world) => {
  const { ana, bruno, c2 } = world;
  const his = await book(bruno, c2, at('18:00'));
  const { held, standings } = await waitForSix(world, 3);
  await Promise.all([ana.call('cancelReservation', held), bruno.call('cancelReservation', his)]);
  expect(await standings()).toEqual(['offered', 'offered', 1]);
});

scenario('a crash between freeing and offering loses no offer', async (world) => {
  const { sandbox, ana } = world;
  const { held, standings } = await waitForSix(world, 2);
  await sandbox.as(ana.token, crashAfterCommits(1, sandbox.server)).call('cancelReservation', held);
  expect(await standings()).toEqual([1, 2]);
  await Promise.all([sandbox.passTo(at('09:01')), sandbox.passTo(at('09:01'))]);
  expect(await standings()).toEqual(['offered', 1]);
});

scenario(
  'whoever cannot take the slot is skipped and keeps their place',
  async ({ helena, ana, bruno, c1, c2, queue, newMembers, entry }) => {
    const held = await book(ana, c1, at('18:00'));
    await book(helena, c1, at('19:00'));
    await book(bruno, c2, at('12:00'));
    const [long, other, early, fitting] = await newMembers(4);
    const fromSix = { earliestStart: at('18:00') };
    const entries = [
      await queue(bruno, '18:00', fromSix),
      await queue(long, '18:00', { ...fromSix, durationMin: 75 }),
      await queue(other, '18:00', { ...fromSix, connector: 'ccs2' }),
      await queue(early, '20:00', { earliestStart: at('18:15') }),
      await queue(fitting, '18:00', fromSix),
    ];
    await ana.call('cancelReservation', held);
    expect((await Promise.all(entries.map(entry))).map(({ position }) => position)).toEqual([
      1,
      2,
      3,
      4,
      null,
    ]);
  },
);

scenario(
  'the whole gap around the freed time counts, from its earliest start',
  async ({ ana, bruno, c1, queue, all }) => {
    const held = await book(ana, c1, at('18:00'), 30);
    await queue(bruno, '18:00', { earliestStart: at('17:00'), durationMin: 180 });
    await ana.call('editReservation', { ...held, start: at('22:00'), durationMin: 30 });
    expect(await all('reservations')).toContainEqual(
      expect.objectContaining({ provisional: true, start: at('17:00'), end: at('20:00') }),
    );
  },
);

scenario(
  'a no-show found at 10:15 offers 10:15, with time to check in after the offer',
  async ({ sandbox, condo, ana, bruno, c1, queue, all }) => {
    await condo.setRules({ queueOfferMin: 20 });
    await book(ana, c1, at('10:00'), 120);
    await queue(bruno, '10:15');
    await sandbox.passTo(at('10:15:20'));
    const offer = (await all('reservations')).find(({ provisional }) => provisional);
    expect(offer).toMatchObject({
      start: at('10:15'),
      offerExpiresAt: at('10:35:20'),
      checkInClosesAt: at('10:40:20'),
    });
    expect(await outcome(bruno.call('checkIn', { reservationId: offer.id, code: c1.code }))).toBe(
      'offer_pending',
    );
  },
);

scenario(
  'a charger that is still occupied is offered only once the car has left',
  async ({ sandbox, helena, ana, bruno, c1, plugIn, queue, entry }) => {
    await book(helena, c1, at('11:00'), 120);
    const hers = await plugIn(ana, c1, '10:00');
    const his = await queue(bruno, '13:00');
    await sandbox.passTo(at('11:15'));
    expect(await entry(his)).toMatchObject({ status: 'waiting' });
    await ana.call('checkOut', hers);
    expect(await entry(his)).toMatchObject({ status: 'offered' });
  },
);

scenario(
  'a new charger is offered, and its deactivation returns the entry to its place',
  async ({ condo, station, helena, ana, bruno, queue, entry }) => {
    const hers = await queue(ana, '12:00');
    await queue(bruno, '12:00', { connector: 'gbt' });
    const c3 = await condo.addCharger(station, 'Bay A3');
    expect(await entry(hers)).toMatchObject({ status: 'offered' });
    await helena.call('saveCharger', { ...c3, active: false });
    expect(await entry(hers)).toMatchObject({ status: 'waiting', position: 1 });
    await helena.call('saveCharger', c3);
    expect(await entry(hers)).toMatchObject({ status: 'offered' });
  },
);

scenario(
  'a member has one live entry, which expires after its latest start',
  async ({ sandbox, ana, bruno, queue, entry }) => {
    expect(await outcomes([queue(bruno, '11:00'), queue(bruno, '12:00')])).toEqual([
      'already_queued',
      'ok',
    ]);
    const hers = await queue(ana, '10:00');
    expect(await queue(ana, '10:00')).toEqual(hers);
    await sandbox.passTo(at('10:00'));
    expect(await entry(hers)).toMatchObject({ status: 'waiting' });
    await sandbox.passTo(at('10:00:01'));
    expect(await entry(hers)).toMatchObject({ status: 'expired' });
    expect(await outcome(queue(ana, '10:00'))).toBe('window_passed');
    expect(await entry(await queue(ana, '13:00'))).toMatchObject({ position: 2 });
  },
);

scenario(
  'bookings that race for a no-show’s time all let the queue have it first',
  async ({ sandbox, ana, bruno, c1, queue, entry, newMembers }) => {
    await book(ana, c1, at('10:00'), 120);
    const his = await queue(bruno, '11:00');
    const members = await newMembers(4);
    sandbox.now = at('10:15');
    // Every booking reads the overdue reservation before any of them settles it.
    const server = addTransactionBarrier(members.length, sandbox.server);
    const bookings = members.map(({ token }) => book(sandbox.as(token, server), c1, at('10:15')));
    expect(await outcomes(bookings)).toEqual(Array(4).fill('overlap'));
    expect(await entry(his)).toMatchObject({ status: 'offered' });
  },
);

scenario(
  'a charger that someone had to move off is not offered, one closed automatically is',
  async ({ sandbox, ana, bruno, c1, c2, plugIn, queue, entry }) => {
    const hers = await plugIn(ana, c1, '10:00');
    const his = await queue(bruno, '13:00');
    await ana.call('moveReservation', { ...hers, code: c2.code });
    expect(await entry(his)).toMatchObject({ status: 'waiting' });
    await sandbox.passTo(at('12:00'));
    expect(await entry(his)).toMatchObject({ status: 'offered' });
  },
);

scenario('entries that expire together renumber those behind them once', async (world) => {
  const { sandbox, bruno, queue, entry, all } = world;
  await waitForSix(world, 5);
  const lastEntry = await queue(bruno, '20:00', { connector: 'gbt' });
  const { revision } = await entry(lastEntry);
  sandbox.now = at('18:01');
  await runSweep(sandbox.server);
  expect(await entry(lastEntry)).toMatchObject({ position: 1, revision: revision + 1 });
  expect(await all('jobs')).toEqual([]);
});

scenario('offers that expire together renumber the waiting entries once', async (world) => {
  const { sandbox, ana, bruno, c1, queue, entry, newMembers } = world;
  const reservation = await book(ana, c1, at('18:00'), 120);
  for (const member of await newMembers(4)) {
    await queue(member, '19:00', { earliestStart: at('18:00') });
  }
  const lastEntry = await queue(bruno, '20:00', { connector: 'gbt' });
  await ana.call('cancelReservation', reservation);
  const { revision } = await entry(lastEntry);
  await sandbox.passTo(at('09:10'));
  expect(await entry(lastEntry)).toMatchObject({ position: 1, revision: revision + 1 });
});
