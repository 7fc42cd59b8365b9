import { StyleSheet } from 'react-native';

import { type Palette, PALETTES } from '@/constants/palette';

import { useAppearance } from './useAppearance';

/** Builds one style sheet per theme, once, and returns a hook that selects the active one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (palette: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create<Styles>(createStyles(PALETTES.light)),
    dark: StyleSheet.create<Styles>(createStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return styleSheets[useAppearance().themeName];
  };
}
