// The server's clock as the app knows it. No deadline is judged on the phone's own.
import { useSyncExternalStore } from 'react';
import { createStore, useStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { MINUTE, SECOND, type Instant } from '@domain/time/units';

import { keptOnDevice } from './persistence';

interface Skew {
  /** How far the server's clock is ahead of the phone's. */
  offset: number;
}

const skew = createStore<Skew>()(persist(() => ({ offset: 0 }), keptOnDevice<Skew>('clock', 1)));

export const serverNow = (): Instant => Date.now() + skew.getState().offset;

export const useClockOffset = (): number => useStore(skew, ({ offset }) => offset);

/** A slow request is slow on its way in, through a cold start, so the answer is taken as fresh. */
export function setServerNow(now: Instant): void {
  if (Math.abs(now - serverNow()) > 2 * SECOND) skew.setState({ offset: now - Date.now() });
}

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

function scheduleTick(): void {
  clearTimeout(timer);
  if (listeners.size > 0) timer = setTimeout(tick, SECOND - (serverNow() % SECOND));
}

function tick(): void {
  for (const listener of listeners) listener();
  scheduleTick();
}
skew.subscribe(tick);

function subscribe(listener: () => void) {
  if (listeners.add(listener).size === 1) scheduleTick();
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearTimeout(timer);
  };
}

/** A plain value that follows from the time. The component is drawn again only when it changes. */
export const useClock = <T extends string | number | boolean | null>(
  select: (now: Instant) => T,
): T => useSyncExternalStore(subscribe, () => select(serverNow()));

/** The time, in steps. It lies just past the step's start, as the real time always does. */
export const useNow = (step = MINUTE): Instant => useClock((now) => now - (now % step) + 1);
