import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import type { Viewport } from '@/lib/map/projection';
import type { Size } from '@/lib/shapes';

type LayoutHandler = (event: LayoutChangeEvent) => void;

interface MeasuredViewport {
  viewport: Viewport;
  onMapLayout: LayoutHandler;
  /** For the controls that cover the top of the map. */
  onTopLayout: LayoutHandler;
  onBottomLayout: LayoutHandler;
}

/** Measures a map and the controls over it. Before the first layout, it assumes the whole window. */
export function useViewport(): MeasuredViewport {
  const { width, height } = useWindowDimensions();
  const [viewport, setViewport] = useState({ width, height, paddingTop: 0, paddingBottom: 0 });

  function createHandler(getChanges: (size: Size) => Partial<Viewport>): LayoutHandler {
    return ({ nativeEvent: { layout } }) => {
      // A hidden view reports an empty size.
      if (layout.width > 0) setViewport((current) => ({ ...current, ...getChanges(layout) }));
    };
  }

  return {
    viewport,
    onMapLayout: createHandler((size) => ({ width: size.width, height: size.height })),
    onTopLayout: createHandler((size) => ({ paddingTop: size.height })),
    onBottomLayout: createHandler((size) => ({ paddingBottom: size.height })),
  };
}
