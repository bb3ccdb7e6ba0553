import type * as english from '../en/reservations';

export const reservations: typeof english.reservations = {};
