import { getInstantMs, type SpotTime } from '@/lib/time/spotTime';
import { DAY_MS } from '@/lib/time/timeZones';

import type { SpotDraft, TimeIssue, TripContext } from '../types';

/** A longer interval without photos separates two clusters of times. */
const MAX_GAP_MS = 30 * DAY_MS;

/** Returns the largest cluster of `instantsMs`, and the latest one on a tie. */
function findLargestCluster(instantsMs: number[]): Set<number> {
  let largestCluster: number[] = [];
  let cluster: number[] = [];
  for (const instantMs of [...instantsMs].sort((left, right) => left - right)) {
    if (instantMs - (cluster.at(-1) ?? instantMs) > MAX_GAP_MS) cluster = [];
    cluster.push(instantMs);
    if (cluster.length >= largestCluster.length) largestCluster = cluster;
  }
  return new Set(largestCluster);
}

/**
 * Returns the drafts whose time is missing, in the future, or far from the trip's other times.
 * The neighbour is the previous draft with a plausible time, else the next, else the last spot.
 */
export function findTimeIssues(drafts: SpotDraft[], { spots, timeZone }: TripContext): TimeIssue[] {
  const datedDrafts = drafts.filter((draft) => draft.timeSource !== 'import');
  const latestInstantMs = Date.now() + DAY_MS;
  const plausibleInstantsMs = findLargestCluster(
    [...spots, ...datedDrafts.map((draft) => draft.time)]
      .map((time) => getInstantMs(time, timeZone))
      .filter((instantMs) => instantMs <= latestInstantMs),
  );

  function isPlausible(time: SpotTime): boolean {
    return plausibleInstantsMs.has(getInstantMs(time, timeZone));
  }

  function hasPlausibleTime(draft: SpotDraft): boolean {
    return draft.timeSource !== 'import' && isPlausible(draft.time);
  }

  function findNeighbourTime(index: number): SpotTime | null {
    const neighbours = [...drafts.slice(0, index).reverse(), ...drafts.slice(index + 1)];
    const time = neighbours.find(hasPlausibleTime)?.time ?? spots.filter(isPlausible).at(-1);
    return time ? { takenAt: time.takenAt, utcOffsetMinutes: time.utcOffsetMinutes } : null;
  }

  return drafts.flatMap((draft, index) => {
    if (draft.timeSource === 'confirmed' || hasPlausibleTime(draft)) return [];
    const reason = draft.timeSource === 'import' ? 'missing' : 'outlier';
    return { draft, reason, neighbourTime: findNeighbourTime(index) };
  });
}
