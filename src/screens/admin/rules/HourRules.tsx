import { StyleSheet } from 'react-native';

import { RULE_PRESETS } from '@domain/rules';
import { DAY, MINUTE, SLOT_MINUTES } from '@domain/time/units';
import { clockOf, minuteOfDay } from '@domain/time/zone';

import { Labelled } from '@/components/Labelled';
import { Row } from '@/components/Layout';
import { Stepper } from '@/components/Stepper';
import { TimePicker } from '@/components/TimePicker';
import { ToggleItem } from '@/components/ToggleItem';
import { useWords } from '@/i18n/Words';
import { useRuleWording } from '@/screens/member/rules/useRuleWording';
import { space } from '@/theme';

import { DurationRule } from './DurationRule';
import type { RulesDraft } from './useRulesDraft';

/** Two times of day. Their steppers go round past midnight. */
function Hours({ of, draft }: { of: 'open' | 'daytime'; draft: RulesDraft }) {
  const { t } = useWords();
  return (
    <Row gap={1} wrap style={styles.hours}>
      {([`${of}From`, `${of}To`] as const).map((rule) => {
        const label = t(`rules.${rule}`);
        const value = draft.values[rule];
        const set = (time: string) => draft.edit({ [rule]: time });
        return (
          <Labelled key={rule} label={label} half>
            <Stepper
              label={label}
              value={minuteOfDay(value)}
              step={SLOT_MINUTES}
              onChange={(minute) => set(clockOf(DAY + minute * MINUTE, 'UTC'))}
            >
              <TimePicker label={label} value={value} onChange={set} />
            </Stepper>
          </Labelled>
        );
      })}
    </Row>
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
    <>
      <ToggleItem
        title={t('rules.alwaysOpen')}
        detail={openHours}
        value={isAlwaysOpen}
        onChange={setAlwaysOpen}
      />
      {!isAlwaysOpen && <Hours of="open" draft={draft} />}
    </>
  );
}

export function DaytimeCap({ draft }: { draft: RulesDraft }) {
  const { t } = useWords();
  const isCapped = draft.values.maxDaytimeMin !== null;
  return (
    <>
      <ToggleItem
        title={t('rules.daytimeCap')}
        detail={t('rules.daytimeCapHint')}
        value={isCapped}
        onChange={(isOn) =>
          draft.edit({ maxDaytimeMin: isOn ? RULE_PRESETS.overnight.maxDaytimeMin : null })
        }
      />
      {isCapped && <DurationRule rule="maxDaytimeMin" draft={draft} />}
      {isCapped && <Hours of="daytime" draft={draft} />}
    </>
  );
}

const styles = StyleSheet.create({ hours: { rowGap: space[3], paddingBottom: space[3] } });
