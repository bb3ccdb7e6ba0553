import * as v from 'valibot';

import { LIMITS, requiredText } from '@domain/contract/fields';
import type { Reservation } from '@domain/model/reservations';
import { isCountedNoShow } from '@domain/reports/noShows';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Input } from '@/components/Input';
import { useCallable } from '@/hooks/useAction';
import { closing, useForm } from '@/hooks/useForm';
import { useWords } from '@/i18n/Words';

/** Each is the name of its callable. */
export type Remedy = 'cancelReservation' | 'endReservation' | 'excuseNoShow';

/** The callable lets members cancel without a reason, so its own schema does not ask for one. */
const WITH_REASON = v.object({ reason: requiredText(LIMITS.note) });
const NO_FIELDS = v.object({});

export function remedyFor(reservation: Reservation): Remedy | null {
  const { status, provisional } = reservation;
  if (status === 'booked' && !provisional) return 'cancelReservation';
  if (status === 'active') return 'endReservation';
  return isCountedNoShow(reservation) ? 'excuseNoShow' : null;
}

interface RemedySheetProps {
  remedy: Remedy;
  reservationId: string;
  /** Whose reservation it is. */
  name: string;
  onDone(): void;
  onClose(): void;
}

/** Names the consequence of a remedy, and applies it. */
export function RemedySheet({ remedy, reservationId, name, onDone, onClose }: RemedySheetProps) {
  const { t } = useWords();
  const apply = useCallable(remedy);
  const needsReason = remedy === 'cancelReservation';
  const form = useForm({
    schema: needsReason ? WITH_REASON : NO_FIELDS,
    initialValues: { reason: '' },
    onSubmit: (fields) =>
      apply.run({ reservationId, ...fields }).then(closing(onDone, t(`schedule.${remedy}.done`))),
  });

  return (
    <ConfirmSheet
      title={t(`schedule.${remedy}.question`)}
      consequence={t(`schedule.${remedy}.consequence`, { name })}
      confirmLabel={t(`schedule.${remedy}.confirm`)}
      keepLabel={t('schedule.leaveAsItIs')}
      look={remedy === 'excuseNoShow' ? 'primary' : 'danger'}
      action={form}
      holdsTyping={form.dirty}
      onConfirm={form.submit}
      onClose={onClose}
    >
      {needsReason && (
        <Input
          {...form.input('reason')}
          label={t('field.reason')}
          placeholder={t('schedule.reasonExample')}
          multiline
        />
      )}
    </ConfirmSheet>
  );
}
