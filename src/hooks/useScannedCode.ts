import { canCheckIn, checkInOpensAt } from '@domain/booking/lifecycle';
import { isEarlyFor } from '@domain/booking/walkUp';
import type { Reservation } from '@domain/model/reservations';
import { CHARGER_CODE_LENGTH } from '@domain/text/codes';

import { confirmByTouch } from '@/services/device';
import { Failed } from '@/services/failure';

import { useAction } from './useAction';
import { useBuilding, useStanding } from './useBuilding';
import { useMyReservations } from './useReservations';
import { useServices } from './useServices';

/** What the scanner was opened for. */
export interface Errand {
  reservationId: string;
  moveTo?: string;
}

type Scanned =
  | { kind: 'checkedIn' | 'moved' | 'charging'; reservationId: string }
  | { kind: 'unreserved'; chargerId: string };

/** Does whatever a charger's code means for this member now. */
export function useScannedCode(errand: Errand | undefined) {
  const { call } = useServices();
  const { condo, chargerById } = useBuilding();
  const standing = useStanding();
  const mine = useMyReservations().data ?? [];
  const ready = mine.filter((each) => canCheckIn(each, standing.now));
  const reservation = errand ? mine.find(({ id }) => id === errand.reservationId) : ready[0];
  const expected = chargerById.get(errand?.moveTo ?? reservation?.chargerId ?? '');

  const mismatch = () =>
    new Failed(
      expected
        ? { reason: 'wrong_charger', label: expected.label }
        : { reason: 'charger_code_unknown' },
    );

  async function identify(code: string): Promise<string> {
    try {
      return (await call('identifyCharger', { condoId: condo.id, code })).chargerId;
    } catch (error) {
      const isUnknown = error instanceof Failed && error.failure.reason === 'charger_code_unknown';
      throw isUnknown ? mismatch() : error;
    }
  }

  async function checkIn(reservationId: string, code: string): Promise<Scanned> {
    await call('checkIn', { reservationId, code });
    return { kind: 'checkedIn', reservationId };
  }

  async function move({ reservationId, moveTo }: Errand, code: string): Promise<Scanned> {
    if ((await identify(code)) !== moveTo) throw mismatch();
    // After a lost reply it is there already.
    if (reservation?.chargerId !== moveTo) await call('moveReservation', { reservationId, code });
    return { kind: 'moved', reservationId };
  }

  async function interpret(code: string): Promise<Scanned> {
    const chargerId = await identify(code);
    const isHere = (each: Reservation) => each.chargerId === chargerId;
    const held = ready.find(isHere) ?? mine.find(isHere);
    if (held?.status === 'active') return { kind: 'charging', reservationId: held.id };
    if (held && ready.includes(held)) return checkIn(held.id, code);
    if (expected) throw mismatch();
    if (held && isEarlyFor(standing, held)) {
      throw new Failed({ reason: 'check_in_early', at: checkInOpensAt(held) });
    }
    return { kind: 'unreserved', chargerId };
  }

  function act(code: string): Promise<Scanned> {
    if (errand) return errand.moveTo ? move(errand, code) : checkIn(errand.reservationId, code);
    // The usual case takes one request, since the signal in a garage is weak.
    const isOnlyTurn = ready.length === 1 && mine.every(({ status }) => status === 'booked');
    return reservation && isOnlyTurn ? checkIn(reservation.id, code) : interpret(code);
  }

  const action = useAction(async (code: string) => {
    // Some other QR code, which must not use up the member's tries.
    if (code.length !== CHARGER_CODE_LENGTH) throw mismatch();
    const scanned = await act(code);
    confirmByTouch();
    return scanned;
  });

  return { ...action, expected };
}
