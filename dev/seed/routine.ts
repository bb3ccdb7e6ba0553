// Ana's history. She is the main test login, so it is deterministic.
import type { Visit } from './story';
import type { Dice } from '../sandbox/habits';

/** By the number of days ago, modulo 7. */
const WEEKLY_CHARGES: Record<number, { startMin: number; durationMin: number; usualKwh: number }> =
  {
    1: { startMin: 12.5 * 60, durationMin: 210, usualKwh: 19 },
    3: { startMin: 21.5 * 60, durationMin: 480, usualKwh: 38 },
    4: { startMin: 18 * 60, durationMin: 120, usualKwh: 11 },
    6: { startMin: 19 * 60, durationMin: 240, usualKwh: 24 },
  };

/** By the number of days ago. The no-show is too old to count toward a block. */
const VISIT_OVERRIDES: Record<number, Partial<Visit>> = {
  3: { kWh: undefined },
  4: { leaves: 12 },
  10: { arrives: 9 },
  11: { cancels: true },
  20: { leaves: 18 },
  25: { cancels: true },
  34: { arrives: undefined },
};

const REMINDER_DAYS = 4;

/** Returns null for a day on which she does not charge. */
export function planRoutineCharge(daysAgo: number, { between }: Dice) {
  const charge = WEEKLY_CHARGES[daysAgo % 7];
  if (!charge) return null;
  const { usualKwh, ...slot } = charge;
  return {
    ...slot,
    arrives: between(-6, 4),
    leaves: between(-9, -1),
    kWh: (usualKwh * 10 + between(-30, 30)) / 10,
    hasReminders: daysAgo <= REMINDER_DAYS,
    ...VISIT_OVERRIDES[daysAgo],
  };
}
