import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

import type { MapViewProps } from '@/lib/adapters/maps';
import { clampValue } from '@/lib/clampValue';
import { getPositionAtOffset, type MapCamera, type Pixel } from '@/lib/map/projection';

export const MIN_ZOOM = 2;
const MAX_ZOOM = 20;
const WHEEL_PX_PER_ZOOM_LEVEL = 300;
const MIN_DRAG_PX = 4;

interface GestureProps extends ViewProps {
  onWheel(event: { deltaY: number }): void;
}

/** Pans by drag and zooms by mouse wheel. Like a real map, it reports a drag when it ends. */
export function useFakeCamera(
  { camera, onCameraChange, onPress }: MapViewProps,
  origin: Pixel,
): { camera: MapCamera; gestureProps: GestureProps } {
  const dragStartRef = useRef<Pixel>({ x: 0, y: 0 });
  const [draggedCamera, setDraggedCamera] = useState<MapCamera | null>(null);

  function getDraggedCamera({ nativeEvent }: GestureResponderEvent): MapCamera | null {
    const x = dragStartRef.current.x - nativeEvent.pageX;
    const y = dragStartRef.current.y - nativeEvent.pageY;
    if (Math.hypot(x, y) < MIN_DRAG_PX) return null;
    return { ...camera, center: getPositionAtOffset(camera, { x, y }) };
  }

  function handleRelease(event: GestureResponderEvent): void {
    const { locationX, locationY } = event.nativeEvent;
    const finalCamera = getDraggedCamera(event);
    setDraggedCamera(null);
    if (finalCamera) onCameraChange(finalCamera);
    else
      onPress?.(getPositionAtOffset(camera, { x: locationX - origin.x, y: locationY - origin.y }));
  }

  return {
    camera: draggedCamera ?? camera,
    gestureProps: {
      onStartShouldSetResponder: () => true,
      onResponderGrant({ nativeEvent }) {
        dragStartRef.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
      },
      onResponderMove: (event) => setDraggedCamera(getDraggedCamera(event)),
      onResponderRelease: handleRelease,
      onResponderTerminate: () => setDraggedCamera(null),
      onWheel({ deltaY }) {
        const zoom = camera.zoom - deltaY / WHEEL_PX_PER_ZOOM_LEVEL;
        onCameraChange({ ...camera, zoom: clampValue(zoom, MIN_ZOOM, MAX_ZOOM) });
      },
    },
  };
}
