import { useState } from 'react';
import * as v from 'valibot';

import { canMove } from '@domain/booking/turn';
import { requests } from '@domain/contract/requests';
import { PROBLEM_KINDS, type ProblemKind } from '@domain/model/building';

import { Input } from '@/components/Input';
import { PillChoice } from '@/components/PillChoice';
import { Txt } from '@/components/Txt';
import { useCallable } from '@/hooks/useAction';
import { useForm } from '@/hooks/useForm';
import { useWords } from '@/i18n/Words';
import { FormSheet } from '@/screens/common/FormSheet';
import { serverNow } from '@/stores/clock';
import { showToast } from '@/stores/toast';

import { MoveSheet } from './MoveSheet';
import type { Placed } from './placed';

const schema = v.pick(requests.reportProblem, ['kind', 'note']);
const KINDS = PROBLEM_KINDS.filter((kind) => kind !== 'dispute');

interface ReportSheetProps extends Placed {
  /** The problem that starts out chosen. */
  opensOn: ProblemKind;
  onClose(): void;
}

/** Reports a problem and then offers a move. It also disputes a no-show. */
export function ReportSheet({ reservation, charger, opensOn, onClose }: ReportSheetProps) {
  const { t } = useWords();
  const isDispute = opensOn === 'dispute';
  const [wasSent, setSent] = useState(false);
  const report = useCallable('reportProblem');
  const form = useForm({
    schema,
    initialValues: { kind: opensOn, note: '' },
    async onSubmit(values) {
      const outcome = await report.run({ ...values, reservationId: reservation.id });
      if (!outcome.ok) return outcome;
      if (canMove(reservation, serverNow())) return setSent(true);
      onClose();
      showToast(t(isDispute ? 'trouble.disputeSent' : 'trouble.sent'));
    },
  });
  const { kind } = form.values;

  if (wasSent) {
    return (
      <MoveSheet reservation={reservation} charger={charger} followsReport onClose={onClose} />
    );
  }

  return (
    <FormSheet
      title={t(isDispute ? 'trouble.disputeTitle' : 'trouble.report')}
      submitLabel={t(isDispute ? 'trouble.sendDispute' : 'trouble.send')}
      form={form}
      holdsTyping={form.values.note !== ''}
      onClose={onClose}
    >
      {!isDispute && (
        <PillChoice
          layout="spread"
          label={t('trouble.kind')}
          options={KINDS.map((value) => ({ value, label: t(`trouble.kinds.${value}`) }))}
          value={kind}
          onChange={(value) => form.set('kind', value)}
        />
      )}
      <Txt>{t(`trouble.explained.${kind}`)}</Txt>
      <Input {...form.input('note')} label={t('field.note')} optional multiline />
    </FormSheet>
  );
}
