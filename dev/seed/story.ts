import { checkInDeadline, remindersOf } from '@domain/booking/lifecycle';
import { DEFAULT_RULES } from '@domain/rules/presets';
import { lasting, type Interval } from '@domain/time/intervals';
import { HOUR, MINUTE, type Instant } from '@domain/time/units';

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
  /** Each reminder takes a scheduled run, so only recent visits get them. */
  hasReminders?: boolean;
}

type Action = (sandbox: Sandbox) => Promise<unknown>;

/** Things that people do, played in order of time up to the present. */
export class Story {
  private readonly events: { at: Instant; act: Action }[] = [];

  constructor(private readonly present: Instant) {}

  at(at: Instant, act: Action): void {
    if (at <= this.present) this.events.push({ at, act });
  }

  /** Returns an object that holds the reservation's id once it has been booked. */
  visit({
    person,
    bay,
    start,
    durationMin,
    arrives,
    leaves = 0,
    kWh,
    cancels,
    hasReminders,
  }: Visit) {
    const reservation = { reservationId: '' };
    const slot = lasting(start, durationMin);
    const bookedAt = Math.min(start - (hasReminders ? 3 * HOUR : 20 * MINUTE), this.present);
    this.at(bookedAt, async () =>
      Object.assign(reservation, await book(person, bay, start, durationMin)),
    );
    if (hasReminders) this.scheduleReminders(slot);
    if (cancels) {
      this.at(bookedAt + MINUTE, () => person.call('cancelReservation', reservation));
      this.scheduleSweep(bookedAt + 2 * MINUTE);
    } else if (arrives === undefined) {
      this.scheduleSweep(checkInDeadline(slot, DEFAULT_RULES.checkInGraceMin));
    } else {
      this.at(start + arrives * MINUTE, () =>
        person.call('checkIn', { ...reservation, code: bay.code }),
      );
      this.at(slot.end + leaves * MINUTE, () => person.call('checkOut', { ...reservation, kWh }));
    }
    return reservation;
  }

  /** Runs the scheduled work at `time`, so that its notices carry that time. */
  scheduleSweep(time: Instant): void {
    this.at(time, (sandbox) => sandbox.passTo(time));
  }

  private scheduleReminders(slot: Interval): void {
    const timing = { ...slot, checkInAt: null, checkInClosesAt: slot.end, offerExpiresAt: null };
    for (const status of ['booked', 'active'] as const) {
      for (const { at } of remindersOf({ ...timing, status })) this.scheduleSweep(at);
    }
  }

  async play(sandbox: Sandbox): Promise<void> {
    for (const { at, act } of this.events.sort((a, b) => a.at - b.at)) {
      sandbox.now = at;
      await act(sandbox).catch((error: unknown) => {
        // As in life, some plans meet a taken slot and come to nothing.
        if (!(error instanceof Refused)) throw error;
      });
    }
    await sandbox.passTo(this.present);
  }
}
