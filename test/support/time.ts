import { SECOND } from '@domain/time/units';

export const ZONE = 'America/Sao_Paulo';

/** The tests live in the week of Tuesday 8 June 2027. */
const DATES = { Mon: 7, Tue: 8, Wed: 9, Thu: 10, Fri: 11, Sat: 12, Sun: 13 };

/** São Paulo time, as in `18:00`, `10:14:59`, `Wed 01:00` or `2027-06-15 10:00`. Tuesday by default. */
export function at(when: string) {
  const [time, day = 'Tue'] = when.split(' ').reverse();
  const date = day in DATES ? `2027-06-${String(DATES[day]).padStart(2, '0')}` : day;
  return Date.parse(`${date}T${time}-03:00`);
}

export const justBefore = (when: string) => at(when) - SECOND;
