import type { TFunction } from 'i18next';

import type { Charger, SitedCharger } from '@domain/model/building';
import type { Language } from '@domain/model/people';
import type { Interval } from '@domain/time/intervals';
import { dayLabel, durationLabel, timeLabel, type DayStyle } from '@domain/time/labels';
import { DAY, HOUR, MINUTE, type Day, type Instant } from '@domain/time/units';
import { dayOf, shiftDay } from '@domain/time/zone';

import type { Failure } from '@/services/failure';

import { field as FIELD_NAMES, failure as FAILURES } from './locales/en';

export const LOCALE_TAGS: Record<Language, string> = { en: 'en-GB', pt: 'pt-BR' };

const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

const isNamedField = (name?: string): name is keyof typeof FIELD_NAMES =>
  Object.hasOwn(FIELD_NAMES, name ?? '');

/** Every way in which the app writes a time, a quantity or a refusal. */
export function createFormats(t: TFunction, language: Language, timeZone: string, today: Day) {
  const nearDays = {
    [shiftDay(today, -1)]: t('common.yesterday'),
    [today]: t('common.today'),
    [shiftDay(today, 1)]: t('common.tomorrow'),
  };
  const numbers = [0, 1, 2].map(
    (digits) => new Intl.NumberFormat(LOCALE_TAGS[language], { maximumFractionDigits: digits }),
  );

  const number = (value: number, digits: 0 | 1 | 2 = 1) => numbers[digits]?.format(value) ?? '';
  const kW = (value: number) => `${number(value, 2)} kW`;
  const time = (instant: Instant) => timeLabel(instant, timeZone);
  const day = (which: Day, style: DayStyle) => capitalised(dayLabel(which, style, language));
  const date = (instant: Instant, style: DayStyle) => day(dayOf(instant, timeZone), style);
  const nearDate = (instant: Instant) =>
    nearDays[dayOf(instant, timeZone)] ?? date(instant, 'short');
  const moment = (instant: Instant) => `${date(instant, 'long')}, ${time(instant)}`;
  const plug = ({ connector, powerKw }: Charger) =>
    `${t(`common.connector.${connector}`)} · ${kW(powerKw)}`;

  /** As in `Today 18:00` or `Thu 10 Jun, 18:00`. */
  const when = (instant: Instant) =>
    `${nearDate(instant)}${dayOf(instant, timeZone) in nearDays ? '' : ','} ${time(instant)}`;

  return {
    number,
    kW,
    kWh: (value: number) => `${number(value)} kWh`,
    percent: (share: number) => `${number(share * 100, 0)}%`,
    duration: durationLabel,
    time,
    day,
    date,
    /** `Today`, `Tomorrow`, `Yesterday` or as in `Thu 10 Jun`. */
    nearDate,
    /** As in `8 June, 18:00`. */
    moment,
    when,
    /** As in `18:00–19:30`. */
    times: ({ start, end }: Interval) => `${time(start)}–${time(end)}`,
    /** As in `Today 19:15 – Wed 00:15`. */
    slot({ start, end }: Interval) {
      const isOvernight = dayOf(end - 1, timeZone) !== dayOf(start, timeZone);
      const endDay = dayOf(end, timeZone) === today ? t('common.today') : date(end, 'weekday');
      return `${when(start)} – ${isOvernight ? `${endDay} ` : ''}${time(end)}`;
    },
    ago(instant: Instant, now: Instant) {
      const age = now - instant;
      if (age < MINUTE) return t('common.justNow');
      if (age < HOUR) return t('common.minutesAgo', { count: Math.floor(age / MINUTE) });
      if (age < DAY) return t('common.hoursAgo', { count: Math.floor(age / HOUR) });
      return t('common.daysAgo', { count: Math.floor(age / DAY) });
    },
    /** As in `Type 2 · 7.4 kW`. */
    plug,
    /** As in `Garage B2 · Type 2 · 7.4 kW`. */
    charger: (charger: SitedCharger) => `${charger.station.location} · ${plug(charger)}`,
    failure({
      reason,
      field,
      limit,
      limitMin = 0,
      at,
      waitSeconds = 0,
      ...texts
    }: Failure): string {
      // A newer server may know a reason that this version of the app does not.
      return t(`failure.${reason in FAILURES ? reason : 'unknown'}`, {
        ...texts,
        field: t(`field.${isNamedField(field) ? field : 'other'}`),
        limit: number(limit ?? 0),
        duration: durationLabel(limitMin),
        time: at && time(at),
        moment: at && moment(at),
        wait: waitSeconds < 60 ? `${waitSeconds} s` : durationLabel(Math.ceil(waitSeconds / 60)),
      });
    },
  };
}

export type Formats = ReturnType<typeof createFormats>;
