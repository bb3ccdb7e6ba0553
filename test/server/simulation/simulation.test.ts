import { simulate } from './simulate';

test('a building stays consistent through days of random use under faults', async () => {
  const { successes, days } = await simulate(1, 250);
  expect(days).toBeGreaterThan(1);
  expect(Object.keys(successes)).toEqual(
    expect.arrayContaining(['createReservation', 'joinQueue']),
  );
}, 300_000);
