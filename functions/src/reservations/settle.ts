import { spansIn } from '@domain/booking/availability';
import {
  asDue,
  isOverdue,
  stillLive,
  unsentReminders,
  wasOccupied,
  withOverstay,
} from '@domain/booking/lifecycle';
import { addStrike } from '@domain/booking/strikes';
import type { Reservation } from '@domain/model/reservations';
import { byStart, overlaps } from '@domain/time/intervals';

import { chargerDays, openLedger, type Ledger } from './ledger';
import { settleFirst } from './overdue';
import { record } from './record';
import { runTransaction, type Work } from '../engine/work';
import { notify, notifyDriver, slotOf } from '../notices/write';
import { withdrawOffer } from '../queue/entries';

async function warnNextDriver(ledger: Ledger, overstayed: Reservation): Promise<void> {
  const { attempt, condo, charger } = ledger;
  const [span] = stillLive(spansIn(chargerDays(ledger)), attempt.now)
    .filter((each) => each.status === 'booked' && overlaps(each, withOverstay(overstayed)))
    .sort(byStart);
  const [next] = span ? await attempt.watch(['reservations', span.reservationId]) : [];
  if (!next || next.provisional) return;
  notify(attempt, condo, {
    userId: next.userId,
    refId: next.id,
    topic: 'still_occupied',
    params: { charger: charger.label, start: next.start, end: next.end },
  });
}

async function remind(ledger: Ledger, reservation: Reservation): Promise<void> {
  const { now } = ledger.attempt;
  record(ledger, { ...reservation, remindedAt: now });
  // After downtime, only the latest reminder is still true.
  const latest = unsentReminders(reservation).findLast(({ at }) => at <= now);
  if (!latest) return;
  const params = { ...slotOf(ledger), until: reservation.checkInClosesAt };
  notifyDriver(ledger, { topic: latest.topic, params });
  if (latest.topic === 'overstay') await warnNextDriver(ledger, reservation);
}

function recordNoShow(ledger: Ledger, missed: Reservation): void {
  const { attempt, membership, rules, block } = ledger;
  const missedAt = missed.checkInClosesAt;
  const days = chargerDays(ledger);
  const stays = days.flatMap((day) => day.stays);
  if (!membership || wasOccupied(missedAt, spansIn(days), stays)) {
    record(ledger, { ...missed, excused: true });
    notifyDriver(ledger, { topic: 'no_show_excused', params: slotOf(ledger) });
    return;
  }

  // Strikes are counted in the order in which they happened.
  settleFirst(membership.holds, missedAt - 1);
  const verdict = addStrike(membership.strikes, { reservationId: missed.id, missedAt }, rules);
  record(ledger, missed, { strikes: verdict.strikes });
  const tally = { count: Math.min(verdict.count, rules.noShowLimit), limit: rules.noShowLimit };
  notifyDriver(ledger, { topic: 'no_show', params: { ...slotOf(ledger), ...tally } });

  if (verdict.blockEndsAt === null) return;
  const { id, condoId, userId } = membership;
  const until = Math.max(verdict.blockEndsAt, block?.until ?? 0);
  attempt.put('blocks', { id, condoId, userId, until });
  notifyDriver(ledger, { topic: 'blocked', params: { until } });
}

/** Does whatever the clock has made due on one reservation. */
export const settle = (work: Work, reservationId: string): Promise<void> =>
  runTransaction(work, async (attempt) => {
    const [reservation] = await attempt.watch(['reservations', reservationId]);
    if (!reservation || reservation.dueAt === null || reservation.dueAt > attempt.now) return;
    const ledger = await openLedger(attempt, reservation);
    if (!isOverdue(reservation, attempt.now)) return remind(ledger, reservation);
    if (reservation.provisional) return withdrawOffer(ledger, 'expired');

    const ended = asDue(reservation, attempt.now);
    if (ended.status === 'no_show') return recordNoShow(ledger, ended);
    record(ledger, ended);
    notifyDriver(ledger, { topic: 'closed_automatically', params: slotOf(ledger) });
  });
