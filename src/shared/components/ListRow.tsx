import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  label: string;
  description?: string;
  value?: string;
  icon?: IconComponent;
  onPress?: () => void;
  isDestructive?: boolean;
  isSelected?: boolean;
  /** Replaces the chevron of a pressable row; null shows nothing. */
  trailing?: ReactNode;
}

export function ListRow({
  label,
  description,
  value,
  icon,
  onPress,
  isDestructive,
  isSelected,
  trailing,
}: ListRowProps): ReactNode {
  const color = isDestructive ? 'error' : 'textPrimary';
  const hasChevron = trailing === undefined && onPress !== undefined && !isDestructive;
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} />}
      <View style={styles.texts}>
        <Text color={color}>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {hasChevron ? <Icon icon={ChevronRight} size={18} /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-selected={isSelected} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
});
