// `npm run simulate -- --moves 20000 --seed 1` plays one new building for each 1,000 moves.
import { parseArgs } from 'node:util';

import { simulate } from './simulate';
import { startBackend } from '../../../dev/stack/backend';
import { Obstacle, command } from '../../../dev/stack/command';
import { moveToFreePorts } from '../../../dev/stack/ports';

const MOVES_PER_BUILDING = 1000;

command(async () => {
  const { moves, seed } = parseArgs({
    options: {
      moves: { type: 'string', default: '20000' },
      seed: { type: 'string', default: '1' },
    },
  }).values;
  await moveToFreePorts();
  await startBackend({ functions: 'none' });

  let failures = 0;
  for (let run = 0; run * MOVES_PER_BUILDING < Number(moves); run++) {
    try {
      const { successes, days } = await simulate(Number(seed) + run, MOVES_PER_BUILDING);
      const { createReservation = 0, checkIn = 0, acceptOffer = 0 } = successes;
      console.log(
        `Seed ${Number(seed) + run}: ${days} days, ${createReservation} bookings, ${checkIn} check-ins, ${acceptOffer} accepted offers`,
      );
    } catch (error) {
      failures++;
      console.error(error.message);
    }
  }
  if (failures > 0) throw new Obstacle(`${failures} buildings broke an invariant.`);
});
