import { checkInOpensAt } from '@domain/booking/lifecycle';
import { cameOnTime } from '@domain/booking/turn';
import type { EndCause, Reservation } from '@domain/model/reservations';
import { minutesOf } from '@domain/time/intervals';
import type { Instant } from '@domain/time/units';

import type { IconName } from '@/components/Icon';
import type { useWords } from '@/i18n/Words';
import type { Tone } from '@/theme';

type Words = ReturnType<typeof useWords>;

interface Step {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

const DONE = { icon: 'checkmark', tone: 'green' } as const;

const ENDINGS: Partial<Record<EndCause, 'timedOut' | 'endedByAdmin'>> = {
  timeout: 'timedOut',
  admin: 'endedByAdmin',
};

function arrival(reservation: Reservation, { t, format }: Words): Step {
  const { status, start, checkInAt, checkInClosesAt, updatedAt } = reservation;
  if (status === 'cancelled') {
    const title = t('reservation.step.cancelled');
    return { icon: 'close', tone: 'neutral', title, detail: format.when(updatedAt) };
  }
  if (status === 'no_show') {
    const detail = format.failure({ reason: 'check_in_closed', at: checkInClosesAt });
    return { icon: 'close', tone: 'danger', title: t('reservation.step.missed'), detail };
  }
  if (checkInAt === null) {
    return {
      icon: 'scan',
      tone: 'neutral',
      title: t('reservation.step.checkInBy', { time: format.time(checkInClosesAt) }),
      detail: t('reservation.step.checkInFrom', { time: format.time(checkInOpensAt(reservation)) }),
    };
  }
  const detail = t(cameOnTime(reservation) ? 'reservation.step.onTime' : 'reservation.step.late', {
    time: format.time(checkInAt),
    duration: format.duration(Math.floor(minutesOf({ start, end: checkInAt }))),
  });
  return { ...DONE, title: t('reservation.step.checkedIn'), detail };
}

function departure(reservation: Reservation, { t, format }: Words, neighbourFrom?: Instant): Step {
  const { end, checkOutAt, overstayMin, endedBy } = reservation;
  if (checkOutAt === null) {
    return {
      icon: 'exit-outline',
      tone: 'neutral',
      title: t('reservation.step.checkOutBy', { time: format.time(end) }),
      detail: neighbourFrom
        ? t('reservation.step.neighbourFrom', { time: format.time(neighbourFrom) })
        : t('reservation.step.freeTheBay'),
    };
  }
  const title = t(`reservation.step.${ENDINGS[endedBy ?? 'member'] ?? 'checkedOut'}`);
  const time = format.time(checkOutAt);
  if (overstayMin === 0) return { ...DONE, title, detail: time };
  const detail = t('reservation.step.over', { time, duration: format.duration(overstayMin) });
  return { icon: 'time-outline', tone: 'warning', title, detail };
}

/** What has happened to a reservation, and what is still to come. */
export function timelineSteps(reservation: Reservation, words: Words, neighbourFrom?: Instant) {
  const { source, status } = reservation;
  const title = words.t(`reservation.step.${source}`);
  const reserved: Step = { ...DONE, title, detail: words.format.slot(reservation) };
  const steps = [reserved, arrival(reservation, words)];
  const neverCame = status === 'cancelled' || status === 'no_show';
  return neverCame ? steps : [...steps, departure(reservation, words, neighbourFrom)];
}
