import type { Day } from '@/lib/journal/types';

import type { SpotOf } from '../types';

/** A spot's row, or the header of `day` if `spot` is null. */
export interface TimelineItem<TripDay extends Day> {
  key: string;
  day: TripDay;
  spot: SpotOf<TripDay> | null;
}

/** Flattens `days` into one list, so that a day with many spots is virtualised too. */
export function buildTimelineItems<TripDay extends Day>(days: TripDay[]): TimelineItem<TripDay>[] {
  return days.flatMap((day) => [
    { key: day.date, day, spot: null },
    ...day.spots.map((spot) => ({ key: spot.id, day, spot })),
  ]);
}
