import type * as english from '../en/rules';

export const rules: typeof english.rules = {};
