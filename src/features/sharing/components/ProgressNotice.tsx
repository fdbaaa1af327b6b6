import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { sizes, spacing } from '@/shared/constants/theme';
import { useColors } from '@/shared/theme/ThemeContext';

interface ProgressNoticeProps {
  message: string;
}

export function ProgressNotice({ message }: ProgressNoticeProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <ActivityIndicator color={colors.accent} />
      <Text aria-live="polite" color="textSecondary" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  message: { flex: 1 },
});
