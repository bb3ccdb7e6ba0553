import fc from 'fast-check';

import { spanOf } from '@domain/booking/lifecycle';
import { lasting } from '@domain/time/intervals';
import { MINUTE, SLOT } from '@domain/time/units';

import { aCharger, aReservation, aStation, someRules } from '../../support/records';
import { ZONE, at } from '../../support/time';

fc.configureGlobal({ seed: 20270608, numRuns: 150 });

export const aSpan = (...args: Parameters<typeof aReservation>) => spanOf(aReservation(...args));

export const aSitedCharger = (changes = {}) => aCharger({ station: aStation(), ...changes });

export const aSituation = ({ rules = {}, holds = [], ...changes } = {}) => ({
  now: at('09:00'),
  timeZone: ZONE,
  rules: someRules(rules),
  membership: { status: 'approved', holds },
  blockedUntil: null,
  charger: aSitedCharger(),
  spans: [],
  ...changes,
});

/** Each is the eve of a clock change, or has an odd offset. */
export const places = fc.constantFrom(
  ...[
    ['Europe/Oslo', '2027-03-27'],
    ['Europe/Oslo', '2027-10-30'],
    ['America/Santiago', '2027-09-04'],
    ['America/Santiago', '2027-04-03'],
    ['America/Havana', '2027-11-06'],
    ['Australia/Lord_Howe', '2027-10-02'],
    ['Asia/Kathmandu', '2027-06-08'],
    ['Pacific/Kiritimati', '2027-06-08'],
  ].map(([timeZone, day]) => ({ timeZone, origin: Date.parse(day) })),
);

const quarterHours = fc.nat(95).map((n) => new Date(n * SLOT).toISOString().slice(11, 16));
export const durations = fc.integer({ min: 1, max: 20 }).map((cells) => cells * 15);

export const slotsFrom = (origin: number) =>
  fc.tuple(fc.nat(240), durations).map(([cell, minutes]) => lasting(origin + cell * SLOT, minutes));

export const spansFrom = (origin: number, maxLength: number) =>
  fc
    .array(slotsFrom(origin), { maxLength })
    .map((slots) => slots.map(({ start, end }) => aSpan(start, (end - start) / MINUTE)));

const openHours = fc.oneof(
  fc.constant({}),
  fc.record({ openFrom: quarterHours, openTo: quarterHours }),
);

export const situations = places.chain(({ timeZone, origin }) =>
  fc
    .record({
      now: fc.nat(600).map((minutes) => origin + minutes * MINUTE),
      spans: spansFrom(origin, 6),
      holds: spansFrom(origin, 2),
      closures: fc.array(slotsFrom(origin), { maxLength: 1 }),
      hours: openHours,
      rules: fc.record({
        advanceDays: fc.integer({ min: 1, max: 3 }),
        checkInGraceMin: fc.constantFrom(5, 15, 60),
        maxDaytimeMin: fc.constantFrom(null, 120),
      }),
    })
    .map(({ closures, hours, rules, ...facts }) =>
      aSituation({
        ...facts,
        origin,
        timeZone,
        rules: { ...rules, ...hours },
        charger: aSitedCharger({ closures }),
      }),
    ),
);
