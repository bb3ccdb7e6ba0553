import { RULE_PRESETS } from '@domain/rules/presets';
import { DAY, MINUTE, SLOT_MINUTES } from '@domain/time/units';
import { clockOf, minuteOfDay } from '@domain/time/zone';

import { Divided } from '@/components/Panel';
import { Stepper } from '@/components/Stepper';
import { TimePicker } from '@/components/TimePicker';
import { ToggleItem } from '@/components/ToggleItem';
import { useWords } from '@/i18n/Words';
import { useRuleWording } from '@/screens/common/useRuleWording';

import { DurationRule } from './DurationRule';
import { RuleRow } from './RuleRow';
import type { RulesDraft } from './useRulesDraft';

interface ClockRuleProps {
  rule: 'openFrom' | 'openTo' | 'daytimeFrom' | 'daytimeTo';
  draft: RulesDraft;
}

/** A time of day. Its stepper goes round past midnight. */
function ClockRule({ rule, draft }: ClockRuleProps) {
  const { t } = useWords();
  const label = t(`rules.${rule}`);
  const value = draft.values[rule];
  const set = (time: string) => draft.edit({ [rule]: time });
  const stepTo = (minute: number) => set(clockOf(DAY + minute * MINUTE, 'UTC'));
  return (
    <RuleRow
      label={label}
      stepper={
        <Stepper
          label={label}
          value={minuteOfDay(value)}
          valueText={value}
          step={SLOT_MINUTES}
          onChange={stepTo}
        >
          <TimePicker label={label} value={value} onChange={set} />
        </Stepper>
      }
    />
  );
}

export function OpenHours({ draft }: { draft: RulesDraft }) {
  const { t } = useWords();
  const { isAlwaysOpen, openHours } = useRuleWording(draft.values);

  function setAlwaysOpen(isOn: boolean): void {
    const { openFrom, openTo } = RULE_PRESETS[isOn ? 'standard' : 'workplace'];
    draft.edit({ openFrom, openTo });
  }

  return (
    <Divided>
      <ToggleItem
        title={t('rules.alwaysOpen')}
        detail={openHours}
        value={isAlwaysOpen}
        onChange={setAlwaysOpen}
      />
      {!isAlwaysOpen && <ClockRule rule="openFrom" draft={draft} />}
      {!isAlwaysOpen && <ClockRule rule="openTo" draft={draft} />}
    </Divided>
  );
}

export function DaytimeCap({ draft }: { draft: RulesDraft }) {
  const { t } = useWords();
  const isCapped = draft.values.maxDaytimeMin !== null;
  return (
    <Divided>
      <ToggleItem
        title={t('rules.daytimeCap')}
        detail={t('rules.daytimeCapHint')}
        value={isCapped}
        onChange={(isOn) =>
          draft.edit({ maxDaytimeMin: isOn ? RULE_PRESETS.overnight.maxDaytimeMin : null })
        }
      />
      {isCapped && <DurationRule rule="maxDaytimeMin" draft={draft} />}
      {isCapped && <ClockRule rule="daytimeFrom" draft={draft} />}
      {isCapped && <ClockRule rule="daytimeTo" draft={draft} />}
    </Divided>
  );
}
