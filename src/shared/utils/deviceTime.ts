import { MINUTE_MS } from '@/lib/time/timeZones';

/** Returns what the phone's clock shows at `instantMs`, as epoch milliseconds to be read in UTC. */
export function getDeviceClockTimeMs(instantMs: number): number {
  return instantMs - new Date(instantMs).getTimezoneOffset() * MINUTE_MS;
}

/** Returns the date of `instantMs` in the phone's time zone, as YYYY-MM-DD. */
export function getDeviceDate(instantMs: number): string {
  return new Date(getDeviceClockTimeMs(instantMs)).toISOString().slice(0, 10);
}
