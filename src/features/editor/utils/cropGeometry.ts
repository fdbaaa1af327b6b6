import { clampValue } from '@/lib/clampValue';
import type { Rectangle, Size } from '@/lib/shapes';

import type { Crop, Rotation, Vector } from '../types';

export const FULL_CROP: Crop = { x: 0, y: 0, w: 1, h: 1 };

/** The direction in which each handle points away from the crop's centre. */
export const HANDLE_DIRECTIONS = {
  top: { x: 0, y: -1 },
  bottom: { x: 0, y: 1 },
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
  topLeft: { x: -1, y: -1 },
  topRight: { x: 1, y: -1 },
  bottomLeft: { x: -1, y: 1 },
  bottomRight: { x: 1, y: 1 },
} satisfies Record<string, Vector>;

export type HandleName = keyof typeof HANDLE_DIRECTIONS;

const MIN_CROP_FRACTION = 0.15;

/** Removes floating-point error: the server rejects a fraction even slightly outside 0 to 1. */
function roundCrop({ x, y, w, h }: Crop): Crop {
  const round = (fraction: number): number => clampValue(Number(fraction.toFixed(5)), 0, 1);
  return { x: round(x), y: round(y), w: round(w), h: round(h) };
}

export function isCornerHandle(handle: HandleName): boolean {
  const { x, y } = HANDLE_DIRECTIONS[handle];
  return x !== 0 && y !== 0;
}

export function rotateSize({ width, height }: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns the crop that holds the same pixels after the photo turns 90° clockwise. */
export function rotateCrop({ x, y, w, h }: Crop): Crop {
  return roundCrop({ x: 1 - y - h, y: x, w: h, h: w });
}

/** Returns the largest centred crop of `size` whose width over height is `aspectRatio`. */
export function buildCenteredCrop(size: Size, aspectRatio: number): Crop {
  const relativeRatio = aspectRatio / (size.width / size.height);
  const w = Math.min(1, relativeRatio);
  const h = Math.min(1, 1 / relativeRatio);
  return roundCrop({ x: (1 - w) / 2, y: (1 - h) / 2, w, h });
}

/** `offset` is in fractions of the photo, like the crop. */
export function moveCrop(crop: Crop, offset: Vector): Crop {
  return roundCrop({
    ...crop,
    x: clampValue(crop.x + offset.x, 0, 1 - crop.w),
    y: clampValue(crop.y + offset.y, 0, 1 - crop.h),
  });
}

/** Drags `handle` by `offset`, in fractions of the photo. The opposite side stays fixed. */
export function resizeCrop(
  crop: Crop,
  handle: HandleName,
  offset: Vector,
  isAspectLocked: boolean,
): Crop {
  const direction = HANDLE_DIRECTIONS[handle];
  const right = crop.x + crop.w;
  const bottom = crop.y + crop.h;
  const scaleX = 1 + (direction.x * offset.x) / crop.w;
  const scaleY = 1 + (direction.y * offset.y) / crop.h;
  // A preset on a panorama can start below MIN_CROP_FRACTION.
  const minScaleX = Math.min(1, MIN_CROP_FRACTION / crop.w);
  const minScaleY = Math.min(1, MIN_CROP_FRACTION / crop.h);
  const maxScaleX = (direction.x < 0 ? right : 1 - crop.x) / crop.w;
  const maxScaleY = (direction.y < 0 ? bottom : 1 - crop.y) / crop.h;
  const uniformScale = clampValue(
    (scaleX + scaleY) / 2,
    Math.max(minScaleX, minScaleY),
    Math.min(maxScaleX, maxScaleY),
  );

  const w = crop.w * (isAspectLocked ? uniformScale : clampValue(scaleX, minScaleX, maxScaleX));
  const h = crop.h * (isAspectLocked ? uniformScale : clampValue(scaleY, minScaleY, maxScaleY));
  const x = direction.x < 0 ? right - w : crop.x;
  const y = direction.y < 0 ? bottom - h : crop.y;
  return roundCrop({ x, y, w, h });
}

/** Returns the part of `bounds` that `crop` selects. */
export function getCropRectangle(crop: Crop, bounds: Rectangle): Rectangle {
  return {
    x: bounds.x + crop.x * bounds.width,
    y: bounds.y + crop.y * bounds.height,
    width: crop.w * bounds.width,
    height: crop.h * bounds.height,
  };
}

/** Returns `crop` in whole pixels that lie inside `size`, as the native croppers require. */
export function getPixelCrop(crop: Crop, { width, height }: Size): Rectangle {
  const x = Math.min(Math.round(crop.x * width), width - 1);
  const y = Math.min(Math.round(crop.y * height), height - 1);
  return {
    x,
    y,
    width: clampValue(Math.round(crop.w * width), 1, width - x),
    height: clampValue(Math.round(crop.h * height), 1, height - y),
  };
}

/** Centres `size` in `container` at the largest scale that leaves `margin` on every side. */
export function fitRectangle(size: Size, container: Size, margin: number): Rectangle {
  const scale = Math.min(
    (container.width - 2 * margin) / size.width,
    (container.height - 2 * margin) / size.height,
  );
  const width = size.width * scale;
  const height = size.height * scale;
  return { x: (container.width - width) / 2, y: (container.height - height) / 2, width, height };
}

export function getHandlePoint(frame: Rectangle, handle: HandleName): Vector {
  const direction = HANDLE_DIRECTIONS[handle];
  return {
    x: frame.x + (frame.width * (1 + direction.x)) / 2,
    y: frame.y + (frame.height * (1 + direction.y)) / 2,
  };
}
