import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, radius, spacing } from '@/shared/constants/theme';
import { useColors } from '@/shared/theme/ThemeContext';

interface SegmentBarProps {
  segmentCount: number;
  filledCount: number;
  color: ColorName;
}

export function SegmentBar({ segmentCount, filledCount, color }: SegmentBarProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.bar}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: colors[index < filledCount ? color : 'outline'] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: spacing.xs, borderRadius: radius.pill },
});
