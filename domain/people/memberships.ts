// Where a person stands with each of their condominiums.
import type { Membership } from '../model/people';
import { compareLabels } from '../text/labels';
import { DAY, type Instant } from '../time/units';

/** How long a rejection or removal stays in view once the person may ask again. */
const REFUSAL_SHOWN_FOR = 7 * DAY;

/** Leaves out what the person ended themselves, by withdrawing or leaving. */
export function groupMemberships(memberships: readonly Membership[], now: Instant) {
  const sorted = [...memberships].sort((a, b) => compareLabels(a.condoName, b.condoName));
  return {
    approved: sorted.filter(({ status }) => status === 'approved'),
    pending: sorted.filter(({ status }) => status === 'pending'),
    refused: sorted.filter(({ askAgainAt }) => askAgainAt && now < askAgainAt + REFUSAL_SHOWN_FOR),
  };
}
