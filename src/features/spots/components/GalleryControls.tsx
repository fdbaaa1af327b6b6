import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { strings } from '@/shared/constants/strings';
import { radius, shadows, spacing } from '@/shared/constants/theme';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';

interface GalleryControlsProps {
  index: number;
  spotCount: number;
  isFullScreen: boolean;
  onIndexChange: (index: number) => void;
  onToggleFullScreen: () => void;
}

/** Buttons along the bottom of the photo for what a swipe and a tap on it do. */
export function GalleryControls({
  index,
  spotCount,
  isFullScreen,
  onIndexChange,
  onToggleFullScreen,
}: GalleryControlsProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.controls, { bottom: spacing.md + (isFullScreen ? insets.bottom : 0) }]}>
      <IconButton
        variant="floating"
        icon={isFullScreen ? Minimize2 : Maximize2}
        label={isFullScreen ? strings.spots.exitFullScreen : strings.spots.enterFullScreen}
        onPress={onToggleFullScreen}
      />
      {spotCount > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon={ChevronLeft}
            label={strings.spots.previous}
            disabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
          <Text
            aria-live="polite"
            variant="captionStrong"
            maxFontSizeMultiplier={1.4}
            style={styles.counter}
          >
            {strings.spots.counter(index + 1, spotCount)}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={strings.spots.next}
            disabled={index === spotCount - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  counter: { marginHorizontal: -spacing.xs, fontVariant: ['tabular-nums'] },
}));
