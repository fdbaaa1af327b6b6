import { useWindowDimensions } from 'react-native';

import type { Size } from '@/lib/shapes';

const HEIGHT_FRACTION = 0.48;

export function useGallerySize(isFullScreen = false): Size {
  const { width, height } = useWindowDimensions();
  return { width, height: isFullScreen ? height : Math.round(height * HEIGHT_FRACTION) };
}
