// How a person gets into a condominium, and where they stand with each.
import type { Membership } from './model/people';
import { DAY, type Instant } from './time/units';
import { INVITE_CODE_LENGTH, compareLabels, tidyCode } from './typing';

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

/** Finds `plugturn://join/CODE` or `https://host/join/CODE`, alone or in a pasted message. */
export function inviteCodeIn(text: string): string | null {
  const code = tidyCode(/\/join\/([a-z\d-]+)/i.exec(text)?.[1] ?? '');
  return code.length === INVITE_CODE_LENGTH ? code : null;
}
