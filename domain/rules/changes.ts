import { DEFAULT_RULES, RULE_PRESETS, type RulePreset } from './presets';
import type { RuleValues } from '../model/building';

const RULE_NAMES = Object.keys(DEFAULT_RULES) as (keyof RuleValues)[];
const PRESET_NAMES = Object.keys(RULE_PRESETS) as RulePreset[];

const differences = (a: RuleValues, b: RuleValues) =>
  RULE_NAMES.filter((name) => a[name] !== b[name]);

export const changedRules = (before: RuleValues, after: RuleValues): Partial<RuleValues> =>
  Object.fromEntries(differences(before, after).map((name) => [name, after[name]]));

/** The preset that the rules equal in every field, if there is one. */
export const presetOf = (rules: RuleValues): RulePreset | null =>
  PRESET_NAMES.find((name) => differences(rules, RULE_PRESETS[name]).length === 0) ?? null;
