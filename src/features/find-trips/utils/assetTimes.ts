import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time/timeZones';

import type { DatedAsset } from '../types';

const DAY_START_MS = 4 * HOUR_MS;

/** Counts days since the epoch. A day starts at 04:00, so a late evening is not a second day. */
export function getDayNumber({ createdAtMs }: DatedAsset, utcOffsetMinutes: number): number {
  return Math.floor((createdAtMs + utcOffsetMinutes * MINUTE_MS - DAY_START_MS) / DAY_MS);
}

export function sortByTime<Asset extends DatedAsset>(assets: Asset[]): Asset[] {
  return [...assets].sort((left, right) => left.createdAtMs - right.createdAtMs);
}
