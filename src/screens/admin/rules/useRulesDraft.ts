import { useState } from 'react';
import * as v from 'valibot';

import { requests } from '@domain/contract/requests';
import type { RuleValues } from '@domain/model/building';
import { RULE_BOUNDS } from '@domain/rules/bounds';
import { changedRules } from '@domain/rules/changes';

import { useBuilding } from '@/hooks/useBuilding';
import type { NumberRule } from '@/screens/common/useRuleWording';

const NUMBER_RULES = Object.keys(RULE_BOUNDS) as NumberRule[];

/** Edits lie over the live rules, so what another administrator saves meanwhile is kept. */
export function useRulesDraft() {
  const { rules } = useBuilding();
  const [edits, setEdits] = useState<Partial<RuleValues>>({});
  const values: RuleValues = { ...rules, ...edits };
  return {
    values,
    changes: changedRules(rules, values),
    outOfBounds: NUMBER_RULES.filter(
      (rule) => !v.is(requests.updateRules.entries.rules, { [rule]: values[rule] }),
    ),
    edit: (more: Partial<RuleValues>) => setEdits(changedRules(rules, { ...values, ...more })),
  };
}

export type RulesDraft = ReturnType<typeof useRulesDraft>;
