import { createContext, use, useEffect } from 'react';

export const HoldContext = createContext<((isHeld: boolean) => void) | null>(null);

/** Keeps the sheet around it, if any, from being dismissed before a request has its answer. */
export function useSheetHold(isPending: boolean): void {
  const setHeld = use(HoldContext);
  useEffect(() => {
    if (!isPending) return;
    setHeld?.(true);
    return () => setHeld?.(false);
  }, [isPending, setHeld]);
}
