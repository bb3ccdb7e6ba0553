import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ptBR } from 'date-fns/locale/pt-BR';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

import { MINUTE, type Day, type Instant } from './units';
import { clockOf, dayOf, instantsAt, offsetAt } from './zone';
import type { Language } from '../model/people';

const LOCALES = { en: enGB, pt: ptBR };

const DAY_PATTERNS = {
  weekday: { en: 'EEE', pt: 'EEEEEE' },
  weekdayName: { en: 'EEEE', pt: 'EEEE' },
  weekdayAndDay: { en: 'EEE d', pt: 'EEEEEE d' },
  dayAndMonth: { en: 'd MMM', pt: 'd MMM' },
  short: { en: 'EEE d MMM', pt: 'EEEEEE d MMM' },
  long: { en: 'd MMMM', pt: "d 'de' MMMM" },
  full: { en: 'EEEE d MMMM', pt: "EEEE, d 'de' MMMM" },
  month: { en: 'MMMM yyyy', pt: "MMMM 'de' yyyy" },
};
export type DayStyle = keyof typeof DAY_PATTERNS;

function writeDay(day: Day, style: DayStyle, language: Language): string {
  // Noon is never in the hour that the phone's own zone skips.
  const noon = toZonedTime(Date.parse(`${day}T12:00Z`), 'UTC');
  const label = format(noon, DAY_PATTERNS[style][language], { locale: LOCALES[language] });
  // date-fns leaves the accent off its short Portuguese Saturday.
  return label.replace(/^sab\b/, 'sáb');
}

const dayLabels: Record<string, string> = {};

export const dayLabel: typeof writeDay = (...args) =>
  (dayLabels[args.join()] ??= writeDay(...args));

/** As in `UTC+5:30`. */
export function offsetLabel(instant: Instant, timeZone: string): string {
  const offset = offsetAt(instant, timeZone) / MINUTE;
  const hours = Math.floor(Math.abs(offset) / 60);
  const minutes = Math.abs(offset) % 60;
  return `UTC${offset < 0 ? '−' : '+'}${hours}${minutes ? `:${minutes}` : ''}`;
}

/** `HH:MM`, followed by the offset when a clock change makes that time happen twice. */
export function timeLabel(instant: Instant, timeZone: string): string {
  const time = clockOf(instant, timeZone);
  const isRepeated = instantsAt(dayOf(instant, timeZone), time, timeZone).length > 1;
  return isRepeated ? `${time} ${offsetLabel(instant, timeZone)}` : time;
}

/** As in `1 h 30 min`, which reads the same in both languages. */
export function durationLabel(totalMinutes: number): string {
  const hours = Math.floor(Math.round(totalMinutes) / 60);
  const minutes = Math.round(totalMinutes) % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
