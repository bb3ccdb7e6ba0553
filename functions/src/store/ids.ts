import { createHash, createHmac, randomInt } from 'node:crypto';

import { CODE_ALPHABET } from '@domain/text/codes';

/** The same parts always give the same id, which is what makes a repeated write harmless. */
export const digest = (...parts: unknown[]): string =>
  createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 28);

/** For values that are few enough to guess: without the key, the hash gives nothing away. */
export const keyedDigest = (key: string, ...parts: unknown[]): string =>
  createHmac('sha256', key).update(JSON.stringify(parts)).digest('hex');

export const randomCode = (length: number, alphabet = CODE_ALPHABET): string =>
  Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
