import assert from 'node:assert/strict';

import { gapsAround, slotToOffer } from '@domain/booking/queue';
import { minutesOf, overlaps, subtract } from '@domain/time/intervals';
import { DAY } from '@domain/time/units';
import { dayOf } from '@domain/time/zone';

const isLive = ({ status }) => status === 'booked' || status === 'active';
const find = (documents, wanted) => documents.find(({ id }) => id === wanted);
const memberOf = (data, { userId }) => data.memberships.find((each) => each.userId === userId);

function chargerOf(data, { chargerId }) {
  const charger = find(data.chargers, chargerId);
  return { ...charger, station: find(data.stations, charger.stationId) };
}

/** The rules change only between rounds, so those of `after` were in force for all that is new. */
export function assertLimitsHeld(before, after, { now, rules, timeZone }) {
  for (const made of after.reservations.filter(isLive)) {
    const old = find(before.reservations, made.id);
    if (old?.start === made.start && old.end >= made.end) continue;
    assert.ok(minutesOf(made) <= rules.maxDurationMin, `${made.id} is too long`);
    if (old?.start === made.start) continue;
    assert.ok(made.start <= now + rules.advanceDays * DAY, `${made.id} is too far ahead`);

    const own = after.reservations.filter(({ userId }) => userId === made.userId);
    const thatDay = own.filter(
      (each) =>
        (isLive(each) || each.status === 'completed') &&
        dayOf(each.start, timeZone) === dayOf(made.start, timeZone),
    );
    assert.ok(
      own.filter(isLive).length <= rules.maxActiveFuturePerUser,
      `${made.id} is one too many`,
    );
    assert.ok(thatDay.length <= rules.maxPerDayPerUser, `${made.id} is one too many that day`);
  }
}

/** What has to hold once scheduled work has caught up. */
export function assertSettled(data, now) {
  for (const each of data.reservations.filter(isLive)) {
    assert.ok(each.dueAt > now, `${each.id} is still due`);
    if (each.status === 'active') continue;
    const { active, station, closures } = chargerOf(data, each);
    const isUsable =
      active && station.active && !closures.some((closure) => overlaps(closure, each));
    assert.ok(isUsable, `${each.id} is booked on a charger that cannot be used`);
    assert.equal(memberOf(data, each)?.status, 'approved', `${each.id} outlived its membership`);
  }
  const waiting = data.queueEntries.filter(({ status }) => status === 'waiting');
  assert.equal(
    String(waiting.map(({ position }) => position).sort((a, b) => a - b)),
    String(waiting.map((_, index) => index + 1)),
  );
}

/** No entry waited through the round although time that it fits was freed and is still free. */
export function assertFreedTimeOffered(before, after, setting) {
  const eligible = after.queueEntries.filter((entry) => {
    const member = memberOf(after, entry);
    return (
      entry.status === 'waiting' &&
      find(before.memberships, member.id)?.revision === member.revision &&
      member.holds.length === 0 &&
      !(find(after.blocks, member.id)?.until > setting.now)
    );
  });
  for (const old of before.reservations.filter(isLive)) {
    const charger = chargerOf(after, old);
    if ((find(after.reservations, old.id) ?? old).chargerId !== charger.id) continue;
    const taken = after.reservations.filter(
      (each) => isLive(each) && each.chargerId === charger.id,
    );
    if (taken.some(({ status, end }) => status === 'active' && end <= setting.now)) continue;
    const gaps = subtract([old], taken).flatMap((freed) =>
      gapsAround(setting, charger, taken, freed),
    );
    for (const entry of eligible.filter(
      ({ connector }) => (connector ?? charger.connector) === charger.connector,
    )) {
      assert.equal(
        slotToOffer(setting, gaps, entry),
        null,
        `${entry.id} was passed over for ${old.id}`,
      );
    }
  }
}
