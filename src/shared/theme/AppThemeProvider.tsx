import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { usePreference } from '@/lib/preferences/usePreference';

import { palettes } from '../constants/theme';
import { ThemeContext } from './ThemeContext';

export function AppThemeProvider({ children }: PropsWithChildren): ReactNode {
  const [appearance] = usePreference('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const { background } = palettes[scheme];
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <ThemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
        {children}
      </ThemeProvider>
    </ThemeContext>
  );
}
