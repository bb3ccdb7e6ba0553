// What the server has written.
import { memberKey } from '@domain/model/collections';

import { having } from '../../../functions/src/store/queries';

export const stored = async (sandbox, collection, id) =>
  (await sandbox.server.store.get([collection, id]))[0];

export const allHaving = (sandbox, collection, field, value) =>
  sandbox.server.store.find(having(collection, field, value));

export const allOf = (sandbox, collection, condoId) =>
  allHaving(sandbox, collection, 'condoId', condoId);

export const ownedBy = (sandbox, collection, { uid }) =>
  allHaving(sandbox, collection, 'userId', uid);

export const membershipOf = (sandbox, condoId, { uid }) =>
  stored(sandbox, 'memberships', memberKey(condoId, uid));

export const reservationOf = (sandbox, { reservationId }) =>
  stored(sandbox, 'reservations', reservationId);
