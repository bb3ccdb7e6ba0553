import type * as english from '../en/inbox';

export const inbox: typeof english.inbox = {};
