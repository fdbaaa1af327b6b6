import type { Spot } from '../database/types';
import { getInstantMs } from '../time/spotTime';
import { DAY_MS, getZonedDate } from '../time/timeZones';
import type { Day } from './types';

type OrderedSpot = Pick<
  Spot,
  'id' | 'takenAt' | 'utcOffsetMinutes' | 'manualOrder' | 'orderInDay' | 'orderDate'
>;

/** A manual order applies only on the date that it was made for. */
export function hasManualOrder(spot: OrderedSpot, date: string): boolean {
  return spot.manualOrder && spot.orderDate === date;
}

function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Groups spots into days. The server has the same derivation; both test the same cases. */
export function groupSpotsByDay<DaySpot extends OrderedSpot>(
  spots: DaySpot[],
  timeZone: string,
): Day<DaySpot>[] {
  const entries = spots.map((spot) => {
    const instantMs = getInstantMs(spot, timeZone);
    const date = getZonedDate(instantMs, timeZone);
    const manualRank = hasManualOrder(spot, date) ? spot.orderInDay : Number.MAX_SAFE_INTEGER;
    return { spot, instantMs, date, manualRank };
  });
  entries.sort(
    (left, right) =>
      compareStrings(left.date, right.date) ||
      left.manualRank - right.manualRank ||
      left.instantMs - right.instantMs ||
      compareStrings(left.spot.id, right.spot.id),
  );

  const days: Day<DaySpot>[] = [];
  for (const { spot, date } of entries) {
    const lastDay = days.at(-1);
    if (lastDay?.date === date) {
      lastDay.spots.push(spot);
    } else {
      const dayIndex = (Date.parse(date) - Date.parse(days[0]?.date ?? date)) / DAY_MS + 1;
      days.push({ dayIndex, date, spots: [spot] });
    }
  }
  return days;
}
