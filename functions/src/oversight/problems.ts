import { spansIn } from '@domain/booking/availability';
import { isOverstaying } from '@domain/booking/lifecycle';
import type { ProblemKind } from '@domain/model/building';
import { DELETED_USER } from '@domain/model/people';
import type { Reservation } from '@domain/model/reservations';

import { runAdminTransaction } from '../calls/access';
import type { Handler } from '../calls/handler';
import { runTransaction } from '../engine/work';
import { noticeId, notify, notifyAdmins, type Draft } from '../notices/write';
import { refuse } from '../refuse';
import { logActivity } from './activity';
import { chargerDays, openLedger, ownReservation, type Ledger } from '../reservations/ledger';
import { digest } from '../store/ids';

/** One report of each kind per reservation and charger, so that sending it twice is harmless. */
export const problemId = ({ id, chargerId }: Reservation, kind: ProblemKind): string =>
  digest(id, chargerId, kind);

/** The overstaying driver hears once, and never from whom. */
async function nudgeOverstayer(ledger: Ledger): Promise<void> {
  const { attempt, condo, charger, placement } = ledger;
  const span = spansIn(chargerDays(ledger)).find(
    (each) => each.reservationId !== placement.id && isOverstaying(each, attempt.now),
  );
  const [overstay] = span ? await attempt.watch(['reservations', span.reservationId]) : [];
  if (!overstay) return;
  const { id: refId, userId, start, end } = overstay;
  const params = { charger: charger.label, start, end };
  const nudge: Draft = { userId, refId, topic: 'nudge', params };
  const [sent] = await attempt.watch(['notifications', noticeId(condo.id, nudge)]);
  if (!sent) notify(attempt, condo, nudge);
}

export const reportProblem: Handler<'reportProblem'> = (call, { reservationId, kind, note }) =>
  runTransaction(call, async (attempt) => {
    const reservation = await ownReservation(call, attempt, reservationId);
    const ledger = await openLedger(attempt, reservation);
    if (ledger.membership?.status !== 'approved') refuse({ reason: 'not_member' });
    const { condoId, chargerId, userId, status, excused } = reservation;
    if (kind === 'dispute' && (status !== 'no_show' || excused))
      refuse({ reason: 'not_a_no_show' });
    if (status === 'cancelled') refuse({ reason: 'already_ended' });

    if (kind === 'occupied') await nudgeOverstayer(ledger);
    const id = problemId(reservation, kind);
    const [earlier] = await attempt.watch(['problems', id]);
    if (earlier?.status === 'open') {
      attempt.put('problems', { ...earlier, note: note ?? earlier.note });
      return;
    }
    const createdAt = attempt.now;
    const problem = { id, condoId, chargerId, reservationId, userId, kind, note, createdAt };
    attempt.put('problems', { ...problem, status: 'open' });
    await notifyAdmins(attempt, ledger.condo, {
      topic: 'problem_reported',
      params: { charger: ledger.charger.label, problem: kind },
      refId: id,
      aboutUserId: userId,
      occasion: createdAt,
    });
  });

export const resolveProblem: Handler<'resolveProblem'> = async (call, request) => {
  const [found] = await call.store.get(['problems', request.problemId]);
  const { id, condoId, chargerId } = found ?? refuse({ reason: 'not_found' });
  await runAdminTransaction(call, { condoId }, async (attempt, condo) => {
    const [problem, charger] = await attempt.watch(['problems', id], ['chargers', chargerId]);
    if (problem?.status !== 'open' || !charger) return;
    const { userId, reservationId: refId } = problem;
    const { label } = charger;
    attempt.put('problems', { ...problem, status: 'resolved' });
    if (userId !== DELETED_USER) {
      notify(attempt, condo, {
        userId,
        refId,
        occasion: digest(id, problem.createdAt),
        topic: 'problem_resolved',
        params: { charger: label, problem: problem.kind },
      });
    }
    logActivity(call, attempt, { condoId, action: 'problem_resolved', aboutUserId: userId, label });
  });
};
