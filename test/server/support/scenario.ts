import { randomUUID } from 'node:crypto';

import { memberKey } from '@domain/model/collections';

import { assertConsistent, dump } from './invariants';
import { logDeadlockRisks } from './locks';
import { book } from '../../../dev/sandbox/Condo';
import { Sandbox } from '../../../dev/sandbox/Sandbox';
import { having } from '../../../functions/src/store/queries';
import { smallBuilding } from '../../support/building';
import { at } from '../../support/time';

async function buildWorld(sandbox: Sandbox) {
  logDeadlockRisks(sandbox.server);
  const { store } = sandbox.server;
  const pushes = [];
  sandbox.server.push = {
    send: async ({ userId }, message) => void pushes.push({ userId, ...message }),
  };
  const building = await smallBuilding(sandbox);
  const { condo, condoId } = building;
  const read = async (collection, id) => (await store.get([collection, id]))[0];
  const noticesOf = async ({ uid }) =>
    (await store.find(having('notifications', 'userId', uid)))
      .filter(({ createdAt }) => createdAt > at('Mon 08:00'))
      .sort((a, b) => a.createdAt - b.createdAt || a.topic.localeCompare(b.topic));
  sandbox.now = at('09:00');

  return {
    ...building,
    sandbox,
    pushes,
    read,
    noticesOf,
    topicsOf: async (person) => (await noticesOf(person)).map(({ topic }) => topic),
    all: (collection) => store.find({ collection, where: [] }),
    reservation: ({ reservationId }) => read('reservations', reservationId),
    entry: ({ entryId }) => read('queueEntries', entryId),
    membership: ({ uid }) => read('memberships', memberKey(condoId, uid)),
    blockOf: ({ uid }) => read('blocks', memberKey(condoId, uid)),
    /** The request that names a person in this condominium. */
    about: ({ uid }) => ({ condoId, userId: uid }),
    newMembers: (count) =>
      Promise.all(
        Array.from({ length: count }, async (_, n) =>
          condo.admit(await sandbox.signUp(`Member ${n}`)),
        ),
      ),
    queue: (person, latestStart, wish = {}) =>
      person.call('joinQueue', { condoId, durationMin: 60, latestStart: at(latestStart), ...wish }),
    /** Books at the start and checks in, leaving the clock there. */
    async plugIn(person, bay, start, minutes = 60) {
      sandbox.now = at(start);
      const made = await book(person, bay, at(start), minutes);
      await person.call('checkIn', { ...made, code: bay.code });
      return made;
    },
    /** Books at the start and never comes, leaving the clock at the deadline. */
    async miss(person, bay, start) {
      sandbox.now = at(start);
      const made = await book(person, bay, at(start));
      await sandbox.passTo(at(start) + 15 * 60_000);
      return made;
    },
  };
}

export type World = Awaited<ReturnType<typeof buildWorld>>;

export const newWorld = (projectId = `demo-${randomUUID()}`) =>
  buildWorld(new Sandbox(at('Mon 08:00'), projectId));

/**
 * A test in a small building of its own, at 09:00 on Tuesday. Afterwards the stored data has to be
 * consistent, and the server must have logged no error and risked no deadlock.
 */
export function scenario(name: string, body: (world: World) => Promise<void>) {
  test(name, async () => {
    const world = await newWorld();
    try {
      await body(world);
      assertConsistent(await dump(world.sandbox), world.sandbox.now);
      expect(world.sandbox.errors).toEqual([]);
    } finally {
      await world.sandbox.close();
    }
  });
}

/** `ok`, or the reason for the refusal. Any other error fails the test. */
export const outcome = (call: Promise<unknown>) =>
  call.then(
    () => 'ok',
    (error) => error.details?.reason ?? Promise.reject(error),
  );

export const outcomes = async (calls) => (await Promise.all(calls.map(outcome))).sort();

export const refusal = (call: Promise<unknown>) =>
  call.then(
    () => null,
    ({ code, details }) => ({ code, ...details }),
  );
