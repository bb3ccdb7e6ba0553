import { MINUTE, type Instant } from '@domain/time/units';

import { Refused } from '../../functions/src/refuse';
import { book, type Bay } from '../sandbox/Condo';
import type { Person, Sandbox } from '../sandbox/Sandbox';

export interface Visit {
  person: Person;
  bay: Bay;
  start: Instant;
  durationMin: number;
  /** Minutes after the start. Without it, the person never comes. */
  arrives?: number;
  /** Minutes after the end. */
  leaves?: number;
  kWh?: number;
  cancels?: boolean;
}

/** Things that people do, played in order of time up to the present. */
export class Story {
  private readonly events: { at: Instant; act(): Promise<unknown> }[] = [];

  constructor(private readonly present: Instant) {}

  at(at: Instant, act: () => Promise<unknown>): void {
    if (at <= this.present) this.events.push({ at, act });
  }

  /** Gives an object that holds the reservation's id once it has been booked. */
  visit({ person, bay, start, durationMin, arrives, leaves = 0, kWh, cancels }: Visit) {
    const made = { reservationId: '' };
    const bookedAt = Math.min(start - 20 * MINUTE, this.present);
    this.at(bookedAt, async () => Object.assign(made, await book(person, bay, start, durationMin)));
    if (cancels) {
      this.at(bookedAt + MINUTE, () => person.call('cancelReservation', made));
    } else if (arrives !== undefined) {
      this.at(start + arrives * MINUTE, () => person.call('checkIn', { ...made, code: bay.code }));
      const leavesAt = start + (durationMin + leaves) * MINUTE;
      this.at(leavesAt, () => person.call('checkOut', { ...made, kWh }));
    }
    return made;
  }

  async play(sandbox: Sandbox): Promise<void> {
    for (const { at, act } of this.events.sort((a, b) => a.at - b.at)) {
      sandbox.now = at;
      await act().catch((error: unknown) => {
        // As in life, some plans meet a taken slot and come to nothing.
        if (!(error instanceof Refused)) throw error;
      });
    }
    await sandbox.passTo(this.present);
  }
}
