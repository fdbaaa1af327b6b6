import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '../constants/theme';
import { createThemedStyles } from '../theme/createThemedStyles';
import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

export interface BannerProps {
  message: string;
  icon?: IconComponent;
  color?: 'textPrimary' | 'warning' | 'error';
  action?: { label: string; onPress: () => void };
}

/** A notice that stays on the screen while it applies. */
export function Banner({
  message,
  icon = Info,
  color = 'textPrimary',
  action,
}: BannerProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <Icon icon={icon} size={18} color={color} />
      <Text role="alert" aria-live="polite" variant="caption" color={color} style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="link" style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { maxWidth: '45%' },
}));
