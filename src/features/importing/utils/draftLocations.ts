import { findNearbyPosition, type NearbyPosition } from '@/features/spots';
import { hasPosition, type Position } from '@/lib/geometry';

import type { SpotDraft, TripContext } from '../types';

export function needsLocation(draft: SpotDraft): boolean {
  return !draft.position && !draft.isLocationSkipped;
}

/** Returns the position of the draft or spot nearest in time to `draft`, within 3 hours. */
export function suggestPosition(
  draft: SpotDraft,
  drafts: SpotDraft[],
  { spots, timeZone }: TripContext,
): NearbyPosition | undefined {
  // The import time says nothing about where a photo was taken.
  if (draft.timeSource === 'import') return undefined;
  const locatedDrafts = drafts.flatMap(({ id, time, timeSource, position }) =>
    position && id !== draft.id && timeSource !== 'import' ? { ...time, ...position } : [],
  );
  return findNearbyPosition(draft.time, [...locatedDrafts, ...spots], timeZone);
}

/** Returns a known position of the import or the trip, at which "Pick on map" opens. */
export function findMapStartPosition(
  drafts: SpotDraft[],
  { spots }: TripContext,
): Position | undefined {
  return drafts.find((draft) => draft.position)?.position ?? spots.filter(hasPosition).at(-1);
}
