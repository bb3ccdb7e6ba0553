import { useRef } from 'react';

import { newId } from '@/services/device';

/** Gives the same request id for the same inputs, so that a retry is recognised as one. */
export function useRequestIds(): (inputs: string) => string {
  const ids = useRef<Record<string, string>>({});
  return (inputs) => (ids.current[inputs] ??= newId());
}
