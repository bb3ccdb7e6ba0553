import { spansByCharger } from '@domain/booking/availability';
import { findWishBreach, propose, searchWindow } from '@domain/booking/proposals';
import { dayOf } from '@domain/time/zone';

import { requireMember } from '../calls/access';
import type { Handler } from '../calls/handler';
import { loadChargers, loadStanding } from '../condominiums/load';
import { refuse, refuseIf } from '../refuse';
import { occupancyBetween } from '../store/queries';

export const smartProposals: Handler<'smartProposals'> = async (call, { condoId, ...wish }) => {
  const membership = await requireMember(call, condoId);
  const standing = await loadStanding(call, membership);
  refuseIf(findWishBreach(standing, wish));

  const { start, end } = searchWindow(standing, wish);
  const { timeZone } = standing;
  const [chargers, days] = await Promise.all([
    loadChargers(call, condoId),
    call.store.find(occupancyBetween(condoId, dayOf(start, timeZone), dayOf(end - 1, timeZone))),
  ]);
  const garage = { chargers, spans: spansByCharger(days), lastChargerId: membership.lastChargerId };
  const outcome = propose(standing, garage, wish);
  return Array.isArray(outcome) ? { proposals: outcome } : refuse(outcome);
};
