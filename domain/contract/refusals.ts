import type { ClockTime, Instant } from '../time/units';

/** Every reason for which a request is refused, under the error code that carries it. */
const REASONS_BY_CODE = {
  'invalid-argument': [
    'field_required',
    'field_invalid',
    'field_too_long',
    'field_too_short',
    'field_length',
    'field_not_number',
    'field_too_low',
    'field_not_above',
    'field_too_high',
    'field_step',
    'field_off_grid',
    'email_invalid',
    'email_code_wrong',
    'window_reversed',
    'window_too_short',
  ],
  'already-exists': ['overlap'],
  'failed-precondition': [
    'blocked',
    'charger_inactive',
    'charger_closed',
    'too_long',
    'too_long_by_day',
    'start_passed',
    'beyond_horizon',
    'outside_hours',
    'daily_limit',
    'upcoming_limit',
    'window_passed',
    'already_started',
    'already_ended',
    'not_active',
    'not_longer',
    'not_a_no_show',
    'check_in_early',
    'check_in_closed',
    'wrong_charger',
    'same_charger',
    'offer_pending',
    'offer_gone',
    'already_queued',
    'ask_again_later',
    'request_gone',
    'not_approved',
    'last_admin',
    'others_remain',
    'zone_fixed',
    'too_many_chargers',
    'too_many_stations',
    'too_many_closures',
    'too_many_condominiums',
    'email_code_expired',
  ],
  'not-found': ['not_found', 'invite_code_unknown', 'charger_code_unknown'],
  unauthenticated: ['signed_out'],
  'permission-denied': ['no_profile', 'not_member', 'not_admin', 'not_yours'],
  'resource-exhausted': ['throttled'],
  aborted: ['busy'],
  unavailable: ['mail_failed'],
} as const;

type RefusalCode = keyof typeof REASONS_BY_CODE;
export type Reason = (typeof REASONS_BY_CODE)[RefusalCode][number];

/** What a refusal's message can mention. */
export interface RefusalParams {
  field?: string;
  limit?: number;
  limitMin?: number;
  at?: Instant;
  from?: ClockTime;
  to?: ClockTime;
  waitSeconds?: number;
  /** A charger's label, a condominium's name or a closure's reason. */
  label?: string;
}

export interface Refusal extends RefusalParams {
  reason: Reason;
}

export const CODE_BY_REASON = Object.fromEntries(
  Object.entries(REASONS_BY_CODE).flatMap(([code, reasons]) =>
    reasons.map((reason) => [reason, code]),
  ),
) as Record<Reason, RefusalCode>;
