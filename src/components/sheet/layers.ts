import { createContext, use } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { Scheme } from '@/theme';

import type { SheetContent } from './SheetPanel';

export interface Layer extends SheetContent {
  scheme: Scheme;
  /** `onClose` asks a question first, so the sheet does not slide away. */
  asksFirst?: boolean;
  onClose(): void;
}

/** The open sheets of one host by id, from the bottom up. */
type Layers = ReadonlyMap<string, Layer>;

export const createLayers = () => createStore<Layers>(() => new Map());

export const topOf = (layers: Layers): Layer | undefined => [...layers.values()].at(-1);

export const LayersContext = createContext<StoreApi<Layers> | null>(null);

export function useLayers(): StoreApi<Layers> {
  const layers = use(LayersContext);
  if (!layers) throw new Error('A sheet needs a SheetHost above it');
  return layers;
}
