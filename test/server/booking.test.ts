import { Timestamp } from 'firebase-admin/firestore';

import { Condo, book } from '../../dev/sandbox/Condo';
import { at, justBefore } from '../support/time';
import { outcome, refusal, scenario } from './support/scenario';

const moveTo = (person, made, start, durationMin = 60) =>
  outcome(person.call('editReservation', { ...made, start: at(start), durationMin }));

scenario(
  'a booking is stored with the specified fields, and times as timestamps',
  async ({ sandbox, ana, c1, condoId }) => {
    const { reservationId } = await book(ana, c1, at('18:00'));
    const stored = await sandbox.server.store.ref(['reservations', reservationId]).get();
    expect(stored.data()).toMatchObject({
      condoId,
      chargerId: c1.chargerId,
      userId: ana.uid,
      start: Timestamp.fromMillis(at('18:00')),
      end: Timestamp.fromMillis(at('19:00')),
      status: 'booked',
      source: 'manual',
    });
  },
);

scenario('a reservation past midnight holds both days', async ({ ana, bruno, c1, all }) => {
  await book(ana, c1, at('22:00'), 240);
  expect(await refusal(book(bruno, c1, at('Wed 01:00')))).toEqual({
    code: 'already-exists',
    reason: 'overlap',
  });
  expect(await all('reservations')).toHaveLength(1);
  expect(await outcome(book(bruno, c1, at('Wed 02:00')))).toBe('ok');
});

scenario('the server runs every check itself', async ({ sandbox, condo, helena, ana, c1, c2 }) => {
  sandbox.now = at('10:00');
  expect(await refusal(book(ana, c1, at('12:00'), 255))).toEqual({
    code: 'failed-precondition',
    reason: 'too_long',
    limitMin: 240,
  });
  expect(await outcome(book(ana, c1, at('12:05')))).toBe('field_off_grid');
  expect(await outcome(book(ana, c1, at('09:45')))).toBe('start_passed');
  expect(await outcome(book(ana, c1, at('2027-06-15 10:15')))).toBe('beyond_horizon');
  await helena.call('saveCharger', { ...c2, active: false });
  expect(await outcome(book(ana, c2, at('12:00')))).toBe('charger_inactive');
  await condo.setRules({ openFrom: '10:00', openTo: '03:00' });
  expect(await outcome(book(ana, c1, at('Wed 02:00'), 120))).toBe('outside_hours');

  await book(ana, c1, at('10:00'), 240);
  expect(await outcome(book(ana, c1, at('22:00')))).toBe('daily_limit');
  await book(ana, c1, at('2027-06-15 10:00'));
  expect(await outcome(book(ana, c1, at('Thu 10:00')))).toBe('upcoming_limit');
});

scenario('limits are counted per condominium', async ({ ana, c1 }) => {
  const office = await Condo.register(ana, { name: 'Office' });
  const bay = await office.addCharger(await office.addStation('Yard', 'Yard'), 'Y1');
  await book(ana, c1, at('18:00'));
  expect(await outcome(book(ana, bay, at('10:00')))).toBe('ok');
});

scenario(
  'an edit does not count against itself, and a refused one keeps the original',
  async ({ ana, bruno, c1, reservation }) => {
    const first = await book(ana, c1, at('15:00'));
    await book(ana, c1, at('Wed 15:00'));
    await book(bruno, c1, at('17:00'));
    expect(await moveTo(ana, first, '15:30')).toBe('ok');
    expect(await moveTo(ana, first, 'Wed 10:00')).toBe('daily_limit');
    expect(await moveTo(ana, first, '15:30', 120)).toBe('overlap');
    expect(await reservation(first)).toMatchObject({ start: at('15:30'), end: at('16:30') });
    expect(await moveTo(ana, first, 'Fri 23:30')).toBe('ok');
  },
);

