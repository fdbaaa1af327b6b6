import { getDistanceKm, type Position } from '@/lib/geometry';
import { DAY_MS } from '@/lib/time/timeZones';

import type { LocatedAsset } from '../types';
import { splitIntoRuns } from './sequences';

const WEEK_MS = 7 * DAY_MS;
/** About 28 km from north to south. */
const CELL_SIZE_DEGREES = 0.25;
const MIN_RESIDENCE_WEEK_COUNT = 8;
const MAX_RESIDENCE_GAP_MS = 4 * WEEK_MS;

/** A period in which the user was regularly at `position`, such as a home or a workplace. */
interface Residence {
  position: Position;
  startMs: number;
  endMs: number;
}

interface Homes {
  residences: Residence[];
  /** For a time outside every residence: each cell with a residence, and the most visited cell. */
  fallbackPositions: Position[];
}

function groupByCell(assets: LocatedAsset[]): LocatedAsset[][] {
  const assetsByCell = new Map<string, LocatedAsset[]>();
  for (const asset of assets) {
    const { lat, lon } = asset.position;
    const key = `${Math.floor(lat / CELL_SIZE_DEGREES)},${Math.floor(lon / CELL_SIZE_DEGREES)}`;
    const cellAssets = assetsByCell.get(key) ?? [];
    cellAssets.push(asset);
    assetsByCell.set(key, cellAssets);
  }
  return [...assetsByCell.values()];
}

/** Counts the intervals of `intervalMs` that contain at least one of `assets`. */
function countIntervals(assets: LocatedAsset[], intervalMs: number): number {
  return new Set(assets.map(({ createdAtMs }) => Math.floor(createdAtMs / intervalMs))).size;
}

/** The `assets` must share a cell, so that none is across the antimeridian from another. */
function getMeanPosition(assets: LocatedAsset[]): Position {
  return {
    lat: assets.reduce((sum, { position }) => sum + position.lat, 0) / assets.length,
    lon: assets.reduce((sum, { position }) => sum + position.lon, 0) / assets.length,
  };
}

function findResidences(cellAssets: LocatedAsset[]): Residence[] {
  return splitIntoRuns(
    cellAssets,
    (previous, next) => next.createdAtMs - previous.createdAtMs <= MAX_RESIDENCE_GAP_MS,
  )
    .filter(({ items }) => countIntervals(items, WEEK_MS) >= MIN_RESIDENCE_WEEK_COUNT)
    .map(({ items, first, last }) => ({
      position: getMeanPosition(items),
      startMs: first.createdAtMs,
      endMs: last.createdAtMs,
    }));
}

/** Finds where the user usually was, and when. `assets` must be sorted oldest first. */
export function findHomes(assets: LocatedAsset[]): Homes {
  const cells = groupByCell(assets)
    .map((cellAssets) => ({
      position: getMeanPosition(cellAssets),
      residences: findResidences(cellAssets),
      weekCount: countIntervals(cellAssets, WEEK_MS),
      dayCount: countIntervals(cellAssets, DAY_MS),
    }))
    // Weeks rank first, because people take photos daily on holiday and only occasionally at home.
    .sort((left, right) => right.weekCount - left.weekCount || right.dayCount - left.dayCount);
  return {
    residences: cells.flatMap((cell) => cell.residences),
    fallbackPositions: cells
      .filter((cell, rank) => rank === 0 || cell.residences.length > 0)
      .map((cell) => cell.position),
  };
}

/** Returns the distance from `asset` to the nearest home that the user had at its time. */
export function getHomeDistanceKm(homes: Homes, asset: LocatedAsset): number {
  const currentPositions = homes.residences
    .filter(({ startMs, endMs }) => startMs <= asset.createdAtMs && asset.createdAtMs <= endMs)
    .map((residence) => residence.position);
  const positions = currentPositions.length > 0 ? currentPositions : homes.fallbackPositions;
  return Math.min(...positions.map((position) => getDistanceKm(position, asset.position)));
}
