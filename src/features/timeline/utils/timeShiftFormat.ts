import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time/timeZones';
import { strings } from '@/shared/constants/strings';

const shiftStrings = strings.trips.timeShift;

/** 1 day 2 hours later */
export function formatTimeShift(shiftMs: number): string {
  if (shiftMs === 0) return shiftStrings.none;
  const durationMs = Math.abs(shiftMs);
  const duration = [
    { count: Math.floor(durationMs / DAY_MS), formatCount: strings.journal.dayCount },
    { count: Math.floor((durationMs % DAY_MS) / HOUR_MS), formatCount: shiftStrings.hourCount },
    {
      count: Math.floor((durationMs % HOUR_MS) / MINUTE_MS),
      formatCount: shiftStrings.minuteCount,
    },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, formatCount }) => formatCount(count))
    .join(' ');
  return shiftMs > 0 ? shiftStrings.later(duration) : shiftStrings.earlier(duration);
}
