import type { ViewStyle } from 'react-native';

import type { Rectangle } from '@/lib/shapes';

/** Returns the style that positions a view at a rectangle of its parent. */
export function getRectangleStyle({ x, y, width, height }: Rectangle): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}
