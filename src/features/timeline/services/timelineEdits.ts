import type { Position } from '@/lib/geometry';
import { updateSpots } from '@/lib/journal/spotEdits';
import type { Day } from '@/lib/journal/types';
import type { UserScope } from '@/lib/session/userScope';

import { listSpotIds } from '../utils/dayOrder';
import { shiftSpotTime } from '../utils/timeShift';

/** Stamps every spot of `day`, so that a merge never interleaves the orders of two phones. */
export function saveDayOrder(scope: UserScope, day: Day): Promise<void> {
  const spotIds = listSpotIds(day.spots);
  return updateSpots(scope, spotIds, (spot) => ({
    manualOrder: true,
    orderInDay: spotIds.indexOf(spot.id),
    orderDate: day.date,
  }));
}

export function clearDayOrder(scope: UserScope, day: Day): Promise<void> {
  return updateSpots(scope, listSpotIds(day.spots), () => ({
    manualOrder: false,
    orderInDay: 0,
    orderDate: null,
  }));
}

export function shiftSpotTimes(
  scope: UserScope,
  spotIds: string[],
  shiftMs: number,
  tripTimeZone: string,
): Promise<void> {
  return updateSpots(scope, spotIds, (spot) => shiftSpotTime(spot, shiftMs, tripTimeZone));
}

/** Also clears `cityOverride`, which named the previous position. */
export function setSpotPositions(
  scope: UserScope,
  spotIds: string[],
  { lat, lon }: Position,
): Promise<void> {
  return updateSpots(scope, spotIds, () => ({ lat, lon, cityOverride: null }));
}
