import { book } from '../../dev/sandbox/Condo';
import { at, justBefore } from '../support/time';
import { outcome, outcomes, refusal, scenario } from './support/scenario';

scenario(
  'check-in runs from 10 minutes before the start until the grace ends',
  async ({ sandbox, helena, ana, bruno, condo, station, c1, c2, reservation }) => {
    const c3 = await condo.addCharger(station, 'Bay A3');
    const arrivals = [];
    for (const [person, bay] of [
      [ana, c1],
      [bruno, c2],
      [helena, c3],
    ]) {
      const made = await book(person, bay, at('10:00'));
      arrivals.push(async (now) => {
        sandbox.now = now;
        return (
          (await refusal(person.call('checkIn', { ...made, code: bay.code }))) ?? reservation(made)
        );
      });
    }
    const [early, last, late] = arrivals;
    expect(await early(justBefore('09:50'))).toMatchObject({
      reason: 'check_in_early',
      at: at('09:50'),
    });
    expect(await early(at('09:50'))).toMatchObject({ status: 'active', checkInAt: at('09:50') });
    expect(await early(at('09:55'))).toMatchObject({ checkInAt: at('09:50') });
    expect(await last(justBefore('10:15'))).toMatchObject({ status: 'active' });
    expect(await late(at('10:15'))).toMatchObject({ reason: 'check_in_closed', at: at('10:15') });
  },
);

scenario(
  'check-in closes at the end if that comes before the grace does',
  async ({ condo, ana, c1, reservation }) => {
    await condo.setRules({ checkInGraceMin: 60 });
    expect(await reservation(await book(ana, c1, at('10:00'), 30))).toMatchObject({
      checkInClosesAt: at('10:30'),
    });
  },
);

scenario(
  'any other code is the wrong charger, and a replaced one too',
  async ({ helena, ana, c1, c2, reservation }) => {
    const made = await book(ana, c1, at('09:00'));
    const { shortCode } = await helena.call('replaceChargerCode', c1);
    for (const code of [c2.code, c1.code, 'https://example.com/menu']) {
      expect(await refusal(ana.call('checkIn', { ...made, code }))).toMatchObject({
        reason: 'wrong_charger',
        label: 'Bay A1',
      });
    }
    expect(await reservation(made)).toMatchObject({ status: 'booked' });
    const typed = ` ${shortCode.slice(0, 3)}-${shortCode.slice(3)} `.toLowerCase();
    expect(await outcome(ana.call('checkIn', { ...made, code: typed }))).toBe('ok');
  },
);

scenario('wrong codes are throttled, even when sent at once', async ({ sandbox, ana, c1 }) => {
  const made = await book(ana, c1, at('09:00'));
  const tries = Array.from({ length: 10 }, () => ana.call('checkIn', { ...made, code: 'WRONG1' }));
  expect(await outcomes(tries)).toEqual([
    ...Array(2).fill('throttled'),
    ...Array(8).fill('wrong_charger'),
  ]);
  expect(await outcome(ana.call('checkIn', { ...made, code: c1.code }))).toBe('throttled');
  sandbox.now = at('09:03');
  expect(await outcome(ana.call('checkIn', { ...made, code: c1.code }))).toBe('ok');
});

scenario(
  'an early check-out keeps the booked times and frees the rest',
  async ({ sandbox, ana, bruno, c1, plugIn, reservation }) => {
    const made = await plugIn(ana, c1, '18:00', 240);
    sandbox.now = at('19:05');
    await ana.call('checkOut', made);
    expect(await outcome(book(bruno, c1, at('19:15'), 165))).toBe('ok');
    expect(await outcome(book(ana, c1, at('23:00')))).toBe('daily_limit');

    sandbox.now = at('19:10');
    await ana.call('checkOut', { ...made, kWh: '7,5' });
    await ana.call('checkOut', made);
    expect(await reservation(made)).toMatchObject({
      status: 'completed',
      end: at('22:00'),
      checkOutAt: at('19:05'),
      kWh: 7.5,
      overstayMin: 0,
    });
  },
);

scenario(
  'the next driver checks in past an overstay, which records its minutes',
  async ({ sandbox, ana, bruno, c1, plugIn, reservation }) => {
    const hers = await plugIn(ana, c1, '10:00');
    await plugIn(bruno, c1, '11:00');
    expect(await reservation(hers)).toMatchObject({ status: 'active' });
    sandbox.now = at('11:12:30');
    await ana.call('checkOut', hers);
    expect(await reservation(hers)).toMatchObject({ overstayMin: 12, overstay: false });
  },
);

