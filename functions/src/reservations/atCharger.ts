import { canCheckIn, checkInOpensAt, checkedOut, isLive } from '@domain/booking/lifecycle';
import type { Membership } from '@domain/model/people';
import type { Reservation } from '@domain/model/reservations';
import { lasting } from '@domain/time/intervals';
import type { Instant } from '@domain/time/units';

import type { Call, Handler } from '../calls/handler';
import { chargerIdForCode, identifyCharger } from '../chargers/codes';
import { refuse } from '../refuse';
import { enforceRules, openLedger, ownReservation, type Ledger } from './ledger';
import { draft, record } from './record';
import { runTransaction } from '../engine/work';
import { digest } from '../store/ids';

function recordArrival(ledger: Ledger, reservation: Reservation, changes?: Partial<Membership>) {
  const { attempt, charger } = ledger;
  const arrived: Reservation =
    reservation.status === 'active'
      ? reservation
      : { ...reservation, status: 'active', checkInAt: attempt.now, remindedAt: attempt.now };
  record(ledger, arrived, {
    ...changes,
    lastChargerId: charger.id,
    lastConnector: charger.connector,
  });
}

function refuseIfOver(reservation: Reservation): void {
  if (reservation.status === 'no_show') {
    refuse({ reason: 'check_in_closed', at: reservation.checkInClosesAt });
  }
  if (!isLive(reservation)) refuse({ reason: 'already_ended' });
}

function refuseIfEarly(reservation: Reservation, now: Instant): void {
  const opensAt = checkInOpensAt(reservation);
  if (now < opensAt) refuse({ reason: 'check_in_early', at: opensAt });
}

/** Read ahead of the transaction, because a wrong try has to be counted even though it fails. */
async function scannedChargerId(call: Call, reservationId: string, code: string) {
  const [reservation] = await call.store.get(['reservations', reservationId]);
  if (!reservation) refuse({ reason: 'not_found' });
  if (reservation.userId !== call.caller.id) refuse({ reason: 'not_yours' });
  return chargerIdForCode(call, reservation.condoId, code);
}

export const checkIn: Handler<'checkIn'> = async (call, { reservationId, code }) => {
  const chargerId = await scannedChargerId(call, reservationId, code);
  await runTransaction(call, async (attempt) => {
    const reservation = await ownReservation(call, attempt, reservationId);
    refuseIfOver(reservation);
    refuseIfEarly(reservation, attempt.now);
    const ledger = await openLedger(attempt, reservation);
    if (chargerId !== reservation.chargerId) {
      refuse({ reason: 'wrong_charger', label: ledger.charger.label });
    }
    if (reservation.status === 'active') return;
    enforceRules(ledger, 'checkIn');
    recordArrival(ledger, reservation);
  });
};

/** On a completed reservation it only records the kWh, which can be added at any time. */
export const checkOut: Handler<'checkOut'> = (call, { reservationId, kWh }) =>
  runTransaction(call, async (attempt) => {
    const reservation = await ownReservation(call, attempt, reservationId);
    if (reservation.checkInAt === null) refuse({ reason: 'not_active' });
    const completed = isLive(reservation)
      ? checkedOut(reservation, attempt.now, 'member')
      : reservation;
    const ledger = await openLedger(attempt, reservation);
    // Someone who has left may still check out, but no longer change what a bill rests on.
    if (!isLive(reservation) && reservation.kWh !== kWh) enforceRules(ledger, 'amend');
    record(ledger, { ...completed, kWh: kWh ?? reservation.kWh });
  });

/** The scan that confirms the move also checks the member in, if check-in is open. */
export const moveReservation: Handler<'moveReservation'> = async (call, request) => {
  const chargerId = await scannedChargerId(call, request.reservationId, request.code);
  if (chargerId === null) refuse({ reason: 'charger_code_unknown' });
  await runTransaction(call, async (attempt) => {
    const before = await ownReservation(call, attempt, request.reservationId);
    refuseIfOver(before);
    if (attempt.now >= before.end) refuse({ reason: 'already_ended' });
    if (chargerId === before.chargerId) refuse({ reason: 'same_charger' });
    const after = { ...before, chargerId };
    const ledger = await openLedger(attempt, after, before);
    enforceRules(ledger, 'move');
    if (after.status === 'active' || canCheckIn(after, attempt.now)) recordArrival(ledger, after);
    else record(ledger, after);
  });
};

export const bookAndCheckIn: Handler<'bookAndCheckIn'> = async (call, request) => {
  const { requestId, condoId, start, durationMin } = request;
  const { chargerId } = await identifyCharger(call, request);
  const userId = call.caller.id;
  const id = digest(userId, requestId);
  await runTransaction(call, async (attempt) => {
    const slot = lasting(start, durationMin);
    const ledger = await openLedger(attempt, { id, condoId, userId, chargerId, ...slot });
    if (ledger.stored) return;
    enforceRules(ledger, 'walkUp');
    recordArrival(ledger, draft(ledger, 'manual'), { lastDurationMin: durationMin });
  });
  return { reservationId: id };
};
