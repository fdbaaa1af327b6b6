import type { TextStyle } from 'react-native';

const lightColors = {
  background: '#F8F3EA',
  surface: '#FFFCF7',
  surfaceVariant: '#EFE7DA',
  outline: '#E4DCCD',
  primary: '#263A4E',
  onPrimary: '#FFFCF7',
  textPrimary: '#263A4E',
  textSecondary: '#53667A',
  accent: '#AE4624',
  success: '#2C6A50',
  warning: '#84560F',
  error: '#B3261E',
  mapLand: '#F4EEE1',
  mapWater: '#CFE1EC',
  stampRose: '#A3335B',
  stampBlue: '#2F5E9E',
  stampTeal: '#1F6F7A',
  onPhoto: '#FFFFFF',
  backdrop: 'rgba(16, 22, 30, 0.5)',
};

export type ColorScheme = 'light' | 'dark';
export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#151B22',
  surface: '#1E2630',
  surfaceVariant: '#29333F',
  outline: '#303B48',
  primary: '#EEE9DF',
  onPrimary: '#1E2630',
  textPrimary: '#EEE9DF',
  textSecondary: '#A5B2C0',
  accent: '#F0936B',
  success: '#7CC5A2',
  warning: '#E2B563',
  error: '#F4938B',
  mapLand: '#29333F',
  mapWater: '#151F2B',
  stampRose: '#EE92B2',
  stampBlue: '#8DB6EE',
  stampTeal: '#72C7D2',
  onPhoto: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export const palettes: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export const fonts = {
  title: 'Fraunces_600SemiBold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  handwriting: 'Caveat_500Medium',
} as const;

export const typography = {
  display: { fontFamily: fonts.title, fontSize: 32, lineHeight: 38 },
  headline: { fontFamily: fonts.title, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: fonts.title, fontSize: 22, lineHeight: 28 },
  subtitle: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;
export const radius = { small: 10, control: 14, card: 20, pill: 999 } as const;
export const sizes = { touchTarget: 44, button: 52 } as const;

export const shadows = {
  card: '0 4px 16px rgba(16, 22, 30, 0.07)',
  floating: '0 2px 10px rgba(16, 22, 30, 0.14)',
} as const;
