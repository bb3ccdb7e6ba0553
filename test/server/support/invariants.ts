import assert from 'node:assert/strict';

import { fromStored } from '@domain/model/timestamps';
import { overlaps } from '@domain/time/intervals';
import { HOUR } from '@domain/time/units';
import { dayOf, daysTouched } from '@domain/time/zone';

import type { Sandbox } from '../../../dev/sandbox/Sandbox';

/** Every document of every collection, with its path. A collection that is absent reads as empty. */
export async function dump(sandbox: Sandbox, { except = [] } = {}) {
  const collections = await sandbox.server.store.db.listCollections();
  const entries = await Promise.all(
    collections
      .filter(({ id }) => !except.includes(id))
      .map(async (collection) => [
        collection.id,
        (await collection.get()).docs.map((doc) => ({
          ...fromStored(doc.data()),
          path: doc.ref.path,
        })),
      ]),
  );
  return new Proxy(Object.fromEntries(entries), {
    get: (all, name) => all[name] ?? (name === 'then' || name === 'toJSON' ? undefined : []),
  });
}

const isLive = ({ status }) => status === 'booked' || status === 'active';
const timing = (place, id, { start, end, status, checkInClosesAt, offerExpiresAt }) =>
  [place, id, start, end, status, checkInClosesAt, offerExpiresAt].join(' ');
const assertSameLines = (stored, implied, what) =>
  assert.equal([what, ...stored.sort()].join('\n'), [what, ...implied.sort()].join('\n'));

/** What has to hold after every commit, whatever happened before it. */
export function assertConsistent(data, now: number) {
  const zoneOf = ({ condoId }) => data.condominiums.find(({ id }) => id === condoId).timeZone;
  const live = data.reservations.filter(isLive);

  for (const one of live) {
    const rival = live.find(
      (other) => other !== one && other.chargerId === one.chargerId && overlaps(one, other),
    );
    assert.equal(rival, undefined, `${one.id} overlaps ${rival?.id}`);
    assert.notEqual(one.dueAt, null, `${one.id} would never be settled`);
  }

  assertSameLines(
    data.occupancy.flatMap(({ id, spans }) =>
      spans.map((span) => timing(id, span.reservationId, span)),
    ),
    live.flatMap((each) =>
      daysTouched({ start: each.start, end: each.end + HOUR }, zoneOf(each)).map((day) =>
        timing(`${each.chargerId}_${day}`, each.id, each),
      ),
    ),
    'occupancy',
  );

  const counts = (each, owner) =>
    isLive(each) ||
    (each.status === 'completed' && dayOf(each.start, zoneOf(owner)) >= dayOf(now, zoneOf(owner)));
  const hasAccount = ({ userId }) => data.users.some(({ id }) => id === userId);
  assertSameLines(
    data.memberships
      .filter(hasAccount)
      .flatMap((member) =>
        member.holds
          .filter((hold) => counts(hold, member))
          .map((hold) => timing(member.id, hold.reservationId, hold)),
      ),
    data.reservations
      .filter((each) => counts(each, each) && hasAccount(each))
      .map((each) => timing(`${each.condoId}_${each.userId}`, each.id, each)),
    'members’ counts',
  );

  assertSameLines(
    data.queueEntries
      .filter(({ status }) => status === 'offered')
      .map((entry) => `${entry.id} ${entry.offeredReservationId}`),
    data.reservations
      .filter(({ provisional }) => provisional)
      .map(({ id, queueEntryId }) => `${queueEntryId} ${id}`),
    'offers',
  );
  assertSameLines(
    data.memberships.flatMap(({ userId, queueEntryId }) =>
      queueEntryId ? `${userId} ${queueEntryId}` : [],
    ),
    data.queueEntries
      .filter(({ status }) => status === 'waiting' || status === 'offered')
      .map(({ userId, id }) => `${userId} ${id}`),
    'live entries',
  );
  assertSameLines(
    data.condominiums.flatMap(({ inactiveStationIds }) => inactiveStationIds),
    data.stations.filter(({ active }) => !active).map(({ id }) => id),
    'inactive stations',
  );
}
