import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { radius, shadows, sizes, spacing } from '../constants/theme';
import { createThemedStyles } from '../theme/createThemedStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The label of each value, in display order. */
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches views; `radio` chooses a value in a form. */
  segmentRole?: 'tab' | 'radio';
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  labels,
  value,
  onChange,
  segmentRole = 'tab',
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isTabList = segmentRole === 'tab';
  return (
    <View role={isTabList ? 'tablist' : 'radiogroup'} style={[styles.track, style]}>
      {(Object.keys(labels) as Value[]).map((option) => (
        <Touchable
          key={option}
          role={segmentRole}
          aria-selected={isTabList ? option === value : undefined}
          aria-checked={isTabList ? undefined : option === value}
          onPress={() => onChange(option)}
          style={styles.touchTarget}
        >
          <View style={[styles.segment, option === value && styles.selected]}>
            <Text
              variant="label"
              color={option === value ? 'textPrimary' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {labels[option]}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  touchTarget: { flex: 1, height: sizes.touchTarget, padding: spacing.xs },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.small },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.card },
  label: { fontSize: 14 },
}));
