import { cancellable, labelAfter, numberedLabels } from '@domain/garage';
import { searchRoster } from '@domain/roster';
import { changedRules, presetOf } from '@domain/ruleChanges';
import { RULE_PRESETS } from '@domain/rules';

import { aReservation, someRules } from '../support/records';
import { at } from '../support/time';

describe('labels', () => {
  test.each([
    ['Bay A1', 3, ['Bay A1', 'Bay A2', 'Bay A3']],
    ['Bay', 2, ['Bay 1', 'Bay 2']],
    ['B2-08', 3, ['B2-08', 'B2-09', 'B2-10']],
    ['99', 2, ['99', '100']],
    ['Visitor DC', 1, ['Visitor DC']],
  ])('%s, %i times', (first, count, expected) => {
    expect(numberedLabels(first, count)).toEqual(expected);
  });

  test('the one after an unnumbered charger is its second', () => {
    expect(labelAfter('Visitor DC', 1)).toBe('Visitor DC 2');
  });
});

test('only bookings that still stand count as cancellable', () => {
  const late = aReservation(at('14:15'));
  const ahead = aReservation(at('18:00'));
  const others = [
    aReservation(at('14:00')),
    aReservation(at('13:45'), 60, { status: 'active' }),
    aReservation(at('19:00'), 60, { provisional: true, offerExpiresAt: at('14:25') }),
  ];
  expect(cancellable([late, ahead, ...others], at('14:20'))).toEqual([late, ahead]);
});

describe('searching the roster', () => {
  const fabio = { name: 'Fábio Araújo', unit: '6B', plate: 'EVX-2D88' };
  const ana = { name: 'Ana Souza', unit: null, plate: null };

  test.each([
    ['', [fabio, ana]],
    [' ARAUJO ', [fabio]],
    ['6b fáb', [fabio]],
    ['evx2d', [fabio]],
    ['sóuza', [ana]],
    ['ana 6b', []],
    ['null', []],
  ])('for "%s"', (typed, expected) => {
    expect(searchRoster([fabio, ana], typed)).toEqual(expected);
  });
});

describe('rule changes', () => {
  test('hold only what differs, a cap that was removed included', () => {
    const before = someRules(RULE_PRESETS.overnight);
    const after = { ...before, maxDaytimeMin: null, reviewedAt: at('14:20') };
    expect(changedRules(before, after)).toEqual({ maxDaytimeMin: null });
  });

  test('a preset is recognised until one field is changed', () => {
    expect(presetOf(someRules(RULE_PRESETS.workplace))).toBe('workplace');
    expect(presetOf(someRules({ blockDays: 8 }))).toBeNull();
  });
});
