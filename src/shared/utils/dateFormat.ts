import { getCalendars, getLocales } from 'expo-localization';

import { findDifferingOffset, getClockTimeMs, type SpotTime } from '@/lib/time/spotTime';

/** A YYYY-MM-DD date, or a clock time in epoch milliseconds. Both are read in UTC. */
type ClockValue = string | number;

function createFormatter(options: Intl.DateTimeFormatOptions): (value: ClockValue) => string {
  const formatter = new Intl.DateTimeFormat(getLocales()[0].languageTag, {
    ...options,
    timeZone: 'UTC',
  });
  return (value) => formatter.format(new Date(value));
}

/** 1 May 2024 */
export const formatDate = createFormatter({ day: 'numeric', month: 'short', year: 'numeric' });
/** Wed 1 May */
export const formatWeekdayDate = createFormatter({
  weekday: 'short',
  day: 'numeric',
  month: 'short',
});
/** May 2024 */
export const formatMonth = createFormatter({ month: 'short', year: 'numeric' });
/** 18:00 */
export const formatTime = createFormatter({
  timeStyle: 'short',
  hourCycle: getCalendars()[0].uses24hourClock === false ? 'h12' : 'h23',
});
const formatDayAndMonth = createFormatter({ day: 'numeric', month: 'short' });
const formatWeekday = createFormatter({ weekday: 'short' });

/** Wed 1 May 2024, 18:00 */
export function formatDateTime(clockTimeMs: number): string {
  return `${formatWeekday(clockTimeMs)} ${formatDate(clockTimeMs)}, ${formatTime(clockTimeMs)}`;
}

/** 1–9 May 2024. Hermes lacks `Intl.DateTimeFormat.prototype.formatRange`. */
export function formatDateRange(startDate: string, endDate: string): string {
  const endText = formatDate(endDate);
  if (startDate === endDate) return endText;
  if (startDate.slice(0, 4) !== endDate.slice(0, 4)) return `${formatDate(startDate)} – ${endText}`;

  const [startDay, endDay] = [startDate, endDate].map((date) => Number(date.slice(8)));
  const textAroundDay = endText.split(new RegExp(`\\b${endDay}\\b`));
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  if (isSameMonth && textAroundDay.length === 2) return textAroundDay.join(`${startDay}–${endDay}`);
  return `${formatDayAndMonth(startDate)} – ${endText}`;
}

/** Returns the city of an IANA name: America/New_York gives New York. */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replace(/^.*\//, '').replace(/_/g, ' ');
}

/** UTC+5:30 */
export function formatUtcOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) return 'UTC';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  const minutesText = minutes === 0 ? '' : `:${String(minutes).padStart(2, '0')}`;
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${hours}${minutesText}`;
}

/** Formats a spot's own local time, with its offset where that differs from the trip's. */
export function formatSpotTime(
  time: SpotTime,
  tripTimeZone: string,
  formatClockTime: (clockTimeMs: number) => string = formatTime,
): string {
  const text = formatClockTime(getClockTimeMs(time));
  const offset = findDifferingOffset(time, tripTimeZone);
  return offset === null ? text : `${text} (${formatUtcOffset(offset)})`;
}
