import type * as english from '../en/chargers';

export const chargers: typeof english.chargers = {};
