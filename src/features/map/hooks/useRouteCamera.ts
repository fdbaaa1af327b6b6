import { useState } from 'react';

import type { Position } from '@/lib/geometry';
import type { MapCamera, Viewport } from '@/lib/map/projection';
import { useAdapters } from '@/lib/runtime';

import { CITY_ZOOM, STREET_ZOOM } from '../constants';
import { fitCamera } from '../utils/camera';

/**
 * Returns a camera that fits `positions`, and a setter that overrides it. The override lasts until
 * it is set to null or `replayIndex` changes.
 */
export function useRouteCamera(
  positions: Position[],
  viewport: Viewport,
  replayIndex: number | null,
): [MapCamera, (camera: MapCamera | null) => void] {
  const { minZoom } = useAdapters().maps;
  const [cameraOverride, setCameraOverride] = useState<MapCamera | null>(null);
  const [previousIndex, setPreviousIndex] = useState(replayIndex);
  if (replayIndex !== previousIndex) {
    setPreviousIndex(replayIndex);
    setCameraOverride(null);
  }
  const maxZoom = positions.length === 1 ? CITY_ZOOM : STREET_ZOOM;
  return [
    cameraOverride ?? fitCamera(positions, viewport, { minZoom, maxZoom }),
    setCameraOverride,
  ];
}
