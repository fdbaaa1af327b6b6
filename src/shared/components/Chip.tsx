import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, shadows, sizes, spacing } from '../constants/theme';
import { createThemedStyles } from '../theme/createThemedStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** The chip sits on a photo or a map. */
  isFloating?: boolean;
  disabled?: boolean;
}

export function Chip({ label, onPress, isSelected, isFloating, disabled }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-selected={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isFloating && styles.floating, isSelected && styles.selected]}>
        <Text
          variant="captionStrong"
          color={isSelected ? 'onPrimary' : 'textPrimary'}
          numberOfLines={1}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceVariant,
  },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.card },
  selected: { backgroundColor: colors.primary },
}));
