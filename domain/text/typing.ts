// What people type, made comparable.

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
