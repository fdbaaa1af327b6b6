import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { strings } from '../constants/strings';
import { sizes, spacing } from '../constants/theme';
import { goBack } from '../utils/navigation';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface NavigationBarProps {
  title?: string;
  leading?: 'back' | 'close';
  onLeadingPress?: () => void;
  trailing?: ReactNode;
}

/** The header of a pushed screen. */
export function NavigationBar({
  title,
  leading = 'back',
  onLeadingPress = goBack,
  trailing,
}: NavigationBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <IconButton
          icon={leading === 'back' ? ChevronLeft : X}
          label={strings.common[leading]}
          onPress={onLeadingPress}
          style={styles.leadingButton}
        />
      </View>
      {title !== undefined && (
        <Text
          role="heading"
          variant="subtitle"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.screen,
  },
  side: { flex: 1 },
  leadingButton: { marginLeft: -spacing.md },
  title: { maxWidth: '56%' },
  trailing: { alignItems: 'flex-end' },
});
