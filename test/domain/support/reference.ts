// The booking rules again, minute by minute and sharing no code with the product.
const MINUTE = 60_000;

const formats = {};
const readings = new Map();

export function wallClock(instant: number, timeZone: string) {
  const key = `${timeZone} ${instant}`;
  formats[timeZone] ??= new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  if (!readings.has(key)) readings.set(key, formats[timeZone].format(instant).split(' '));
  const [date, time] = readings.get(key);
  return { date, time };
}

const minutesIn = ({ start, end }) =>
  Array.from({ length: (end - start) / MINUTE }, (_, n) => start + n * MINUTE);

const isBetween = (time, from, to) =>
  from < to ? time >= from && time < to : time >= from || time < to;

export function isFreeMinute({ now, rules, timeZone, spans, charger }, minute: number) {
  const busy = [...spans.filter((span) => now < span.checkInClosesAt), ...charger.closures];
  return (
    isBetween(wallClock(minute, timeZone).time, rules.openFrom, rules.openTo) &&
    !busy.some(({ start, end }) => start <= minute && minute < end)
  );
}

export function canBeBooked(situation, slot) {
  const { now, rules, timeZone, membership } = situation;
  const minutes = minutesIn(slot);
  const dateOf = (instant) => wallClock(instant, timeZone).date;
  const held = membership.holds.filter((hold) => now < hold.checkInClosesAt);
  const deadline = Math.min(slot.end, slot.start + rules.checkInGraceMin * MINUTE);
  const isDaytime = (minute) =>
    isBetween(wallClock(minute, timeZone).time, rules.daytimeFrom, rules.daytimeTo);
  return (
    minutes.length <= rules.maxDurationMin &&
    now < slot.start + 15 * MINUTE &&
    now + 5 * MINUTE <= deadline &&
    slot.start <= now + rules.advanceDays * 1440 * MINUTE &&
    held.length < rules.maxActiveFuturePerUser &&
    held.filter(({ start }) => dateOf(start) === dateOf(slot.start)).length <
      rules.maxPerDayPerUser &&
    minutes.every((minute) => isFreeMinute(situation, minute)) &&
    minutes.filter(isDaytime).length <= (rules.maxDaytimeMin ?? Infinity)
  );
}
