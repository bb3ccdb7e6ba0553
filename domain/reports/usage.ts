import { isCountedNoShow } from './noShows';
import { maxKwh } from '../booking/chargers';
import { stayOf } from '../booking/lifecycle';
import type { Charger } from '../model/building';
import type { Membership } from '../model/people';
import type { Reservation } from '../model/reservations';
import { compareLabels } from '../text/labels';
import { fold } from '../text/typing';
import { minutesOf } from '../time/intervals';

export interface Usage {
  charges: number;
  /** From check-in to check-out. */
  minutes: number;
  enteredKwh: number;
  /** Power × time for the charges with no kWh entered: an upper bound. */
  estimatedKwh: number;
  noShows: number;
}

export interface MemberUsage extends Usage {
  userId: string;
  /** Null on the one row that gathers deleted accounts. */
  name: string | null;
  unit: string | null;
}

export interface UnitUsage extends Usage {
  unit: string | null;
}

export interface UsageReport {
  members: MemberUsage[];
  units: UnitUsage[];
  total: Usage;
}

const NO_USAGE: Usage = { charges: 0, minutes: 0, enteredKwh: 0, estimatedKwh: 0, noShows: 0 };

const add = <T extends Usage>(sum: T, usage: Usage): T => ({
  ...sum,
  charges: sum.charges + usage.charges,
  minutes: sum.minutes + usage.minutes,
  enteredKwh: sum.enteredKwh + usage.enteredKwh,
  estimatedKwh: sum.estimatedKwh + usage.estimatedKwh,
  noShows: sum.noShows + usage.noShows,
});

function usageOf(reservation: Reservation, charger: Charger | undefined): Usage | null {
  const { kWh } = reservation;
  if (isCountedNoShow(reservation)) return { ...NO_USAGE, noShows: 1 };
  const stay = stayOf(reservation);
  if (!stay) return null;
  const minutes = minutesOf(stay);
  const estimatedKwh = kWh === null && charger ? maxKwh(charger, minutes) : 0;
  return { charges: 1, minutes, enteredKwh: kWh ?? 0, estimatedKwh, noShows: 0 };
}

const nullsLast = (a: string | null, b: string | null) =>
  a === null || b === null ? Number(a === null) - Number(b === null) : compareLabels(a, b);

export function sumUsage(
  reservations: readonly Reservation[],
  chargers: readonly Charger[],
  people: readonly Pick<Membership, 'userId' | 'name' | 'unit'>[],
): UsageReport {
  const chargerById = new Map(chargers.map((charger) => [charger.id, charger]));
  const personById = new Map(people.map((person) => [person.userId, person]));

  const byMember = new Map<string, MemberUsage>();
  for (const reservation of reservations) {
    const usage = usageOf(reservation, chargerById.get(reservation.chargerId));
    if (!usage) continue;
    const { userId } = reservation;
    const { name = null, unit = null } = personById.get(userId) ?? {};
    byMember.set(userId, add(byMember.get(userId) ?? { userId, name, unit, ...NO_USAGE }, usage));
  }
  const members = [...byMember.values()].sort(
    (a, b) => nullsLast(a.unit, b.unit) || nullsLast(a.name, b.name),
  );

  const byUnit = new Map<string, UnitUsage>();
  for (const member of members) {
    // Two people of one household write "4B" and "4 b". Hyphens stay: 1-12 is not 11-2.
    const key = fold(member.unit ?? '').replace(/(\D)[\s-]+|[\s-]+(?=\D)/g, '$1');
    byUnit.set(key, add(byUnit.get(key) ?? { unit: member.unit, ...NO_USAGE }, member));
  }

  return { members, units: [...byUnit.values()], total: members.reduce(add, NO_USAGE) };
}
