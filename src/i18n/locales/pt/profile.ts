import type * as english from '../en/profile';

export const profile: typeof english.profile = {};
