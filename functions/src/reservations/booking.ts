import { purposeOfEdit } from '@domain/booking/checks';
import { checkInDeadline, isLive } from '@domain/booking/lifecycle';
import { lasting } from '@domain/time/intervals';

import { cancel } from './cancel';
import {
  currentReservation,
  enforceRules,
  openLedger,
  ownReservation,
  requireReservationAdmin,
} from './ledger';
import { draft, record } from './record';
import { isAdmin } from '../calls/access';
import type { Handler } from '../calls/handler';
import { runTransaction } from '../engine/work';
import { logRemedy } from '../oversight/activity';
import { refuse } from '../refuse';
import { digest } from '../store/ids';

export const createReservation: Handler<'createReservation'> = (call, request) =>
  runTransaction(call, async (attempt) => {
    const { requestId, condoId, chargerId, start, durationMin, source } = request;
    const userId = call.caller.id;
    const id = digest(userId, requestId);
    const slot = lasting(start, durationMin);
    const ledger = await openLedger(attempt, { id, condoId, userId, chargerId, ...slot });
    const isRepeat = ledger.stored !== null;
    if (!isRepeat) {
      enforceRules(ledger, 'book');
      record(ledger, draft(ledger, source), { lastDurationMin: durationMin });
    }
    return { reservationId: id };
  });

export const editReservation: Handler<'editReservation'> = (call, request) =>
  runTransaction(call, async (attempt) => {
    const before = await ownReservation(call, attempt, request.reservationId);
    if (!isLive(before)) refuse({ reason: 'already_ended' });
    const slot = lasting(request.start, request.durationMin);
    if (slot.start === before.start && slot.end === before.end) return;
    if (before.status === 'active' || attempt.now >= before.start) {
      refuse({ reason: 'already_started' });
    }
    const after = {
      ...before,
      ...slot,
      checkInClosesAt: checkInDeadline(slot, before.graceMin),
      remindedAt: slot.start === before.start ? before.remindedAt : attempt.now,
    };
    const ledger = await openLedger(attempt, after, before);
    enforceRules(ledger, purposeOfEdit(before, after));
    record(ledger, after);
  });

export const extendReservation: Handler<'extendReservation'> = (call, request) =>
  runTransaction(call, async (attempt) => {
    const before = await ownReservation(call, attempt, request.reservationId);
    if (before.status !== 'active') refuse({ reason: 'not_active' });
    const { end } = lasting(before.start, request.durationMin);
    if (end === before.end) return;
    if (end < before.end) refuse({ reason: 'not_longer' });
    if (attempt.now >= before.end) refuse({ reason: 'already_ended' });
    const after = { ...before, end, remindedAt: attempt.now };
    const ledger = await openLedger(attempt, after, before);
    enforceRules(ledger, 'extend');
    record(ledger, after);
  });

export const cancelReservation: Handler<'cancelReservation'> = (call, { reservationId, reason }) =>
  runTransaction(call, async (attempt) => {
    const [stored] = await attempt.watch(['reservations', reservationId]);
    const isOwn = stored?.userId === call.caller.id;
    if (stored && !isOwn) await requireReservationAdmin(call, attempt, stored);

    const reservation = await currentReservation(attempt, reservationId);
    if (reservation.status === 'cancelled') return;
    if (reservation.status === 'active') refuse({ reason: 'already_started' });
    if (reservation.status !== 'booked') refuse({ reason: 'already_ended' });

    const ledger = await openLedger(attempt, reservation);
    const isInTime = reservation.provisional || attempt.now < reservation.start;
    if (isOwn && isInTime) return cancel(ledger, 'member', reason);
    // The commit writes this membership, so it fails if the role changes meanwhile.
    if (isOwn && !isAdmin(ledger.membership)) refuse({ reason: 'already_started' });
    if (reason === null) refuse({ reason: 'field_required', field: 'reason' });
    await cancel(ledger, 'admin', reason);
    logRemedy(call, ledger, 'reservation_cancelled', reason);
  });