scenario('only a reservation that was checked in can be checked out', async ({ ana, c1 }) => {
  expect(await outcome(ana.call('checkOut', await book(ana, c1, at('09:00'))))).toBe('not_active');
});

scenario(
  'an active reservation extends into free time, before its end and within the rules',
  async ({ sandbox, ana, bruno, c1, plugIn, reservation }) => {
    const next = await book(bruno, c1, at('Wed 01:00'));
    const made = await plugIn(ana, c1, '22:00');
    const extend = (durationMin) =>
      outcome(ana.call('extendReservation', { ...made, durationMin }));
    expect(await outcome(bruno.call('extendReservation', { ...next, durationMin: 120 }))).toBe(
      'not_active',
    );
    expect([await extend(45), await extend(255), await extend(195), await extend(150)]).toEqual([
      'not_longer',
      'too_long',
      'overlap',
      'ok',
    ]);
    expect(await reservation(made)).toMatchObject({ end: at('Wed 00:30'), dueAt: at('Wed 00:20') });
    sandbox.now = at('Wed 00:30');
    expect(await extend(180)).toBe('already_ended');
  },
);

scenario(
  'scanning a free charger books it and checks in, in one commit',
  async ({ sandbox, ana, bruno, c1, condoId, reservation }) => {
    sandbox.now = at('10:14');
    const request = {
      requestId: 'scan',
      condoId,
      code: c1.code,
      start: at('10:00'),
      durationMin: 60,
    };
    expect(await outcome(ana.call('bookAndCheckIn', { ...request, code: 'WRONG1' }))).toBe(
      'charger_code_unknown',
    );
    expect(await outcome(ana.call('bookAndCheckIn', { ...request, start: at('10:30') }))).toBe(
      'check_in_early',
    );
    expect(await outcome(ana.call('bookAndCheckIn', { ...request, start: at('09:45') }))).toBe(
      'start_passed',
    );
    const made = await ana.call('bookAndCheckIn', request);
    expect(await ana.call('bookAndCheckIn', request)).toEqual(made);
    expect(await reservation(made)).toMatchObject({ status: 'active', checkInAt: at('10:14') });
    expect(await outcome(bruno.call('bookAndCheckIn', request))).toBe('overlap');
  },
);

scenario(
  'a move needs a free charger’s code, keeps the times and checks in',
  async ({ sandbox, condo, station, ana, bruno, c1, c2, reservation }) => {
    const c3 = await condo.addCharger(station, 'Bay A3');
    const made = await book(ana, c1, at('10:00'), 120);
    await book(bruno, c2, at('11:30'));
    const move = ({ code }) => outcome(ana.call('moveReservation', { ...made, code }));
    sandbox.now = at('10:10');
    expect([
      await move({ code: 'WRONG1' }),
      await move(c1),
      await move(c2),
      await move(c3),
    ]).toEqual(['charger_code_unknown', 'same_charger', 'overlap', 'ok']);
    sandbox.now = at('11:00');
    expect(await move(c1)).toBe('ok');
    expect(await reservation(made)).toMatchObject({
      chargerId: c1.chargerId,
      start: at('10:00'),
      end: at('12:00'),
      checkInAt: at('10:10'),
    });
    sandbox.now = at('12:00');
    expect(await move(c3)).toBe('already_ended');
  },
);

scenario('a missed reservation cannot be moved', async ({ sandbox, ana, c1, c2 }) => {
  const made = await book(ana, c1, at('10:00'));
  sandbox.now = at('10:15');
  expect(await outcome(ana.call('moveReservation', { ...made, code: c2.code }))).toBe(
    'check_in_closed',
  );
});

scenario(
  'someone who has left can check out, but not change the kWh afterwards',
  async ({ ana, c1, condoId, plugIn }) => {
    const made = await plugIn(ana, c1, '10:00');
    await ana.call('leaveCondominium', { condoId });
    const checkOut = (kWh) => outcome(ana.call('checkOut', { ...made, kWh }));
    expect([await checkOut(40), await checkOut(40), await checkOut(0)]).toEqual([
      'ok',
      'ok',
      'not_member',
    ]);
  },
);
