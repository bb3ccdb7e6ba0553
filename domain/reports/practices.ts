// A member's habits, from their own past reservations.
import { isCountedNoShow } from './noShows';
import type { Setting } from '../booking/availability';
import { stayOf } from '../booking/lifecycle';
import { cameOnTime } from '../booking/turn';
import type { Reservation } from '../model/reservations';
import { clip, minutesOf, totalMinutes } from '../time/intervals';
import { MINUTE, SLOT_MINUTES, type Instant } from '../time/units';
import { dayInterval, dayOf, shiftDay } from '../time/zone';

export const PRACTICE_DAYS = 90;
/** With fewer turns than this, a rate would say nothing. */
export const MIN_TURNS = 3;
const CHARTED_WEEKS = 12;
/** What happens in this share of charges is a habit. */
const HABIT_SHARE = 1 / 4;
const SPARE_MINUTES_WORTH_FREEING = 30;

type Clock = Omit<Setting, 'rules'>;
type Charge = Reservation & { checkInAt: Instant; checkOutAt: Instant };

export type Tip =
  | { topic: 'missed' | 'noCheckOut' | 'noKwh' | 'keepItUp'; count: number }
  | { topic: 'overstays' | 'arrivesLate'; count: number; minutes: number }
  | { topic: 'leavesEarly'; count: number; minutes: number; enoughMin: number };

export interface Practices {
  /** Check-ins, plus the no-shows that count. */
  turns: number;
  /** Null with too little history. */
  onTimeRate: number | null;
  averageOverstayMin: number | null;
  enteredKwh: number;
  /** Time at a charger in each week from Monday, ending with this one. */
  weeks: { start: Instant; minutes: number }[];
  /** What matters most to neighbours comes first. */
  tips: Tip[];
}

const isCharge = (reservation: Reservation): reservation is Charge => stayOf(reservation) !== null;
const isLate = (charge: Charge) => !cameOnTime(charge);
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const mean = (values: number[]) => sum(values) / values.length;
/** The lower of two middle values, so that "usually" holds for more than half. */
const median = (values: number[]) =>
  values.sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)] ?? 0;

const midnightIn = (days: number, { now, timeZone }: Clock): Instant =>
  dayInterval(shiftDay(dayOf(now, timeZone), days), timeZone).start;

export const practicesSince = (clock: Clock): Instant => midnightIn(1 - PRACTICE_DAYS, clock);

function weeklyMinutes(charges: readonly Charge[], clock: Clock): Practices['weeks'] {
  const stays = charges.flatMap((charge) => stayOf(charge) ?? []);
  const sinceMonday = (new Date(dayOf(clock.now, clock.timeZone)).getUTCDay() + 6) % 7;
  return Array.from({ length: CHARTED_WEEKS }, (_, index) => {
    const monday = 7 * (index + 1 - CHARTED_WEEKS) - sinceMonday;
    const week = { start: midnightIn(monday, clock), end: midnightIn(monday + 7, clock) };
    return { start: week.start, minutes: totalMinutes(clip(stays, week)) };
  });
}

function habitTip(topic: 'overstays' | 'arrivesLate', slips: number[], charges: number): Tip[] {
  const isHabit = slips.length > 1 && slips.length >= charges * HABIT_SHARE;
  return isHabit ? [{ topic, count: slips.length, minutes: mean(slips) }] : [];
}

function spareTimeTip(charges: readonly Charge[]): Tip[] {
  const minutes = median(charges.map(({ checkOutAt, end }) => (end - checkOutAt) / MINUTE));
  if (minutes < SPARE_MINUTES_WORTH_FREEING) return [];
  const used = median(
    charges.map(({ start, checkOutAt }) => minutesOf({ start, end: checkOutAt })),
  );
  const enoughMin = Math.max(1, Math.ceil(used / SLOT_MINUTES)) * SLOT_MINUTES;
  return [{ topic: 'leavesEarly', count: charges.length, minutes, enoughMin }];
}

function tipsFor(charges: readonly Charge[], missed: number): Tip[] {
  const checkedOut = charges.filter(({ overstay }) => !overstay);
  const overstays = checkedOut.map(({ overstayMin }) => overstayMin).filter((over) => over > 0);
  const delays = charges.filter(isLate).map(({ start, checkInAt }) => (checkInAt - start) / MINUTE);
  const candidates: Tip[] = [
    { topic: 'missed', count: missed },
    { topic: 'noCheckOut', count: charges.length - checkedOut.length },
    ...habitTip('overstays', overstays, charges.length),
    ...habitTip('arrivesLate', delays, charges.length),
    ...spareTimeTip(charges),
    { topic: 'noKwh', count: charges.filter(({ kWh }) => kWh === null).length },
  ];
  const tips = candidates.filter(({ count }) => count > 0);
  return tips.length > 0 ? tips : [{ topic: 'keepItUp', count: charges.length }];
}

export function reviewPractices(reservations: readonly Reservation[], clock: Clock): Practices {
  const since = practicesSince(clock);
  const recent = reservations.filter(({ start }) => start >= since);
  const charges = recent.filter(isCharge);
  const missed = recent.filter(isCountedNoShow).length;
  const turns = charges.length + missed;
  const isTelling = turns >= MIN_TURNS;
  return {
    turns,
    onTimeRate: isTelling ? charges.filter(cameOnTime).length / turns : null,
    averageOverstayMin: charges.length > 0 ? mean(charges.map((each) => each.overstayMin)) : null,
    enteredKwh: sum(charges.map(({ kWh }) => kWh ?? 0)),
    weeks: weeklyMinutes(charges, clock),
    tips: isTelling ? tipsFor(charges, missed) : [],
  };
}
