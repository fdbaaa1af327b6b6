import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { spacing } from '../constants/theme';

const SCRIM_COLORS = [
  'rgba(12, 17, 24, 0)',
  'rgba(12, 17, 24, 0.6)',
  'rgba(12, 17, 24, 0.88)',
] as const;

interface PhotoScrimProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A dark gradient behind text at the bottom of a photo. It grows with the text. */
export function PhotoScrim({ style, children }: PhotoScrimProps): ReactNode {
  return (
    <LinearGradient colors={SCRIM_COLORS} style={[styles.scrim, style]}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  scrim: { paddingTop: 64, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
});
