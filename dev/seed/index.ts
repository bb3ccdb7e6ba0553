import { RULE_PRESETS } from '@domain/rules/presets';
import { fold } from '@domain/text/typing';
import { DAY, HOUR, MINUTE, floorToSlot, type Instant } from '@domain/time/units';
import { dayOf, instantAt, shiftDay } from '@domain/time/zone';

import { TEST_LOGINS } from '../logins';
import { planRoutineCharge } from './routine';
import { Story } from './story';
import { Condo, book } from '../sandbox/Condo';
import { dice, typicalCharge, type Dice } from '../sandbox/habits';
import type { Person, Sandbox } from '../sandbox/Sandbox';

const HISTORY_DAYS = 42;

const NEIGHBOURS = [
  ['Diego Ramos', '2A', 'FTR4C21'],
  ['Elisa Matos', '9C', 'GHB7J02'],
  ['Fábio Araújo', '6B', 'EVX2D88'],
  ['Grace Chen', '12A', 'RIO5K17'],
  ['Ivo Petrov', '3D', 'BRA9E44'],
] as const;

async function moveIn(sandbox: Sandbox, timeZone: string) {
  const signUp = async (name: string, plate: string | null = null, isConfirmed = true) => {
    const person = await sandbox.signUp(
      name,
      `${fold(name).split(' ')[0]}@example.com`,
      isConfirmed,
    );
    // The plate is the one thing here that the app writes directly.
    await sandbox.server.store.ref(['users', person.uid]).update({ plate });
    return person;
  };
  const city =
    timeZone.includes('/') && !timeZone.startsWith('Etc/')
      ? (timeZone.split('/').at(-1) ?? '').replaceAll('_', ' ')
      : 'Greenwich';

  const helena = await signUp(TEST_LOGINS.admin.name, 'HPR1A23');
  const condo = await Condo.register(helena, { city, timeZone });
  const { condoId } = condo;
  await condo.setRules(RULE_PRESETS.overnight);
  await helena.call('setEnergyPrice', { condoId, pricePerKwh: 0.92, currency: 'BRL' });
  const garage = await condo.addStation('Residents’ garage', 'Garage B2');
  const forecourt = await condo.addStation('Visitors’ parking', 'Forecourt');
  const bays = {
    a1: await condo.addCharger(garage, 'Bay A1', 7.4),
    a2: await condo.addCharger(garage, 'Bay A2', 11),
    visitor: await condo.addCharger(forecourt, 'Visitor DC', 30, 'ccs2'),
  };

  const neighbours: Person[] = [];
  for (const [name, unit, plate] of NEIGHBOURS) {
    neighbours.push(await condo.admit(await signUp(name, plate), unit));
  }
  const people = {
    helena,
    ana: await condo.admit(await signUp(TEST_LOGINS.member.name, 'ANA3B45'), '7A'),
    bruno: await condo.admit(await signUp(TEST_LOGINS.neighbour.name, 'BLM8F19'), '5C'),
    caio: await condo.admit(await signUp(TEST_LOGINS.blocked.name), '1B'),
    marta: await signUp(TEST_LOGINS.pending.name, 'MRS6G70'),
    jon: await signUp('Jon Okafor', null, false),
    nina: await signUp(TEST_LOGINS.newcomer.name, null, false),
  };
  return { condo, bays, neighbours, people };
}

type Cast = Awaited<ReturnType<typeof moveIn>>;
type Calendar = (daysAhead: number, time?: string) => Instant;

function planRandomCharge(random: Dice) {
  const { between, chance } = random;
  const { kWh, ...slot } = typicalCharge(random);
  return {
    ...slot,
    cancels: chance(0.07),
    arrives: chance(0.04) ? undefined : between(-8, 7),
    leaves: chance(0.15) ? between(3, 25) : -between(0, 50),
    kWh: chance(0.8) ? kWh : undefined,
  };
}

