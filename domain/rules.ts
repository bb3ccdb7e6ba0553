import type { RuleValues } from './model/building';
import { SLOT_MINUTES } from './time/units';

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

export interface Bounds {
  min: number;
  max: number;
  step: number;
}

export const DURATION_BOUNDS: Bounds = { min: SLOT_MINUTES, max: 1440, step: SLOT_MINUTES };

export const RULE_BOUNDS = {
  maxDurationMin: DURATION_BOUNDS,
  maxDaytimeMin: DURATION_BOUNDS,
  maxPerDayPerUser: { min: 1, max: 20, step: 1 },
  maxActiveFuturePerUser: { min: 1, max: 20, step: 1 },
  advanceDays: { min: 1, max: 60, step: 1 },
  checkInGraceMin: { min: 5, max: 60, step: 1 },
  noShowLimit: { min: 1, max: 20, step: 1 },
  blockDays: { min: 1, max: 90, step: 1 },
  queueOfferMin: { min: 1, max: 60, step: 1 },
} satisfies Partial<Record<keyof RuleValues, Bounds>>;
