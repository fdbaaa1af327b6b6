import type { LibraryAsset } from '@/lib/adapters/photoLibrary';
import { getZonedDate } from '@/lib/time/timeZones';

import type { LibraryDay } from '../types';

/** Groups `assets` by their date in `timeZone`. The days keep the order of `assets`. */
export function groupAssetsByDay(assets: LibraryAsset[], timeZone: string): LibraryDay[] {
  const daysByDate = new Map<string | null, LibraryDay>();
  for (const asset of assets) {
    const date = asset.createdAtMs === null ? null : getZonedDate(asset.createdAtMs, timeZone);
    const day = daysByDate.get(date) ?? { date, assets: [] };
    day.assets.push(asset);
    daysByDate.set(date, day);
  }
  for (const day of daysByDate.values()) {
    day.assets.sort((left, right) => (left.createdAtMs ?? 0) - (right.createdAtMs ?? 0));
  }
  return [...daysByDate.values()];
}
