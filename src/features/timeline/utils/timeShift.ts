import { buildSpotTime, getClockTimeMs, type SpotTime } from '@/lib/time/spotTime';
import { DAY_MS, getOffsetMinutes, HOUR_MS, MINUTE_MS } from '@/lib/time/timeZones';
import { strings } from '@/shared/constants/strings';

const texts = strings.trips.timeShift;

/**
 * Adds `shiftMs` to the clock time. A camera that recorded its home offset has the right instant,
 * so a shift that equals the difference to `tripTimeZone` changes the offset and keeps the instant.
 */
export function shiftSpotTime(time: SpotTime, shiftMs: number, tripTimeZone: string): SpotTime {
  const offset = time.utcOffsetMinutes;
  const tripOffset = getOffsetMinutes(Date.parse(time.takenAt), tripTimeZone);
  const isZoneCorrection = offset !== null && (tripOffset - offset) * MINUTE_MS === shiftMs;
  return buildSpotTime(getClockTimeMs(time) + shiftMs, isZoneCorrection ? tripOffset : offset);
}

/** 1 day 2 hours later */
export function formatTimeShift(shiftMs: number): string {
  if (shiftMs === 0) return texts.none;
  const durationMs = Math.abs(shiftMs);
  const duration = [
    { count: Math.floor(durationMs / DAY_MS), formatCount: strings.journal.dayCount },
    { count: Math.floor((durationMs % DAY_MS) / HOUR_MS), formatCount: texts.hourCount },
    {
      count: Math.floor((durationMs % HOUR_MS) / MINUTE_MS),
      formatCount: texts.minuteCount,
    },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, formatCount }) => formatCount(count))
    .join(' ');
  return shiftMs > 0 ? texts.later(duration) : texts.earlier(duration);
}
