import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Connector } from '@domain/model/building';
import type { Language } from '@domain/model/people';

import type { Scheme } from '@/theme';

import { keptOnDevice } from './persistence';

export interface ChargerFilter {
  stationId: string | null;
  connector: Connector | null;
}

interface Choices {
  /** Null follows the phone. */
  language: Language | null;
  scheme: Scheme | null;
  /** By condominium. */
  chargerFilters: Record<string, ChargerFilter>;
  postersPrinted: Record<string, true>;
}

/** What the person has chosen on this phone. */
export const useChoices = create<Choices>()(
  persist(
    (): Choices => ({ language: null, scheme: null, chargerFilters: {}, postersPrinted: {} }),
    keptOnDevice<Choices>('choices', 1),
  ),
);
