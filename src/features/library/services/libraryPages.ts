import type { LibraryAsset, PhotoLibrary } from '@/lib/adapters/photoLibrary';
import { getDeviceTimeZone } from '@/lib/time/timeZones';

import type { LibraryDay } from '../types';
import { groupAssetsByDay } from '../utils/assetDays';

const ASSETS_PER_REQUEST = 120;

export interface LibraryPage {
  days: LibraryDay[];
  nextOffset: number | null;
}

/** Loads the days from `offset`, newest first. No day is split, so "Select day" covers it all. */
export async function loadLibraryPage(
  photoLibrary: PhotoLibrary,
  offset: number,
): Promise<LibraryPage> {
  const timeZone = getDeviceTimeZone();
  const assets: LibraryAsset[] = [];
  let days: LibraryDay[] = [];
  while (days.length < 2) {
    const batch = await photoLibrary.listAssets({
      offset: offset + assets.length,
      limit: ASSETS_PER_REQUEST,
    });
    assets.push(...batch);
    days = groupAssetsByDay(assets, timeZone);
    if (batch.length < ASSETS_PER_REQUEST) return { days, nextOffset: null };
  }

  const completeDays = days.slice(0, -1);
  const assetCount = completeDays.flatMap((day) => day.assets).length;
  return { days: completeDays, nextOffset: offset + assetCount };
}
