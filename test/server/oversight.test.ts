import { HOUR, MINUTE } from '@domain/time/units';

import { Condo, book } from '../../dev/sandbox/Condo';
import { at } from '../support/time';
import { outcome, scenario } from './support/scenario';

scenario(
  'an occupied bay reaches the administrators, and nudges the driver once, from nobody',
  async ({ sandbox, helena, ana, bruno, c1, plugIn, all, pushes, noticesOf, topicsOf }) => {
    await ana.call('registerDevice', { token: 'phone', platform: 'ios' });
    const his = await book(bruno, c1, at('11:00'));
    await plugIn(ana, c1, '10:00');
    for (const [time, note] of [
      ['11:02', 'A blue car'],
      ['11:06', undefined],
    ]) {
      sandbox.now = at(time);
      await bruno.call('reportProblem', { ...his, kind: 'occupied', note });
    }
    const problems = await all('problems');
    expect(problems).toMatchObject([{ kind: 'occupied', note: 'A blue car', status: 'open' }]);
    expect(await topicsOf(helena)).toEqual(['problem_reported']);
    expect(pushes).toMatchObject([{ topic: 'nudge' }]);
    expect(JSON.stringify(await noticesOf(ana))).not.toMatch(new RegExp(`Bruno|${bruno.uid}`));

    await helena.call('resolveProblem', { problemId: problems[0].id });
    expect(await all('problems')).toMatchObject([{ status: 'resolved' }]);
    expect(await topicsOf(bruno)).toEqual(['problem_resolved']);
  },
);

scenario(
  'a driver who is within their time gets no nudge',
  async ({ sandbox, ana, bruno, c1, plugIn, topicsOf }) => {
    const his = await book(bruno, c1, at('11:00'));
    await plugIn(ana, c1, '10:00');
    sandbox.now = at('10:55');
    await bruno.call('reportProblem', { ...his, kind: 'occupied' });
    expect(await topicsOf(ana)).toEqual([]);
  },
);

scenario('remedies and disputes are refused in the wrong state', async ({ helena, ana, c1 }) => {
  const made = await book(ana, c1, at('18:00'));
  expect(await outcome(helena.call('endReservation', made))).toBe('not_active');
  expect(await outcome(helena.call('excuseNoShow', made))).toBe('not_a_no_show');
  expect(await outcome(ana.call('reportProblem', { ...made, kind: 'dispute' }))).toBe(
    'not_a_no_show',
  );
  await ana.call('cancelReservation', made);
  expect(await outcome(ana.call('reportProblem', { ...made, kind: 'broken' }))).toBe(
    'already_ended',
  );
});

scenario(
  'an administrator ends a forgotten reservation',
  async ({ sandbox, helena, ana, c1, plugIn, reservation, topicsOf }) => {
    const made = await plugIn(ana, c1, '10:00');
    sandbox.now = at('10:30');
    await helena.call('endReservation', made);
    expect(await reservation(made)).toMatchObject({
      status: 'completed',
      endedBy: 'admin',
      checkOutAt: at('10:30'),
    });
    expect(await topicsOf(ana)).toEqual(['ended_by_admin']);
  },
);

scenario(
  'a month with a clock change, a stay across its end and a deleted account adds up',
  async ({ sandbox, helena, ana, bruno }) => {
    const oslo = await Condo.register(helena, { timeZone: 'Europe/Oslo' });
    await oslo.setRules({ maxDurationMin: 720 });
    const bay = await oslo.addCharger(await oslo.addStation('Kjeller', 'U1'), 'P1', 10);
    const carla = await oslo.admit(await sandbox.signUp('Carla'), '9C');
    await oslo.admit(ana, '4B');
    await oslo.admit(bruno, '4 b');
    const stays = [
      [ana, '2027-09-30T23:00+02:00', '2027-10-01T03:00+02:00', 99],
      [carla, '2027-10-05T10:00+02:00', '2027-10-05T12:00+02:00', 11.5],
      [bruno, '2027-10-12T10:00+02:00', '2027-10-12T11:00+02:00', 'missed'],
      [ana, '2027-10-31T00:00+02:00', '2027-10-31T04:00+01:00', undefined],
      [bruno, '2027-10-31T23:00+01:00', '2027-11-01T02:00+01:00', 20],
      [ana, '2027-11-01T02:00+01:00', '2027-11-01T03:00+01:00', 99],
    ];
    for (const [person, from, to, kWh] of stays) {
      sandbox.now = Date.parse(from);
      const made = await book(person, bay, sandbox.now, (Date.parse(to) - sandbox.now) / MINUTE);
      if (kWh !== 'missed') await person.call('checkIn', { ...made, code: bay.code });
      await sandbox.passTo(Date.parse(to));
      if (kWh !== 'missed') await person.call('checkOut', { ...made, kWh });
    }
    const october = () => helena.call('usageReport', { condoId: oslo.condoId, month: '2027-10' });
    const total = {
      charges: 3,
      minutes: (2 + 5 + 3) * 60,
      enteredKwh: 11.5 + 20,
      estimatedKwh: 5 * 10,
      noShows: 1,
    };
    expect((await october()).total).toEqual(total);

    await carla.call('deleteAccount', {});
    const report = await october();
    expect(report.total).toEqual(total);
    expect(report.members.at(-1)).toMatchObject({
      userId: 'deleted',
      name: null,
      enteredKwh: 11.5,
    });
    expect(report.units).toMatchObject([
      { charges: 2, noShows: 1 },
      { unit: null, charges: 1 },
    ]);
  },
);

scenario(
  'demand is the booked share of each hour of the week',
  async ({ sandbox, condo, helena, ana, bruno, c1, condoId, plugIn, queue }) => {
    await condo.setRules({ openFrom: '06:00', openTo: '02:00' });
    await queue(bruno, '12:00');
    const made = await plugIn(ana, c1, '23:00', 180);
    await sandbox.passTo(at('23:00') + 1.5 * HOUR);
    await ana.call('checkOut', made);
    const { shares, ...counts } = await helena.call('demandProfile', { condoId });
    // One of two chargers, in one of four weeks.
    expect([shares[1][22], shares[1][23], shares[2][0], shares[2][1], shares[2][2]]).toEqual([
      0,
      1 / 8,
      1 / 16,
      0,
      null,
    ]);
    expect(counts).toMatchObject({ reservations: 1, unmetWishes: 1 });
  },
);

scenario(
  'each of two reports on one reservation gets its own answer',
  async ({ helena, ana, c1, all, topicsOf }) => {
    const made = await book(ana, c1, at('09:00'));
    for (const kind of ['broken', 'no_signal']) await ana.call('reportProblem', { ...made, kind });
    for (const { id } of await all('problems'))
      await helena.call('resolveProblem', { problemId: id });
    expect(await topicsOf(ana)).toEqual(['problem_resolved', 'problem_resolved']);
  },
);
