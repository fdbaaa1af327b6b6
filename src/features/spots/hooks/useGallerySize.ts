import { useWindowDimensions } from 'react-native';

import type { ImageSize } from '@/lib/adapters/imageProcessor';

const HEIGHT_FRACTION = 0.48;

export function useGallerySize(isFullScreen = false): ImageSize {
  const { width, height } = useWindowDimensions();
  return { width, height: isFullScreen ? height : Math.round(height * HEIGHT_FRACTION) };
}
