import { useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

type LayoutSize = Pick<LayoutRectangle, 'width' | 'height'>;

/** Returns a view's size, which is null before its first layout, and its `onLayout` handler. */
export function useLayoutSize(): [LayoutSize | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<LayoutSize | null>(null);
  return [
    size,
    ({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height }),
  ];
}
