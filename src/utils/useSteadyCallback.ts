import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that never changes yet sees the latest render, so that memoised rows stay put. */
export function useSteadyCallback<Args extends unknown[], T>(handler: (...args: Args) => T) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
