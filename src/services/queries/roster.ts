// What administrators read about people.
import type { Membership } from '@domain/model/people';

import type { Query } from '../types';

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

/** Not a lookup, which the security rules would deny once the account is deleted. */
export const member = (condoId: string, userId: string): Query<'memberships'> => ({
  collection: 'memberships',
  where: [
    ['condoId', '==', condoId],
    ['userId', '==', userId],
  ],
});

export const blocks = (condoId: string): Query<'blocks'> => ({
  collection: 'blocks',
  where: [['condoId', '==', condoId]],
});

export const inviteCode = (condoId: string): Query<'inviteCodes'> => ({
  collection: 'inviteCodes',
  where: [['condoId', '==', condoId]],
});
