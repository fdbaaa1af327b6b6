import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/shared/components/Text';
import { spacing } from '@/shared/constants/theme';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';

import { useTopBarHeight } from '../hooks/useTopBarHeight';

const FADE_DURATION_MS = 150;

interface TopBarProps {
  /** Without a title the bar is transparent. */
  title?: string;
  leading: ReactNode;
  children?: ReactNode;
}

/** A bar that overlays the top of a full-bleed screen. */
export function TopBar({ title, leading, children }: TopBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const height = useTopBarHeight();
  return (
    <View style={[styles.bar, { height, paddingTop: insets.top }]}>
      {title !== undefined && (
        <Animated.View
          entering={FadeIn.duration(FADE_DURATION_MS)}
          style={[StyleSheet.absoluteFill, styles.background]}
        />
      )}
      {leading}
      <View style={styles.title}>
        {title !== undefined && (
          <Text variant="subtitle" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  background: {
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
    backgroundColor: colors.background,
  },
  title: { flex: 1, paddingHorizontal: spacing.xs, pointerEvents: 'none' },
}));
