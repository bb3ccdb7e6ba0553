import type { RuleValues } from '../model/building';
import { SLOT_MINUTES } from '../time/units';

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
