import { changedRules, presetOf } from '@domain/rules/changes';
import { RULE_PRESETS } from '@domain/rules/presets';

import { someRules } from '../support/records';
import { at } from '../support/time';

describe('rule changes', () => {
  test('hold only what differs, a cap that was removed included', () => {
    const before = someRules(RULE_PRESETS.overnight);
    const after = { ...before, maxDaytimeMin: null, reviewedAt: at('14:20') };
    expect(changedRules(before, after)).toEqual({ maxDaytimeMin: null });
  });

  test('a preset is recognised until one field is changed', () => {
    expect(presetOf(someRules(RULE_PRESETS.workplace))).toBe('workplace');
    expect(presetOf(someRules({ blockDays: 8 }))).toBeNull();
  });
});
