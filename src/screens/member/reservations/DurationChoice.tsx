import { Callout } from '@/components/Callout';
import { FailureNote } from '@/components/FailureNote';
import { Row } from '@/components/Layout';
import type { Failure } from '@/hooks/useAction';
import { useWords } from '@/i18n/Words';
import { DurationInput } from '@/screens/common/SlotInputs';
import { DurationPresets } from '@/screens/member/reserve/DurationPresets';
import { useOffline } from '@/stores/connection';

interface DurationChoiceProps {
  label: string;
  value: number;
  /** The most that can be had, or 0. */
  longest: number;
  breach: Failure | null;
  failure: Failure | null;
  onChange(minutes: number): void;
}

/** A length of time from a fixed start, with whatever stands in its way. */
export function DurationChoice({ longest, breach, failure, ...input }: DurationChoiceProps) {
  const { value, onChange } = input;
  const { t, format } = useWords();
  const isOffline = useOffline();
  const fix = {
    label: t('reserve.useDuration', { duration: format.duration(longest) }),
    onPress: () => onChange(longest),
  };
  return (
    <>
      {breach === null || isOffline ? (
        <FailureNote failure={isOffline ? { reason: 'offline' } : failure} />
      ) : (
        <Callout
          tone="danger"
          text={breach.reason === 'overlap' ? t('reserve.overlap') : format.failure(breach)}
          action={longest > 0 ? fix : undefined}
        />
      )}
      <Row>
        <DurationInput {...input} />
      </Row>
      <DurationPresets value={value} longest={longest} onChange={onChange} />
    </>
  );
}
