import {
  createContext,
  use,
  useCallback,
  useId,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
} from 'react';

import { useScheme } from '@/theme';

import { SheetStage, type Layer } from './SheetStage';

const ShowContext = createContext<((id: string, layer: Layer | null) => void) | null>(null);

/**
 * Draws all the sheets of its children in one modal. iOS loses track of modals that are stacked or
 * swapped, and is then left with one that swallows every touch.
 */
export function SheetHost({
  isInFront = true,
  children,
}: PropsWithChildren<{ isInFront?: boolean }>) {
  const [layers, setLayers] = useState<ReadonlyMap<string, Layer>>(new Map());
  const show = useCallback((id: string, layer: Layer | null) => {
    setLayers((before) => {
      const after = new Map(before);
      if (layer) after.set(id, layer);
      else after.delete(id);
      return after;
    });
  }, []);
  return (
    <ShowContext value={show}>
      {children}
      {layers.size > 0 && <SheetStage layers={[...layers.values()]} visible={isInFront} />}
    </ShowContext>
  );
}

export function SheetLayer(layer: Omit<Layer, 'id' | 'scheme'>) {
  const show = use(ShowContext);
  if (!show) throw new Error('A sheet needs a SheetHost above it');
  const id = useId();
  const scheme = useScheme();
  useLayoutEffect(() => show(id, { ...layer, id, scheme }), [show, id, scheme, layer]);
  useLayoutEffect(() => () => show(id, null), [show, id]);
  return null;
}
