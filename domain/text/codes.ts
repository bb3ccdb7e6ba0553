// The codes that people type: invitations, chargers and e-mail.
import { MINUTE } from '../time/units';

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

/** Finds `plugturn://join/CODE` or `https://host/join/CODE`, alone or in a pasted message. */
export function inviteCodeIn(text: string): string | null {
  const code = tidyCode(/\/join\/([a-z\d-]+)/i.exec(text)?.[1] ?? '');
  return code.length === INVITE_CODE_LENGTH ? code : null;
}
