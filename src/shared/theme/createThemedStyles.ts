import { StyleSheet } from 'react-native';

import { type Colors, palettes } from '../constants/theme';
import { useThemeScheme } from './ThemeContext';

/** Builds a style sheet per colour scheme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(palettes.light)),
    dark: StyleSheet.create(buildStyles(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useThemeScheme()];
  };
}
