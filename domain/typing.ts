// What people type, made comparable.
import { MINUTE } from './time/units';

/** No 0 or O, and no 1, I or L. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;
export const CHARGER_CODE_LENGTH = 6;
export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_MINUTES = 10;
/** The time between two codes for one address. */
export const EMAIL_CODE_PAUSE = MINUTE;

/** Phones turn a hyphen into any of several dashes. */
export const tidyCode = (typed: string): string =>
  typed.replace(/[\s\-\u2010-\u2015]/g, '').toUpperCase();

/** Reads `7,4` and `7.4` alike, and gives NaN for anything but a plain number. */
export function parseDecimal(typed: string): number {
  const text = typed.trim().replace(',', '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(text) ? Number(text) : NaN;
}

/** Without case or accents, for search. */
export const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();

/** Puts "Bay 2" before "Bay 10". */
export const compareLabels = new Intl.Collator('en', { numeric: true }).compare;
