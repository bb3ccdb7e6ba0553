import { runSweep } from '../../functions/src/engine/sweep';
import type { Server } from '../../functions/src/server';

export const DEV_HASH_KEY = 'known-to-every-developer';

export async function sweepUntilIdle(server: Server): Promise<number> {
  const done = await runSweep(server);
  return done === 0 ? 0 : done + (await sweepUntilIdle(server));
}
