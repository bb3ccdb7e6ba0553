import { DEFAULT_RULES } from '@domain/rules/presets';

import { Condo, book } from '../../dev/sandbox/Condo';
import { ZONE, at } from '../support/time';
import { crashAfterCommits } from './support/faults';
import { outcome, outcomes, refusal, scenario } from './support/scenario';

const DETAILS = { name: 'Ipê Tower', type: 'commercial', city: 'Campinas', timeZone: ZONE };

scenario(
  'registering twice with one request id makes one condominium, with the specified rules',
  async ({ ana, read }) => {
    const register = () => ana.call('registerCondominium', { requestId: 'tap', ...DETAILS });
    const [first, second] = await Promise.all([register(), register()]);
    expect(second).toEqual(first);
    expect(await read('rules', first.condoId)).toMatchObject({
      slotMinutes: 15,
      maxDurationMin: 240,
      maxPerDayPerUser: 1,
      maxActiveFuturePerUser: 2,
      advanceDays: 7,
      checkInGraceMin: 15,
      noShowLimit: 3,
      blockDays: 7,
      queueOfferMin: 10,
      openFrom: '00:00',
      openTo: '00:00',
    });
  },
);

scenario('an account registers up to 50 condominiums', async ({ ana }) => {
  for (let n = 0; n < 49; n++) await Condo.register(ana);
  expect(await outcomes([Condo.register(ana), Condo.register(ana)])).toEqual([
    'ok',
    'too_many_condominiums',
  ]);
});

scenario('rules change field by field, within their limits', async ({ condo, condoId, read }) => {
  await condo.setRules({ advanceDays: 60 });
  expect(await refusal(condo.setRules({ blockDays: 1, advanceDays: 61 }))).toEqual({
    code: 'invalid-argument',
    reason: 'field_too_high',
    field: 'advanceDays',
    limit: 60,
  });
  expect(await outcome(condo.setRules({ slotMinutes: 30 }))).toBe('field_invalid');
  expect(await outcome(condo.setRules({ condoId: 'other' }))).toBe('field_invalid');
  expect(await read('rules', condoId)).toMatchObject({ ...DEFAULT_RULES, advanceDays: 60 });
});

scenario(
  'a new name reaches the picker, and the zone is fixed by the first reservation',
  async ({ helena, ana, c1, condoId, membership }) => {
    const update = (timeZone) =>
      outcome(helena.call('updateCondominium', { condoId, ...DETAILS, timeZone }));
    expect(await update('America/Manaus')).toBe('ok');
    expect(await membership(ana)).toMatchObject({ condoName: 'Ipê Tower', condoCity: 'Campinas' });
    await book(ana, c1, at('18:00'));
    expect([await update(ZONE), await update('America/Manaus')]).toEqual(['zone_fixed', 'ok']);
  },
);

scenario(
  'saving a charger again keeps its code, and the code is not on the charger',
  async ({ helena, c1, read }) => {
    expect(await helena.call('saveCharger', { ...c1, powerKw: '22,5' })).toEqual({
      shortCode: c1.code,
    });
    const charger = await read('chargers', c1.chargerId);
    expect(charger.powerKw).toBe(22.5);
    expect(JSON.stringify(charger)).not.toContain(c1.code);
  },
);

scenario('ids of another condominium are refused', async ({ ana, station, c1 }) => {
  const own = await Condo.register(ana);
  const { condoId, stationId } = await own.addStation('Yard', 'Yard');
  expect(await outcome(ana.call('saveStation', { ...station, condoId }))).toBe('not_yours');
  expect(await outcome(ana.call('saveCharger', { ...c1, condoId, stationId }))).toBe('not_yours');
  expect(
    await outcome(ana.call('addChargers', { ...c1, condoId, stationId, chargers: [c1] })),
  ).toBe('not_yours');
  expect(await outcome(ana.call('saveCharger', { ...c1, condoId, chargerId: 'new' }))).toBe(
    'not_found',
  );
  expect(await outcome(ana.call('replaceChargerCode', { ...c1, condoId }))).toBe('not_found');
  expect(await outcome(ana.call('identifyCharger', { ...c1, condoId }))).toBe(
    'charger_code_unknown',
  );
  expect(await outcome(book(ana, { ...c1, condoId }, at('18:00')))).toBe('not_found');
});

scenario(
  'chargers are added together, each with its own code, up to 200',
  async ({ condo, station, helena, c1, all }) => {
    const add = (count) => {
      const chargers = Array.from({ length: count }, (_, n) => ({
        chargerId: `new-${n}`,
        label: `B${n}`,
      }));
      return outcome(helena.call('addChargers', { ...c1, chargers }));
    };
    expect(await add(199)).toBe('too_many_chargers');
    expect(await all('chargers')).toHaveLength(2);
    expect([await add(198), await add(198)]).toEqual(['ok', 'ok']);
    expect(new Set((await all('chargerCodes')).map(({ shortCode }) => shortCode)).size).toBe(200);
    expect(await refusal(condo.addCharger(station, 'One more'))).toMatchObject({ limit: 200 });
  },
);

scenario(
  'deactivating a station cancels its reservations, even after a crash and a late run',
  async ({ sandbox, helena, ana, bruno, station, c1, c2, all, topicsOf }) => {
    await book(ana, c1, at('10:00'));
    await book(bruno, c2, at('Wed 18:00'));
    await sandbox
      .as(helena.token, crashAfterCommits(1, sandbox.server))
      .call('saveStation', { ...station, active: false });
    await sandbox.passTo(at('12:00'));
    await helena.call('saveStation', station);
    expect(await all('reservations')).toMatchObject([
      { status: 'cancelled' },
      { status: 'cancelled' },
    ]);
    expect(await topicsOf(ana)).toEqual(['cancelled']);
  },
);

scenario(
  'a closure cancels what it covers and blocks its time until it is reopened',
  async ({ helena, ana, bruno, c1, reservation, noticesOf }) => {
    const [covered, clear] = [await book(ana, c1, at('11:30')), await book(bruno, c1, at('14:00'))];
    const closure = {
      ...c1,
      closureId: 'works',
      start: at('12:00'),
      end: at('14:00'),
      reason: 'Rewiring',
    };
    expect(await outcome(helena.call('closeCharger', { ...closure, end: at('12:00') }))).toBe(
      'window_reversed',
    );
    expect(
      await outcome(
        helena.call('closeCharger', { ...closure, start: at('07:00'), end: at('08:00') }),
      ),
    ).toBe('window_passed');
    await helena.call('closeCharger', closure);
    expect([(await reservation(covered)).status, (await reservation(clear)).status]).toEqual([
      'cancelled',
      'booked',
    ]);
    expect(await noticesOf(ana)).toMatchObject([{ body: expect.stringContaining('Rewiring') }]);
    await helena.call('saveCharger', { ...c1, label: 'Renamed' });
    expect(await refusal(book(ana, c1, at('13:00')))).toMatchObject({
      code: 'failed-precondition',
      reason: 'charger_closed',
    });
    await helena.call('reopenCharger', closure);
    expect(await outcome(book(ana, c1, at('13:00')))).toBe('ok');
  },
);
