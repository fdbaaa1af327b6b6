import { clampValue } from '@/lib/clampValue';
import type { Position } from '@/lib/geometry';
import {
  getContentSize,
  type MapCamera,
  projectPosition,
  unprojectPixel,
  type Viewport,
} from '@/lib/map/projection';
import { buildRoutePath } from '@/lib/map/routePath';

/** Keeps a marker and its count inside the content area. */
const FIT_MARGIN_PX = 52;

interface ZoomRange {
  minZoom: number;
  maxZoom: number;
}

function getExtent(values: number[]): { middle: number; length: number } {
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  return { middle: (min + max) / 2, length: max - min };
}

/**
 * Returns the closest camera that shows the route through `positions`, which must not be empty.
 * If the route is too large for `minZoom`, the camera keeps its median position in view.
 */
export function fitCamera(
  positions: Position[],
  viewport: Viewport,
  { minZoom, maxZoom }: ZoomRange,
): MapCamera {
  const contentSize = getContentSize(viewport);
  const width = Math.max(1, contentSize.width - 2 * FIT_MARGIN_PX);
  const height = Math.max(1, contentSize.height - 2 * FIT_MARGIN_PX);

  const pixels = buildRoutePath(positions).map((position) => projectPosition(position, 0));
  const xExtent = getExtent(pixels.map(({ x }) => x));
  const yExtent = getExtent(pixels.map(({ y }) => y));
  const fittedScale = Math.min(width / xExtent.length, height / yExtent.length);
  const zoom = clampValue(Math.log2(fittedScale), minZoom, maxZoom);

  const pathToMedian = buildRoutePath(positions.slice(0, Math.floor(positions.length / 2) + 1));
  const median = pixels[pathToMedian.length - 1]!;
  const maxOffset = { x: width / 2 / 2 ** zoom, y: height / 2 / 2 ** zoom };
  const centerPixel = {
    x: clampValue(xExtent.middle, median.x - maxOffset.x, median.x + maxOffset.x),
    y: clampValue(yExtent.middle, median.y - maxOffset.y, median.y + maxOffset.y),
  };
  return { center: unprojectPixel(centerPixel, 0), zoom };
}
