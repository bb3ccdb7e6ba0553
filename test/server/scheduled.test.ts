import { MINUTE } from '@domain/time/units';

import { book } from '../../dev/sandbox/Condo';
import { runSweep } from '../../functions/src/engine/sweep';
import { metered } from '../bench/meter';
import { at, justBefore } from '../support/time';
import { outcome, scenario } from './support/scenario';

scenario(
  'each step comes at its minute, once, however often the work runs',
  async ({ sandbox, ana, c1, topicsOf, reservation, pushes }) => {
    await ana.call('registerDevice', { token: 'phone', platform: 'ios' });
    const made = await book(ana, c1, at('10:00'));
    const steps = {
      '09:30': 'reminder',
      '09:50': 'checkin_open',
      '10:50': 'ending_soon',
      '11:00': 'overstay',
      '12:00': 'closed_automatically',
    };
    const sent = [];
    for (const [time, topic] of Object.entries(steps)) {
      await sandbox.passTo(justBefore(time));
      expect(await topicsOf(ana)).toEqual(sent);
      sandbox.now = at(time);
      await Promise.all([1, 2, 3].map(() => runSweep(sandbox.server)));
      sent.push(topic);
      expect(await topicsOf(ana)).toEqual(sent);
      if (topic === 'checkin_open') await ana.call('checkIn', { ...made, code: c1.code });
    }
    expect(pushes.map(({ topic }) => topic)).toEqual(sent);
    expect(await reservation(made)).toMatchObject({
      status: 'completed',
      overstay: true,
      overstayMin: 60,
      checkOutAt: at('12:00'),
      dueAt: null,
    });
    expect(await runSweep(sandbox.server)).toBe(0);
  },
);

scenario(
  'a no-show frees its slot when the grace ends',
  async ({ sandbox, ana, bruno, c1, reservation }) => {
    const made = await book(ana, c1, at('10:00'));
    await sandbox.passTo(justBefore('10:15'));
    expect(await outcome(book(bruno, c1, at('10:15')))).toBe('overlap');
    await sandbox.passTo(at('10:15'));
    expect(await reservation(made)).toMatchObject({ status: 'no_show', excused: false });
    expect(await outcome(book(bruno, c1, at('10:15')))).toBe('ok');
  },
);

scenario(
  'with no run in time, a late check-in is refused, and later runs add nothing',
  async ({ sandbox, ana, c1, topicsOf, membership }) => {
    const made = await book(ana, c1, at('10:00'));
    sandbox.now = at('10:16');
    expect(await outcome(ana.call('checkIn', { ...made, code: c1.code }))).toBe('check_in_closed');
    await Promise.all([sandbox.passTo(at('10:40')), sandbox.passTo(at('10:40'))]);
    expect(await topicsOf(ana)).toEqual(['no_show']);
    expect((await membership(ana)).strikes).toHaveLength(1);
  },
);

scenario(
  'a moved reservation is reminded of only for its new time',
  async ({ sandbox, ana, c1, noticesOf }) => {
    const made = await book(ana, c1, at('18:00'));
    sandbox.now = at('17:00');
    await ana.call('editReservation', { ...made, start: at('20:00'), durationMin: 60 });
    await sandbox.passTo(at('17:30'));
    await sandbox.passTo(at('19:30'));
    expect(await noticesOf(ana)).toMatchObject([{ kind: 'reminder', createdAt: at('19:30') }]);
  },
);

scenario(
  'no reminder comes for a cancelled reservation, or for a moment past at booking',
  async ({ sandbox, ana, bruno, c1, c2, topicsOf }) => {
    await ana.call('cancelReservation', await book(ana, c1, at('09:45')));
    await book(bruno, c2, at('09:15'));
    await sandbox.passTo(at('09:01'));
    await sandbox.passTo(at('09:20'));
    expect([await topicsOf(ana), await topicsOf(bruno)]).toEqual([[], ['checkin_open']]);
  },
);

scenario(
  'an overstay warns the next driver',
  async ({ sandbox, ana, bruno, c1, plugIn, noticesOf }) => {
    const next = await book(bruno, c1, at('11:45'));
    await plugIn(ana, c1, '10:00');
    await sandbox.passTo(at('11:00'));
    const notices = await noticesOf(bruno);
    expect(notices).toMatchObject([{ topic: 'still_occupied', refId: next.reservationId }]);
    expect(JSON.stringify(notices)).not.toMatch(new RegExp(`${ana.name}|${ana.uid}`));
  },
);

for (const [pace, step] of [
  ['every five minutes', 5],
  ['once, hours late', 360],
]) {
  scenario(`a day ends the same way when the work runs ${pace}`, async (world) => {
    const { sandbox, condo, ana, bruno, c1, c2, plugIn, reservation, blockOf, topicsOf } = world;
    await condo.setRules({ maxPerDayPerUser: 5, maxActiveFuturePerUser: 5, noShowLimit: 2 });
    const his = [];
    for (const [bay, start] of [
      [c1, '11:00'],
      [c2, '14:00'],
      [c1, '12:00'],
      [c2, '13:00'],
    ]) {
      his.push(await book(bruno, bay, at(start)));
    }
    const hers = await plugIn(ana, c1, '10:00');
    while (sandbox.now < at('16:00')) await sandbox.passTo(sandbox.now + step * MINUTE);

    expect(await reservation(hers)).toMatchObject({ status: 'completed', checkOutAt: at('12:00') });
    expect((await Promise.all(his.map(reservation))).map(({ excused }) => excused)).toEqual([
      true,
      false,
      false,
      false,
    ]);
    expect(await blockOf(bruno)).toMatchObject({ until: at('2027-06-15 13:15') });
    expect((await topicsOf(bruno)).includes('reminder')).toBe(step === 5);
  });
}

scenario(
  'one failing item does not hold up the rest',
  async ({ sandbox, ana, c1, reservation }) => {
    const made = await book(ana, c1, at('10:00'));
    const broken = sandbox.server.store.ref(['reservations', 'broken']);
    await broken.set({
      id: 'broken',
      condoId: 'gone',
      chargerId: c1.chargerId,
      dueAt: new Date(at('09:00')),
    });
    await sandbox.passTo(at('10:15'));
    expect(await reservation(made)).toMatchObject({ status: 'no_show' });
    expect(sandbox.errors.splice(0)).toContainEqual(
      expect.objectContaining({ event: 'step_failed', id: 'broken' }),
    );
  },
);

scenario('an idle run queries each collection with deadlines once', async ({ sandbox }) => {
  const { server, count } = metered(sandbox.server);
  await runSweep(server);
  expect(count).toEqual({ reads: 3, writes: 0 });
});
