import { book } from '../../dev/sandbox/Condo';
import { at } from '../support/time';
import { outcome, scenario } from './support/scenario';

const changeProfile = (sandbox, { uid }, changes) =>
  sandbox.server.store.ref(['users', uid]).update(changes);

/** Ana and Bruno last charged on Type 2, on Monday. */
async function regulars({ sandbox, ana, bruno, c1, c2, plugIn, noticesOf }) {
  for (const person of [ana, bruno])
    await person.call('checkOut', await plugIn(person, c2, 'Mon 12:00', 15));
  await ana.call('registerDevice', { token: 'phone', platform: 'ios' });
  sandbox.now = at('09:00');
  return {
    async brunoFrees(start, minutes = 60, bay = c1) {
      await bruno.call('cancelReservation', await book(bruno, bay, at(start), minutes));
      await Promise.all([sandbox.passTo(sandbox.now + 1), sandbox.passTo(sandbox.now)]);
    },
    heardBy: async (person) =>
      (await noticesOf(person))
        .filter(({ kind }) => kind === 'opportunity')
        .map(({ params }) => params.start),
  };
}

scenario(
  'freed time is announced at most twice a day, and not to whoever freed it',
  async (world) => {
    const { brunoFrees, heardBy } = await regulars(world);
    for (const start of ['12:00', '14:00', '16:00']) await brunoFrees(start);
    world.sandbox.now = at('Wed 09:00');
    await brunoFrees('Wed 12:00');
    expect(await heardBy(world.ana)).toEqual([at('12:00'), at('14:00'), at('Wed 12:00')]);
    expect(world.pushes).toHaveLength(3);
    expect([await heardBy(world.bruno), await heardBy(world.helena)]).toEqual([[], []]);
  },
);

scenario(
  'nothing is announced that is short, not today, on another connector or out of reach',
  async (world) => {
    const { condo, station, ana, helena, c2, queue } = world;
    const { brunoFrees, heardBy } = await regulars(world);
    await brunoFrees('12:00', 15);
    await brunoFrees('Wed 08:00');
    await brunoFrees('12:00', 60, await condo.addCharger(station, 'DC', 30, 'ccs2'));
    await queue(helena, '13:00', { earliestStart: at('13:00') });
    await brunoFrees('13:00');
    await book(ana, c2, at('20:00'));
    await brunoFrees('16:00');
    expect(await heardBy(ana)).toEqual([]);
  },
);

scenario('at night an opportunity goes to the inbox only', async (world) => {
  const { brunoFrees, heardBy } = await regulars(world);
  world.sandbox.now = at('22:00');
  await brunoFrees('23:00');
  expect(await heardBy(world.ana)).toEqual([at('23:00')]);
  expect(world.pushes).toEqual([]);
});

scenario(
  'delivery follows the toggles and the language, and the inbox gets everything',
  async ({ sandbox, helena, ana, c1, pushes, topicsOf }) => {
    await ana.call('registerDevice', { token: 'phone', platform: 'ios' });
    const deliveredAfter = async (changes) => {
      await changeProfile(sandbox, ana, changes);
      sandbox.sentMail.length = 0;
      await helena.call('cancelReservation', {
        ...(await book(ana, c1, at('18:00'))),
        reason: 'Works',
      });
      return [pushes.splice(0).map(({ title }) => title), sandbox.sentMail.map(({ to }) => to)];
    };
    expect(await deliveredAfter({ language: 'pt' })).toEqual([['Reserva cancelada'], [ana.email]]);
    expect(await deliveredAfter({ emailConfirmed: false })).toEqual([['Reserva cancelada'], []]);
    expect(await deliveredAfter({ emailConfirmed: true, 'toggles.email': false })).toEqual([
      ['Reserva cancelada'],
      [],
    ]);
    expect(await deliveredAfter({ 'toggles.email': true, 'toggles.building': false })).toEqual([
      [],
      [],
    ]);
    expect(await topicsOf(ana)).toEqual(Array(4).fill('cancelled'));
  },
);

