import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { type ColorName, sizes, spacing } from '@/shared/constants/theme';

interface ToolbarButtonProps {
  icon: IconComponent;
  label: string;
  color?: ColorName;
  disabled: boolean;
  onPress: () => void;
}

export function ToolbarButton({
  icon,
  label,
  color,
  disabled,
  onPress,
}: ToolbarButtonProps): ReactNode {
  return (
    <Touchable disabled={disabled} onPress={() => onPress()} style={styles.button}>
      <Icon icon={icon} size={22} color={color} />
      <Text
        variant="captionStrong"
        color={color}
        align="center"
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.button,
    paddingTop: spacing.xs,
  },
  label: { fontSize: 11, lineHeight: 14 },
});
