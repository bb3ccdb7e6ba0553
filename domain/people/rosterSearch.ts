import type { Membership } from '../model/people';
import { fold } from '../text/typing';

/** Plates are written with and without a hyphen. */
const plain = (text: string) => fold(text).replaceAll('-', '');

/** The people who have every typed word in their name, unit or plate. */
export function searchRoster<T extends Pick<Membership, 'name' | 'unit' | 'plate'>>(
  people: readonly T[],
  typed: string,
): T[] {
  const words = plain(typed).split(/\s+/);
  return people.filter(({ name, unit, plate }) => {
    const known = plain([name, unit, plate].join(' '));
    return words.every((word) => known.includes(word));
  });
}