scenario('what people typed stays text in an e-mail', async ({ sandbox, helena, ana, c1 }) => {
  await helena.call('cancelReservation', {
    ...(await book(ana, c1, at('18:00'))),
    reason: '<img src=x>',
  });
  const { html, text } = sandbox.sentMail.at(-1);
  expect(html).toContain('&lt;img src=x&gt;');
  expect(html).not.toContain('<img');
  expect(text).toContain('<img src=x>');
});

scenario(
  'a failing sender fails no action, and its log names no address',
  async ({ sandbox, helena, ana, c1, topicsOf }) => {
    await ana.call('registerDevice', { token: 'phone', platform: 'ios' });
    const failing = { send: () => Promise.reject(new Error(`550 ${ana.email} is unknown`)) };
    Object.assign(sandbox.server, { mail: failing, push: failing });
    const made = await book(ana, c1, at('18:00'));
    expect(await outcome(helena.call('cancelReservation', { ...made, reason: 'Works' }))).toBe(
      'ok',
    );
    expect(await topicsOf(ana)).toEqual(['cancelled']);
    const logged = sandbox.errors.splice(0);
    expect(logged).toHaveLength(2);
    expect(JSON.stringify(logged)).not.toContain(ana.email);
  },
);

scenario(
  'a shared phone changes owner, and only its owner unregisters it',
  async ({ ana, bruno, all }) => {
    const device = { token: 'family/phone', platform: 'android' };
    await ana.call('registerDevice', device);
    await bruno.call('registerDevice', device);
    await ana.call('unregisterDevice', device);
    expect(await all('deviceTokens')).toMatchObject([{ userId: bruno.uid }]);
    await bruno.call('unregisterDevice', device);
    expect(await all('deviceTokens')).toEqual([]);
  },
);

scenario('time is announced once, and not while a car is still on the charger', async (world) => {
  const { sandbox, helena, bruno, c1, plugIn } = world;
  const { brunoFrees, heardBy } = await regulars(world);
  await brunoFrees('18:00');
  await brunoFrees('18:00');
  await book(bruno, c1, at('11:00'));
  await plugIn(helena, c1, '10:00');
  await sandbox.passTo(at('11:15'));
  expect(await heardBy(world.ana)).toEqual([at('18:00')]);
});

const OFFER_FAILURES = {
  'was declined': ({ helena }, entry) => helena.call('declineOffer', entry),
  expired: ({ sandbox }) => sandbox.passTo(at('09:11')),
};

for (const [status, failOffer] of Object.entries(OFFER_FAILURES)) {
  scenario(
    `the time of an offer that ${status} is not announced to whoever freed it`,
    async (world) => {
      const { sandbox, helena, ana, bruno, queue } = world;
      const { brunoFrees, heardBy } = await regulars(world);
      const entry = await queue(helena, '13:00', { earliestStart: at('13:00') });
      await brunoFrees('13:00');
      await failOffer(world, entry);
      await sandbox.passTo(at('09:12'));
      expect([await heardBy(ana), await heardBy(bruno)]).toEqual([[at('13:00')], []]);
    },
  );
}

scenario(
  'a declined offer is not announced to whoever freed a part of it earlier',
  async (world) => {
    const { sandbox, helena, ana, bruno, c1, queue, newMembers } = world;
    const { brunoFrees, heardBy } = await regulars(world);
    const [carla] = await newMembers(1);
    const secondHour = await book(carla, c1, at('14:00'));
    const entry = await queue(helena, '13:00', { earliestStart: at('13:00'), durationMin: 120 });
    await brunoFrees('13:30', 30);
    await carla.call('cancelReservation', secondHour);
    await sandbox.passTo(at('09:01'));
    await helena.call('declineOffer', entry);
    await sandbox.passTo(at('09:02'));
    expect([await heardBy(ana), await heardBy(bruno)]).toEqual([[at('13:30'), at('13:00')], []]);
  },
);
