import { checkedOut } from '@domain/booking/lifecycle';
import { endBlock, removeStrike } from '@domain/booking/strikes';
import { memberKey } from '@domain/model/collections';
import type { Reservation } from '@domain/model/reservations';
import type { Instant } from '@domain/time/units';

import { runAdminTransaction } from '../calls/access';
import type { Call, Handler } from '../calls/handler';
import { notify, notifyDriver, slotOf } from '../notices/write';
import { refuse } from '../refuse';
import { logActivity, logRemedy } from './activity';
import { problemId } from './problems';
import { runTransaction } from '../engine/work';
import {
  currentReservation,
  openLedger,
  requireReservationAdmin,
  type Ledger,
} from '../reservations/ledger';
import { record } from '../reservations/record';

const changeReservationAsAdmin = (
  call: Call,
  reservationId: string,
  applyChange: (ledger: Ledger, reservation: Reservation) => Promise<void> | void,
): Promise<void> =>
  runTransaction(call, async (attempt) => {
    const [stored] = await attempt.watch(['reservations', reservationId]);
    await requireReservationAdmin(call, attempt, stored ?? refuse({ reason: 'not_found' }));
    const reservation = await currentReservation(attempt, reservationId);
    await applyChange(await openLedger(attempt, reservation), reservation);
  });

export const endReservation: Handler<'endReservation'> = (call, { reservationId }) =>
  changeReservationAsAdmin(call, reservationId, (ledger, reservation) => {
    if (reservation.status === 'completed') return;
    if (reservation.status !== 'active') refuse({ reason: 'not_active' });
    record(ledger, checkedOut(reservation, ledger.attempt.now, 'admin'));
    notifyDriver(ledger, { topic: 'ended_by_admin', params: slotOf(ledger) });
    logRemedy(call, ledger, 'reservation_ended');
  });

/** Sets the end of the member's running block to `until`, or deletes the block if that is null. */
function updateRunningBlock(ledger: Ledger, until: Instant | null): void {
  const { attempt, block } = ledger;
  if (!block || block.until <= attempt.now || block.until === until) return;
  if (until === null) {
    attempt.remove('blocks', block.id);
    notifyDriver(ledger, { topic: 'block_lifted', params: {} });
  } else {
    attempt.put('blocks', { ...block, until });
    notifyDriver(ledger, { topic: 'blocked', params: { until } });
  }
}

export const excuseNoShow: Handler<'excuseNoShow'> = (call, { reservationId }) =>
  changeReservationAsAdmin(call, reservationId, async (ledger, reservation) => {
    if (reservation.status !== 'no_show') refuse({ reason: 'not_a_no_show' });
    if (reservation.excused) return;
    const { attempt, membership, rules } = ledger;
    const { strikes, blockEndsAt } = removeStrike(
      membership?.strikes ?? [],
      reservationId,
      rules,
      attempt.now,
    );
    record(ledger, { ...reservation, excused: true }, { strikes });
    notifyDriver(ledger, { topic: 'no_show_excused', params: slotOf(ledger) });
    logRemedy(call, ledger, 'no_show_excused');
    updateRunningBlock(ledger, blockEndsAt);

    const [dispute] = await attempt.watch(['problems', problemId(reservation, 'dispute')]);
    if (dispute) attempt.put('problems', { ...dispute, status: 'resolved' });
  });

export const liftBlock: Handler<'liftBlock'> = (call, { condoId, userId }) =>
  runAdminTransaction(call, { condoId, userId }, async (attempt, condo) => {
    const id = memberKey(condoId, userId);
    const [block, membership] = await attempt.watch(['blocks', id], ['memberships', id]);
    if (!membership) refuse({ reason: 'not_found' });
    if (!block || block.until <= attempt.now) return;
    attempt.remove('blocks', id);
    attempt.put('memberships', {
      ...membership,
      strikes: endBlock(membership.strikes, attempt.now),
    });
    notify(attempt, condo, { userId, topic: 'block_lifted', params: {}, occasion: block.until });
    logActivity(call, attempt, { condoId, action: 'block_lifted', aboutUserId: userId });
  });
