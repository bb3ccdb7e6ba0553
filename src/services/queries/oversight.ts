// What administrators read about the use of the garage.
import type { Problem } from '@domain/model/building';
import type { ReservationStatus } from '@domain/model/reservations';
import type { Instant } from '@domain/time/units';

import type { Query } from '../types';
import { membersWith } from './roster';

interface ReservationSearch {
  statuses: readonly ReservationStatus[];
  chargerId?: string | null;
  /** Bounds on the start. */
  since?: Instant;
  before?: Instant;
  order?: 'asc' | 'desc';
}

export const reservations = (
  condoId: string,
  { statuses, chargerId, since, before, order = 'asc' }: ReservationSearch,
): Query<'reservations'> => ({
  collection: 'reservations',
  where: [
    ['condoId', '==', condoId],
    ...(chargerId ? [['chargerId', '==', chargerId] as const] : []),
    ['status', 'in', statuses],
    ...(since ? [['start', '>=', since] as const] : []),
    ...(before ? [['start', '<', before] as const] : []),
  ],
  orderBy: ['start', order],
});

export const latestJoinRequests = (condoId: string): Query<'memberships'> => ({
  ...membersWith(condoId, 'pending'),
  orderBy: ['requestedAt', 'desc'],
});

export const queue = (condoId: string): Query<'queueEntries'> => ({
  collection: 'queueEntries',
  where: [
    ['condoId', '==', condoId],
    ['status', 'in', ['waiting', 'offered']],
  ],
  orderBy: ['createdAt', 'asc'],
});

export const problems = (condoId: string, status: Problem['status']): Query<'problems'> => ({
  collection: 'problems',
  where: [
    ['condoId', '==', condoId],
    ['status', '==', status],
  ],
  orderBy: ['createdAt', 'desc'],
});

export const activity = (condoId: string): Query<'activity'> => ({
  collection: 'activity',
  where: [['condoId', '==', condoId]],
  orderBy: ['createdAt', 'desc'],
});
