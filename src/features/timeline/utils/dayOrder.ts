import { reorderItems } from 'react-native-reorderable-list';

import { clampValue } from '@/lib/clampValue';
import type { Day } from '@/lib/journal/types';

export function listSpotIds(spots: { id: string }[]): string[] {
  return spots.map((spot) => spot.id);
}

/**
 * Returns the day of `spotId` with that spot moved by `offset` rows, clamped to the day.
 * Returns null if the order does not change.
 */
export function moveSpotInDay<DaySpot extends { id: string }>(
  days: Day<DaySpot>[],
  spotId: string,
  offset: number,
): Day<DaySpot> | null {
  const day = days.find(({ spots }) => listSpotIds(spots).includes(spotId));
  if (!day) return null;
  const fromIndex = listSpotIds(day.spots).indexOf(spotId);
  const toIndex = clampValue(fromIndex + offset, 0, day.spots.length - 1);
  if (toIndex === fromIndex) return null;
  return { ...day, spots: reorderItems(day.spots, fromIndex, toIndex) };
}
