import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { radius } from '@/shared/constants/theme';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';

interface SelectionMarkProps {
  isSelected: boolean;
}

export function SelectionMark({ isSelected }: SelectionMarkProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isSelected && styles.selected]}>
      {isSelected && <Icon icon={Check} size={16} color="onPrimary" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
