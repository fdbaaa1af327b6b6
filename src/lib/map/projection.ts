import { clampValue } from '../clampValue';
import type { Position } from '../geometry';
import type { Size } from '../shapes';
import { wrapLongitude } from './routePath';

const TILE_SIZE_PX = 256;
const MAX_LATITUDE = 85.0511;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** A position or an offset in density-independent pixels. `y` increases southwards. */
export interface Pixel {
  x: number;
  y: number;
}

export interface MapCamera {
  /** The position at the centre of the viewport's content area. */
  center: Position;
  /** The Web Mercator zoom level, which may be fractional. */
  zoom: number;
}

/** The size of a map view. Controls cover its padding; the rest is its content area. */
export interface Viewport extends Size {
  paddingTop: number;
  paddingBottom: number;
}

export function getContentSize({ width, height, paddingTop, paddingBottom }: Viewport): Size {
  return { width, height: height - paddingTop - paddingBottom };
}

export function getWorldSizePx(zoom: number): number {
  return TILE_SIZE_PX * 2 ** zoom;
}

/** Returns the Web Mercator pixel of `position`, relative to latitude 0 and longitude 0. */
export function projectPosition({ lat, lon }: Position, zoom: number): Pixel {
  const latRadians = clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  const worldSizePx = getWorldSizePx(zoom);
  return {
    x: (lon / 360) * worldSizePx,
    y: (-Math.asinh(Math.tan(latRadians)) / (2 * Math.PI)) * worldSizePx,
  };
}

export function unprojectPixel({ x, y }: Pixel, zoom: number): Position {
  const worldSizePx = getWorldSizePx(zoom);
  return {
    lat: Math.atan(Math.sinh((-y / worldSizePx) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: wrapLongitude((x / worldSizePx) * 360),
  };
}

/** Returns the shortest offset from the camera's centre to `position`. */
export function getOffsetFromCenter({ center, zoom }: MapCamera, { lat, lon }: Position): Pixel {
  const origin = projectPosition(center, zoom);
  const pixel = projectPosition({ lat, lon: wrapLongitude(lon, center.lon) }, zoom);
  return { x: pixel.x - origin.x, y: pixel.y - origin.y };
}

export function getPositionAtOffset({ center, zoom }: MapCamera, offset: Pixel): Position {
  const origin = projectPosition(center, zoom);
  return unprojectPixel({ x: origin.x + offset.x, y: origin.y + offset.y }, zoom);
}
