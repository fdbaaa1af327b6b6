import type { Spot } from '../database/types';
import { getOffsetMinutes, getOffsetMinutesAtClockTime, MINUTE_MS } from './timeZones';

/** With a null offset the time is floating: `takenAt` holds the clock time as if it were UTC. */
export type SpotTime = Pick<Spot, 'takenAt' | 'utcOffsetMinutes'>;

/** Returns the instant of `time`. A floating time is read in `tripTimeZone`. */
export function getInstantMs(time: SpotTime, tripTimeZone: string): number {
  const takenAtMs = Date.parse(time.takenAt);
  if (time.utcOffsetMinutes !== null) return takenAtMs;
  return takenAtMs - getOffsetMinutesAtClockTime(takenAtMs, tripTimeZone) * MINUTE_MS;
}

/** Returns what the local clock showed at `time`, as epoch milliseconds to be read in UTC. */
export function getClockTimeMs(time: SpotTime): number {
  return Date.parse(time.takenAt) + (time.utcOffsetMinutes ?? 0) * MINUTE_MS;
}

/** The inverse of `getClockTimeMs`. */
export function buildSpotTime(clockTimeMs: number, utcOffsetMinutes: number | null): SpotTime {
  const takenAt = new Date(clockTimeMs - (utcOffsetMinutes ?? 0) * MINUTE_MS).toISOString();
  return { takenAt, utcOffsetMinutes };
}

/** Returns the offset of `time` if it differs from that of `timeZone` at the same instant. */
export function findDifferingOffset(time: SpotTime, timeZone: string): number | null {
  const zoneOffset = getOffsetMinutes(Date.parse(time.takenAt), timeZone);
  return time.utcOffsetMinutes === zoneOffset ? null : time.utcOffsetMinutes;
}
