import { useId, useLayoutEffect, useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { useScheme } from '@/theme';

import { LayersContext, createLayers, useLayers, type Layer } from './layers';
import { SheetStage } from './SheetStage';

/**
 * Draws all the sheets of its children in one modal. iOS loses track of modals that are stacked or
 * swapped, and is then left with one that swallows every touch.
 */
export function SheetHost(props: PropsWithChildren<{ isInFront?: boolean }>) {
  const [layers] = useState(createLayers);
  const isOpen = useStore(layers, ({ size }) => size > 0);
  return (
    <LayersContext value={layers}>
      {props.children}
      {isOpen && <SheetStage visible={props.isInFront ?? true} />}
    </LayersContext>
  );
}

export function SheetLayer(layer: Omit<Layer, 'scheme'>) {
  const { setState } = useLayers();
  const id = useId();
  const scheme = useScheme();
  useLayoutEffect(
    () => setState((layers) => new Map(layers).set(id, { ...layer, scheme }), true),
    [setState, id, scheme, layer],
  );
  useLayoutEffect(
    () => () => setState((layers) => new Map([...layers].filter(([key]) => key !== id)), true),
    [setState, id],
  );
  return null;
}
