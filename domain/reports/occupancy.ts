import type { Setting } from '../booking/availability';
import { runsOf, type Run } from '../booking/grid';
import { stillLive } from '../booking/lifecycle';
import type { SitedCharger } from '../model/building';
import type { Occupancy, Span } from '../model/reservations';
import { byStart, totalMinutes } from '../time/intervals';
import type { Instant } from '../time/units';
import { dayInterval, dayOf } from '../time/zone';

/** A queue offer holds its time, but is nobody's reservation until it is accepted. */
const confirmed = (spans: readonly Span[], now: Instant): Span[] =>
  stillLive(spans, now).filter(({ offerExpiresAt }) => offerExpiresAt === null);

/** How much of today's usable charger time is, or was, taken. */
export function bookedShare(
  setting: Setting,
  chargers: readonly SitedCharger[],
  occupancy: readonly Occupancy[],
): number {
  const { now, timeZone } = setting;
  const window = dayInterval(dayOf(now, timeZone), timeZone);
  const byCharger = new Map(occupancy.map((day) => [day.chargerId, day]));
  const runs = chargers.flatMap((charger) => {
    const { spans = [], stays } = byCharger.get(charger.id) ?? {};
    return runsOf(setting, window, { charger, spans: confirmed(spans, now), stays });
  });
  const minutes = (state: Run['state']) => totalMinutes(runs.filter((run) => run.state === state));
  const booked = minutes('booked');
  return booked === 0 ? 0 : booked / (booked + minutes('free'));
}

/** The reservation that is on the charger, or else the next one due there. */
export function leadingSpan(spans: readonly Span[], now: Instant): Span | undefined {
  const ordered = confirmed(spans, now).sort(byStart);
  return ordered.find(({ status }) => status === 'active') ?? ordered[0];
}
