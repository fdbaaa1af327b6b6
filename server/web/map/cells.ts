/**
 * The format of the base map, shared by the build and the browser. The world is projected to a Web
 * Mercator square and split into cells, so that a page loads only the region that it shows.
 */

export type Point = [x: number, y: number];
export type Line = Point[];

export interface MapGeometry<LineType = Line> {
  /** Implicitly closed rings. */
  land: LineType[];
  borders: LineType[];
}

/** Each line is a flat list of x and y differences from the previous point. */
export type EncodedGeometry = MapGeometry<number[]>;

export interface TileCoordinates {
  x: number;
  y: number;
  z: number;
}

export const WORLD_SIZE = 2 ** 18;

/** From `minZoom`, the map uses Natural Earth's `scale`, with one cell per tile of `cellZoom`. */
export const DETAIL_LEVELS = [
  { minZoom: 0, cellZoom: 0, scale: '110m' },
  { minZoom: 3, cellZoom: 2, scale: '50m' },
  { minZoom: 6, cellZoom: 4, scale: '10m' },
] as const;

/** A fraction of the tile's size, which exceeds half the width of the widest stroke. */
const CROP_MARGIN = 0.05;

export function getCellName({ x, y, z }: TileCoordinates): string {
  return `map-${z}-${x}-${y}`;
}

/** Returns the cell that contains `tile`. */
export function findCell({ x, y, z }: TileCoordinates): TileCoordinates {
  const { cellZoom } = DETAIL_LEVELS.findLast(({ minZoom }) => minZoom <= z) ?? DETAIL_LEVELS[0];
  return { x: x >> (z - cellZoom), y: y >> (z - cellZoom), z: cellZoom };
}

/** Removes the points that have no effect on the fill or the stroke inside `tile`. */
export function cropGeometry(geometry: MapGeometry, tile: TileCoordinates): MapGeometry {
  const tileSize = WORLD_SIZE / 2 ** tile.z;
  const left = (tile.x - CROP_MARGIN) * tileSize;
  const right = (tile.x + 1 + CROP_MARGIN) * tileSize;
  const top = (tile.y - CROP_MARGIN) * tileSize;
  const bottom = (tile.y + 1 + CROP_MARGIN) * tileSize;

  /** Returns the Cohen–Sutherland outcode: one bit per edge that the point lies beyond. */
  function getOutcode([x, y]: Point): number {
    return (x < left ? 1 : 0) | (x > right ? 2 : 0) | (y < top ? 4 : 0) | (y > bottom ? 8 : 0);
  }

  function cropLine(line: Line): Line[] {
    const outcodes = line.map(getOutcode);
    const isBeyondOneEdge = outcodes.reduce((shared, outcode) => shared & outcode) !== 0;
    if (isBeyondOneEdge) return [];
    const isRedundant = (index: number) =>
      outcodes[index] !== 0 &&
      outcodes[index] === outcodes[index - 1] &&
      outcodes[index] === outcodes[index + 1];
    return [line.filter((_, index) => !isRedundant(index))];
  }

  return { land: geometry.land.flatMap(cropLine), borders: geometry.borders.flatMap(cropLine) };
}

export function encodeGeometry({ land, borders }: MapGeometry): EncodedGeometry {
  return { land: land.map(encodeLine), borders: borders.map(encodeLine) };
}

export function decodeGeometry({ land, borders }: EncodedGeometry): MapGeometry {
  return { land: land.map(decodeLine), borders: borders.map(decodeLine) };
}

function encodeLine(line: Line): number[] {
  const deltas: number[] = [];
  let previous: Point = [0, 0];
  for (const point of line) {
    deltas.push(point[0] - previous[0], point[1] - previous[1]);
    previous = point;
  }
  return deltas;
}

function decodeLine(deltas: number[]): Line {
  const line: Line = [];
  for (let index = 0; index < deltas.length; index += 2) {
    const [x, y] = line.at(-1) ?? [0, 0];
    line.push([x + deltas[index]!, y + deltas[index + 1]!]);
  }
  return line;
}
