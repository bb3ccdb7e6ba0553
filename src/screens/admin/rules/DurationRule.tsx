import { RULE_BOUNDS } from '@domain/rules/bounds';

import { Stepper } from '@/components/Stepper';
import { Switcher } from '@/components/Switcher';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';
import { useRuleWording } from '@/screens/common/useRuleWording';

import { RuleRow } from './RuleRow';
import type { RulesDraft } from './useRulesDraft';

/** One tap gets close, and the stepper does the rest. */
const USUAL_HOURS = { maxDurationMin: [4, 8, 12, 18, 24], maxDaytimeMin: [1, 2, 4, 6, 8] };

export function DurationRule({
  rule,
  draft,
}: {
  rule: keyof typeof USUAL_HOURS;
  draft: RulesDraft;
}) {
  const { t, format } = useWords();
  const { sentenceFor } = useRuleWording(draft.values);
  const bounds = RULE_BOUNDS[rule];
  const choice = {
    label: t(`rules.label.${rule}`),
    value: draft.values[rule] ?? bounds.max,
    onChange: (minutes: number) => draft.edit({ [rule]: minutes }),
  };
  const usual = USUAL_HOURS[rule].map((hours) => hours * 60);
  return (
    <RuleRow
      label={choice.label}
      limits={t('rules.limits', {
        min: format.duration(bounds.min),
        max: format.duration(bounds.max),
      })}
      stepper={<Stepper {...bounds} {...choice} valueText={format.duration(choice.value)} />}
    >
      <Switcher
        {...choice}

        options={usual.map((value) => ({ value, label: format.duration(value) }))}
      />
      <Txt kind="small">{sentenceFor(rule)}</Txt>
    </RuleRow>
  );
}
