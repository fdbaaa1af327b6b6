import { readAssetPosition } from '@/features/library';
import type { LibraryAsset } from '@/lib/adapters/photoLibrary';
import { AppError } from '@/lib/errors';
import type { UserScope } from '@/lib/session/userScope';
import { DAY_MS } from '@/lib/time/timeZones';

import type { DatedAsset, ScanProgress, ScanResult } from '../types';
import { sortByTime } from '../utils/assetTimes';
import { detectTrips } from '../utils/detectTrips';
import { buildProposals } from '../utils/proposals';
import { samplePositions } from './samplePositions';

const ASSETS_PER_REQUEST = 2000;

interface ScanOptions {
  signal: AbortSignal;
  onProgress: (progress: ScanProgress) => void;
}

function hasPlausibleTime(asset: LibraryAsset): asset is DatedAsset {
  const { createdAtMs } = asset;
  return createdAtMs !== null && createdAtMs > 0 && createdAtMs < Date.now() + DAY_MS;
}

async function listDatedAssets(
  scope: UserScope,
  { signal, onProgress }: ScanOptions,
): Promise<DatedAsset[]> {
  const { photoLibrary } = scope.adapters;
  // A photo added during the listing shifts the offsets, so a page can repeat an asset.
  const assetsById = new Map<string, DatedAsset>();
  for (let offset = 0; !signal.aborted; offset += ASSETS_PER_REQUEST) {
    const page = await photoLibrary.listAssets({ offset, limit: ASSETS_PER_REQUEST });
    for (const asset of page.filter(hasPlausibleTime)) assetsById.set(asset.id, asset);
    onProgress({ assets: [...assetsById.values()], fraction: 0 });
    if (page.length < ASSETS_PER_REQUEST) break;
  }
  return sortByTime([...assetsById.values()]);
}

/** Proposes trips from the library's times and positions. It uses no network and stores nothing. */
export async function scanLibrary(scope: UserScope, options: ScanOptions): Promise<ScanResult> {
  const { signal, onProgress } = options;
  const assets = await listDatedAssets(scope, options);
  const scannedAssets = await samplePositions(assets, {
    readPosition: (assetId) => readAssetPosition(scope, assetId),
    signal,
    onProgress: (fraction) => onProgress({ assets, fraction }),
  });
  if (signal.aborted) throw new AppError('scan_aborted', 'signal aborted the library scan');
  return {
    proposals: buildProposals(detectTrips(scannedAssets)),
    hasPhotos: assets.length > 0,
    hasPositions: scannedAssets.some((asset) => asset.position !== null),
  };
}
