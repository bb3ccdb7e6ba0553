import type { RuleValues } from '../model/building';

export const DEFAULT_RULES: RuleValues = {
  maxDurationMin: 240,
  maxPerDayPerUser: 1,
  maxActiveFuturePerUser: 2,
  advanceDays: 7,
  checkInGraceMin: 15,
  noShowLimit: 3,
  blockDays: 7,
  openFrom: '00:00',
  openTo: '00:00',
  queueOfferMin: 10,
  maxDaytimeMin: null,
  daytimeFrom: '08:00',
  daytimeTo: '20:00',
};

export const RULE_PRESETS = {
  standard: DEFAULT_RULES,
  overnight: { ...DEFAULT_RULES, maxDurationMin: 720, maxDaytimeMin: 240 },
  workplace: {
    ...DEFAULT_RULES,
    openFrom: '07:00',
    openTo: '20:00',
    maxActiveFuturePerUser: 5,
    advanceDays: 14,
  },
} satisfies Record<string, RuleValues>;
export type RulePreset = keyof typeof RULE_PRESETS;
