import { groupMemberships } from '@domain/people/memberships';
import { searchRoster } from '@domain/people/rosterSearch';
import { DAY } from '@domain/time/units';

import { aMembership } from '../support/records';
import { at } from '../support/time';

test('memberships are grouped by name, without those left or refused long ago', () => {
  const now = at('14:20');
  const { approved, pending, refused } = groupMemberships(
    [
      { condoName: 'Tower 10' },
      { condoName: 'Tower 2' },
      { condoName: 'Asked', status: 'pending' },
      { condoName: 'Left', status: 'removed' },
      { condoName: 'Removed', status: 'removed', askAgainAt: now + DAY },
      { condoName: 'Rejected', status: 'rejected', askAgainAt: now - 7 * DAY + 1 },
      { condoName: 'Forgotten', status: 'rejected', askAgainAt: now - 7 * DAY },
    ].map(aMembership),
    now,
  );
  expect([approved, pending, refused].map((group) => group.map((each) => each.condoName))).toEqual([
    ['Tower 2', 'Tower 10'],
    ['Asked'],
    ['Rejected', 'Removed'],
  ]);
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
