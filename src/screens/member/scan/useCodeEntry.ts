import { useState } from 'react';
import { createStore } from 'zustand';

import { HOUR } from '@domain/time/units';

import { useBuilding } from '@/hooks/useBuilding';
import { serverNow } from '@/stores/clock';

/** Longer than any check-in stays open. */
const KEPT_FOR = 2 * HOUR;

const kept = createStore(() => ({ code: '', membershipId: '', until: 0 }));

/** The code in the boxes. One that is kept is there again when the scanner is next opened. */
export function useCodeEntry() {
  const membershipId = useBuilding().membership.id;
  const [code, setCode] = useState(() => {
    const last = kept.getState();
    return last.membershipId === membershipId && serverNow() < last.until ? last.code : '';
  });
  const [isTyping, setTyping] = useState(code !== '');

  return {
    code,
    setCode,
    isTyping,
    setTyping,
    keep(unsent: string) {
      kept.setState({ code: unsent, membershipId, until: serverNow() + KEPT_FOR });
      setCode(unsent);
      setTyping(true);
    },
    forget: () => kept.setState({ code: '' }),
  };
}
