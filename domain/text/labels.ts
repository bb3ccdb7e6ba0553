/** Puts "Bay 2" before "Bay 10". */
export const compareLabels = new Intl.Collator('en', { numeric: true }).compare;

/** Counts on from the label's last number, keeping its leading zeros. Without one, it is number 1. */
export function labelAfter(label: string, steps: number): string {
  const [, stem = `${label} `, digits = '1'] = /^(.*?)(\d{1,9})$/.exec(label) ?? [];
  return stem + String(Number(digits) + steps).padStart(digits.length, '0');
}

/** As in `Bay A1`, `Bay A2`, `Bay A3`. A single charger keeps its label as typed. */
export const numberedLabels = (first: string, count: number): string[] =>
  count === 1 ? [first] : Array.from({ length: count }, (_, index) => labelAfter(first, index));

/** The facts that are there, as in `Unit 4B · MRS6G70`. */
export const listed = (...facts: (string | false | null | undefined)[]): string =>
  facts.filter(Boolean).join(' · ');