function scheduleHistory(story: Story, { bays, neighbours, people }: Cast, on: Calendar): void {
  const random = dice(7);
  const otherMembers = [...neighbours, people.bruno, people.helena];
  for (let daysAgo = HISTORY_DAYS; daysAgo >= 1; daysAgo--) {
    for (const bay of [bays.a1, bays.a2]) {
      const routineCharge = bay === bays.a1 ? planRoutineCharge(daysAgo, random) : null;
      // A random charge of yesterday could overlap today's reservations.
      if (!routineCharge && daysAgo === 1) continue;
      const person = routineCharge ? people.ana : random.pick(otherMembers);
      const { startMin, ...charge } = routineCharge ?? planRandomCharge(random);
      story.visit({ ...charge, person, bay, start: on(-daysAgo) + startMin * MINUTE });
    }
  }
}

function schedulePresent(story: Story, cast: Cast, on: Calendar, now: Instant): void {
  const { condo, bays, neighbours, people } = cast;
  const { helena, ana, bruno, caio, marta, jon } = people;
  const { a1, a2, visitor } = bays;
  const inHours = (hours: number) => floorToSlot(now) + hours * HOUR;

  for (const day of [-12, -6, -2]) {
    const missed = story.visit({
      person: caio,
      bay: visitor,
      start: on(day, '09:00'),
      durationMin: 60,
    });
    if (day !== -2) continue;
    const note = 'I was there, but had no signal to check in.';
    story.at(now - 5 * HOUR, () =>
      caio.call('reportProblem', { ...missed, kind: 'dispute', note }),
    );
  }

  story.visit({ person: bruno, bay: a2, start: inHours(-1), durationMin: 165, arrives: -3 });
  story.visit({ person: ana, bay: a1, start: on(2, '22:00'), durationMin: 480 });
  const plans = [
    { bay: a1, start: inHours(-7), durationMin: 150, arrives: 1, leaves: -5, kWh: 14.2 },
    { bay: a1, start: inHours(3.75), durationMin: 75 },
    { bay: a2, start: inHours(6.75), durationMin: 240 },
    { bay: visitor, start: inHours(-5), durationMin: 90, arrives: 0, kWh: 31 },
    { bay: a1, start: on(1, '15:00'), durationMin: 180 },
    { bay: a2, start: on(1, '21:00'), durationMin: 600 },
    { bay: a2, start: on(3, '18:00'), durationMin: 300 },
  ];
  for (const [index, plan] of plans.entries()) {
    story.visit({ ...plan, person: neighbours[index % neighbours.length] ?? helena });
  }

  // A recent cancellation, which gives Ana an opportunity that she can still take.
  story.at(now - 26 * MINUTE, async () => {
    const member = neighbours.at(-1) ?? helena;
    await member.call('cancelReservation', await book(member, a2, inHours(2), 90));
  });
  story.scheduleSweep(now - 25 * MINUTE);

  const service = { start: on(1, '09:00'), end: on(1, '12:00'), reason: 'Yearly service' };
  story.at(now - DAY, () =>
    helena.call('closeCharger', { ...visitor, ...service, closureId: 'service' }),
  );
  story.at(now - DAY, () => condo.askToJoin(jon, '11A'));
  story.at(now - 2 * HOUR, () => condo.askToJoin(marta, '4B'));
  story.at(now, async () =>
    neighbours.at(-1)?.call('joinQueue', {
      condoId: condo.condoId,
      durationMin: 60,
      earliestStart: inHours(3.75),
      latestStart: inHours(4),
      connector: 'type2',
    }),
  );
}

const markNoticesRead = ({ server }: Sandbox, before: Instant) =>
  server.store.updateAll(
    {
      collection: 'notifications',
      where: [
        ['readAt', '==', null],
        ['createdAt', '<', before],
      ],
    },
    { readAt: before },
  );

/** A lived-in building as of the sandbox's clock, made through the real callables. */
export async function seed(sandbox: Sandbox, timeZone: string): Promise<Cast> {
  const { now } = sandbox;
  const on: Calendar = (daysAhead, time = '00:00') =>
    instantAt(shiftDay(dayOf(now, timeZone), daysAhead), time, timeZone);

  sandbox.now = on(-HISTORY_DAYS - 2, '10:00');
  const cast = await moveIn(sandbox, timeZone);
  const story = new Story(now);
  scheduleHistory(story, cast, on);
  schedulePresent(story, cast, on, now);
  await story.play(sandbox);
  await markNoticesRead(sandbox, on(-1));
  return cast;
}
