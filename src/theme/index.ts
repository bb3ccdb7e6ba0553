import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { palettes, type Palette, type Scheme } from './tokens';

export * from './tokens';

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = (): Scheme => use(SchemeContext);

export const usePalette = (): Palette => palettes[useScheme()];

/** Makes a hook for styles that follow the theme. Each theme's sheet is built once. */
export function themed<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T) {
  const sheets: Partial<Record<Scheme, T>> = {};
  const sheetFor = (scheme: Scheme) =>
    (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  return function useStyles(): T {
    return sheetFor(useScheme());
  };
}
