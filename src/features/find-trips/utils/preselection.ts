import type { LibraryDay } from '@/features/library';
import type { LibraryAsset } from '@/lib/adapters/photoLibrary';
import { MAX_SPOTS_PER_TRIP } from '@/lib/limits';
import { MINUTE_MS } from '@/lib/time/timeZones';

import { findMostFrequent, pickEvenly, splitIntoRuns } from './sequences';

const MAX_ASSETS_PER_DAY = 8;
const MAX_BURST_GAP_MS = 10_000;
const MOMENT_DURATION_MS = 5 * MINUTE_MS;
/** iOS saves screenshots as PNG, which no camera does. Android names them. */
const SCREENSHOT_FILE_NAME = /\.png$|^screenshot/i;

function isSameBurst(previous: LibraryAsset, next: LibraryAsset): boolean {
  return (next.createdAtMs ?? 0) - (previous.createdAtMs ?? 0) <= MAX_BURST_GAP_MS;
}

/** Picks photos spread over each of `days`, with no screenshot and only the last of a burst. */
export function preselectAssets(days: LibraryDay[]): LibraryAsset[] {
  const dayQuota = Math.max(1, Math.floor(MAX_SPOTS_PER_TRIP / days.length));
  const assets = days.flatMap((day) => {
    const photos = day.assets.filter(({ fileName }) => !SCREENSHOT_FILE_NAME.test(fileName ?? ''));
    const distinctPhotos = splitIntoRuns(photos, isSameBurst).map((burst) => burst.last);
    return pickEvenly(distinctPhotos, Math.min(MAX_ASSETS_PER_DAY, dayQuota));
  });
  return pickEvenly(assets, MAX_SPOTS_PER_TRIP);
}

function getMomentNumber({ createdAtMs }: LibraryAsset): number {
  return Math.floor((createdAtMs ?? 0) / MOMENT_DURATION_MS);
}

/** Returns the earliest of the `candidates` from a moment with the most `tripAssets`. */
export function findCoverAsset(
  candidates: LibraryAsset[],
  tripAssets: LibraryAsset[],
): LibraryAsset | undefined {
  const candidateMoments = new Set(candidates.map(getMomentNumber));
  const moments = tripAssets.map(getMomentNumber).filter((moment) => candidateMoments.has(moment));
  // Reversed, because findMostFrequent breaks a tie towards the end.
  const coverMoment = findMostFrequent(moments.reverse());
  return candidates.find((asset) => getMomentNumber(asset) === coverMoment);
}
