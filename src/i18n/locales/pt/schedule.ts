import type * as english from '../en/schedule';

export const schedule: typeof english.schedule = {};
