import { TextInput } from 'react-native';

import { STRIKE_WINDOW_DAYS } from '@domain/booking/strikes';
import { RULE_BOUNDS } from '@domain/rules/bounds';

import { Stepper } from '@/components/Stepper';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';
import { useRuleWording } from '@/screens/common/useRuleWording';
import { corner, size, textStyles, themed } from '@/theme';

import { RuleRow } from './RuleRow';
import type { RulesDraft } from './useRulesDraft';

const UNITS = {
  maxPerDayPerUser: 'perDay',
  maxActiveFuturePerUser: 'atOnce',
  advanceDays: 'days',
  queueOfferMin: 'minutes',
  checkInGraceMin: 'minutes',
  noShowLimit: 'inWindow',
  blockDays: 'days',
} as const;

/** A whole number, stepped or typed. An emptied field holds zero, which no rule allows. */
export function CountRule({ rule, draft }: { rule: keyof typeof UNITS; draft: RulesDraft }) {
  const { t } = useWords();
  const styles = useStyles();
  const { sentenceFor } = useRuleWording(draft.values);
  const bounds = RULE_BOUNDS[rule];
  const label = t(`rules.label.${rule}`);
  const value = draft.values[rule];
  const isInvalid = draft.outOfBounds.includes(rule);
  const set = (count: number) => draft.edit({ [rule]: count });
  const unitOf = (count: number) =>
    t(`rules.unit.${UNITS[rule]}`, { count, window: STRIKE_WINDOW_DAYS });

  return (
    <RuleRow
      label={label}
      limits={`${t('rules.limits', bounds)} ${unitOf(bounds.max)}`}
      stepper={
        <Stepper {...bounds} label={label} value={value} valueText={String(value)} onChange={set}>
          <TextInput
            aria-label={label}
            aria-invalid={isInvalid}
            inputMode="numeric"
            maxLength={3}
            selectTextOnFocus
            maxFontSizeMultiplier={2}
            value={value === 0 ? '' : String(value)}
            onChangeText={(typed) => set(Number(typed.replace(/\D/g, '')))}
            style={[styles.number, isInvalid && styles.invalid]}
          />
          <Txt kind="caption" centred style={styles.unit}>
            {unitOf(value)}
          </Txt>
        </Stepper>
      }
    >
      <Txt kind="small" colour={isInvalid ? 'danger' : undefined}>
        {isInvalid ? t('rules.outOfBounds', { field: label, ...bounds }) : sentenceFor(rule)}
      </Txt>
    </RuleRow>
  );
}

const useStyles = themed((palette) => ({
  // The field reaches under the unit, so that the finger gets the full height.
  number: {
    minHeight: size.touch,
    padding: 0,
    paddingBottom: textStyles.caption.lineHeight,
    textAlign: 'center',
    fontFamily: textStyles.heading.fontFamily,
    fontSize: textStyles.heading.fontSize,
    color: palette.heading,
    borderRadius: corner.tile,
    outlineColor: palette.action,
  },
  invalid: { color: palette.danger },
  unit: { marginTop: -textStyles.caption.lineHeight - 2, pointerEvents: 'none' },
}));
