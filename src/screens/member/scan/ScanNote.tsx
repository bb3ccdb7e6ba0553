import { Callout } from '@/components/Callout';
import type { Failure } from '@/hooks/useAction';
import { useWords } from '@/i18n/Words';
import { useOffline } from '@/stores/connection';

import type { Scanner } from './useScanner';

const ADVICE: Partial<
  Record<Failure['reason'], 'rightCharger' | 'tooEarly' | 'tooLate' | 'unknownCode'>
> = {
  wrong_charger: 'rightCharger',
  check_in_early: 'tooEarly',
  check_in_closed: 'tooLate',
  charger_code_unknown: 'unknownCode',
};

/** What is wrong with the last code, and what to do about it. */
export function ScanNote({ scanner }: { scanner: Scanner }) {
  const { failure, code, errand } = scanner;
  const { t, format } = useWords();
  if (useOffline()) {
    const text = t(code ? 'scan.kept' : 'scan.offlineHint');
    return <Callout tone="warning" icon="cloud-offline" title={t('common.offline')} text={text} />;
  }
  if (!failure) return null;

  const advice = ADVICE[failure.reason];
  const refusal = format.failure(failure);
  const words = advice
    ? { title: refusal, text: t(`scan.${advice}`, { label: failure.label }) }
    : { text: refusal };
  const isOver = failure.reason === 'check_in_closed' || failure.reason === 'already_ended';
  const wayOn = errand && {
    label: t('scan.seeReservation'),
    onPress: () => scanner.showReservation(errand.reservationId),
  };
  return <Callout tone="danger" {...words} action={isOver ? wayOn : undefined} />;
}
