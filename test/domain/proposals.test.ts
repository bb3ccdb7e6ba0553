import fc from 'fast-check';

import { propose } from '@domain/booking/proposals';
import { lasting } from '@domain/time/intervals';
import { MINUTE, SLOT } from '@domain/time/units';

import { canBeBooked } from './support/reference';
import {
  aSitedCharger,
  aSituation,
  aSpan,
  durations,
  situations,
  spansFrom,
} from './support/situations';
import { at } from '../support/time';

const CHARGERS = [
  aSitedCharger({ id: 'c3', label: 'C', connector: 'ccs2' }),
  aSitedCharger({ id: 'c2', label: 'B' }),
  aSitedCharger({ id: 'c1', label: 'A' }),
];

function bruteForce(standing, { spans, lastChargerId }, wish) {
  const scored = [];
  for (const charger of CHARGERS.filter(
    ({ connector }) => connector === (wish.connector ?? connector),
  )) {
    for (let start = standing.origin; start < wish.latestEnd; start += SLOT) {
      const slot = lasting(start, wish.durationMin);
      if (start < wish.earliestStart || slot.end > wish.latestEnd) continue;
      if (!canBeBooked({ ...standing, charger, spans: spans.get(charger.id) }, slot)) continue;
      const penalty = lastChargerId && lastChargerId !== charger.id ? 30 * MINUTE : 0;
      scored.push({ charger, slot, score: Math.abs(start - wish.earliestStart) + penalty });
    }
  }
  return scored
    .sort(
      (a, b) =>
        a.score - b.score ||
        a.slot.start - b.slot.start ||
        a.charger.label.localeCompare(b.charger.label),
    )
    .slice(0, 3)
    .map(({ charger, slot }) => ({ chargerId: charger.id, ...slot }));
}

const searches = situations.chain((standing) =>
  fc.record({
    standing: fc.constant(standing),
    spans: fc.array(spansFrom(standing.origin, 12), { minLength: 3, maxLength: 3 }),
    lastChargerId: fc.constantFrom(null, 'c2', 'c3'),
    fromMin: fc.nat(2000),
    lengthMin: fc.integer({ min: 60, max: 700 }),
    durationMin: durations,
    connector: fc.constantFrom(null, 'type2'),
  }),
);

test('proposals are those of a brute-force search, on random buildings', () => {
  let found = 0;
  fc.assert(
    fc.property(searches, ({ standing, spans, lastChargerId, fromMin, lengthMin, ...rest }) => {
      const earliestStart = standing.origin + fromMin * MINUTE;
      const wish = { ...rest, earliestStart, latestEnd: earliestStart + lengthMin * MINUTE };
      const garage = {
        chargers: CHARGERS,
        spans: new Map(CHARGERS.map(({ id }, index) => [id, spans[index]])),
        lastChargerId,
      };
      const outcome = propose(standing, garage, wish);
      const proposals = Array.isArray(outcome) ? outcome : [];
      found += proposals.length;
      expect(proposals).toEqual(bruteForce(standing, garage, wish));
    }),
  );
  expect(found).toBeGreaterThan(50);
});

test.each([
  ['reversed', {}, '20:00', '18:00', 60, 'window_reversed'],
  ['past', {}, '06:00', '08:00', 60, 'window_passed'],
  ['shorter than the duration', {}, '18:00', '18:45', 60, 'window_too_short'],
  ['mostly past', {}, '06:00', '09:30', 60, 'window_too_short'],
  ['beyond the horizon', {}, '2027-06-20 18:00', '2027-06-20 22:00', 60, 'beyond_horizon'],
  ['for too long', {}, '10:00', '20:00', 300, 'too_long'],
  [
    'for too long by day',
    { rules: { maxDaytimeMin: 60 } },
    '10:00',
    '18:00',
    120,
    'too_long_by_day',
  ],
  [
    'while closed',
    { rules: { openFrom: '07:00', openTo: '17:00' } },
    '18:00',
    '20:00',
    60,
    'outside_hours',
  ],
  ['of a blocked member', { blockedUntil: at('Fri 10:00') }, '18:00', '20:00', 60, 'blocked'],
  [
    'on a day that is used up',
    { holds: [aSpan(at('10:00'))] },
    '18:00',
    '20:00',
    60,
    'daily_limit',
  ],
])('a wish %s is refused with its cause', (_, facts, from, to, durationMin, reason) => {
  const wish = { earliestStart: at(from), latestEnd: at(to), durationMin, connector: null };
  const garage = { chargers: CHARGERS, spans: new Map(), lastChargerId: null };
  expect(propose(aSituation(facts), garage, wish)).toMatchObject({ reason });
});
