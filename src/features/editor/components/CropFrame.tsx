import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Rectangle } from '@/lib/shapes';
import { useColors } from '@/shared/theme/ThemeContext';

import { getHandlePoint, HANDLE_DIRECTIONS, type HandleName } from '../utils/cropGeometry';

const HANDLE_LENGTH = 20;

function buildRectanglePath({ x, y, width, height }: Rectangle): string {
  return `M${x} ${y} h${width} v${height} h${-width} Z`;
}

function buildGridPath({ x, y, width, height }: Rectangle): string {
  return [1 / 3, 2 / 3]
    .map((third) => `M${x + width * third} ${y} v${height} M${x} ${y + height * third} h${width}`)
    .join(' ');
}

function buildHandlePath(frame: Rectangle, handle: HandleName): string {
  const { x, y } = getHandlePoint(frame, handle);
  const direction = HANDLE_DIRECTIONS[handle];
  if (direction.x === 0) return `M${x - HANDLE_LENGTH / 2} ${y} h${HANDLE_LENGTH}`;
  if (direction.y === 0) return `M${x} ${y - HANDLE_LENGTH / 2} v${HANDLE_LENGTH}`;
  return `M${x - direction.x * HANDLE_LENGTH} ${y} H${x} v${-direction.y * HANDLE_LENGTH}`;
}

interface CropFrameProps {
  frame: Rectangle;
  photoBounds: Rectangle;
  handles: HandleName[];
}

/** Draws the crop's outline, grid and handles, and dims the rest of the photo. */
export function CropFrame({ frame, photoBounds, handles }: CropFrameProps): ReactNode {
  const colors = useColors();
  const outline = buildRectanglePath(frame);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" fill="none">
        <Path
          d={`${buildRectanglePath(photoBounds)} ${outline}`}
          fill={colors.backdrop}
          fillRule="evenodd"
        />
        <Path d={buildGridPath(frame)} stroke={colors.onPhoto} strokeOpacity={0.45} />
        <Path d={outline} stroke={colors.onPhoto} />
        <Path
          d={handles.map((handle) => buildHandlePath(frame, handle)).join(' ')}
          stroke={colors.onPhoto}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
