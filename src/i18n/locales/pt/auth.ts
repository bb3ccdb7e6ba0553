import type * as english from '../en/auth';

export const auth: typeof english.auth = {};
