import Slider from '@react-native-community/slider';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/shared/components/IconButton';
import { strings } from '@/shared/constants/strings';
import { sizes, spacing } from '@/shared/constants/theme';
import { useColors } from '@/shared/theme/ThemeContext';
import { playSelectionHaptic } from '@/shared/utils/haptics';

import type { Replay } from '../hooks/useReplay';

interface ReplayControlsProps {
  replay: Replay;
  stopIndex: number;
  stopCount: number;
}

export function ReplayControls({ replay, stopIndex, stopCount }: ReplayControlsProps): ReactNode {
  const colors = useColors();
  const texts = strings.map.replay;
  const isAtEnd = stopIndex === stopCount - 1;
  const pauseButton = { icon: Pause, label: texts.pause, onPress: replay.pause };
  const playButton = isAtEnd
    ? { icon: RotateCcw, label: texts.restart, onPress: replay.play }
    : { icon: Play, label: texts.play, onPress: replay.play };

  function seekStop(index: number): void {
    if (index === stopIndex) return;
    playSelectionHaptic();
    replay.seek(index);
  }

  return (
    <View style={styles.controls}>
      <IconButton variant="accent" {...(replay.isPlaying ? pauseButton : playButton)} />
      <IconButton
        icon={ChevronLeft}
        label={texts.previous}
        disabled={stopIndex === 0}
        onPress={() => seekStop(stopIndex - 1)}
      />
      {/* Values start at 1, because Slider treats a value of 0 as absent. */}
      <Slider
        accessibilityLabel={texts.scrubber}
        minimumValue={1}
        maximumValue={stopCount}
        step={1}
        value={stopIndex + 1}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.accent}
        onSlidingStart={replay.pause}
        onValueChange={(stopNumber) => seekStop(Math.round(stopNumber) - 1)}
        style={styles.slider}
      />
      <IconButton
        icon={ChevronRight}
        label={texts.next}
        disabled={isAtEnd}
        onPress={() => seekStop(stopIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  slider: { flex: 1, height: sizes.touchTarget },
});
