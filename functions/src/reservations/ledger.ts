import { spansIn } from '@domain/booking/availability';
import type { ChargerState } from '@domain/booking/chargers';
import { findBreach, leavingOut, type CheckContext, type Purpose } from '@domain/booking/checks';
import { spanOf, withOverstay } from '@domain/booking/lifecycle';
import type { Condominium, Rules } from '@domain/model/building';
import { memberKey, occupancyKey } from '@domain/model/collections';
import type { Block, Membership } from '@domain/model/people';
import type { Occupancy, Reservation } from '@domain/model/reservations';
import { overlaps, type Interval } from '@domain/time/intervals';
import { DAY } from '@domain/time/units';
import { dayInterval, daysTouched, getDaysTouchedInAnyZone } from '@domain/time/zone';

import { requireAdmin } from '../calls/access';
import type { Call } from '../calls/handler';
import { refuse, refuseIf } from '../refuse';
import { settleFirst } from './overdue';
import type { Attempt } from '../store/attempt';

/** Whose reservation it is, and where and when it is to be. */
type Placement = Pick<Reservation, 'id' | 'condoId' | 'userId' | 'chargerId'> & Interval;

/** Everything that a change to one reservation depends on, as one attempt sees it. */
export interface Ledger {
  attempt: Attempt;
  placement: Placement;
  condo: Condominium;
  rules: Rules;
  charger: ChargerState;
  block: Block | null;
  /** Null for an outsider, and for the reservations of a deleted account. */
  membership: Membership | null;
  /** The reservation as it is stored. */
  stored: Reservation | null;
  /** Occupancy of every day that the reservation touches, before and after the change. */
  days: Occupancy[];
}

function emptyDays({ id: condoId, timeZone }: Condominium, placements: Placement[]): Occupancy[] {
  const days = placements.flatMap(({ chargerId, ...slot }) =>
    daysTouched(withOverstay(slot), timeZone).map((day) => ({
      id: occupancyKey(chargerId, day),
      condoId,
      chargerId,
      day,
      spans: [],
      stays: [],
      expiresAt: dayInterval(day, timeZone).end + 30 * DAY,
    })),
  );
  return [...new Map(days.map((day) => [day.id, day])).values()];
}

const getLockKeys = ({ condoId, chargerId }: Placement) =>
  [
    ['condominiums', condoId],
    ['rules', condoId],
    ['chargers', chargerId],
  ] as const;

/** `requireAdmin` for a transaction that goes on to open the ledger of `reservation`. */
export const requireReservationAdmin = (call: Call, attempt: Attempt, reservation: Reservation) =>
  requireAdmin(call, attempt, reservation, getLockKeys(reservation));

/** The keys of every occupancy document that `placement` can touch, whatever the time zone. */
const getCandidateOccupancyKeys = (placement: Placement) =>
  getDaysTouchedInAnyZone(withOverstay(placement)).map(
    (day) => ['occupancy', occupancyKey(placement.chargerId, day)] as const,
  );

/** Reads the ledger of `placement`. `previous` is the stored placement, if the change moves it. */
export async function openLedger(
  attempt: Attempt,
  placement: Placement,
  previous: Placement = placement,
): Promise<Ledger> {
  const { id, condoId, userId } = placement;
  const [[condo, rules, charger], [stored, membership, block, ...storedDays]] = await Promise.all([
    attempt.lock(...getLockKeys(placement)),
    attempt.watch(
      ['reservations', id],
      ['memberships', memberKey(condoId, userId)],
      // A block is only ever written with its membership, whose precondition therefore covers it.
      ['blocks', memberKey(condoId, userId)],
      ...[previous, placement].flatMap(getCandidateOccupancyKeys),
    ),
  ]);
  if (!condo || !rules || charger?.condoId !== condoId) {
    // A non-member does not learn which ids exist.
    refuse({ reason: membership?.status === 'approved' ? 'not_found' : 'not_member' });
  }

  const station = { active: !condo.inactiveStationIds.includes(charger.stationId) };
  return {
    attempt,
    placement,
    condo,
    rules,
    charger: { ...charger, station },
    block,
    membership,
    stored,
    days: emptyDays(condo, [previous, placement]).map(
      (emptyDay) => storedDays.find((day) => day?.id === emptyDay.id) ?? emptyDay,
    ),
  };
}

export const chargerDays = ({ days, charger }: Ledger): Occupancy[] =>
  days.filter((day) => day.chargerId === charger.id);

/** Refuses the ledger's placement unless it passes every check for that purpose. */
export function enforceRules(ledger: Ledger, purpose: Purpose): void {
  const { attempt, placement, condo, rules, charger, block } = ledger;
  const membership = ledger.membership ?? refuse({ reason: 'not_member' });
  const spans = spansIn(chargerDays(ledger));
  const context: CheckContext = {
    now: attempt.now,
    timeZone: condo.timeZone,
    blockedUntil: block?.until ?? null,
    rules,
    membership,
    charger,
    spans,
  };
  refuseIf(findBreach(leavingOut(context, placement.id), placement, purpose));
  // The checks look past what is overdue, but settling it may bring a block or a queue offer.
  const inTheWay = spans.filter((span) => overlaps(span, placement));
  settleFirst([...membership.holds, ...inTheWay], attempt.now);
}

/** The reservation in the state that it is due to be in. */
export async function currentReservation(attempt: Attempt, id: string): Promise<Reservation> {
  const [reservation] = await attempt.watch(['reservations', id]);
  if (!reservation) refuse({ reason: 'not_found' });
  settleFirst([spanOf(reservation)], attempt.now);
  return reservation;
}

/** The caller's own reservation, once it is really theirs: an offer has to be accepted first. */
export async function ownReservation(call: Call, attempt: Attempt, id: string) {
  const [found] = await attempt.watch(['reservations', id]);
  if (found && found.userId !== call.caller.id) refuse({ reason: 'not_yours' });
  const reservation = await currentReservation(attempt, id);
  return reservation.provisional ? refuse({ reason: 'offer_pending' }) : reservation;
}
