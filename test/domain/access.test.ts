import { groupMemberships, inviteCodeIn } from '@domain/access';
import { DAY } from '@domain/time/units';

import { aMembership } from '../support/records';
import { at } from '../support/time';

test.each([
  ['plugturn://join/K7WM2345', 'K7WM2345'],
  ['https://plugturn.example/join/k7wm-2345/?from=mail', 'K7WM2345'],
  ['exp://127.0.0.1:8081/--/join/K7WM2345', 'K7WM2345'],
  ['Join us at plugturn://join/K7WM2345. See you!', 'K7WM2345'],
  ['plugturn://join/K7WM234', null],
  ['plugturn://join/K7WM23456', null],
  ['https://plugturn.example/', null],
])('the invite code in %s is %s', (text, code) => {
  expect(inviteCodeIn(text)).toBe(code);
});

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
