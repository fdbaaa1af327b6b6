import { strings } from '@/shared/constants/strings';
import { formatSpotTime, formatWeekdayDate } from '@/shared/utils/dateFormat';
import { formatPlace } from '@/shared/utils/placeFormat';

import type { Cluster, RouteStop } from '../types';

/** Day 1 – Wed 1 May */
export function formatDayTitle({ dayIndex, date }: Pick<RouteStop, 'dayIndex' | 'date'>): string {
  return strings.journal.dayTitle(dayIndex, formatWeekdayDate(date));
}

/** Day 1 – Wed 1 May · 10:00 */
export function formatStopTime(stop: RouteStop, timeZone: string): string {
  return `${formatDayTitle(stop)} · ${formatSpotTime(stop.spot, timeZone)}`;
}

/** Lisbon, Portugal, 3 spots */
export function formatCluster({ leadStop, stops }: Cluster): string {
  return `${formatPlace(leadStop.spot)}, ${strings.journal.spotCount(stops.length)}`;
}
