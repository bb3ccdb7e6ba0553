import { getRandomValues } from 'expo-crypto';

import type { Interval } from '@domain/time/intervals';
import { SECOND, type Instant } from '@domain/time/units';

import { shareFile } from './paperwork';

interface CalendarEvent extends Interval {
  id: string;
  title: string;
  location: string;
  description: string;
  createdAt: Instant;
  updatedAt: Instant;
}

/** Sharing a changed event again updates it in the calendar, since its id stays the same. */
export async function shareEvent(fileName: string, event: CalendarEvent): Promise<void> {
  const { id, start, end, title, location, description, createdAt, updatedAt } = event;
  // The library draws a random id even when it is given one, and Hermes has no `crypto`.
  globalThis.crypto ??= { getRandomValues } as Crypto;
  const { createEvent } = await import('ics');
  const { error, value: content } = createEvent({
    productId: 'Plugturn',
    uid: `${id}@plugturn`,
    sequence: Math.floor((updatedAt - createdAt) / SECOND),
    title,
    location,
    description,
    start,
    end,
    startInputType: 'utc',
    endInputType: 'utc',
  });
  if (content === null) throw error;
  const name = `${fileName}.ics`;
  await shareFile({ name, content, mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' });
}
