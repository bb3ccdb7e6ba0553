// How people use shared chargers: half stay longer than four hours, a third stay past midnight, and
// most arrive in the afternoon. After Sørensen, Lindberg, Sartori and Andresen (2021), Data in Brief
// 36:107105.
import { SLOT_MINUTES } from '@domain/time/units';

/** Park and Miller's generator: the same seed gives the same story. */
export function dice(seed: number) {
  const MODULUS = 2 ** 31 - 1;
  let state = ((Math.abs(seed) * 7919) % (MODULUS - 1)) + 1;
  const next = () => (state = (state * 48271) % MODULUS) / MODULUS;
  const between = (low: number, high: number) => low + Math.floor(next() * (high - low + 1));
  return {
    between,
    chance: (probability: number) => next() < probability,
    pick: <T>(options: readonly T[]) => options[between(0, options.length - 1)] as T,
  };
}

export type Dice = ReturnType<typeof dice>;

/** One charge, with its start in minutes after midnight. It keeps to the Overnight rules. */
export function typicalCharge({ between, chance }: Dice) {
  const hours = (low: number, high: number) => between(low * 4, high * 4) * SLOT_MINUTES;
  const kWh = (low: number, high: number) => between(low * 10, high * 10) / 10;
  if (chance(1 / 3)) return { startMin: hours(20, 23), durationMin: hours(6, 9), kWh: kWh(18, 45) };
  if (chance(1 / 4))
    return { startMin: hours(17, 18), durationMin: hours(4.25, 6), kWh: kWh(14, 28) };
  const startMin = chance(0.6) ? hours(14, 16) : hours(8, 13);
  return { startMin, durationMin: hours(1.5, 4), kWh: kWh(5, 11) };
}
