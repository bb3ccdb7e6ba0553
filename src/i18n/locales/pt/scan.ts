import type * as english from '../en/scan';

export const scan: typeof english.scan = {};
