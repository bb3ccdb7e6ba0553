import type * as english from '../en/smart';

export const smart: typeof english.smart = {};
