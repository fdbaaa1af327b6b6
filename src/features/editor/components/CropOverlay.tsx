import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGesture,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';

import type { Rectangle } from '@/lib/shapes';
import { strings } from '@/shared/constants/strings';
import { sizes } from '@/shared/constants/theme';
import { playSelectionHaptic } from '@/shared/utils/haptics';
import { getRectangleStyle } from '@/shared/utils/rectangleStyle';

import type { Crop, Vector } from '../types';
import {
  getCropRectangle,
  getHandlePoint,
  HANDLE_DIRECTIONS,
  type HandleName,
  isCornerHandle,
  moveCrop,
  resizeCrop,
} from '../utils/cropGeometry';
import { CropFrame } from './CropFrame';

const ALL_HANDLES = Object.keys(HANDLE_DIRECTIONS) as HandleName[];
const STEP_FRACTION = 0.05;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function getTouchTarget({ x, y }: Vector): Rectangle {
  const size = sizes.touchTarget;
  return { x: x - size / 2, y: y - size / 2, width: size, height: size };
}

interface CropOverlayProps {
  crop: Crop;
  /** Where the uncropped photo is drawn in the parent view. */
  photoBounds: Rectangle;
  isAspectLocked: boolean;
  /** Called when a drag ends. */
  onChange: (crop: Crop) => void;
}

export function CropOverlay({
  crop,
  photoBounds,
  isAspectLocked,
  onChange,
}: CropOverlayProps): ReactNode {
  const [draggedCrop, setDraggedCrop] = useState<Crop | null>(null);
  const frame = getCropRectangle(draggedCrop ?? crop, photoBounds);
  const handles = isAspectLocked ? ALL_HANDLES.filter(isCornerHandle) : ALL_HANDLES;

  function createDragGesture(name: string, applyOffset: (offset: Vector) => Crop): PanGesture {
    const getCrop = ({ translationX, translationY }: PanGestureHandlerEventPayload): Crop =>
      applyOffset({ x: translationX / photoBounds.width, y: translationY / photoBounds.height });
    return Gesture.Pan()
      .withTestId(`crop-${name}`)
      .runOnJS(true)
      .minDistance(0)
      .onStart(playSelectionHaptic)
      .onUpdate((event) => setDraggedCrop(getCrop(event)))
      .onEnd((event) => onChange(getCrop(event)))
      .onFinalize(() => setDraggedCrop(null));
  }

  function stepHandle(handle: HandleName, actionName: string): void {
    const { x, y } = HANDLE_DIRECTIONS[handle];
    const step = actionName === 'increment' ? STEP_FRACTION : -STEP_FRACTION;
    onChange(resizeCrop(crop, handle, { x: x * step, y: y * step }, isAspectLocked));
  }

  return (
    <>
      <CropFrame frame={frame} photoBounds={photoBounds} handles={handles} />
      <GestureDetector gesture={createDragGesture('frame', (offset) => moveCrop(crop, offset))}>
        <View style={getRectangleStyle(frame)} />
      </GestureDetector>
      {handles.map((handle) => (
        <GestureDetector
          key={handle}
          gesture={createDragGesture(handle, (offset) =>
            resizeCrop(crop, handle, offset, isAspectLocked),
          )}
        >
          <View
            accessible
            accessibilityRole="adjustable"
            aria-label={strings.editor.handles[handle]}
            aria-valuetext={strings.editor.cropSize(crop.w, crop.h)}
            accessibilityActions={STEP_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => stepHandle(handle, nativeEvent.actionName)}
            style={getRectangleStyle(getTouchTarget(getHandlePoint(frame, handle)))}
          />
        </GestureDetector>
      ))}
    </>
  );
}
