import type * as english from '../en/queue';

export const queue: typeof english.queue = {};
