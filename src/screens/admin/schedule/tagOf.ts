import type { TFunction } from 'i18next';

import { isOverstaying } from '@domain/booking/lifecycle';
import type { Reservation } from '@domain/model/reservations';
import type { Instant } from '@domain/time/units';

import { RESERVATION_TONES } from '@/screens/common/statusTones';
import type { Tone } from '@/theme';

/** The status, made more exact where an administrator would treat it differently. */
export function tagOf(
  reservation: Reservation,
  now: Instant,
  t: TFunction,
): { label: string; tone: Tone } {
  const { status, provisional, excused } = reservation;
  if (provisional && status === 'booked') return { label: t('schedule.offered'), tone: 'warning' };
  if (isOverstaying(reservation, now)) return { label: t('schedule.overstaying'), tone: 'warning' };
  if (excused) return { label: t('schedule.excused'), tone: 'neutral' };
  return { label: t(`common.status.${status}`), tone: RESERVATION_TONES[status] };
}
