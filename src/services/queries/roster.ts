// What administrators read about people.
import { memberKey } from '@domain/model/collections';
import type { Membership } from '@domain/model/people';

import type { Lookup, Query } from '../types';

export const membersWith = (
  condoId: string,
  status: Membership['status'],
): Query<'memberships'> => ({
  collection: 'memberships',
  where: [
    ['condoId', '==', condoId],
    ['status', '==', status],
  ],
});

export const member = (condoId: string, userId: string): Lookup<'memberships'> => ({
  collection: 'memberships',
  id: memberKey(condoId, userId),
});
