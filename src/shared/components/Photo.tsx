import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { PhotoSize } from '@/lib/photos/photoFiles';
import { getPhotoSource, type PhotoReference } from '@/lib/photos/photoSources';
import { useUserScope } from '@/lib/session/hooks';

import { useColors } from '../theme/ThemeContext';

const FADE_DURATION_MS = 180;

interface PhotoProps extends Omit<ImageProps, 'source'> {
  photo: PhotoReference;
  size: PhotoSize;
}

/** Shows a spot's photo from the phone if it is there, and otherwise from the server. */
export function Photo({
  photo,
  size,
  contentFit = 'cover',
  style,
  ...props
}: PhotoProps): ReactNode {
  const scope = useUserScope();
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <Image
      source={getPhotoSource(scope, photo, size)}
      placeholder={size === 'small' ? undefined : getPhotoSource(scope, photo, 'small')}
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      transition={isMotionReduced ? 0 : FADE_DURATION_MS}
      style={[{ backgroundColor: colors.surfaceVariant }, style]}
      {...props}
    />
  );
}
