import * as v from 'valibot';

import type { Reason, Refusal } from './refusals';
import { DURATION_BOUNDS, type Bounds } from '../rules/bounds';
import { tidyCode } from '../text/codes';
import { parseDecimal } from '../text/typing';
import { SLOT } from '../time/units';
import { isTimeZone } from '../time/zone';

export const LIMITS = {
  name: 80,
  plate: 16,
  note: 500,
  passwordMin: 8,
  chargers: 200,
  stations: 200,
  closures: 20,
  condominiums: 50,
  approvalsAtOnce: 100,
  powerKw: 400,
  kWh: 300,
  pricePerKwh: 100,
};

// A check that valibot has no name for carries its reason as its message.
const OFF_GRID: Reason = 'field_off_grid';
const NOT_EMAIL: Reason = 'email_invalid';

/** Firestore cannot store half of an emoji. */
const WHOLE_CHARACTERS = /^[^\ud800-\udfff]*$/u;

const trimmed = (limit: number) =>
  v.pipe(v.string(), v.trim(), v.maxLength(limit), v.regex(WHOLE_CHARACTERS));

export const requiredText = (limit: number) => v.pipe(trimmed(limit), v.nonEmpty());

export const optionalText = (limit: number) =>
  v.pipe(
    v.nullish(trimmed(limit), ''),
    v.transform((text) => text || null),
  );

export const name = requiredText(LIMITS.name);
export const plate = v.pipe(
  optionalText(LIMITS.plate),
  v.transform((text) => text?.toUpperCase() ?? null),
);
export const email = v.pipe(
  requiredText(254),
  v.toLowerCase(),
  v.rfcEmail(NOT_EMAIL),
  v.regex(/@.+\../, NOT_EMAIL),
);
export const password = v.pipe(v.string(), v.minLength(LIMITS.passwordMin), v.maxLength(128));
export const timeZone = v.pipe(requiredText(LIMITS.name), v.check(isTimeZone));

/** Firestore reserves ids of the form `__x__`. */
export const id = v.pipe(v.string(), v.nonEmpty(), v.regex(/^(?!__.*__$)[\w-]{1,128}$/));

/** Anything that was scanned or typed at a charger: a wrong code is an answer, not bad input. */
export const anyCode = v.pipe(trimmed(LIMITS.note), v.transform(tidyCode), v.nonEmpty());
export const code = (length: number) => v.pipe(anyCode, v.length(length));

export const instant = v.pipe(
  v.number(),
  v.check((value) => value >= Date.UTC(2000, 0) && value < Date.UTC(2200, 0)),
  v.integer(),
);
export const boundary = v.pipe(instant, v.multipleOf(SLOT, OFF_GRID));

export const clockTime = v.pipe(
  v.string(),
  v.regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  v.regex(/(00|15|30|45)$/, OFF_GRID),
);

export const stepped = ({ min, max, step }: Bounds) =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max), v.multipleOf(step));

export const durationMin = stepped(DURATION_BOUNDS);

const typedNumber = v.nullish(v.union([v.number(), trimmed(LIMITS.name)]), '');
const toNumber = (typed: number | string) =>
  typeof typed === 'string' ? parseDecimal(typed) : typed;

export const powerKw = v.pipe(
  typedNumber,
  v.transform(toNumber),
  v.number(),
  v.gtValue(0),
  v.maxValue(LIMITS.powerKw),
);

/** A number from zero to `max`, or null when the field is left empty. */
export const optionalAmount = (max: number) =>
  v.pipe(
    typedNumber,
    v.transform((typed) => (typed === '' ? null : toNumber(typed))),
    v.nullable(v.pipe(v.number(), v.minValue(0), v.maxValue(max))),
  );

const REASON_BY_ISSUE: Record<string, Reason> = {
  non_empty: 'field_required',
  max_length: 'field_too_long',
  min_length: 'field_too_short',
  length: 'field_length',
  number: 'field_not_number',
  min_value: 'field_too_low',
  gt_value: 'field_not_above',
  max_value: 'field_too_high',
  multiple_of: 'field_step',
};

/** Names the field and its limit, for the form and the server alike. */
export function refusalFor(issue: v.BaseIssue<unknown>): Refusal {
  const keys = (issue.path ?? []).map(({ key }) => key).filter((key) => typeof key === 'string');
  const field = keys.at(-1)?.slice(0, LIMITS.name) ?? 'request';
  const named = [OFF_GRID, NOT_EMAIL].find((reason) => reason === issue.message);
  if (named) return { reason: named, field };
  if (issue.input === undefined || issue.input === null) return { reason: 'field_required', field };
  const reason = REASON_BY_ISSUE[issue.type] ?? 'field_invalid';
  return typeof issue.requirement === 'number'
    ? { reason, field, limit: issue.requirement }
    : { reason, field };
}
