import { useState } from 'react';
import * as v from 'valibot';

import { canMove } from '@domain/booking/turn';
import { requests } from '@domain/contract/requests';
import { PROBLEM_KINDS, type ProblemKind } from '@domain/model/building';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { FailureNote } from '@/components/FailureNote';
import { Input } from '@/components/Input';
import { PillChoice } from '@/components/PillChoice';
import { Sheet } from '@/components/Sheet';
import { Txt } from '@/components/Txt';
import { useCallable } from '@/hooks/useAction';
import { useForm } from '@/hooks/useForm';
import { useWords } from '@/i18n/Words';
import { serverNow } from '@/stores/clock';
import { useOffline } from '@/stores/connection';
import { showToast } from '@/stores/toast';

import { MoveChoices } from './MoveChoices';
import type { Placed } from './placed';

const SCHEMA = v.pick(requests.reportProblem, ['kind', 'note']);
const KINDS = PROBLEM_KINDS.filter((kind) => kind !== 'dispute');

interface ReportSheetProps extends Placed {
  /** The problem that starts out chosen, or `move` if one has been reported already. */
  opensOn: ProblemKind | 'move';
  onClose(): void;
}

/** Reports a problem and then offers a move, in one sheet. It also disputes a no-show. */
export function ReportSheet({ reservation, charger, opensOn, onClose }: ReportSheetProps) {
  const { t } = useWords();
  const isOffline = useOffline();
  const isDispute = opensOn === 'dispute';
  const [wasSent, setSent] = useState(false);
  const report = useCallable('reportProblem');
  const form = useForm({
    schema: SCHEMA,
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

  if (wasSent || kind === 'move') {
    const stay = t('trouble.stay', { charger: charger.label });
    return (
      <Sheet
        title={t('trouble.moveTitle')}
        onClose={onClose}
        footer={<Button look="secondary" label={stay} onPress={onClose} />}
      >
        {wasSent && <Callout tone="green" icon="checkmark-circle" text={t('trouble.sent')} />}
        <MoveChoices reservation={reservation} charger={charger} onChosen={onClose} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t(isDispute ? 'trouble.disputeTitle' : 'trouble.report')}
      holdsTyping={form.values.note !== ''}
      onClose={onClose}
      footer={
        <>
          <FailureNote failure={isOffline ? { reason: 'offline' } : form.failure} />
          <Button
            label={t(isDispute ? 'trouble.sendDispute' : 'trouble.send')}
            pending={form.pending}
            needsConnection
            onPress={form.submit}
          />
        </>
      }
    >
      {!isDispute && (
        <PillChoice<ProblemKind>
          layout="spread"
          label={t('trouble.kind')}
          options={KINDS.map((value) => ({ value, label: t(`trouble.kinds.${value}`) }))}
          value={kind}
          onChange={(value) => form.set('kind', value)}
        />
      )}
      <Txt>{t(`trouble.explained.${kind}`)}</Txt>
      <Input {...form.input('note')} label={t('trouble.note')} optional multiline />
    </Sheet>
  );
}
