import Eye from 'lucide-react-native/icons/eye';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { sizes, spacing } from '@/shared/constants/theme';

interface CompareBarProps {
  hint: string;
  isEdited: boolean;
  isComparing: boolean;
  onCompareChange: (isComparing: boolean) => void;
  onReset: () => void;
}

/** The line below the photo. Its buttons appear with the first change. */
export function CompareBar({
  hint,
  isEdited,
  isComparing,
  onCompareChange,
  onReset,
}: CompareBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      {isEdited && <IconButton icon={Undo2} label={strings.editor.reset} onPress={onReset} />}
      <Text
        variant={isComparing ? 'captionStrong' : 'caption'}
        color={isComparing ? 'accent' : 'textSecondary'}
        align="center"
        maxFontSizeMultiplier={1.2}
        style={styles.hint}
      >
        {isComparing ? strings.editor.originalPhoto : hint}
      </Text>
      {isEdited && (
        <IconButton
          icon={Eye}
          label={strings.editor.compare}
          role="switch"
          aria-checked={isComparing}
          variant={isComparing ? 'primary' : 'plain'}
          onPress={() => onCompareChange(!isComparing)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  hint: { flex: 1 },
});
