import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palettes, radius, spacing } from '@/shared/constants/theme';

interface CameraFrameProps {
  controls: ReactNode;
  children: ReactNode;
}

/** The layout that the viewfinder and the captured photo share, so that neither shifts. */
export function CameraFrame({ controls, children }: CameraFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
      <View style={styles.picture}>{children}</View>
      <View style={styles.controls}>{controls}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  picture: {
    flex: 1,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: palettes.dark.surface,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 80 },
});