scenario(
  'shortening is allowed under stricter rules, and the grace stays as booked',
  async ({ condo, ana, c1, reservation }) => {
    const made = await book(ana, c1, at('15:00'), 240);
    await condo.setRules({ maxDurationMin: 60, checkInGraceMin: 5 });
    expect(await moveTo(ana, made, '15:15', 180)).toBe('too_long');
    expect(await moveTo(ana, made, '15:00', 180)).toBe('ok');
    expect(await moveTo(ana, made, '16:00', 60)).toBe('ok');
    expect(await reservation(made)).toMatchObject({ checkInClosesAt: at('16:15') });
  },
);

scenario(
  'a member edits and cancels until the start, and not from then on',
  async ({ sandbox, ana, bruno, c1, c2, reservation, topicsOf }) => {
    const [hers, his] = [await book(ana, c1, at('10:00')), await book(bruno, c2, at('10:00'))];
    sandbox.now = justBefore('10:00');
    await ana.call('cancelReservation', hers);
    expect(await outcome(ana.call('cancelReservation', hers))).toBe('ok');
    expect(await reservation(hers)).toMatchObject({ status: 'cancelled' });
    expect(await topicsOf(ana)).toEqual([]);
    expect(await outcome(book(ana, c1, at('10:00')))).toBe('ok');

    sandbox.now = at('10:00');
    expect(await outcome(bruno.call('cancelReservation', his))).toBe('already_started');
    expect(await moveTo(bruno, his, '12:00')).toBe('already_started');
  },
);

scenario(
  'an administrator cancels with a reason, which reaches the member',
  async ({ sandbox, helena, ana, c1, noticesOf, all }) => {
    const made = await book(ana, c1, at('10:00'));
    sandbox.now = at('10:05');
    expect(await refusal(helena.call('cancelReservation', { ...made, reason: ' ' }))).toMatchObject(
      { reason: 'field_required', field: 'reason' },
    );
    await helena.call('cancelReservation', { ...made, reason: 'Floor painting' });
    expect(await noticesOf(ana)).toMatchObject([
      {
        kind: 'cancelled_by_admin',
        refId: made.reservationId,
        body: expect.stringContaining('Floor painting'),
      },
    ]);
    expect(await all('activity')).toContainEqual(
      expect.objectContaining({
        action: 'reservation_cancelled',
        actorId: helena.uid,
        aboutUserId: ana.uid,
      }),
    );
  },
);

scenario(
  'the one gap in a window is proposed, and books with source smart',
  async ({ helena, ana, bruno, c1, c2, condoId, reservation }) => {
    await helena.call('saveCharger', { ...c2, active: false });
    await book(bruno, c1, at('18:00'));
    const wish = { condoId, earliestStart: at('18:00'), latestEnd: at('20:00'), durationMin: 60 };
    const { proposals } = await ana.call('smartProposals', wish);
    expect(proposals).toEqual([{ chargerId: c1.chargerId, start: at('19:00'), end: at('20:00') }]);
    const made = await ana.call('createReservation', {
      ...wish,
      ...proposals[0],
      requestId: 'pick',
      source: 'smart',
    });
    expect(await reservation(made)).toMatchObject({ source: 'smart', start: at('19:00') });
  },
);

scenario(
  'proposals favour the charger of the latest check-in',
  async ({ ana, c1, c2, condoId, plugIn }) => {
    await ana.call('checkOut', await plugIn(ana, c2, '10:00'));
    const wish = {
      condoId,
      earliestStart: at('Wed 18:00'),
      latestEnd: at('Wed 23:00'),
      durationMin: 60,
    };
    expect((await ana.call('smartProposals', wish)).proposals).toMatchObject([
      { chargerId: c2.chargerId, start: at('Wed 18:00') },
      { chargerId: c2.chargerId, start: at('Wed 18:15') },
      { chargerId: c1.chargerId, start: at('Wed 18:00') },
    ]);
  },
);
