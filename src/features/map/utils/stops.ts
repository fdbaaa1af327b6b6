import { getDistanceKm, hasPosition, type Position } from '@/lib/geometry';
import type { Day, JournalSpot } from '@/lib/journal/types';

import type { RouteStop } from '../types';

const MAX_LOCAL_LEG_KM = 15;
const REPLAY_FRAME_STOP_COUNT = 8;

/** Returns the spots of `days` that have coordinates, in route order. */
export function listRouteStops<Spot extends JournalSpot>(days: Day<Spot>[]): RouteStop<Spot>[] {
  return days.flatMap(({ dayIndex, date, spots }) =>
    spots
      .filter(hasPosition)
      .map((spot) => ({ spot, dayIndex, date, lat: spot.lat, lon: spot.lon })),
  );
}

/**
 * Returns the stops that the replay keeps in view at `stopIndex`: both ends of a long leg, or else
 * a run of nearby stops, which is the same for each of them so that the camera stays still.
 */
export function getReplayFrame(stops: Position[], stopIndex: number): Position[] {
  function endsLocalLeg(index: number): boolean {
    const [from, to] = [stops[index - 1], stops[index]];
    return from !== undefined && to !== undefined && getDistanceKm(from, to) <= MAX_LOCAL_LEG_KM;
  }

  const legEndIndex = Math.max(1, stopIndex);
  if (!endsLocalLeg(legEndIndex)) return stops.slice(legEndIndex - 1, legEndIndex + 1);

  const pageStartIndex = stopIndex - (stopIndex % REPLAY_FRAME_STOP_COUNT);
  let startIndex = stopIndex;
  while (startIndex >= pageStartIndex && endsLocalLeg(startIndex)) startIndex--;
  let endIndex = stopIndex + 1;
  while (endIndex < pageStartIndex + REPLAY_FRAME_STOP_COUNT && endsLocalLeg(endIndex)) endIndex++;
  return stops.slice(startIndex, endIndex);
}
