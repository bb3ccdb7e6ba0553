import type { Membership } from '@domain/model/people';

import { enterCondominium } from '@/navigation/enter';

/** Only for an approved one: any other is closed again at once. */
export const openMembership = ({ condoId, role }: Membership): void =>
  enterCondominium(condoId, role === 'admin' ? 'manage' : 'book');
