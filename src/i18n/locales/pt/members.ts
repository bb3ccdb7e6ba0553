import type * as english from '../en/members';

export const members: typeof english.members = {};
