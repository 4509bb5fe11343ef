import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Palette, type ThemeName } from './palettes';

/** The theme on screen, after "follow system" is resolved. */
export const ThemeContext = createContext<ThemeName>('light');

export function usePalette(): Palette {
  return PALETTES[useContext(ThemeContext)];
}

/** Makes a hook for styles that depend on the palette. Each theme's sheet is built once, when first shown. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T): () => T {
  const sheets: Partial<Record<ThemeName, T>> = {};
  return function useStyles(): T {
    const theme = useContext(ThemeContext);
    return (sheets[theme] ??= StyleSheet.create(build(PALETTES[theme])));
  };
}

/** A text colour for each ink of the palette. */
export const useTextTones = themedStyles((palette) => {
  const inks = Object.entries(palette).filter(([tone]) => /ink|text|^on/i.test(tone));
  return Object.fromEntries(inks.map(([tone, color]) => [tone, { color }]));
});
