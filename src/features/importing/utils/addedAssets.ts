import type { LibraryAsset } from '@/lib/adapters/photoLibrary';
import type { Spot } from '@/lib/database/types';

function toEpochSecond(instantMs: number): number {
  return Math.floor(instantMs / 1000);
}

/**
 * Returns a predicate for the assets that `spots` were imported from. A spot pulled from the
 * server, as after a reinstall, has no asset id and is recognised by its time.
 */
export function createAddedAssetPredicate(spots: Spot[]): (asset: LibraryAsset) => boolean {
  const assetIds = new Set(spots.map((spot) => spot.libraryAssetId));
  const epochSeconds = new Set(
    spots
      .filter((spot) => spot.libraryAssetId === null && spot.utcOffsetMinutes !== null)
      .map((spot) => toEpochSecond(Date.parse(spot.takenAt))),
  );
  return ({ id, createdAtMs }) =>
    assetIds.has(id) || (createdAtMs !== null && epochSeconds.has(toEpochSecond(createdAtMs)));
}
