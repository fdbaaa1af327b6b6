import lookUpTimeZone from '@photostructure/tz-lookup';

import type { Position } from '@/lib/geometry';
import { DAY_MS, HOUR_MS } from '@/lib/time/timeZones';

import type { DetectedTrip, LocatedAsset, ScannedAsset } from '../types';
import { getDayNumber, sortByTime } from './assetTimes';
import { findHomes, getHomeDistanceKm } from './homes';
import { findMostFrequent, type Run, splitIntoRuns } from './sequences';

export const MIN_AWAY_DISTANCE_KM = 60;
/** From this distance, going home between two photos is unlikely. */
const MIN_REMOTE_DISTANCE_KM = 400;
/** Shorter than the time between two weekends. */
export const MAX_NEARBY_GAP_MS = 4 * DAY_MS;
const MAX_REMOTE_GAP_MS = 7 * DAY_MS;
/** A photo without a position joins a trip from this long before it until this long after it. */
const EDGE_MARGIN_MS = 3 * HOUR_MS;
const SOLAR_MINUTES_PER_DEGREE = 4;

interface Fix {
  asset: LocatedAsset;
  /** The index of `asset` among all assets, sorted by time. */
  assetIndex: number;
  /** The index of `asset` among those that have a position. */
  fixIndex: number;
  homeDistanceKm: number;
}

function isLocated(asset: ScannedAsset): asset is LocatedAsset {
  return asset.position !== null;
}

function listFixes(sortedAssets: ScannedAsset[]): Fix[] {
  const homes = findHomes(sortedAssets.filter(isLocated));
  const fixes: Fix[] = [];
  sortedAssets.forEach((asset, assetIndex) => {
    if (!isLocated(asset)) return;
    const homeDistanceKm = getHomeDistanceKm(homes, asset);
    fixes.push({ asset, assetIndex, fixIndex: fixes.length, homeDistanceKm });
  });
  return fixes;
}

function isSameTrip(previous: Fix, next: Fix): boolean {
  const gapMs = next.asset.createdAtMs - previous.asset.createdAtMs;
  const isRemote = Math.min(previous.homeDistanceKm, next.homeDistanceKm) >= MIN_REMOTE_DISTANCE_KM;
  const hasHomePhotoBetween = next.fixIndex > previous.fixIndex + 1;
  // A photo from home in the middle of a remote day was taken by someone else, and shared.
  if (hasHomePhotoBetween) return isRemote && gapMs <= DAY_MS;
  return gapMs <= (isRemote ? MAX_REMOTE_GAP_MS : MAX_NEARBY_GAP_MS);
}

/** Uses solar time, because the trip's time zone is derived from the result. */
function getSolarDayNumber({ asset }: Fix): number {
  return getDayNumber(asset, asset.position.lon * SOLAR_MINUTES_PER_DEGREE);
}

function listOvernightPositions(fixes: Fix[]): Position[] {
  const days = splitIntoRuns(
    fixes,
    (previous, next) => getSolarDayNumber(previous) === getSolarDayNumber(next),
  );
  return days.slice(0, -1).map((day) => day.last.asset.position);
}

/** Returns the furthest index, from `fix` in `direction`, that belongs to the trip of `fix`. */
function findEdgeIndex(sortedAssets: ScannedAsset[], fix: Fix, direction: -1 | 1): number {
  const isWithinMargin = (asset: ScannedAsset | undefined): boolean =>
    asset?.position === null &&
    Math.abs(asset.createdAtMs - fix.asset.createdAtMs) <= EDGE_MARGIN_MS;
  let index = fix.assetIndex;
  while (isWithinMargin(sortedAssets[index + direction])) index += direction;
  return index;
}

function listTripAssets(sortedAssets: ScannedAsset[], run: Run<Fix>): ScannedAsset[] {
  const awayAssets = new Set(run.items.map((fix) => fix.asset));
  return sortedAssets
    .slice(findEdgeIndex(sortedAssets, run.first, -1), findEdgeIndex(sortedAssets, run.last, 1) + 1)
    .filter((asset) => !isLocated(asset) || awayAssets.has(asset));
}

/** Returns each run of `assets` that is far from home and includes a night, oldest first. */
export function detectTrips(assets: ScannedAsset[]): DetectedTrip[] {
  const sortedAssets = sortByTime(assets);
  const awayFixes = listFixes(sortedAssets).filter(
    (fix) => fix.homeDistanceKm >= MIN_AWAY_DISTANCE_KM,
  );
  return splitIntoRuns(awayFixes, isSameTrip).flatMap((run) => {
    const overnightPositions = listOvernightPositions(run.items);
    const overnightZones = overnightPositions.map(({ lat, lon }) => lookUpTimeZone(lat, lon));
    const timeZone = findMostFrequent(overnightZones);
    // Without a night there is no zone: the run is a day out or a commute.
    if (!timeZone) return [];
    return { assets: listTripAssets(sortedAssets, run), overnightPositions, timeZone };
  });
}
