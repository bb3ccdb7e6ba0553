// Every query of the server. A test holds each one against firestore.indexes.json.
import type { Connector } from '@domain/model/building';
import type { Interval } from '@domain/time/intervals';
import type { Day, Instant } from '@domain/time/units';

import type { Collection, Query, Stored } from './documents';

export const having = <C extends Collection>(
  collection: C,
  field: keyof Stored[C] & string,
  value: string,
): Query<C> => ({ collection, where: [[field, '==', value]] });

export const admins = (condoId: string): Query<'memberships'> => ({
  collection: 'memberships',
  where: [
    ['condoId', '==', condoId],
    ['status', '==', 'approved'],
    ['role', '==', 'admin'],
  ],
});

export const getJoinRequestsQuery = (condoId: string): Query<'memberships'> => ({
  collection: 'memberships',
  where: [
    ['condoId', '==', condoId],
    ['status', '==', 'pending'],
  ],
});

export const twoMembers = (condoId: string): Query<'memberships'> => ({
  collection: 'memberships',
  where: [
    ['condoId', '==', condoId],
    ['status', '==', 'approved'],
  ],
  limit: 2,
});

export const opportunityAudience = (
  condoId: string,
  connector: Connector,
  now: Instant,
): Query<'memberships'> => ({
  collection: 'memberships',
  where: [
    ['condoId', '==', condoId],
    ['status', '==', 'approved'],
    ['lastConnector', '==', connector],
    ['nextOpportunityAt', '<=', now],
  ],
});

export const runningBlocks = (condoId: string, now: Instant): Query<'blocks'> => ({
  collection: 'blocks',
  where: [
    ['condoId', '==', condoId],
    ['until', '>', now],
  ],
});

export const chargerWithCode = (condoId: string, shortCode: string): Query<'chargerCodes'> => ({
  collection: 'chargerCodes',
  where: [
    ['condoId', '==', condoId],
    ['shortCode', '==', shortCode],
  ],
  limit: 1,
});

export const occupancyBetween = (condoId: string, first: Day, last: Day): Query<'occupancy'> => ({
  collection: 'occupancy',
  where: [
    ['condoId', '==', condoId],
    ['day', '>=', first],
    ['day', '<=', last],
  ],
});

export const chargerOccupancyFrom = (chargerId: string, first: Day): Query<'occupancy'> => ({
  collection: 'occupancy',
  where: [
    ['chargerId', '==', chargerId],
    ['day', '>=', first],
  ],
});

export const bookedOnCharger = (chargerId: string): Query<'reservations'> => ({
  collection: 'reservations',
  where: [
    ['chargerId', '==', chargerId],
    ['status', '==', 'booked'],
  ],
});

export const reservationsStarting = (condoId: string, window: Interval): Query<'reservations'> => ({
  collection: 'reservations',
  where: [
    ['condoId', '==', condoId],
    ['start', '>=', window.start],
    ['start', '<', window.end],
  ],
});

export const waitingEntries = (condoId: string): Query<'queueEntries'> => ({
  collection: 'queueEntries',
  where: [
    ['condoId', '==', condoId],
    ['status', '==', 'waiting'],
  ],
  orderBy: ['createdAt', 'asc'],
});

export const expiredEntries = (condoId: string, since: Instant): Query<'queueEntries'> => ({
  collection: 'queueEntries',
  where: [
    ['condoId', '==', condoId],
    ['status', '==', 'expired'],
    ['createdAt', '>=', since],
  ],
});

export type Timed = 'jobs' | 'reservations' | 'queueEntries';

export const due = <C extends Timed>(collection: C, now: Instant): Query<C> => ({
  collection,
  where: [['dueAt', '<=', now]],
  orderBy: ['dueAt', 'asc'],
});
