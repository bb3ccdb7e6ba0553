import { STRIKE_WINDOW_DAYS } from '@domain/booking/strikes';
import type { RuleValues } from '@domain/model/building';
import type { RULE_BOUNDS } from '@domain/rules/bounds';

import { useWords } from '@/i18n/Words';

export type NumberRule = keyof typeof RULE_BOUNDS;

export const COUNT_GROUPS = [
  {
    group: 'turns',
    names: ['maxPerDayPerUser', 'maxActiveFuturePerUser', 'advanceDays', 'queueOfferMin'],
  },
  { group: 'arrival', names: ['checkInGraceMin', 'noShowLimit', 'blockDays'] },
] as const;

/** The rules in sentences. Administrators edit under the same words that members read. */
export function useRuleWording(rules: RuleValues) {
  const { t, format } = useWords();
  const { maxDurationMin, openFrom: from, openTo: to } = rules;
  const isAlwaysOpen = from === to;
  const period = from > to && to !== '00:00' ? 'overnight' : 'byDay';
  const daytimeMin = rules.maxDaytimeMin ?? maxDurationMin;

  return {
    isAlwaysOpen,
    openHours: t(`rules.open.${isAlwaysOpen ? 'always' : period}`, { from, to }),

    sentenceFor(rule: NumberRule): string {
      const count = rules[rule] ?? daytimeMin;
      return t(`rules.says.${rule}`, {
        count,
        duration: format.duration(count),
        from: rules.daytimeFrom,
        to: rules.daytimeTo,
        window: STRIKE_WINDOW_DAYS,
      });
    },

    summary: t('rules.summary.sentence', {
      length: t(`rules.summary.${daytimeMin < maxDurationMin ? 'cappedLength' : 'length'}`, {
        duration: format.duration(maxDurationMin),
        daytime: format.duration(daytimeMin),
      }),
      often: t('rules.summary.often', { count: rules.maxPerDayPerUser }),
      hours: isAlwaysOpen ? t('rules.summary.anyHour') : t('rules.summary.hours', { from, to }),
      ahead: t('rules.summary.ahead', { count: rules.advanceDays }),
    }),
  };
}
