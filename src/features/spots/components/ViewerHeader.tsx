import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FloatingBackButton } from '@/shared/components/FloatingBackButton';
import { LightStatusBar } from '@/shared/components/LightStatusBar';
import { spacing } from '@/shared/constants/theme';
import { useColors } from '@/shared/theme/ThemeContext';

interface ViewerHeaderProps {
  onBack: () => void;
  /** Floating IconButtons. */
  children?: ReactNode;
}

/** Buttons over the top of the photo, and a gradient that keeps the status bar legible. */
export function ViewerHeader({ onBack, children }: ViewerHeaderProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <LightStatusBar />
      <LinearGradient colors={[colors.backdrop, 'transparent']} style={styles.gradient} />
      <FloatingBackButton onPress={onBack} style={styles.backButton} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  gradient: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  backButton: { marginRight: 'auto' },
});
