import { createContext, use } from 'react';

import { type Colors, type ColorScheme, palettes } from '../constants/theme';

/** Wrap a screen in `<ThemeContext value="dark">` to fix its appearance. */
export const ThemeContext = createContext<ColorScheme>('light');

export function useThemeScheme(): ColorScheme {
  return use(ThemeContext);
}

export function useColors(): Colors {
  return palettes[useThemeScheme()];
}
