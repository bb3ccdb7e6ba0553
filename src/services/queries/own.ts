// What a person reads about themselves. A test holds every query in this folder against the indexes.
import { memberKey } from '@domain/model/collections';
import type { ReservationStatus } from '@domain/model/reservations';
import type { Instant } from '@domain/time/units';

import type { Lookup, Query } from '../types';

export const profile = (userId: string): Lookup<'users'> => ({
  collection: 'users',
  id: userId,
  saveAs: { condoId: null, name: 'profile' },
});

export const memberships = (userId: string): Query<'memberships'> => ({
  collection: 'memberships',
  where: [['userId', '==', userId]],
  saveAs: { condoId: null, name: 'memberships' },
});

export const block = (condoId: string, userId: string): Lookup<'blocks'> => ({
  collection: 'blocks',
  id: memberKey(condoId, userId),
  saveAs: { condoId, name: 'block' },
});

/** In every condominium, since the phone's reminders cover them all. */
export const liveReservations = (userId: string): Query<'reservations'> => ({
  collection: 'reservations',
  where: [
    ['userId', '==', userId],
    ['status', 'in', ['booked', 'active']],
  ],
  saveAs: { condoId: null, name: 'reservations' },
});

export const reservation = (id: string): Lookup<'reservations'> => ({
  collection: 'reservations',
  id,
});

/** Latest first. Administrators read a member's record with it too. */
export const history = (
  condoId: string,
  userId: string,
  statuses: readonly ReservationStatus[],
  since: Instant = 0,
): Query<'reservations'> => ({
  collection: 'reservations',
  where: [
    ['condoId', '==', condoId],
    ['userId', '==', userId],
    ['status', 'in', statuses],
    ['start', '>=', since],
  ],
  orderBy: ['start', 'desc'],
});

export const latestQueueEntry = (condoId: string, userId: string): Query<'queueEntries'> => ({
  collection: 'queueEntries',
  where: [
    ['condoId', '==', condoId],
    ['userId', '==', userId],
  ],
  orderBy: ['createdAt', 'desc'],
  limit: 1,
  saveAs: { condoId, name: 'queue' },
});

export const problemsOf = (userId: string, reservationId: string): Query<'problems'> => ({
  collection: 'problems',
  where: [
    ['userId', '==', userId],
    ['reservationId', '==', reservationId],
  ],
});

export const notices = (userId: string): Query<'notifications'> => ({
  collection: 'notifications',
  where: [['userId', '==', userId]],
  orderBy: ['createdAt', 'desc'],
});

export const unreadNotices = (userId: string, limit: number): Query<'notifications'> => ({
  collection: 'notifications',
  where: [
    ['userId', '==', userId],
    ['readAt', '==', null],
  ],
  limit,
});
