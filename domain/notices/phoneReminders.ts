import { noticeText } from './text';
import type { PushMessage } from './topics';
import { remindersOf } from '../booking/lifecycle';
import type { Charger, Condominium } from '../model/building';
import type { Language } from '../model/people';
import type { Reservation } from '../model/reservations';
import type { Instant } from '../time/units';

/** iOS keeps no more scheduled notifications than this. */
const MAX_SCHEDULED = 64;

export interface PhoneReminder extends PushMessage {
  at: Instant;
}

interface Holdings {
  reservations: readonly Reservation[];
  condos: readonly Condominium[];
  chargers: readonly Charger[];
}

/** The reminders that a phone rings by itself, with no signal: the soonest that are still ahead. */
export function phoneReminders(
  { reservations, condos, chargers }: Holdings,
  language: Language,
  now: Instant,
): PhoneReminder[] {
  const all = reservations.flatMap((reservation) => {
    const { id: refId, condoId, chargerId, start, end, checkInClosesAt } = reservation;
    const condo = condos.find(({ id }) => id === condoId);
    const charger = chargers.find(({ id }) => id === chargerId);
    if (!condo || !charger) return [];
    const params = { charger: charger.label, start, end, until: checkInClosesAt };
    const place = { condoName: condo.name, timeZone: condo.timeZone };
    return remindersOf(reservation).map(({ topic, at }) => {
      const text = noticeText({ topic, params }, place, language);
      return { id: `${refId}/${topic}`, topic, condoId, refId, at, ...text };
    });
  });
  return all
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_SCHEDULED);
}
