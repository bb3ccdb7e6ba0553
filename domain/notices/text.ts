import { en } from './locales/en';
import { pt } from './locales/pt';
import type { NoticeContent, Place, Topic } from './topics';
import type { NoticeText, Wording } from './wording';
import type { Language } from '../model/people';
import { dayLabel, timeLabel } from '../time/labels';
import type { Instant } from '../time/units';
import { dayOf } from '../time/zone';

const WORDINGS: Record<Language, Wording> = { en, pt };

/** The one text of a notice, for the inbox, pushes, e-mail and the phone's own reminders. */
export function noticeText<T extends Topic>(
  { topic, params }: NoticeContent<T>,
  { condoName, timeZone }: Place,
  language: Language,
): NoticeText {
  const time = (instant: Instant) => timeLabel(instant, timeZone);
  const moment = (instant: Instant) =>
    `${dayLabel(dayOf(instant, timeZone), 'long', language)}, ${time(instant)}`;
  return WORDINGS[language][topic](params, {
    condo: condoName,
    time,
    moment,
    slot: ({ charger, start, end }) => `${charger}, ${moment(start)}–${time(end)}`,
  });
}
