import { useState } from 'react';

import type { Wish } from '@domain/booking/proposals';
import {
  lastWishDay,
  presetWindow,
  usualNeed,
  type Need,
  type WishPreset,
  type WishWindow,
} from '@domain/booking/wishes';

import { useBuilding, useSetting } from '@/hooks/useBuilding';

/** What the member asks for. A preset's window follows the clock, until a time is set by hand. */
export function useWishDraft() {
  const building = useBuilding();
  const setting = useSetting();
  const [need, setNeed] = useState(() => usualNeed(building));
  const [when, setWhen] = useState<WishPreset | WishWindow>('soon');
  const isPreset = typeof when === 'string';
  const window = isPreset ? presetWindow(when, setting, need) : when;
  const wish: Wish = { ...window, ...need };
  return {
    wish,
    lastDay: lastWishDay(setting),
    preset: isPreset ? when : null,
    choosePreset: (preset: WishPreset | null) => setWhen(preset ?? window),
    changeWindow: (changes: Partial<WishWindow>) => setWhen({ ...window, ...changes }),
    changeNeed: (changes: Partial<Need>) => setNeed({ ...need, ...changes }),
    reset() {
      setWhen('soon');
      setNeed(usualNeed(building));
    },
  };
}

export type WishDraft = ReturnType<typeof useWishDraft>;
