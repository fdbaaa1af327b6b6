import type { ReactNode } from 'react';

import { radius, shadows, sizes } from '../constants/theme';
import { createThemedStyles } from '../theme/createThemedStyles';
import { Icon, type IconComponent } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  /** `floating` sits on a photo or a map; `outlined` stands in a row of Buttons. */
  variant?: 'plain' | 'floating' | 'primary' | 'accent' | 'outlined';
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  style,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const isFilled = variant === 'primary' || variant === 'accent';
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.plain, styles[variant], style]}
      {...props}
    >
      <Icon icon={icon} size={22} color={isFilled ? 'onPrimary' : 'textPrimary'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plain: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  primary: { backgroundColor: colors.primary, boxShadow: shadows.floating },
  accent: { width: sizes.button, height: sizes.button, backgroundColor: colors.accent },
  outlined: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
