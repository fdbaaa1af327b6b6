import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '@/shared/theme/ThemeContext';

const FADE_DURATION_MS = 120;

interface DeviceImageProps extends Omit<ImageProps, 'source'> {
  uri: string;
}

/** Shows a library photo or a capture, which is not a spot's photo yet. */
export function DeviceImage({ uri, style, ...props }: DeviceImageProps): ReactNode {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <Image
      source={{ uri }}
      // A disk cache would only copy files that are on the device already.
      cachePolicy="memory"
      transition={isMotionReduced ? 0 : FADE_DURATION_MS}
      style={[{ backgroundColor: colors.surfaceVariant }, style]}
      {...props}
    />
  );
}
