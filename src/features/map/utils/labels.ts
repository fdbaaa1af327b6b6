import type { Position } from '@/lib/geometry';
import {
  getOffsetFromCenter,
  type MapCamera,
  type Pixel,
  type Viewport,
} from '@/lib/map/projection';
import type { Size } from '@/lib/shapes';

import {
  MARKER_LABEL_GAP_PX,
  MARKER_LABEL_HEIGHT_PX,
  MARKER_LABEL_PADDING_PX,
  MARKER_PHOTO_SIZE_PX,
} from '../constants';
import type { MarkerLabel, RouteStop } from '../types';

const SIDES = ['right', 'left'] as const;
const MAX_LABEL_WIDTH_PX = 132;
const NARROW_CHARACTER = /[a-ln-vx-zà-ÿ '.-]/;
const NARROW_CHARACTER_WIDTH_PX = 8;
const WIDE_CHARACTER_WIDTH_PX = 13;

/** A rectangle by its centre. */
type Box = Pixel & Size;

/** Returns an upper estimate, because a marker needs its size before its text is laid out. */
function estimateLabelWidth(text: string): number {
  const width = Array.from(text).reduce(
    (total, character) =>
      total +
      (NARROW_CHARACTER.test(character) ? NARROW_CHARACTER_WIDTH_PX : WIDE_CHARACTER_WIDTH_PX),
    0,
  );
  return Math.min(width, MAX_LABEL_WIDTH_PX) + 2 * MARKER_LABEL_PADDING_PX;
}

function getLabelBox({ x, y }: Pixel, side: MarkerLabel['side'], width: number): Box {
  const distance = MARKER_PHOTO_SIZE_PX / 2 + MARKER_LABEL_GAP_PX + width / 2;
  return {
    x: side === 'right' ? x + distance : x - distance,
    y,
    width,
    height: MARKER_LABEL_HEIGHT_PX,
  };
}

function hasOverlap(left: Box, right: Box): boolean {
  return (
    2 * Math.abs(left.x - right.x) < left.width + right.width &&
    2 * Math.abs(left.y - right.y) < left.height + right.height
  );
}

/** A separating axis test: the two axes of `box`, then the normal of the segment. */
function isOnSegment(box: Box, from: Pixel, to: Pixel): boolean {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const bounds = {
    x: from.x + dx / 2,
    y: from.y + dy / 2,
    width: Math.abs(dx),
    height: Math.abs(dy),
  };
  const normalDistance = Math.abs(dx * (box.y - from.y) - dy * (box.x - from.x));
  return (
    hasOverlap(box, bounds) &&
    2 * normalDistance < bounds.width * box.height + bounds.height * box.width
  );
}

/**
 * Returns the label of the marker at each of `stops`, or null. Each name appears once, where it
 * covers no marker or label, and off `routePath` if possible.
 */
export function layOutLabels(
  stops: RouteStop[],
  routePath: Position[],
  camera: MapCamera,
  viewport: Viewport,
): (MarkerLabel | null)[] {
  const linePixels = routePath.map((position) => getOffsetFromCenter(camera, position));
  const occupiedBoxes = stops.map((stop) => ({
    ...getOffsetFromCenter(camera, stop),
    width: MARKER_PHOTO_SIZE_PX,
    height: MARKER_PHOTO_SIZE_PX,
  }));
  const shownNames = new Set<string>();

  function isFree(box: Box): boolean {
    const isInView =
      2 * Math.abs(box.x) + box.width <= viewport.width && 2 * Math.abs(box.y) <= viewport.height;
    return isInView && !occupiedBoxes.some((occupiedBox) => hasOverlap(box, occupiedBox));
  }

  function isOnLine(box: Box): boolean {
    return linePixels.some((to, index) => isOnSegment(box, linePixels[index - 1] ?? to, to));
  }

  return stops.map((stop) => {
    const text = stop.spot.placeName;
    if (!text || shownNames.has(text)) return null;
    const width = estimateLabelWidth(text);
    const candidates = SIDES.map((side) => ({
      side,
      box: getLabelBox(getOffsetFromCenter(camera, stop), side, width),
    })).filter(({ box }) => isFree(box));
    const candidate = candidates.find(({ box }) => !isOnLine(box)) ?? candidates[0];
    if (!candidate) return null;
    occupiedBoxes.push(candidate.box);
    shownNames.add(text);
    return { text, side: candidate.side, width, isOnLine: isOnLine(candidate.box) };
  });
}
